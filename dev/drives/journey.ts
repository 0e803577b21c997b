import { HOUR, MINUTE } from '../../src/constants/time';
import { metresBetween, type Position, type TrackPoint } from '../../src/lib/conditions/geo';
import { LONGEST_GAP } from '../../src/lib/detection/thresholds';
import type { Activity, ActivityKind, Fix } from '../../src/lib/detection/types';
import type { Trace } from '../replay/trace';
import { homeIn, nextSunset, nextTime, type Zone } from './localSky';
import { seededRandom } from './random';
import { stop } from './route';
import type { Script } from './scripts';
import { travel, type Departure } from './travel';

/** What the phone senses between two instants. */
export interface Journey extends Pick<Trace, 'fixes' | 'activities'> {
  name: string;
  startAt: number;
  endAt: number;
}

export interface Whereabouts {
  now: number;
  zone: Zone;
  lastFix: Fix | null;
}

const BEFORE_SUNSET = 17 * MINUTE;
const BUS_LEAVES = '08:10';
const EAST = 90;
const SAME_SPOT_M = 100;
const NEAR_HOME_M = 200_000;
const FIXES_PER_REPORT = 12;
const BUCKLING_UP = stop(60);
/** Long enough for the app to be sure that the drive is over. */
const PARKED = stop(11 * 60);

/** A phone that jumped somewhere would seem to have been driven, so it is given an hour to get there. */
function arrivalAt(place: Position, { now, lastFix }: Whereabouts): number {
  return lastFix && metresBetween(lastFix, place) > SAME_SPOT_M ? Math.max(now, lastFix.t + HOUR) : now;
}

/** Drives go out and back by turns, each from where the last one ended. */
function departureOf({ waitsFor }: Script, whereabouts: Whereabouts, turn: number): Departure {
  const { zone, lastFix } = whereabouts;
  const home = homeIn(zone);
  if (waitsFor === 'timetable') {
    return { from: home, at: nextTime(BUS_LEAVES, arrivalAt(home, whereabouts), zone), heading: EAST };
  }
  const from = lastFix && metresBetween(lastFix, home) < NEAR_HOME_M ? lastFix : home;
  const ready = arrivalAt(from, whereabouts);
  const at = waitsFor === 'sunset' ? nextSunset(ready + BEFORE_SUNSET, from) - BEFORE_SUNSET : ready;
  return { from, at, heading: EAST + 180 * turn };
}

function reportsOf(fixes: TrackPoint[], kind: ActivityKind): Activity[] {
  return fixes
    .filter((_fix, index) => index % FIXES_PER_REPORT === 0)
    .map(({ t, speedMps }) => ({ t, kind: speedMps > 1 ? kind : 'stationary', confidence: 90 }));
}

/** `turn` counts the drives played before it, and seeds the noise. */
export function scriptedJourney(script: Script, whereabouts: Whereabouts, turn: number): Journey {
  const departure = departureOf(script, whereabouts, turn);
  const fixes = travel([BUCKLING_UP, ...script.route, PARKED], departure, seededRandom(turn));
  const activities = script.activity ? reportsOf(fixes, script.activity) : [];
  return { name: script.name, fixes, activities, startAt: departure.at, endAt: fixes[fixes.length - 1].t };
}

/** A recording, shifted to begin now, and followed by enough silence to end any drive. */
export function recordedJourney(trace: Trace, whereabouts: Whereabouts): Journey {
  const [first] = trace.fixes;
  const startAt = arrivalAt(first, whereabouts);
  const shift = <Timed extends { t: number }>(each: Timed): Timed => ({
    ...each,
    t: each.t - first.t + startAt,
  });
  const fixes = trace.fixes.map(shift);
  const activities = trace.activities.map(shift).sort((a, b) => a.t - b.t);
  const lastAt = fixes.reduce((latest, { t }) => Math.max(latest, t), startAt);
  return { name: trace.id, fixes, activities, startAt, endAt: lastAt + LONGEST_GAP + MINUTE };
}
