import { about, inHours, inWords } from './figures';
import { minutesOf, type Drive } from './plan';

/** What the logbook should say, worked out from the plan. */
export interface Expected {
  drives: Drive[];
  /** Minutes that count, after the region's rules. */
  totalMin: number;
  nightMin: number;
  target: { hours: number; nightHours?: number };
  unit: 'km' | 'mi';
}

const KM_PER_UNIT = { km: 1, mi: 1.609344 };
/** Sunset comes from another almanac, and highway time is an estimate. Durations must be exact. */
const NIGHT_SLACK_MIN = 1;
const HIGHWAY_SLACK_MIN = 1;

export const inOrder = (drives: Drive[]) => drives.toSorted((a, b) => a.at.localeCompare(b.at));

export function goals({ totalMin, nightMin, target }: Expected) {
  const nightTarget = target.nightHours ? `of ${target.nightHours} hours` : 'hours, not required';
  return {
    Total: `${inHours(totalMin)} of ${target.hours} hours`,
    Night: `${inHours(nightMin)} ${nightTarget}`,
  };
}

export function figuresOf({ minutes, nightMin = 0, highwayMin, km }: Drive, { unit }: Expected) {
  const distance = km / KM_PER_UNIT[unit];
  return {
    minutes: about(minutes, 0.001),
    night: about(nightMin, NIGHT_SLACK_MIN),
    highway: about(highwayMin, HIGHWAY_SLACK_MIN),
    distance: about(distance, distance / 100),
  };
}

export function bySupervisor({ drives }: Expected) {
  return [...new Set(drives.map(({ supervisor }) => supervisor))].map((name) => {
    const theirs = drives.filter(({ supervisor }) => supervisor === name);
    return { name, count: theirs.length, total: inWords(minutesOf(theirs)) };
  });
}

export function getExpectedMarks({ unchecked, edited, loggedBy, lesson, clocksChange, exceedsCap }: Drive) {
  return [
    unchecked && 'U',
    edited && 'E',
    loggedBy === 'typing' && 'T',
    lesson && 'L',
    clocksChange && 'C',
    exceedsCap && 'X',
  ].filter(Boolean);
}
