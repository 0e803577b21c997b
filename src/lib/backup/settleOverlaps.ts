import { DAY } from '../../constants/time';
import { overlaps, type Span } from '../conditions/geo';
import { doubtedForOverlap, withOverlapDoubt } from '../logbook/overlap';
import type { Session } from '../logbook/types';

/** Spans filed by the day they start. None lasts a day, so only the days beside it can clash. */
function createTimetable(): { take(span: Span): void; isTaken(span: Span): boolean } {
  const days = new Map<number, Span[]>();
  const dayOf = ({ startAt }: Span): number => Math.floor(startAt / DAY);
  const on = (day: number): Span[] => days.get(day) ?? [];
  return {
    take: (span) => days.set(dayOf(span), [...on(dayOf(span)), span]),
    isTaken: (span) =>
      [-1, 0, 1].some((step) => on(dayOf(span) + step).some((other) => overlaps(other, span))),
  };
}

/** Joins both lists so that no minute is saved twice. Of two drives that overlap, the phone's stays saved. */
export function settleOverlaps(staying: readonly Session[], arriving: readonly Session[]): Session[] {
  const { take, isTaken } = createTimetable();
  staying.filter(({ status }) => status === 'saved').forEach(take);
  const placed = arriving.map((session) => {
    if (session.status !== 'saved') return session;
    if (isTaken(session)) return doubtedForOverlap(session);
    take(session);
    return session;
  });
  return [...staying, ...placed].map((session) =>
    session.status === 'pending' ? withOverlapDoubt(session, isTaken(session)) : session,
  );
}
