import { dateFormats, formatDistance, formatDuration, formatElapsed } from './format';
import { dayFromIso } from './localTime';
import { scaleBar } from './scaleBar';

test('lengths of time are rounded down', () => {
  expect([0, 0.4, 59.9, 60, 85].map(formatDuration)).toEqual([
    '0 min',
    '< 1 min',
    '59 min',
    '1 h',
    '1 h 25 min',
  ]);
  expect([65_900, 3_725_000].map(formatElapsed)).toEqual(['01:05', '1:02:05']);
});

test('distances and scale bars follow the units', () => {
  expect([formatDistance(16_093, 'km'), formatDistance(16_093, 'mi')]).toEqual(['16.1 km', '10.0 mi']);
  expect([scaleBar(7400, 'km'), scaleBar(380, 'km'), scaleBar(380, 'mi')].map(({ label }) => label)).toEqual([
    '5 km',
    '200 m',
    '1000 ft',
  ]);
});

test('dates and the clock follow the locale', () => {
  const day = dayFromIso('2027-03-07');
  const american = dateFormats({ languageTag: 'en-US', country: 'US', uses24HourClock: false });
  const british = dateFormats({ languageTag: 'en-GB', country: 'GB', uses24HourClock: true });
  expect([american.date(day), british.date(day)]).toEqual(['Mar 7, 2027', '7 Mar 2027']);
  expect(american.clock(5)).toMatch(/^12:05\sAM$/);
  expect(british.clock(5)).toBe('00:05');
  expect(british.nearDate(day, day + 365)).toBe('7 Mar 2027');
});
