import { at, play } from '../../../test/detection/play';
import { road } from '../../../test/detection/road';
import { distanceOf } from '../conditions/distance';

const drive = (options = {}) => road(options).stand(3).go(10, 14).stand(12).fixes;
const THE_DRIVE = [{ from: 3, to: 13 }];
const DRIVEN_M = 8390;

/** Spoils `count` fixes in a row before, during and after the drive. */
function spoil(fixes, count, change) {
  const hit = (t) => [1, 8, 17].some((minute) => t >= at(minute) && t < at(minute) + count * 5000);
  return fixes.map((fix) => (hit(fix.t) ? { ...fix, ...change(fix) } : fix));
}

it.each([null, -1, 0, NaN])('derives the speed when it is given as %s', (speedMps) => {
  const { drives, points } = play(drive().map((fix) => ({ ...fix, speedMps })));
  expect(drives).toEqual(THE_DRIVE);
  expect(points.find(({ t }) => t === at(8)).speedMps).toBeCloseTo(14, 0);
});

it.each([
  ['a jump of 200 m', 1, ({ lon }) => ({ lon: lon + 0.002 })],
  ['a jump of 5 km', 1, ({ lon }) => ({ lon: lon + 0.05 })],
  ['three fixes 500 m off', 3, ({ lon }) => ({ lon: lon + 0.005 })],
  ['(0, 0)', 3, () => ({ lat: 0, lon: 0 })],
  ['a latitude that is no number', 2, () => ({ lat: NaN })],
  ['an invalid accuracy', 2, ({ lon }) => ({ lon: lon + 0.05, accuracyM: -1 })],
  ['a wild speed', 1, () => ({ speedMps: 40 })],
])('lets %s change neither the times nor the distance', (_, count, change) => {
  const { drives, points } = play(spoil(drive(), count, change));
  expect(drives).toEqual(THE_DRIVE);
  expect(Math.abs(distanceOf(points).distanceM - DRIVEN_M)).toBeLessThan(80);
});

it('leaves out a stale first fix', () => {
  const [first, ...fixes] = road().go(10, 14).stand(10).fixes;
  const { points } = play([{ ...first, lon: first.lon + 0.05 }, ...fixes]);
  expect(distanceOf(points).distanceM).toBeLessThan(DRIVEN_M + 80);
});

it.each([65, 150, 300])('finds a drive seen only to within %s m', (accuracyM) => {
  const { drives } = play(drive({ accuracyM, reportsSpeed: false, everyS: 10 }));
  expect(drives).toEqual([{ from: expect.any(Number), to: 13 }]);
  expect(Math.abs(drives[0].from - 3)).toBeLessThanOrEqual(1);
});

it('thins the track to one point in five seconds, from the dated-back start', () => {
  const { points, events } = play(drive({ everyS: 1 }));
  expect(points[0].t).toBe(events[0].startAt);
  expect(new Set(points.slice(1).map(({ t }, i) => t - points[i].t))).toEqual(new Set([5000]));
});
