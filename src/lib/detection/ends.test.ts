import { at, deliveries, feed, minutesOf, play, report } from '../../../test/detection/play';
import { road } from '../../../test/detection/road';
import { getOutlook } from './detector';

const setOff = (options = {}) => road(options).stand(3);
const phaseAfter = (way) => getOutlook(feed(deliveries(way.fixes)).state).phase;

/** Each turn is half a minute of creeping and a minute of standing. */
function queue(way, turns) {
  for (let i = 0; i < turns; i++) way.go(0.5, 3).stand(1);
  return way;
}

describe('the ends of a drive', () => {
  it('leave out the walks to and from the car', () => {
    const way = road().walk(5).stand(1).go(10, 14).stand(0.5).walk(15);
    expect(play(way.fixes).drives).toEqual([{ from: 6, to: 16 }]);
  });

  it('leave a short errand on foot out of the route', () => {
    const way = setOff().go(5, 14).stand(0.5).walk(3).turn(180).walk(3).stand(0.5).go(5, 14).stand(10);
    const { drives, points } = play(way.fixes);
    expect(drives).toEqual([{ from: 3, to: 20 }]);
    expect(points.filter(({ t }) => t > at(10) && t < at(14))).toEqual([]);
  });

  it.each([
    [3, 3.2],
    [40, 3.2],
    [15, 2],
  ])('leave out %s minutes on foot at %s m/s from the car, and come on time', (minutes, speedMps) => {
    const { fixes } = setOff().go(10, 14).stand(1).go(minutes, speedMps).stand(10);
    expect(play(fixes).drives).toEqual([{ from: 3, to: 13 }]);
    expect(phaseAfter({ fixes: fixes.filter(({ t }) => t <= at(23)) })).toBe('idle');
  });

  it('leave out a run between two drives', () => {
    const way = setOff().go(10, 14).stand(1).go(12, 3.2).stand(1).go(10, 14).stand(10);
    expect(play(way.fixes).drives).toEqual([
      { from: 3, to: 13 },
      { from: 27, to: 37 },
    ]);
  });

  it('hold a jam that rolls evenly for five minutes', () => {
    const way = setOff().go(5, 14).stand(1).go(5, 3).go(5, 14).stand(10);
    expect(play(way.fixes).drives).toEqual([{ from: 3, to: 19 }]);
  });

  it('take in a queue to leave the car park', () => {
    expect(play(queue(setOff(), 3).go(8.5, 14).stand(10).fixes).drives).toEqual([{ from: 3, to: 16 }]);
  });

  it('take in a long jam at the end of the first street', () => {
    const way = queue(setOff().go(0.25, 9), 10).go(7.75, 14).stand(10);
    expect(play(way.fixes).drives).toEqual([{ from: 3, to: 26 }]);
  });

  it('take in a jam that lasts to the end, with no question asked', () => {
    const way = queue(setOff().go(3, 14).stand(1), 20).stand(10);
    expect(play(way.fixes).drives).toEqual([{ from: 3, to: 36 }]);
  });

  it('leave out a silent wait that follows a creep into the parking place', () => {
    const way = setOff().go(10, 14);
    for (let i = 0; i < 3; i++) way.stand(0.5).go(0.5, 1.5);
    way.loseSignal().stand(15).findSignal().stand(1).go(10, 14).stand(10);
    expect(play(way.fixes).drives).toEqual([
      { from: 3, to: expect.any(Number) },
      { from: 32, to: 42 },
    ]);
  });

  it('leave out a stale first fix from across town', () => {
    const { fixes } = road().stand(1).go(10, 14).stand(10);
    const stale = { ...fixes[0], t: at(-5), lon: fixes[0].lon + 0.03 };
    expect(play([stale, ...fixes]).drives).toEqual([{ from: 1, to: 11 }]);
  });

  it('leave out an unseen walk to the car', () => {
    const way = setOff().loseSignal().walk(5).findSignal().stand(1).go(10, 14).stand(10);
    expect(play(way.fixes).drives).toEqual([{ from: 9, to: 19 }]);
  });

  it('are not put off by a position that hops between two places indoors', () => {
    const { fixes } = setOff({ everyS: 30, accuracyM: 65, reportsSpeed: false }).go(10, 14).stand(60);
    const isAway = ({ t }) => t > at(15) && minutesOf(t) % 4 < 2;
    const { drives } = play(fixes.map((fix) => (isAway(fix) ? { ...fix, lon: fix.lon + 0.01 } : fix)));
    expect(drives).toHaveLength(1);
    expect(drives[0].to).toBeLessThanOrEqual(14);
  });

  it('are not put off by coarse fixes that scatter widely', () => {
    const way = setOff().go(10, 14).stand(60);
    const wobble = () => way.between(-0.002, 0.002);
    const scatter = (fix) => ({
      t: fix.t,
      lat: fix.lat + wobble(),
      lon: fix.lon + wobble(),
      speedMps: null,
      accuracyM: 200,
    });
    expect(play(way.fixes.map((fix) => (fix.t > at(14) ? scatter(fix) : fix))).drives).toEqual([
      { from: 3, to: 13 },
    ]);
  });

  it.each([
    [7.5, 1],
    [8.5, 2],
  ])('with a stop of %s minutes make %s drives', (minutes, count) => {
    expect(play(setOff().go(6, 14).stand(minutes).go(6, 14).stand(10).fixes).drives).toHaveLength(count);
  });

  it.each([1.5, 3])('hold a jam that creeps at %s m/s', (speedMps) => {
    const way = setOff().go(5, 14);
    for (let i = 0; i < 20; i++) way.stand(1).go(0.5, speedMps);
    const { drives, events } = play(way.go(5, 14).stand(10).fixes);
    expect(drives).toEqual([{ from: 3, to: 43 }]);
    expect(events.filter(({ kind }) => kind === 'ended')).toHaveLength(1);
  });

  it('are estimated when the phone wakes late', () => {
    const way = setOff().loseSignal().stand(60).go(2, 14).findSignal().go(8, 14).stand(10);
    const [{ startAt }] = play(way.fixes).events;
    expect(Math.abs(minutesOf(startAt) - 63)).toBeLessThan(1);
  });

  it('follow motion reports where there are no fixes', () => {
    const way = setOff().go(6, 14).loseSignal().go(10, 14);
    const reports = [10, 13, 16, 19].map((minute) => report('automotive', minute));
    expect(play(way.fixes, ...reports, report('walking', 20)).drives).toEqual([{ from: 3, to: 19 }]);
  });
});
