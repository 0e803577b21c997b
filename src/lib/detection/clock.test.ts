import { at, deliveries, feed, play, press, tick } from '../../../test/detection/play';
import { road } from '../../../test/detection/road';
import { MINUTE } from '../../constants/time';
import { getOutlook } from './detector';

/** The deliveries of a phone whose clock is moved by `minutes` at `atMinute`. */
const withJump = ({ fixes }, atMinute, minutes) =>
  deliveries(fixes.map((fix) => (fix.t > at(atMinute) ? { ...fix, t: fix.t + minutes * MINUTE } : fix))).map(
    (input, i) => ({ ...input, uptime: fixes[i].t }),
  );

describe.each([-1440, -60, -3, 3, 60, 1440])('a clock jump of %s minutes', (jump) => {
  it('leaves a drive its length, and the next is found by the new clock', () => {
    const way = road().stand(3).go(20, 14).stand(15).go(10, 14).stand(10);
    expect(feed(withJump(way, 13, jump)).drives).toEqual([
      { from: 3, to: 23 },
      { from: 38 + jump, to: 48 + jump },
    ]);
  });

  it('leaves a drive that the user started its length', () => {
    const inputs = [
      press('start', 0),
      ...withJump(road().go(20, 14), 10, jump),
      { ...press('stop', 20 + jump), uptime: at(20) },
    ];
    expect(feed(inputs).drives).toEqual([{ from: 0, to: 20 }]);
  });

  it('moves the deadline with the clock', () => {
    const { state } = feed(withJump(road().go(20, 14), 10, jump));
    expect(Math.abs(getOutlook(state).drive.endsBySilenceAt - at(29 + jump))).toBeLessThan(10_000);
  });

  it('does not deafen a detector at rest', () => {
    const { drives } = feed(withJump(road().stand(5).go(10, 14).stand(10), 3, jump));
    expect(drives).toEqual([{ from: 5 + jump, to: 15 + jump }]);
  });
});

it.each([-20, 20])('finds a drive whose fixes are stamped %s minutes off the clock', (minutes) => {
  const inputs = deliveries(road().stand(3).go(10, 14).stand(10).fixes);
  const { drives } = feed([...inputs.map((i) => ({ ...i, now: i.now - minutes * MINUTE })), tick(at(90))]);
  expect(drives.map(({ from, to }) => to - from)).toEqual([10]);
});

it('does not take a stop without fixes for a jump of the clock', () => {
  const { fixes } = road().go(10, 14).stand(60).go(10, 14);
  expect(play(fixes.filter(({ speedMps }) => speedMps > 8)).drives).toEqual([
    { from: 0, to: 10 },
    { from: 70, to: 80 },
  ]);
});
