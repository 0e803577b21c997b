import { sinceMovingOff } from './dating';
import { become, type Candidate, type Moment, type Resting, type Transition } from './journey';
import { CANDIDATE_PATIENCE, PARKED_AFTER, SUSTAINED, SUSTAINED_M } from './thresholds';
import { extend, isDriving, tripFrom, type Trip } from './trip';

export function watchForMovement(journey: Resting, { point, trail, activity }: Moment): Transition {
  if (!isDriving(point, activity)) return become(journey);
  const points = sinceMovingOff(trail).filter(({ t }) => t >= journey.notBefore);
  if (points.length === 0) return become(journey);
  const trip = points.slice(1).reduce((sum, next) => extend(sum, next, null), tripFrom(points[0]));
  return become({ mode: 'candidate', trip: { ...trip, drivenAt: point.t }, points });
}

export function lapsesAt(trip: Trip): number {
  return trip.drivenAt + (trip.drivenM >= SUSTAINED_M ? PARKED_AFTER : CANDIDATE_PATIENCE);
}

export function weighCandidate(candidate: Candidate, { point, activity }: Moment): Transition {
  const trip = extend(candidate.trip, point, activity);
  const points = [...candidate.points, point];
  const sustained = trip.drivenAt - trip.startAt >= SUSTAINED && trip.drivenM >= SUSTAINED_M;
  if (!sustained) return become({ mode: 'candidate', trip, points });
  return become(
    { mode: 'detected', trip },
    { kind: 'started', startAt: trip.startAt },
    { kind: 'points', points },
  );
}
