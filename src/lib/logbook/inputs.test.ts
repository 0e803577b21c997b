import * as v from 'valibot';
import { hoursInput, minutesInput, nameInput, notesInput } from './inputs';

const problemWith = (input, typed) => v.safeParse(input, typed).issues?.[0].message;

test.each(['7.5', '7,5', ' 7.5 ', '7,50', '7:30', '7h30', '7 h 30 min', '7.5 Hours', '450 mins', '７．５'])(
  '"%s" is seven and a half hours',
  (typed) => expect(v.parse(hoursInput, typed)).toBe(450),
);

test('a bare number of minutes is minutes, and an empty field is nothing', () => {
  expect(['45', '1:15', '1 h', ' '].map((typed) => v.parse(minutesInput, typed))).toEqual([45, 75, 60, null]);
});

test.each([
  ['-2', /negative/],
  ['seven', /such as 7\.5/],
  ['7 30', /such as 7\.5/],
  ['7:75', /such as 7\.5/],
  ['1e3', /such as 7\.5/],
  ['1,000', /thousands or decimals/],
  ['2001', /2000 hours at most/],
])('"%s" hours is refused with its cause', (typed, message) => {
  expect(problemWith(hoursInput, typed)).toMatch(message);
});

test('names are tidied, and counted in characters of any script', () => {
  expect(v.parse(nameInput, ' Me\u0300re \t ')).toBe('Mère');
  expect(v.parse(nameInput, '𠮷'.repeat(60))).toHaveLength(120);
  expect(problemWith(nameInput, 'a'.repeat(62))).toMatch(/2 too many/);
});

test('notes keep their lines and lose control characters', () => {
  expect(v.parse(notesInput, 'one\r\ntwo\u0000')).toBe('one\ntwo');
});
