import { setupOf } from '../logbook/requirement';
import { allSessions } from '../logbook/session';
import type { Logbook } from '../logbook/types';
import { newestFirst, type Draft } from '../storage/draft';
import type { Holdings } from './types';

export async function holdingsOf(draft: Draft): Promise<Holdings> {
  return {
    ...setupOf(draft),
    sessions: await allSessions(draft),
    supervisors: await draft.supervisors(),
    rejectedTrips: draft.read('rejectedTrips'),
  };
}

export function logbookOf({ settings, requirementSet, sessions }: Holdings): Logbook {
  const saved = sessions.filter(({ status }) => status === 'saved').sort(newestFirst);
  return { settings, requirementSet, saved };
}

export function byId<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}
