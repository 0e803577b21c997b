import type { DateFormats } from '../../utils/format';
import { startOfMonth, type Day, type DayRange } from '../../utils/localTime';

export type RangeChoice = 'all' | 'thisMonth' | 'lastMonth' | DayRange;

/** Undefined stands for all dates. */
export function daysOf(choice: RangeChoice, today: Day): DayRange | undefined {
  if (typeof choice === 'object') return choice;
  const first = startOfMonth(today);
  return {
    all: undefined,
    thisMonth: { from: first, to: today },
    lastMonth: { from: startOfMonth(first - 1), to: first - 1 },
  }[choice];
}

/** An end that is moved past the other takes it along. */
export function withEnd({ from, to }: DayRange, end: keyof DayRange, day: Day): DayRange {
  return end === 'from' ? { from: day, to: Math.max(day, to) } : { from: Math.min(from, day), to: day };
}

export function rangeWords({ from, to }: DayRange, formats: DateFormats): string {
  return from === to ? formats.date(from) : `${formats.date(from)} – ${formats.date(to)}`;
}
