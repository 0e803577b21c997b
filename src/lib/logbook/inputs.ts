import * as v from 'valibot';
import { toTenth } from './minutes';

// The rules of everything that the user types. Commands take what these produce.

export const LONGEST_NAME = 60;
export const LONGEST_LICENCE = 30;
export const LONGEST_NOTES = 1000;
export const MOST_HOURS = 2000;

function limited(clean: (typed: string) => string, limit: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.normalize('NFC'),
    // SQLite would turn half of an emoji into three other characters.
    v.transform((typed) => typed.replace(/\p{Cs}/gu, '')),
    v.transform(clean),
    v.trim(),
    v.maxCodePoints(
      limit,
      ({ received }) => `Use ${limit} characters at most. That is ${Number(received) - limit} too many.`,
    ),
  );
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
function lengthOfTime(bareUnitMin: number, example: string): v.GenericSchema<string, number | null> {
  const minutesOf = (text: string): number | null => readMinutes(text, bareUnitMin);
  return v.pipe(
    v.string(),
    v.normalize('NFKC'),
    v.trim(),
    v.toLowerCase(),
    // A space between two digits stays, so that "7 30" is refused and not read as 730.
    v.transform((text) => text.replace(/\s*([^\d\s])\s*/g, '$1')),
    v.check((text) => !text.startsWith('-'), 'This can’t be negative.'),
    v.check((text) => text === '' || minutesOf(text) !== null, `Enter ${example}.`),
    v.check(
      (text) => !THOUSANDS_OR_DECIMAL.test(text),
      'That comma could mark thousands or decimals. Leave it out, or use a point.',
    ),
    v.transform(minutesOf),
    v.check((minutes) => (minutes ?? 0) <= MOST_HOURS * 60, `Enter ${MOST_HOURS} hours at most.`),
    v.transform((minutes) => minutes && toTenth(minutes)),
  );
}

/** Both give minutes. They differ in what a bare number means. */
export const hoursInput = lengthOfTime(60, 'a number of hours, such as 7.5');
export const minutesInput = lengthOfTime(1, 'a number of minutes, such as 45');

export const partHoursInput = v.pipe(
  hoursInput,
  v.transform((minutes) => minutes ?? 0),
);
export const totalHoursInput = v.pipe(
  hoursInput,
  v.number('Enter the hours.'),
  v.gtValue(0, 'Enter more than 0 hours.'),
);

/** A check for a form of hours: no part may exceed `totalMin`. */
export function partsWithinTotal<Values extends { totalMin: number }>(): v.RawCheckAction<Values> {
  return v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    const input = dataset.value;
    for (const [key, value] of Object.entries(input)) {
      if (key.endsWith('Min') && value > input.totalMin) {
        addIssue({
          message: 'This is part of the total, so it can’t be more.',
          path: [{ type: 'object', origin: 'value', input, key, value }],
        });
      }
    }
  });
}
