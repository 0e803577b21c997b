import { HOUR, MINUTE } from '../../constants/time';
import { nightByClock, nightBySun, nightTime, SUNSET_TO_SUNRISE } from './night';

const SYDNEY = { lat: -33.87, lon: 151.21 };
const SUNSET = Date.parse('2027-03-21T08:05:55Z');
const hoursFrom = (startAt, hours) => ({ startAt, endAt: startAt + hours * HOUR });
const minutes = (span, isNight) => Math.round(nightTime(span, isNight) / MINUTE);

test.each([
  [0, 60],
  [30, 30],
  [-30, 90],
])('a margin of %d minutes leaves %d of the two hours around sunset', (margin, expected) => {
  const isNight = nightBySun(SYDNEY, { afterSunsetMin: margin, beforeSunriseMin: margin });
  expect(minutes(hoursFrom(SUNSET - HOUR, 2), isNight)).toBe(expected);
});

test('margins apply at both ends of a whole night', () => {
  const span = hoursFrom(SUNSET - 2 * HOUR, 16);
  const plain = minutes(span, nightBySun(SYDNEY, SUNSET_TO_SUNRISE));
  expect(minutes(span, nightBySun(SYDNEY, { afterSunsetMin: 30, beforeSunriseMin: 15 }))).toBe(plain - 45);
});

test('polar day has no night, and polar night no day', () => {
  const isNight = nightBySun({ lat: 71.3, lon: -156.8 }, SUNSET_TO_SUNRISE);
  expect(minutes(hoursFrom(Date.parse('2027-06-21'), 24), isNight)).toBe(0);
  expect(minutes(hoursFrom(Date.parse('2027-12-21'), 24), isNight)).toBe(24 * 60);
});

test('fixed hours follow the drive’s own clock, over midnight or not', () => {
  const drive = {
    ...hoursFrom(Date.parse('2027-03-01T21:00:00-08:00'), 10),
    startOffsetMin: -480,
    endOffsetMin: -480,
  };
  expect(minutes(drive, nightByClock(22 * 60, 5 * 60, drive))).toBe(7 * 60);
  expect(minutes(drive, nightByClock(60, 5 * 60, drive))).toBe(4 * 60);
});
