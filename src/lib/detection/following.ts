import { LONGEST_DRIVE } from '../../constants/time';
import {
  become,
  resting,
  type Detected,
  type Dismissed,
  type Interrupted,
  type Moment,
  type Transition,
} from './journey';
import { hasWalkedAway } from './movement';
import { watchForMovement } from './starting';
import { extend, hasParked, movedAt, verdictOn } from './trip';
import type { DetectorEvent } from './types';

export function followDetected({ trip: before }: Detected, moment: Moment): Transition {
  const { point, activity } = moment;
  const trip = extend(before, point, activity);
  if (hasParked(before, trip) || point.t - trip.startAt > LONGEST_DRIVE) {
    return become(watchForMovement(resting(movedAt(before)), moment).journey, verdictOn(before));
  }
  if (hasWalkedAway(trip.movement)) {
    // A walk is no part of the route or its distance.
    return become({ mode: 'detected', trip: { ...trip, odometer: before.odometer } });
  }
  return become({ mode: 'detected', trip }, { kind: 'points', points: [point] });
}

export function followInterrupted({ trip: before }: Interrupted, moment: Moment): Transition {
  const trip = extend(before, moment.point, moment.activity);
  const endedAt = movedAt(before);
  if (hasParked(before, trip)) return watchForMovement(resting(endedAt), moment);
  if (movedAt(trip) === endedAt) return become({ mode: 'interrupted', trip });
  const reopened: DetectorEvent =
    verdictOn(before).kind === 'ended'
      ? { kind: 'resumed', endedAt }
      : { kind: 'started', startAt: trip.startAt };
  return become({ mode: 'detected', trip }, reopened, { kind: 'points', points: [moment.point] });
}

export function followDismissed(journey: Dismissed, moment: Moment): Transition {
  const trip = extend(journey.trip, moment.point, moment.activity);
  const parked = hasParked(journey.trip, trip);
  return parked ? watchForMovement(resting(journey.stoppedAt), moment) : become({ ...journey, trip });
}
