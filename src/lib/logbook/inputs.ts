import { z } from 'zod';
import { toTenth } from './minutes';

// The rules of everything that the user types. Commands take what these produce.

export const LONGEST_NAME = 60;
export const LONGEST_LICENCE = 30;
export const LONGEST_NOTES = 1000;
export const MOST_HOURS = 2000;

function limited(clean: (typed: string) => string, limit: number): z.ZodType<string, string> {
  return z.string().transform((typed, context) => {
    const text = clean(typed.normalize('NFC')).trim();
    const over = [...text].length - limit;
    if (over > 0) context.addIssue(`Use ${limit} characters at most. That is ${over} too many.`);
    return text;
  });
}

const oneLine = (typed: string): string => typed.replace(/[\s\p{Cc}]+/gu, ' ');

export const nameInput = limited(oneLine, LONGEST_NAME);
export const licenceInput = limited(oneLine, LONGEST_LICENCE);
export const notesInput = limited((typed) => typed.replace(/[^\P{Cc}\n\t]/gu, ''), LONGEST_NOTES);

const NUMBER = String.raw`(\d+(?:[.,]\d*)?|[.,]\d+)`;
const MINUTES = '(?:m|mins?|minutes?)';
const BARE_NUMBER = new RegExp(`^${NUMBER}$`);
const MINUTES_ONLY = new RegExp(`^${NUMBER}${MINUTES}$`);
const HOURS_AND_MINUTES = new RegExp(`^${NUMBER}(?:h|hrs?|hours?|:(?=\\d\\d))(?:([0-5]?\\d)${MINUTES}?)?$`);
const THOUSANDS_OR_DECIMAL = /^[1-9],\d{3}(\D|$)/;

const numberOf = (digits = '0'): number => Number(digits.replace(',', '.'));

function readMinutes(text: string, bareUnitMin: number): number | null {
  if (BARE_NUMBER.test(text)) return numberOf(text) * bareUnitMin;
  const minutes = MINUTES_ONLY.exec(text);
  if (minutes) return numberOf(minutes[1]);
  const both = HOURS_AND_MINUTES.exec(text);
  return both && numberOf(both[1]) * 60 + numberOf(both[2]);
}

/** Reads "7.5", "7,5", "7:30", "7 h 30 min" or "450 min" as minutes, and an empty field as null. */
function lengthOfTime(bareUnitMin: number, example: string): z.ZodType<number | null, string> {
  return z.string().transform((typed, context) => {
    // A space between two digits stays, so that "7 30" is refused and not read as 730.
    const text = typed
      .normalize('NFKC')
      .trim()
      .toLowerCase()
      .replace(/\s*([^\d\s])\s*/g, '$1');
    if (text === '') return null;
    const minutes = readMinutes(text, bareUnitMin);
    if (text.startsWith('-')) context.addIssue('This can’t be negative.');
    else if (minutes === null) context.addIssue(`Enter ${example}.`);
    else if (THOUSANDS_OR_DECIMAL.test(text))
      context.addIssue('That comma could mark thousands or decimals. Leave it out, or use a point.');
    else if (minutes > MOST_HOURS * 60) context.addIssue(`Enter ${MOST_HOURS} hours at most.`);
    return toTenth(minutes ?? 0);
  });
}

/** Both give minutes. They differ in what a bare number means. */
export const hoursInput = lengthOfTime(60, 'a number of hours, such as 7.5');
export const minutesInput = lengthOfTime(1, 'a number of minutes, such as 45');

export const totalHoursInput = hoursInput.pipe(
  z.number('Enter the hours.').positive('Enter more than 0 hours.'),
);
export const partHoursInput = hoursInput.transform((minutes) => minutes ?? 0);

/** A check for a form of hours: no part may exceed `totalMin`. */
export function partsWithinTotal<Values extends { totalMin: number }>(
  values: Values,
  context: z.RefinementCtx,
): void {
  for (const [field, minutes] of Object.entries(values)) {
    if (field.endsWith('Min') && minutes > values.totalMin) {
      context.addIssue({
        code: 'custom',
        path: [field],
        message: 'This is part of the total, so it can’t be more.',
      });
    }
  }
}
