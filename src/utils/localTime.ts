import { DAY, MINUTE } from '../constants/time';
import type { Span } from '../lib/conditions/geo';

// Local time is worked out from stored offsets, never from Date's zone, which changes with travel.

/** A calendar day, counted from 1 January 1970. */
export type Day = number;

/** Both end days are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export interface LocalSpan extends Span {
  startOffsetMin: number;
  endOffsetMin: number;
}

export const MINUTES_PER_DAY = 24 * 60;
const WEEKDAY_OF_DAY_ZERO = 4;

export function dayOf(at: number, offsetMin: number): Day {
  return Math.floor((at + offsetMin * MINUTE) / DAY);
}

export function minuteOfDay(at: number, offsetMin: number): number {
  return Math.floor(at / MINUTE) + offsetMin - dayOf(at, offsetMin) * MINUTES_PER_DAY;
}

/** A drive's date is the day on which it began. */
export function dayOfDrive(drive: Pick<LocalSpan, 'startAt' | 'startOffsetMin'>): Day {
  return dayOf(drive.startAt, drive.startOffsetMin);
}

/** `firstWeekday` is 0 for Sunday and 1 for Monday. */
export function startOfWeek(day: Day, firstWeekday: number): Day {
  return day - ((day + WEEKDAY_OF_DAY_ZERO - firstWeekday) % 7);
}

export function startOfMonth(day: Day): Day {
  return day - new Date(day * DAY).getUTCDate() + 1;
}

/** "2027-03-07" */
export function isoOfDay(day: Day): string {
  return new Date(day * DAY).toISOString().slice(0, 10);
}

export function dayFromIso(iso: string): Day {
  return Date.parse(iso) / DAY;
}

/** "19:05" */
export function isoOfMinute(minute: number): string {
  return new Date(minute * MINUTE).toISOString().slice(11, 16);
}

export function minuteFromIso(iso: string): number {
  return Date.parse(`1970-01-01T${iso}:00Z`) / MINUTE;
}
