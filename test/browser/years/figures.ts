import { expect } from '@playwright/test';

/** Rounded down to a tenth, since progress is never overstated. */
export const inHours = (minutes: number) => Math.floor((minutes * 10) / 60) / 10;

/** "1 h 25 min" */
export function inWords(minutes: number) {
  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`.replace(/^0 h | 0 min$/, '');
}

/** Matches a number that is no further off than `slack`. */
export function about(value: number, slack: number) {
  return slack === 0 ? value : expect.closeTo(value, -Math.log10(2 * slack));
}
