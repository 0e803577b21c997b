import type { TrackPoint } from '../conditions/geo';
import type { Trip } from './trip';
import type { ActivityKind, DetectorEvent, TrackDoubt } from './types';

/** Nothing is under way. No drive may be dated back beyond `notBefore`. */
export interface Resting {
  mode: 'resting';
  notBefore: number;
}

/** It may be a drive. Its points are kept here until that is sure. */
export interface Candidate {
  mode: 'candidate';
  trip: Trip;
  points: TrackPoint[];
  /** The lower bound for the time of the first point, which may be an estimate. */
  earliestStartAt: number;
}

export interface Detected {
  mode: 'detected';
  trip: Trip;
}

/** Time ran out on a trip, but a fix that comes late may show that it went on. */
export interface Interrupted {
  mode: 'interrupted';
  trip: Trip;
}

/** The user started the drive. It has no trip until a fix comes. */
export interface Manual {
  mode: 'manual';
  startAt: number;
  trip: Trip | null;
  doubt: TrackDoubt | null;
}

/** The user stopped the drive, and the car has yet to park. */
export interface Dismissed {
  mode: 'dismissed';
  trip: Trip;
  stoppedAt: number;
}

export type Journey = Resting | Candidate | Detected | Interrupted | Manual | Dismissed;

export interface Transition {
  journey: Journey;
  events: DetectorEvent[];
}

/** A clean point, with the trail that ends in it and the motion report in force. */
export interface Moment {
  point: TrackPoint;
  trail: readonly TrackPoint[];
  activity: ActivityKind | null;
  /** Since when that has been reported. */
  activitySince: number;
}

export function become(journey: Journey, ...events: DetectorEvent[]): Transition {
  return { journey, events };
}

export function resting(notBefore: number): Resting {
  return { mode: 'resting', notBefore };
}

/** Where Stop leads. A car that never moved has no journey to sit out. */
export function afterStop(trip: Trip | null, stoppedAt: number): Journey {
  return trip && trip.travelledM > 0 ? { mode: 'dismissed', trip, stoppedAt } : resting(stoppedAt);
}
