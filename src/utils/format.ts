import { DAY, MINUTE } from '../constants/time';
import type { Locale } from '../lib/device/locale';
import type { Units } from '../lib/logbook/types';
import { minuteOfDay, type Day, type LocalSpan } from './localTime';

export const METRES_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };

/** "1 h 25 min". Like every figure of progress, it is rounded down. */
export function formatDuration(minutes: number): string {
  if (minutes > 0 && minutes < 1) return '< 1 min';
  const hours = Math.floor(minutes / 60);
  const rest = Math.floor(minutes) % 60;
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
}

/** A stopwatch's reading: "12:05" or "1:12:05". */
export function formatElapsed(milliseconds: number): string {
  return new Date(Math.max(0, milliseconds))
    .toISOString()
    .slice(11, 19)
    .replace(/^(00:|0)/, '');
}

/** Minutes as hours, rounded down to a tenth: "68.4" or "50". */
export function formatHours(minutes: number): string {
  return String(Math.floor(minutes / 6) / 10);
}

/** What is left is rounded up, so that it reads 0 only when it is. */
export function formatHoursLeft(minutes: number): string {
  return String(Math.ceil(minutes / 6) / 10);
}

export function formatDistance(metres: number, units: Units): string {
  return `${(metres / METRES_PER_UNIT[units]).toFixed(1)} ${units}`;
}

/** Keeps each number on the same line as its unit. */
export function unbroken(figure: string): string {
  return figure.replace(/(\d) /g, '$1\u00a0');
}

/** "1 drive", "2.5 hours" */
export function counted(count: number | string, noun: string): string {
  return `${count} ${noun}${Number(count) === 1 ? '' : 's'}`;
}

export interface DateFormats {
  /** A minute of the day: "7:05 pm". */
  clock(minute: number): string;
  time(at: number, offsetMin: number): string;
  /** "7:05 pm – 7:52 pm" */
  times(span: LocalSpan): string;
  /** "7 Mar 2027" */
  date(day: Day): string;
  /** "7 Mar" */
  dayAndMonth(day: Day): string;
  /** "Today", "Yesterday" or "Sun 7 Mar", with the year once it is far off. */
  nearDate(day: Day, today: Day): string;
  weekday(day: Day): string;
  month(day: Day): string;
  monthAndYear(day: Day): string;
}

export const DAYS_WITHOUT_YEAR = 300;

/** Dates and the clock as the phone's locale writes them. */
export function dateFormats({ languageTag, uses24HourClock }: Locale): DateFormats {
  // A formatter is slow to build, so each waits until it is used.
  function writer(unit: number, options: Intl.DateTimeFormatOptions): (count: number) => string {
    let formatter: Intl.DateTimeFormat | undefined;
    return (count) => {
      formatter ??= new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
      return formatter.format(count * unit);
    };
  }

  const clock = writer(MINUTE, {
    minute: '2-digit',
    ...(uses24HourClock ? { hour: '2-digit', hourCycle: 'h23' } : { hour: 'numeric', hourCycle: 'h12' }),
  });
  const time: DateFormats['time'] = (at, offsetMin) => clock(minuteOfDay(at, offsetMin));
  const date = writer(DAY, { day: 'numeric', month: 'short', year: 'numeric' });
  const weekdayAndDate = writer(DAY, { weekday: 'short', day: 'numeric', month: 'short' });

  return {
    clock,
    time,
    times: (span) =>
      unbroken(`${time(span.startAt, span.startOffsetMin)} – ${time(span.endAt, span.endOffsetMin)}`),
    date,
    dayAndMonth: writer(DAY, { day: 'numeric', month: 'short' }),
    nearDate(day, today) {
      if (day === today) return 'Today';
      if (day === today - 1) return 'Yesterday';
      return Math.abs(today - day) < DAYS_WITHOUT_YEAR ? weekdayAndDate(day) : date(day);
    },
    weekday: writer(DAY, { weekday: 'long' }),
    month: writer(DAY, { month: 'long' }),
    monthAndYear: writer(DAY, { month: 'long', year: 'numeric' }),
  };
}
