import { MINUTE } from '../../src/constants/time';
import type { Session } from '../../src/lib/logbook/types';
import { fallbackNotice } from '../../src/lib/tracking/notices';
import { closedPhone } from '../../test/phone/nodePhone';
import { openNodeDatabase } from '../../test/phone/nodeSqlite';
import type { Manner } from '../../test/phone/system';
import type { Trace } from './trace';

const RUNS_ON_FOR = 45 * MINUTE;

export interface ReplayedSession extends Pick<
  Session,
  'distanceM' | 'nightMin' | 'highwayMin' | 'status' | 'doubt'
> {
  start: number;
  end: number;
  /** Each time that a notification for it showed. */
  notifiedAt: number[];
}

export interface Replayed {
  id: string;
  sessions: ReplayedSession[];
  /** How long the app asked for high-accuracy location. */
  denseGpsMin: number;
}

/** Plays a trace to a fresh, onboarded app that is closed, and then opens the app to see what it logged. */
export async function replay({ id, timeZone, fixes, activities }: Trace, manner: Manner): Promise<Replayed> {
  const database = openNodeDatabase();
  const phone = await closedPhone({ database, manner, timeZone, startAt: fixes[0].t });
  await phone.feed(fixes, activities);
  await phone.wait(RUNS_ON_FOR);
  await phone.open();
  await database.close();

  const { pending, saved } = phone.snapshot();
  const sessions = [...pending, ...saved].map((session) => ({
    start: session.startAt,
    end: session.endAt,
    distanceM: session.distanceM,
    nightMin: session.nightMin,
    highwayMin: session.highwayMin,
    status: session.status,
    doubt: session.doubt,
    notifiedAt: phone.shown.filter((shown) => shown.id === fallbackNotice(session.id).id).map(({ at }) => at),
  }));
  sessions.sort((a, b) => a.start - b.start);
  return { id, sessions, denseGpsMin: Math.round(phone.denseGpsMin * 10) / 10 };
}
