import { recountNight } from '../logbook/measure';
import { awaitsReview } from '../logbook/session';
import type { Session, Supervisor } from '../logbook/types';
import { daysUntilPurge } from '../logbook/upkeep';
import { byId, logbookOf } from './holdings';
import { kinshipOf, mergeSetup, sameNight, type Kinship } from './mergeSetup';
import { mergeSupervisors } from './mergeSupervisors';
import { settleOverlaps } from './settleOverlaps';
import type { Holdings } from './types';

/** What restoring would do. Whatever it leaves alone is the same object before and after. */
export interface Plan {
  kinship: Kinship;
  before: Holdings;
  after: Holdings;
  /** The ids of the drives that come from the backup, with their routes. */
  taken: Set<string>;
}

const isConfirmed = (session: Session): boolean => session.status === 'saved' && !session.unchecked;

/** A drive that the user has worked on can be pending again, after an overlap. */
function isUntouched(session: Session): boolean {
  const { supervisorName, notes, edited, overridden, typedIn } = session;
  return awaitsReview(session) && !(supervisorName || notes || edited || overridden || typedIn);
}

/**
 * The later copy wins, except that auto-save, however late, never outranks a drive that the user confirmed.
 * A removal in the backup must be the later one, since the user may have undone it on the phone.
 */
function replaces(theirs: Session, ours: Session): boolean {
  if (isUntouched(theirs) && !isUntouched(ours)) return false;
  if (isConfirmed(theirs) && isUntouched(ours) && ours.doubt !== 'overlap') return true;
  return theirs.updatedAt > ours.updatedAt;
}

function drivesToTake(phone: Holdings, backup: Holdings, now: number): Session[] {
  const held = byId(phone.sessions);
  return backup.sessions.filter((theirs) => {
    const ours = held.get(theirs.id);
    if (ours) return replaces(theirs, ours);
    return !theirs.removal || daysUntilPurge(theirs.removal, now) > 0;
  });
}

export function planRestore(phone: Holdings, backup: Holdings, now: number): Plan {
  const kinship = kinshipOf(phone, backup);
  const setup = mergeSetup(phone, backup, kinship);
  const offered = drivesToTake(phone, backup, now);
  const taken = new Set(offered.map(({ id }) => id));

  // Into the same logbook, a supervisor or a rejected trip comes only with a drive: the user may have deleted it.
  const named = new Set(offered.map(({ supervisorId }) => supervisorId));
  const wanted = ({ id }: Supervisor): boolean => kinship !== 'same' || named.has(id);
  const { supervisors, credit } = mergeSupervisors(phone.supervisors, backup.supervisors.filter(wanted));
  const rejected = new Set(phone.rejectedTrips.map(({ sessionId }) => sessionId));
  const trips = backup.rejectedTrips.filter(
    ({ sessionId }) => !rejected.has(sessionId) && (kinship !== 'same' || taken.has(sessionId)),
  );

  const staying = phone.sessions.filter(({ id }) => !taken.has(id)).map(credit);
  const arriving = offered.map(credit);
  const logbook = logbookOf({ ...phone, ...setup, sessions: [...staying, ...arriving] });
  const after = {
    ...setup,
    sessions: settleOverlaps(
      sameNight(phone, setup) ? staying : recountNight(staying, logbook),
      sameNight(backup, setup) ? arriving : recountNight(arriving, logbook),
    ),
    supervisors,
    rejectedTrips: trips.length > 0 ? [...trips, ...phone.rejectedTrips] : phone.rejectedTrips,
  };
  return { kinship, before: phone, after, taken };
}
