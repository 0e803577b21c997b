import fc from 'fast-check';
import { deliveries, feed, play, tick } from '../../../test/detection/play';
import { road } from '../../../test/detection/road';
import { HOUR, LONGEST_DRIVE } from '../../constants/time';
import { detect, IDLE_DETECTOR, getOutlook } from './detector';

const RUNS = { seed: 7, numRuns: 30 };

const stretch = fc.record({
  minutes: fc.constantFrom(0.3, 1, 3, 6, 7.9, 8.2, 12),
  speedMps: fc.constantFrom(0, 0, 1.4, 3, 7, 14, 25),
  heard: fc.constantFrom(true, true, true, false),
});

const journey = fc
  .record({
    seed: fc.nat(),
    everyS: fc.constantFrom(2, 5, 10, 30),
    accuracyM: fc.constantFrom(8, 65),
    reportsSpeed: fc.boolean(),
    jumpEvery: fc.integer({ min: 20, max: 200 }),
    stretches: fc.array(stretch, { minLength: 4, maxLength: 9 }),
  })
  .map(({ stretches, jumpEvery, ...receiver }) => {
    const way = road(receiver);
    for (const { minutes, speedMps, heard } of stretches) {
      (heard ? way.findSignal() : way.loseSignal()).go(minutes, speedMps);
    }
    return way.fixes.map((fix, i) => (i % jumpEvery === 19 ? { ...fix, lon: fix.lon + 0.02 } : fix));
  });

const delays = fc.array(fc.nat(59_999), { minLength: 7, maxLength: 40 });

it('gives the same events however fixes are delayed, reordered, repeated, batched or mixed with ticks', () => {
  fc.assert(
    fc.property(journey, delays, fc.integer({ min: 7000, max: 200_000 }), (fixes, waits, tickEvery) => {
      const inputs = fixes.map((fix, i) => {
        const wait = waits[i % waits.length];
        const batch = fixes.slice(Math.max(0, i - (wait % 4)), i + 1).reverse();
        return { kind: 'fixes', now: fix.t + wait, fixes: batch };
      });
      for (let now = fixes[0].t; now < fixes.at(-1).t + HOUR; now += tickEvery) inputs.push(tick(now));
      expect(feed(inputs.sort((a, b) => a.now - b.now)).events).toEqual(play(fixes).events);
    }),
    RUNS,
  );
});

const mishap = fc.record({
  index: fc.nat(300),
  kind: fc.constantFrom('start', 'stop', 'tick'),
  jump: fc.constantFrom(0, 0, 0, -HOUR, HOUR, 20 * HOUR),
});

function withMishaps(fixes, mishaps) {
  let shift = 0;
  return fixes.flatMap((fix, i) => {
    const here = mishaps.filter(({ index }) => index === i);
    for (const { jump } of here) shift += jump;
    const t = fix.t + shift;
    return [...here.map(({ kind }) => ({ kind, now: t })), ...deliveries([{ ...fix, t }])];
  });
}

it('tells a consistent story through any taps and clock jumps, from a state that survives JSON', () => {
  fc.assert(
    fc.property(journey, fc.array(mishap, { maxLength: 8 }), (fixes, mishaps) => {
      const inputs = withMishaps(fixes, mishaps);
      const told = [];
      let stored = JSON.stringify(IDLE_DETECTOR);
      let open = false;
      for (const input of inputs) {
        const before = JSON.parse(stored);
        const { state, events } = detect(before, input, { uptime: input.now, bootId: null });
        expect(JSON.stringify(before)).toBe(stored);
        for (const event of events) {
          const opens = event.kind === 'started' || event.kind === 'resumed';
          expect(open).toBe(!opens);
          open = opens || event.kind === 'points';
        }
        expect(getOutlook(state).drive !== null).toBe(open);
        told.push(...events);
        stored = JSON.stringify(state);
      }
      expect(told).toEqual(feed(inputs).events);
      for (const { startAt, endAt } of told.filter(({ kind }) => kind === 'ended')) {
        expect(endAt - startAt).toBeGreaterThanOrEqual(0);
        expect(endAt - startAt).toBeLessThanOrEqual(LONGEST_DRIVE);
      }
    }),
    RUNS,
  );
});
