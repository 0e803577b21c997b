import { feltMovingOffAt, refineStartTime, getPointsSinceStart } from './dating';
import { become, resting, type Candidate, type Moment, type Resting, type Transition } from './journey';
import { cameOnFoot, hasKeptMoving } from './running';
import {
  ELSEWHERE_M,
  GAP,
  LONGEST_GAP,
  PARKED_AFTER,
  SPRINT_MPS,
  STOPPING_AFTER,
  SUSTAINED,
  SUSTAINED_M,
} from './thresholds';
import { extend, getTimeoutAt, hasParked, isDriving, movedAt, tripFrom, type Trip } from './trip';
import type { DetectorEvent } from './types';

function createCandidate({ notBefore }: Resting, moment: Moment): Candidate {
  const { point, trail, activity, activitySince } = moment;
  const points = getPointsSinceStart(trail).filter(({ t }) => t >= notBefore);
  const trip = points.slice(1).reduce((sum, next) => extend(sum, next, null), tripFrom(points[0]));
  const movedOffAt =
    activity === 'automotive' ? feltMovingOffAt(trail, trip.startAt, activitySince) : trip.startAt;
  const lastAtRest = trail.findLast(({ t }) => t <= points[0].t) ?? points[0];
  // A drive begins at a halt. Without one, the speed so far may be a runner's position error.
  const drivenM = hasKeptMoving(trail, point.t) ? 0 : trip.drivenM;
  return {
    mode: 'candidate',
    trip: { ...trip, startAt: Math.max(movedOffAt, notBefore), drivenM, drivenAt: point.t },
    points,
    earliestStartAt: Math.max(lastAtRest.t, notBefore),
  };
}

export function watchForMovement(journey: Resting, moment: Moment): Transition {
  const { point, trail, activity } = moment;
  if (!isDriving(point, activity) || point.t < journey.notBefore) return become(journey);
  // A runner's sprint is not worth dense fixes.
  const isSprint = activity !== 'automotive' && point.speedMps <= SPRINT_MPS && cameOnFoot(trail, point.t);
  return become(isSprint ? journey : createCandidate(journey, moment));
}

/** Whether it has gone further at driving speed than a wobble of the fix or a sprint for the bus. */
export function hasDriven(trip: Trip): boolean {
  return trip.drivenM >= SUSTAINED_M;
}

/** It has gone some way, and has only stood or crept since it last drove. A runner would have kept going. */
function isHeldUp(trip: Trip): boolean {
  const crawlingSince = Math.max(trip.drivenAt, trip.movement.setOffAt);
  return trip.travelledM >= ELSEWHERE_M && movedAt(trip) - crawlingSince <= GAP;
}

/** A car that is held up may wait as long as in any drive. A false alarm goes sooner, to spare the battery. */
export function expireCandidate({ trip }: Candidate, at: number): Transition | null {
  if (hasDriven(trip)) return at >= getTimeoutAt(trip) ? become({ mode: 'interrupted', trip }) : null;
  const queued = isHeldUp(trip) && at < Math.min(movedAt(trip) + PARKED_AFTER, trip.drivenAt + LONGEST_GAP);
  return queued || at < trip.drivenAt + STOPPING_AFTER ? null : become(resting(trip.startAt));
}

export function openingEvents({ trip, points }: Candidate): DetectorEvent[] {
  return [
    { kind: 'started', startAt: trip.startAt },
    { kind: 'points', points },
  ];
}

function confirmCandidate(candidate: Candidate): Transition {
  const [start, ...laterPoints] = candidate.points;
  const t = refineStartTime(candidate.points, candidate.earliestStartAt);
  const trip = { ...candidate.trip, startAt: Math.min(candidate.trip.startAt, t) };
  const points = [{ ...start, t }, ...laterPoints];
  return become({ mode: 'detected', trip }, ...openingEvents({ ...candidate, trip, points }));
}

export function followCandidate(before: Candidate, moment: Moment): Transition {
  const trip = extend(before.trip, moment.point, moment.activity);
  // A wild speed from a car that went nowhere must not become the start of the drive that follows.
  const falseAlarm = before.trip.travelledM === 0 && !before.trip.movement.underWay && trip.movement.underWay;
  if (falseAlarm || hasParked(before.trip, trip))
    return watchForMovement(resting(movedAt(before.trip)), moment);
  const candidate: Candidate = { ...before, trip, points: [...before.points, moment.point] };
  const sustained = hasDriven(trip) && movedAt(trip) - trip.startAt >= SUSTAINED;
  return sustained ? confirmCandidate(candidate) : become(candidate);
}
