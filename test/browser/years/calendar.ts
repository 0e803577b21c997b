import { tz } from '@date-fns/tz';
import { addMinutes, format, parseISO } from 'date-fns';

export interface Calendar {
  instantOf(localTime: string): number;
  /** What the clocks read once so many minutes have really passed. */
  after(localTime: string, minutes: number): string;
}

export function calendarOf(timeZone: string): Calendar {
  const read = (localTime: string) => parseISO(localTime, { in: tz(timeZone) });
  return {
    instantOf: (localTime) => read(localTime).getTime(),
    after: (localTime, minutes) => format(addMinutes(read(localTime), minutes), "yyyy-MM-dd'T'HH:mm"),
  };
}

export const dateOf = (localTime: string) => localTime.slice(0, 10);
export const timeOf = (localTime: string) => localTime.slice(11);
