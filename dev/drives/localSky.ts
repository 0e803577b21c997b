import { DAY, MINUTE } from '../../src/constants/time';
import type { Position } from '../../src/lib/conditions/geo';
import { sunIsDown } from '../../src/lib/conditions/sun';
import type { Clock } from '../../src/lib/device/clock';
import { dayOf, minuteFromIso, type Day } from '../../src/utils/localTime';

export type Zone = Clock['utcOffsetMin'];

const SUN_MINUTES_PER_DEGREE = 4;

/** A place where the sun keeps the zone's time, at the latitude of Sydney, London or the middle of the US. */
export function homeIn(zone: Zone): Position {
  const winterOffsetMin = Math.min(zone(Date.UTC(2027, 0)), zone(Date.UTC(2027, 6)));
  // Kept clear of the date line, which a scripted drive could not cross.
  const lon = Math.min(175, winterOffsetMin / SUN_MINUTES_PER_DEGREE);
  if (lon >= 120) return { lat: -34, lon };
  return { lat: Math.abs(lon) <= 30 ? 51 : 38, lon };
}

/** The instant at which a day's clocks read a time such as "08:30". */
export function instantOn(day: Day, time: string, zone: Zone): number {
  const reading = day * DAY + minuteFromIso(time) * MINUTE;
  return reading - zone(reading - zone(reading) * MINUTE) * MINUTE;
}

export function nextTime(time: string, now: number, zone: Zone): number {
  const today = dayOf(now, zone(now));
  const at = instantOn(today, time, zone);
  return at > now ? at : instantOn(today + 1, time, zone);
}

export function nextSunset(after: number, place: Position): number {
  let at = after;
  while (sunIsDown(at, place)) at += MINUTE;
  while (!sunIsDown(at, place)) at += MINUTE;
  return at;
}
