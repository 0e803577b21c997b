import { minuteOfDay, MINUTES_PER_DAY } from '../../utils/localTime';
import { metresBetween, type Position } from '../conditions/geo';
import type { Draft } from '../storage/draft';
import type { RejectedTrip, Session } from './types';

/** Ends are rounded to a grid of about a kilometre, so this reaches a diagonal neighbour and no further. */
const SAME_PLACE_M = 1600;
const SAME_TIME_MIN = 60;
const REJECTIONS_TO_DOUBT = 2;
const MOST_REMEMBERED = 60;

/** The fields of a session that identify its trip. An open drive has them too. */
type TripFields = Pick<Session, 'id' | 'source' | 'startAt' | 'startOffsetMin' | 'startPlace' | 'endPlace'>;

const samePlace = (a: Position, b: Position): boolean => metresBetween(a, b) <= SAME_PLACE_M;

/** Null for a round trip, which is what practice drives usually are. */
function toRejectedTrip({
  id,
  startPlace,
  endPlace,
  startAt,
  startOffsetMin,
}: TripFields): RejectedTrip | null {
  if (!startPlace || !endPlace || samePlace(startPlace, endPlace)) return null;
  return { sessionId: id, from: startPlace, to: endPlace, minuteOfDay: minuteOfDay(startAt, startOffsetMin) };
}

function alike(a: RejectedTrip | null, b: RejectedTrip | null): boolean {
  if (!a || !b) return false;
  const apart = Math.abs(a.minuteOfDay - b.minuteOfDay);
  const sameTime = Math.min(apart, MINUTES_PER_DAY - apart) <= SAME_TIME_MIN;
  return sameTime && samePlace(a.from, b.from) && samePlace(a.to, b.to);
}

export function matchesRejections(rejections: readonly RejectedTrip[], session: TripFields): boolean {
  const trip = session.source === 'auto' ? toRejectedTrip(session) : null;
  return rejections.filter((rejected) => alike(rejected, trip)).length >= REJECTIONS_TO_DOUBT;
}

export function isRegularTrip(draft: Draft, session: Session): boolean {
  return matchesRejections(draft.read('rejectedTrips'), session);
}

/** Remembers a rejected trip, unless it is known already or the learner has also driven it. */
export async function rememberRejection(draft: Draft, session: Session): Promise<void> {
  const trip = toRejectedTrip(session);
  if (!trip || session.source !== 'auto' || isRegularTrip(draft, session)) return;
  const saved = await draft.sessions({ status: 'saved' });
  if (saved.some((kept) => !kept.unchecked && alike(toRejectedTrip(kept), trip))) return;
  draft.write('rejectedTrips', [...draft.read('rejectedTrips'), trip].slice(-MOST_REMEMBERED));
}

function forget(draft: Draft, isForgotten: (trip: RejectedTrip) => boolean): void {
  const trips = draft.read('rejectedTrips');
  if (trips.some(isForgotten))
    draft.write(
      'rejectedTrips',
      trips.filter((trip) => !isForgotten(trip)),
    );
}

export function takeBackRejection(draft: Draft, session: Session): void {
  forget(draft, (trip) => trip.sessionId === session.id);
}

/** Once the learner has driven a route, it is no longer doubted. */
export function trustTrip(draft: Draft, session: Session): void {
  const trip = toRejectedTrip(session);
  forget(draft, (rejected) => alike(rejected, trip));
}
