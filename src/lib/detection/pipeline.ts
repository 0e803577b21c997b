import type { TrackPoint } from '../conditions/geo';
import { clean, EMPTY_CLEANER, trimTrail, type Cleaner } from './cleaning';
import { EMPTY_INBOX, release, type Inbox, type Sighting } from './inbox';
import { resting, type Journey, type Transition } from './journey';
import { addReport, motionAt, type Motion } from './motion';
import { keptTravelling } from './movement';
import { GAP, LATE_ARRIVAL } from './thresholds';
import { onPoint, onReport, onTime } from './transitions';
import { getTimeoutAt } from './trip';
import type { Activity, DetectorEvent } from './types';

/** The stages that input passes through: put in order, cleaned, then read as a journey. */
export interface Pipeline {
  inbox: Inbox;
  cleaner: Cleaner;
  motion: Motion | null;
  journey: Journey;
}

/** The pipeline part of the way through one input, with the events so far. */
export interface Reading extends Pipeline {
  events: DetectorEvent[];
}

export const EMPTY_PIPELINE: Pipeline = {
  inbox: EMPTY_INBOX,
  cleaner: EMPTY_CLEANER,
  motion: null,
  journey: resting(0),
};

export function apply(reading: Reading, { journey, events }: Transition): Reading {
  return { ...reading, journey, events: reading.events.concat(events) };
}

/** Time stands still for a fresh suspect, which may yet show that the car is moving. */
export function passTime(reading: Reading, until: number): Reading {
  const { cleaner } = reading;
  const suspect = cleaner.suspects.at(0);
  if (suspect && until - suspect.t < GAP) return reading;
  const trail = trimTrail(cleaner.trail, suspect?.t ?? until);
  const aged = trail === cleaner.trail ? reading : { ...reading, cleaner: { ...cleaner, trail } };
  return apply(aged, onTime(reading.journey, until));
}

/** The first fix from the far side of a gap, if it came in time to keep the drive open and is still unread. */
export function awaitedSighting({ inbox, cleaner, journey }: Pipeline): Sighting | null {
  const next = cleaner.suspects.at(0) ?? inbox.sightings.at(0);
  if (journey.mode !== 'detected' || !next) return null;
  const inTime = next.t < getTimeoutAt(journey.trip) + LATE_ARRIVAL;
  return inTime && keptTravelling(journey.trip.movement, next) ? next : null;
}

function readPoint(before: Reading, trail: readonly TrackPoint[]): Reading {
  const point = trail[trail.length - 1];
  const motion = motionAt(before.motion, point.t);
  const moment = { point, trail, activity: motion?.kind ?? null, activitySince: motion?.firstAt ?? point.t };
  const reading = apply(before, onTime(before.journey, point.t));
  return apply(reading, onPoint(reading.journey, moment));
}

function readSighting(before: Reading, sighting: Sighting): Reading {
  // The wait for a suspect runs out at the same moment whether or not a tick came by.
  const reading = before.cleaner.suspects.length > 0 ? passTime(before, sighting.t) : before;
  const { cleaner, trails } = clean(reading.cleaner, sighting);
  return trails.reduce(readPoint, { ...reading, cleaner });
}

function readReport(before: Reading, report: Activity): Reading {
  const reading = { ...passTime(before, report.t), motion: addReport(before.motion, report) };
  return apply(reading, onReport(reading.journey, report));
}

/** Reads what the inbox holds, up to `until`. */
export function readUntil({ inbox, cleaner, motion, journey }: Pipeline, until: number): Reading {
  const released = release(inbox, until);
  return released.items.reduce<Reading>(
    (reading, item) => ('kind' in item ? readReport(reading, item) : readSighting(reading, item)),
    { inbox: released.inbox, cleaner, motion, journey, events: [] },
  );
}
