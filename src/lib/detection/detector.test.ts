import { at, deliveries, feed, play, report, tick } from '../../../test/detection/play';
import { road } from '../../../test/detection/road';
import { getOutlook } from './detector';

const setOff = (options = {}) => road(options).stand(3);
const phaseAfter = (way) => getOutlook(feed(deliveries(way.fixes)).state).phase;

describe('phases', () => {
  it('go from idle to candidate, driving, stopping and idle again', () => {
    const way = setOff();
    expect(phaseAfter(way)).toBe('idle');
    expect(phaseAfter(way.go(0.25, 15))).toBe('candidate');
    expect(phaseAfter(way.go(3, 15))).toBe('driving');
    expect(phaseAfter(way.go(5, 15).stand(2.5))).toBe('driving');
    expect(phaseAfter(way.stand(1))).toBe('stopping');
    expect(phaseAfter(way.go(0.5, 15))).toBe('driving');
    expect(phaseAfter(way.stand(9.5))).toBe('idle');
  });

  it('make a candidate of an automotive report, and let it go if the car never moves', () => {
    const felt = feed([report('automotive', 0)]);
    expect(getOutlook(felt.state)).toMatchObject({ phase: 'candidate', wantsDenseFixes: true });
    const later = feed(deliveries(road().stand(4).fixes), felt.state);
    expect(getOutlook(later.state).wantsDenseFixes).toBe(false);
    expect(later.events).toEqual([]);
  });

  it("stay idle through a runner's spurt", () => {
    expect(phaseAfter(road().go(5, 4).go(0.5, 6))).toBe('idle');
  });

  it('keep a candidate through a queue at the end of its first street', () => {
    const way = setOff().go(0.4, 8).stand(3).go(0.3, 3).stand(2).go(0.3, 3).go(8, 14).stand(10);
    expect(play(way.fixes).drives).toEqual([{ from: 3, to: 17 }]);
  });

  it('keep a candidate through a long wait in its first two minutes', () => {
    expect(play(setOff().go(1, 14).stand(5).go(8, 14).stand(10).fixes).drives).toEqual([{ from: 3, to: 17 }]);
  });
});

describe('short drives', () => {
  it('are dropped under five minutes', () => {
    const { events } = play(setOff().go(4, 14).stand(10).fixes);
    expect(events.at(-1)).toMatchObject({ kind: 'dropped', reason: 'too-brief' });
  });

  it('are dropped under a kilometre', () => {
    const { events } = play(setOff().go(0.8, 8).stand(5).go(0.8, 8).stand(10).fixes);
    expect(events.at(-1)).toMatchObject({ kind: 'dropped', reason: 'too-near' });
  });
});

describe('silence', () => {
  it.each([
    [14, 9],
    [25, 29],
  ])('from %s m/s ends the drive after %s minutes, as announced', (speedMps, minutes) => {
    const { state } = feed(deliveries(setOff().go(10, speedMps).fixes));
    const due = at(13 + minutes);
    expect(getOutlook(state).drive.endsBySilenceAt).toBe(due);
    expect(feed([tick(due - 1)], state).drives).toEqual([]);
    expect(feed([tick(due)], state).drives).toEqual([{ from: 3, to: 13 }]);
  });

  it.each([14, 25])('is part of the drive if the phone travelled on at %s m/s', (speedMps) => {
    const way = setOff().go(6, speedMps).loseSignal().go(25, speedMps).findSignal().go(6, speedMps);
    expect(play(way.stand(10).fixes).drives).toEqual([{ from: 3, to: 40 }]);
  });

  it.each([1, 3])('loses nothing when it begins %s minutes into the drive', (minutes) => {
    const way = setOff().go(minutes, 14).loseSignal().go(12, 14).findSignal().go(6, 14).stand(10);
    expect(play(way.fixes).drives).toEqual([{ from: 3, to: 21 + minutes }]);
  });

  it('is no tunnel once the phone feels steps', () => {
    const inputs = [...deliveries(setOff().go(10, 25).fixes), report('walking', 15), tick(at(22))];
    expect(feed(inputs).drives).toEqual([{ from: 3, to: 13 }]);
  });

  it('is not counted if the car was parked', () => {
    const way = setOff().go(10, 25).loseSignal().go(5, 25).stand(15).findSignal().stand(10);
    expect(play(way.fixes).drives).toEqual([{ from: 3, to: 19 }]);
  });
});

describe('the state', () => {
  it('is no larger in the third hour of a drive than in its tenth minute', () => {
    const size = (minutes) => JSON.stringify(feed(deliveries(setOff().go(minutes, 20).fixes)).state).length;
    expect(size(150)).toBeLessThan(size(10) * 1.05);
  });

  it('holds one position once a drive is over', () => {
    const { state } = play(setOff().go(10, 14).stand(1).walk(10).fixes);
    expect(JSON.stringify(state).match(/"lat"/g)).toHaveLength(1);
  });

  it('is the same object after a repeated fix or an idle tick', () => {
    const inputs = deliveries(setOff().go(5, 14).fixes);
    const { state } = feed(inputs);
    expect(feed([inputs.at(-1)], state).state).toBe(state);
    expect(feed([tick(at(8) + 1)], state).state).toBe(state);
  });
});
