import { readTrace } from './trace';

const gpx = (point: string) =>
  `<?xml version="1.0"?><gpx xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg/><trkseg>${point}</trkseg></trk></gpx>`;
const at = (time: string) => `<trkpt lat="-33.5" lon="151.25"><time>${time}</time></trkpt>`;

const FIX = { t: Date.UTC(2027, 2, 2, 8, 15), lat: -33.5, lon: 151.25, speedMps: null, accuracyM: 10 };

test.each([
  ['a trace', `{"fixes": [[${FIX.t}, -33.5, 151.25, null, null]]}`],
  ['GPX', gpx(at('2027-03-02T08:15:00Z'))],
  ['GPX with a byte-order mark', `\uFEFF${gpx(at('2027-03-02T08:15:00.000Z'))}`],
  ['GPX with an offset', gpx(at('2027-03-02T19:15:00+11:00'))],
  ['GPX with no zone', gpx(at('2027-03-02T08:15:00'))],
])('reads %s', (_, text) => {
  expect(readTrace('school.run.txt', text)).toEqual({
    id: 'school.run',
    timeZone: 'UTC',
    fixes: [FIX],
    activities: [],
  });
});

test.each([
  [' \n', 'the file is empty'],
  ['lat,lon', 'neither GPX nor valid JSON'],
  ['{\0"\0', 'not UTF-8 text'],
  ['{"fixes": [[1804028401, 1, 2, 3, 4]]}', 'at fixes[0][0], expected a time in milliseconds'],
  ['{"timeZone": "Sydney", "fixes": []}', 'at timeZone, expected a time zone'],
  ['<gpx><trk></gpx>', 'not valid XML: on line 1'],
  ['<kml></kml>', 'not a timed GPX track: at gpx'],
  [gpx('<trkpt lat="1" lon="2"/>'), 'trkpt[0].time, expected a time'],
  [gpx('<trkpt lat="1,5" lon="2"/>'), 'trkpt[0].lat, expected a number'],
  [gpx(''), 'no fixes or track points'],
])('refuses %j, and names the cause', (text, cause) => {
  expect(() => readTrace('file', text)).toThrow(cause);
});
