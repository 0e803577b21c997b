import { at, deliveries, feed, minutesOf, play, press, tick } from '../../../test/detection/play';
import { road } from '../../../test/detection/road';
import { getOutlook } from './detector';

describe('a drive that the user started', () => {
  it('is kept however short, with no fixes at all', () => {
    expect(play([], press('start', 0), press('stop', 1)).drives).toEqual([{ from: 0, to: 1 }]);
  });

  it('runs on through a long stop', () => {
    const { fixes } = road().go(5, 14).stand(40).go(5, 14);
    expect(play(fixes, press('start', 0), press('stop', 50)).drives).toEqual([{ from: 0, to: 50 }]);
  });

  it.each([1, 6])('takes over a journey that began %s minutes earlier', (minutes) => {
    const { fixes } = road().stand(3).go(10, 14).stand(20);
    const { drives, events } = play(fixes, press('start', 3 + minutes), press('stop', 30));
    expect(drives).toEqual([{ from: 3, to: 30 }]);
    expect(events.filter(({ kind }) => kind === 'started')).toHaveLength(1);
  });

  it.each([
    ['parked for over an hour', road().go(5, 14).stand(65).go(5, 14), 75],
    ['parked and silent for over an hour', road().go(5, 14).stand(1), 75],
    ['over three hours without location', { fixes: [] }, 185],
  ])('is in doubt after being %s', (_, { fixes }, to) => {
    const { drives } = play(fixes, press('start', 0), press('stop', to));
    expect(drives).toEqual([{ from: 0, to, doubt: 'left-running' }]);
  });

  it('is due a reminder after twenty minutes at rest, or three hours without location', () => {
    const { state } = feed([press('start', 0)]);
    expect(getOutlook(state).drive.remindAt).toBe(at(180));
    const parked = feed(deliveries(road().go(10, 14).stand(5).fixes), state);
    expect(minutesOf(getOutlook(parked.state).drive.remindAt)).toBeCloseTo(30, 0);
  });

  it('ends by itself at twelve hours', () => {
    const { drives } = feed([press('start', 0), tick(at(720))]);
    expect(drives).toEqual([{ from: 0, to: 720, doubt: 'left-running' }]);
  });
});

describe('Stop', () => {
  it('dates a detected drive that is at rest back to when it stopped', () => {
    const { fixes } = road().stand(3).go(10, 14).stand(10);
    expect(play(fixes, press('stop', 16)).drives).toEqual([{ from: 3, to: 13 }]);
  });

  it('starts nothing more until the car has parked', () => {
    const { fixes } = road().stand(3).go(20, 14).stand(3).go(10, 14).stand(10).go(10, 14);
    expect(play(fixes, press('stop', 13)).drives).toEqual([
      { from: 3, to: 13 },
      { from: 46, to: 56 },
    ]);
  });

  it('leaves Start free to begin a fresh drive after a swap of seats', () => {
    const { fixes } = road().stand(3).go(10, 14).stand(2).go(10, 14);
    expect(play(fixes, press('stop', 14), press('start', 15), press('stop', 25)).drives).toEqual([
      { from: 3, to: 13 },
      { from: 15, to: 25 },
    ]);
  });
});
