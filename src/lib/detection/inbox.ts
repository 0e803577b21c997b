import type { TrackPoint } from '../conditions/geo';
import { ASSUMED_ACCURACY_M, CONFIDENT_PERCENT, LATE_ARRIVAL, SLOT, WORST_ACCURACY_M } from './thresholds';
import type { Activity, Fix } from './types';

/** A fix that makes sense by itself. It may still be a jump, and its speed may be missing. */
export type Sighting = Omit<TrackPoint, 'speedMps'> & { speedMps: number | null };

/** Holds input back until stragglers have come, so that the detector reads each item once and in order. */
export interface Inbox {
  sightings: Sighting[];
  reports: Activity[];
  /** The time of the last sighting handed on. */
  readAt: number;
  /** The phone's clock when a new sighting last arrived. */
  heardAt: number;
}

export const EMPTY_INBOX: Inbox = { sightings: [], reports: [], readAt: 0, heardAt: 0 };

const slotOf = (t: number): number => Math.floor(t / SLOT);
const byTime = (a: { t: number }, b: { t: number }): number => a.t - b.t;

/** A stamp from the future means that the clock is wrong, and not that the input is. */
const arrivedBy = (t: number, now: number): number => (t > now + LATE_ARRIVAL ? now : t);

function sightingOf(fix: Fix, now: number): Sighting | null {
  const { t, lat, lon, speedMps } = fix;
  const accuracyM = fix.accuracyM ?? ASSUMED_ACCURACY_M;
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  const usable = Number.isFinite(t) && onEarth && accuracyM >= 0 && accuracyM <= WORST_ACCURACY_M;
  if (!usable) return null;
  // An unknown speed is negative on iOS and zero on Android.
  const hasSpeed = speedMps !== null && Number.isFinite(speedMps) && speedMps > 0;
  return { t: arrivedBy(t, now), lat, lon, speedMps: hasSpeed ? speedMps : null, accuracyM };
}

/** Keeps the earliest sighting of each slot, in whatever order they come. */
export function receiveFixes(inbox: Inbox, fixes: readonly Fix[], now: number): Inbox {
  const unread = fixes
    .flatMap((fix) => sightingOf(fix, now) ?? [])
    .filter(({ t }) => slotOf(t) > slotOf(inbox.readAt));
  const sightings = [...inbox.sightings, ...unread]
    .sort((a, b) => byTime(a, b) || a.accuracyM - b.accuracyM || a.lat - b.lat || a.lon - b.lon)
    .filter(({ t }, i, all) => i === 0 || slotOf(t) > slotOf(all[i - 1].t));
  const unchanged = sightings.every((sighting, i) => sighting === inbox.sightings[i]);
  return unchanged ? inbox : { ...inbox, sightings, heardAt: now };
}

export function receiveReport(inbox: Inbox, activity: Activity, now: number): Inbox {
  const report = { ...activity, t: arrivedBy(activity.t, now) };
  const telling = report.confidence >= CONFIDENT_PERCENT && Number.isFinite(report.t);
  const repeated = inbox.reports.some(({ t, kind }) => t === report.t && kind === report.kind);
  if (!telling || repeated) return inbox;
  const reports = [...inbox.reports, report].sort((a, b) => byTime(a, b) || a.kind.localeCompare(b.kind));
  return { ...inbox, reports };
}

/** Takes out everything up to `until`, oldest first. */
export function release(inbox: Inbox, until: number): { inbox: Inbox; items: (Sighting | Activity)[] } {
  const sightings = inbox.sightings.filter(({ t }) => t <= until);
  const reports = inbox.reports.filter(({ t }) => t <= until);
  const items = [...reports, ...sightings].sort(byTime);
  if (items.length === 0) return { inbox, items };
  return {
    items,
    inbox: {
      ...inbox,
      sightings: inbox.sightings.slice(sightings.length),
      reports: inbox.reports.slice(reports.length),
      readAt: sightings.at(-1)?.t ?? inbox.readAt,
    },
  };
}
