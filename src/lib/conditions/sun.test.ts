import { sunIsDown } from './sun';

test.each([
  // From the US Naval Observatory's tables, which round to the minute.
  ['sunset', -60, -150, '2019-01-01T07:24:00Z'],
  ['sunrise', -60, -150, '2019-01-01T12:43:00Z'],
  // Sydney, from astronomy-engine 2.1.19.
  ['sunset', -33.87, 151.21, '2027-03-21T08:05:55Z'],
])('%s at %d, %d is within a minute of %s', (event, lat, lon, iso) => {
  const around = [-60_000, 60_000].map((shift) => sunIsDown(Date.parse(iso) + shift, { lat, lon }));
  expect(around).toEqual(event === 'sunset' ? [false, true] : [true, false]);
});
