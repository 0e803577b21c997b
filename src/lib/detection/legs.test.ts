import { at, minutesOf, play, press } from '../../../test/detection/play';
import { road } from '../../../test/detection/road';
import { legsOf } from './legs';

function legs(way) {
  const { points } = play(way.fixes, press('start', 0), press('stop', minutesOf(way.now())));
  return legsOf(points, { startAt: at(0), endAt: way.now() });
}
const inMinutes = (spans) =>
  spans.map(({ startAt, endAt }) => [startAt, endAt].map(minutesOf).map(Math.round));

it('splits at a swap of seats but not at a red light', () => {
  expect(inMinutes(legs(road().go(5, 14).stand(1).go(5, 14).stand(3).go(6, 14)))).toEqual([
    [0, 11],
    [14, 20],
  ]);
});

it('makes no leg of walking, or of a dash across the road', () => {
  const way = road()
    .walk(4)
    .go(10, 14)
    .stand(1)
    .walk(10)
    .go(0.25, 4.5)
    .walk(9.75)
    .stand(1)
    .go(5, 14)
    .stand(5);
  expect(inMinutes(legs(way))).toEqual([
    [4, 14],
    [36, 41],
  ]);
});

it('keeps a tunnel inside its leg', () => {
  expect(inMinutes(legs(road().go(5, 25).loseSignal().go(10, 25).findSignal().go(5, 25)))).toEqual([[0, 20]]);
});

it('covers the whole of a drive that had no long stop', () => {
  expect(legs(road().stand(0.5).go(9, 14).stand(0.5))).toEqual([{ startAt: at(0), endAt: at(10) }]);
});

it('finds none without points', () => {
  expect(legsOf([], { startAt: at(0), endAt: at(10) })).toEqual([]);
});
