import type { DateFormats } from '../../utils/format';
import { dayFromIso, dayOfDrive, type Day, type DayRange } from '../../utils/localTime';
import type { Logbook } from '../logbook/types';

/** A number stands for that many days, ending today. */
export type RangeChoice = 'all' | number | DayRange;

/** Undefined stands for all dates. */
export function daysOf(choice: RangeChoice, today: Day): DayRange | undefined {
  if (choice === 'all') return undefined;
  return typeof choice === 'number' ? { from: today - choice + 1, to: today } : choice;
}

/** The shortest range up to today that leaves out no hours. */
export function daysSoFar({ saved, settings }: Logbook, today: Day): DayRange {
  const days = [today, ...saved.slice(-1).map(dayOfDrive)];
  if (settings.broughtForward) days.push(dayFromIso(settings.broughtForward.asOf));
  return { from: Math.min(...days), to: today };
}

/** An end that is moved past the other takes it along. */
export function withEnd({ from, to }: DayRange, end: keyof DayRange, day: Day): DayRange {
  return end === 'from' ? { from: day, to: Math.max(day, to) } : { from: Math.min(from, day), to: day };
}

export function rangeWords({ from, to }: DayRange, formats: DateFormats): string {
  return from === to ? formats.date(from) : `${formats.date(from)} – ${formats.date(to)}`;
}
