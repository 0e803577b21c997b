import { LONGEST_DRIVE } from '../../constants/time';
import { followDetected, followDismissed, followInterrupted } from './following';
import { become, resting, type Journey, type Moment, type Transition } from './journey';
import { endManual, followManual } from './manual';
import { feelMovement } from './movement';
import { onFoot } from './running';
import { expireCandidate, watchForMovement, followCandidate } from './starting';
import { LONGEST_GAP } from './thresholds';
import { getTimeoutAt, movedAt, verdictOn } from './trip';
import type { Activity } from './types';

/** What a new point does to the journey. Time has already passed up to it. */
export function onPoint(journey: Journey, moment: Moment): Transition {
  switch (journey.mode) {
    case 'resting':
      return watchForMovement(journey, moment);
    case 'candidate':
      return followCandidate(journey, moment);
    case 'detected':
      return followDetected(journey, moment);
    case 'interrupted':
      return followInterrupted(journey, moment);
    case 'manual':
      return followManual(journey, moment);
    case 'dismissed':
      return followDismissed(journey, moment);
  }
}

export function onReport(journey: Journey, report: Activity): Transition {
  if (journey.mode !== 'detected') return become(journey);
  const movement = feelMovement(journey.trip.movement, report);
  return become({ ...journey, trip: { ...journey.trip, movement } });
}

/** What the passing of time does to the journey. One long wait has the same effect as many short ones. */
export function onTime(journey: Journey, at: number): Transition {
  const next = expireJourney(journey, at);
  if (!next) return become(journey);
  const later = onTime(next.journey, at);
  return become(later.journey, ...next.events, ...later.events);
}

function expireJourney(journey: Journey, at: number): Transition | null {
  switch (journey.mode) {
    case 'resting':
      return null;
    case 'candidate':
      return expireCandidate(journey, at);
    case 'detected':
      return at >= getTimeoutAt(journey.trip)
        ? become({ mode: 'interrupted', trip: journey.trip }, verdictOn(journey.trip))
        : null;
    case 'manual':
      return at >= journey.startAt + LONGEST_DRIVE ? endManual(journey, at) : null;
    case 'interrupted':
      // After a run, the next movement is the runner's.
      return onFoot(journey.trip.crawl) || at > movedAt(journey.trip) + LONGEST_GAP
        ? become(resting(movedAt(journey.trip)))
        : null;
    case 'dismissed':
      return at > movedAt(journey.trip) + LONGEST_GAP ? become(resting(journey.stoppedAt)) : null;
  }
}
