import { script } from '../../../test/phone/script';
import { MINUTE } from '../../constants/time';
import { distanceOf } from './distance';
import { totalTime } from './geo';
import { highwayStretches } from './highway';
import { outlineOf } from './plane';
import { sketchOf } from './sketch';

test('jitter at a standstill adds no distance', () => {
  const standing = script(0)
    .still(5)
    .fixes()
    .map((fix, i) => ({ ...fix, lat: fix.lat + (i % 2) * 1e-4 }));
  expect(distanceOf(standing).distanceM).toBe(0);
});

test('drift with a speed of its own adds no distance, and creeping does', () => {
  const drifting = script(0)
    .still(5)
    .fixes()
    .map((fix, i) => ({ ...fix, lat: fix.lat + (i % 2) * 2e-4, speedMps: 1.5, accuracyM: 25 }));
  expect(distanceOf(drifting).distanceM).toBe(0);
  expect(distanceOf(script(0).move(10, 1).fixes()).distanceM).toBeGreaterThan(570);
});

test('a step that no car could make adds no distance', () => {
  const track = script(0).move(10, 10).fixes();
  const leaping = track.map((fix) => (fix.t > 5 * MINUTE ? { ...fix, lon: fix.lon + 1 } : fix));
  expect(distanceOf(leaping).distanceM).toBeCloseTo(5950, -2);
});

test('fixes worse than 50 m are left out, and mark the distance incomplete', () => {
  const track = script(0).move(10, 10).fixes();
  expect(distanceOf(track)).toEqual({ distanceM: 6000, distanceIncomplete: false });
  const poor = track.map((fix) => ({ ...fix, accuracyM: 65 }));
  expect(distanceOf(poor)).toEqual({ distanceM: 0, distanceIncomplete: true });
});

test('highway needs a whole minute, and runs on through a tunnel', () => {
  const burst = script(0).move(2, 15).move(0.75, 25).move(2, 15).fixes();
  expect(highwayStretches(burst)).toEqual([]);
  const tunnel = script(0).move(2, 25).silence(5, 25).move(2, 25).fixes();
  expect(totalTime(highwayStretches(tunnel)) / MINUTE).toBeCloseTo(9, 0);
});

test('an outline crosses the date line in one short step', () => {
  expect(outlineOf([179.98, 179.99, -180, -179.99].map((lon) => ({ lat: -16.8, lon })))).toBe('0,24 48,24');
});

test('a sketch has a stroke for each kind of stretch', () => {
  const track = script(0).move(2, 10).move(2, 25).silence(2, 10).move(4, 10).fixes();
  const counted = [{ startAt: 0, endAt: 8 * MINUTE }];
  const { strokes, start, end } = sketchOf(track, counted, (t) => t > 5 * MINUTE, { width: 100, height: 78 });
  expect(strokes.map(({ kind }) => kind)).toEqual(['day', 'highway', 'gap', 'night', 'leftOut']);
  expect([start.y, end.y].map(Math.round)).toEqual([78, 12]);
});
