import { clean, EMPTY_CLEANER, trimTrail, type Cleaner } from './cleaning';
import { EMPTY_INBOX, release, type Inbox, type Sighting } from './inbox';
import { resting, type Journey, type Transition } from './journey';
import { GAP, REPORT_LIFE } from './thresholds';
import { onPoint, onTime } from './transitions';
import type { Activity, DetectorEvent } from './types';

/** The three stages that input passes through, and the latest motion report to have left the first. */
export interface Pipeline {
  inbox: Inbox;
  cleaner: Cleaner;
  journey: Journey;
  report: Activity | null;
}

/** The pipeline part of the way through one input, with the events so far. */
export interface Reading extends Pipeline {
  events: DetectorEvent[];
}

export const EMPTY_PIPELINE: Pipeline = {
  inbox: EMPTY_INBOX,
  cleaner: EMPTY_CLEANER,
  journey: resting(0),
  report: null,
};

export function apply(reading: Reading, { journey, events }: Transition): Reading {
  return { ...reading, journey, events: reading.events.concat(events) };
}

export function passTime(reading: Reading, at: number): Reading {
  const { cleaner } = reading;
  // A suspect may yet prove that the car is moving.
  if (cleaner.suspects.some(({ t }) => at - t < GAP)) return reading;
  const trail = trimTrail(cleaner.trail, cleaner.suspects.at(0)?.t ?? at);
  const aged = trail === cleaner.trail ? reading : { ...reading, cleaner: { ...cleaner, trail } };
  return apply(aged, onTime(reading.journey, at));
}

function readSighting(before: Reading, sighting: Sighting): Reading {
  const { report } = before;
  const { cleaner, points } = clean(before.cleaner, sighting);
  let reading = { ...before, cleaner };
  for (const point of points) {
    const trail = cleaner.trail.filter(({ t }) => t < point.t).concat(point);
    const activity = report && point.t - report.t <= REPORT_LIFE ? report.kind : null;
    reading = apply(reading, onTime(reading.journey, point.t));
    reading = apply(reading, onPoint(reading.journey, { point, trail, activity }));
  }
  return reading;
}

/** Reads what the inbox holds, up to `until`. */
export function readUntil(before: Reading, until: number): Reading {
  const { inbox, items } = release(before.inbox, until);
  return items.reduce<Reading>(
    (reading, item) => ('kind' in item ? { ...reading, report: item } : readSighting(reading, item)),
    { ...before, inbox },
  );
}
