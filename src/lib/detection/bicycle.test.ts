import { play, report } from '../../../test/detection/play';
import { firstLesson, road } from '../../../test/detection/road';

const SEEDS = Array.from({ length: 5 }, (_, i) => i + 101);
const RECEIVERS = [{}, { everyS: 10 }, { reportsSpeed: false }];
const doubts = (...input) => play(...input).drives.map(({ doubt }) => doubt ?? 'none');

function commute(way, kmh) {
  for (let i = 0; i < 8; i++) {
    way.go(way.between(1, 3), (kmh / 3.6) * way.between(0.9, 1.1), 0.5).brake(1);
    way.stand(way.between(0.1, 0.7));
  }
  return way.fixes;
}

it.each([
  [25, 40, 1.2],
  [25, 40, 0.6],
  [25, 28, 1],
  [25, 28, 0.6],
  [25, 25, 0.5],
])('asks nothing about a first lesson at %s to %s km/h, accelerating at %s m/s²', (...style) => {
  for (const receiver of RECEIVERS) {
    for (const seed of SEEDS) {
      expect(doubts(firstLesson(road({ ...receiver, seed }).stand(1), ...style).fixes)).toEqual(['none']);
    }
  }
});

it('asks nothing about a steady 40 km/h', () => {
  expect(doubts(road().go(10, 40 / 3.6).fixes)).toEqual(['none']);
});

it('asks nothing about a motorway that slows to a long crawl', () => {
  expect(doubts(road().go(4, 27).go(20, 5.5).fixes)).toEqual(['none']);
});

it.each([20, 24, 28])('asks about a ride at %s km/h with traffic lights', (kmh) => {
  for (const seed of SEEDS) expect(doubts(commute(road({ seed }).stand(1), kmh))).toEqual(['bicycle']);
});

it('asks about a ride with a fast descent', () => {
  expect(doubts(road().go(15, 6, 0.4).go(4, 15, 0.4).go(5, 7, 0.4).fixes)).toEqual(['bicycle']);
});

it('believes motion reports only if most of them are automotive', () => {
  const { fixes } = road().go(12, 6.5, 0.4);
  const reports = (usual, rare) =>
    Array.from({ length: 12 }, (_, i) => report(i % 4 === 3 ? rare : usual, i));
  expect(doubts(fixes, ...reports('automotive', 'cycling'))).toEqual(['none']);
  expect(doubts(fixes, ...reports('cycling', 'automotive'))).toEqual(['bicycle']);
  expect(doubts(fixes, report('automotive', 4))).toEqual(['bicycle']);
});

it('lets a later report of any kind end a stray automotive one', () => {
  const reports = Array.from({ length: 12 }, (_, i) => report(i % 4 === 0 ? 'automotive' : 'unknown', i));
  expect(doubts(road().go(12, 6.5, 0.4).fixes, ...reports)).toEqual(['bicycle']);
});

it('asks about a fast ride if the phone felt pedalling', () => {
  const reports = [0, 4, 8].map((minute) => report('cycling', minute));
  expect(doubts(road().go(10, 38 / 3.6, 0.3).fixes, ...reports)).toEqual(['bicycle']);
});

it('asks about a drive that a ride is joined to', () => {
  expect(doubts(road().go(10, 25).stand(4).go(20, 6.5, 0.4).fixes)).toEqual(['bicycle']);
});

it('asks nothing about town traffic seen through coarse fixes', () => {
  const way = road({ accuracyM: 100, reportsSpeed: false });
  for (let i = 0; i < 12; i++) way.go(0.9, 13).stand(0.5);
  expect(doubts(way.fixes)).toEqual(['none']);
});
