import { setupOf } from '../logbook/requirement';
import { allSessions } from '../logbook/session';
import type { Logbook } from '../logbook/types';
import { newestFirst, type Draft } from '../storage/draft';
import type { Holdings } from './types';

export async function readHoldings(draft: Draft): Promise<Holdings> {
  return {
    ...setupOf(draft),
    sessions: await allSessions(draft),
    supervisors: await draft.supervisors(),
    rejectedTrips: draft.read('rejectedTrips'),
    tombstones: await draft.readTombstones(),
  };
}

export function logbookOf({ settings, requirementSet, sessions }: Holdings): Logbook {
  const saved = sessions.filter(({ status }) => status === 'saved').sort(newestFirst);
  return { settings, requirementSet, saved };
}

export function byId<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** The rows of `after` that are new or were replaced. Rows are compared by identity. */
export function findChangedRows<Row>(before: readonly Row[], after: readonly Row[]): Row[] {
  const unchanged = new Set(before);
  return after.filter((row) => !unchanged.has(row));
}

export function findDeletedIds(
  before: readonly { id: string }[],
  after: readonly { id: string }[],
): string[] {
  const remaining = byId(after);
  return before.map(({ id }) => id).filter((id) => !remaining.has(id));
}
