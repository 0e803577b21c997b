import fc from 'fast-check';
import { HOUR, SECOND } from '../../src/constants/time';
import type { Fix } from '../../src/lib/detection/types';
import { closedPhone } from '../phone/nodePhone';
import { script } from '../phone/script';
import type { Phone } from '../phone/types';
import { pointsOf, relaunched } from './helpers';

const leg = fc.record({
  minutes: fc.integer({ min: 2, max: 9 }),
  speedMps: fc.integer({ min: 7, max: 28 }),
  stopMinutes: fc.constantFrom(0.5, 2, 6, 12),
});

/** Always one drive worth keeping, and often more, with stops on both sides of the one that ends a drive. */
const journey = fc.array(leg, { minLength: 1, maxLength: 3 }).map((legs) => (startAt: number) => {
  const road = script(startAt).still(1).move(4, 15);
  for (const { minutes, speedMps, stopMinutes } of legs) road.move(minutes, speedMps).still(stopMinutes);
  return road.still(11).fixes();
});

/** The sessions without their ids, each with its track and how often it was notified. */
async function outcome(phone: Phone) {
  await phone.wait(HOUR);
  const { pending, saved } = await relaunched(phone);
  const sessions = [...pending, ...saved].map(async (session) => {
    const { id, createdAt, updatedAt, ...rest } = session;
    const notifications = phone.shown.filter((shown) => shown.id.includes(id)).length;
    return { ...rest, notifications, points: await pointsOf(phone, session) };
  });
  return Promise.all(sessions);
}

async function expectAsUndisturbed(phone: Phone, fixes: Fix[]) {
  const undisturbed = await closedPhone();
  await undisturbed.feed(fixes);
  const expected = await outcome(undisturbed);
  expect(new Set(expected.map(({ notifications }) => notifications))).toEqual(new Set([1]));
  expect(await outcome(phone)).toEqual(expected);
}

/** Where in a wake the process dies: at its nth call from the start of the transaction, or just after the commit. */
const killPoint = fc.oneof(fc.nat(5), fc.constant('committed'));

test('killing the process before or after any write loses only the fix that was being written', async () => {
  const property = fc.asyncProperty(
    journey,
    fc.array(killPoint, { maxLength: 5 }),
    async (fixesFrom, some) => {
      // Some wakes must live, or nothing could ever reach the notifications.
      const kills = ['committed', 'never', ...some];
      let wake = { killAt: 'never', calls: 0, committed: false };
      const phone = await closedPhone({
        beforeCall(_name, [sql]) {
          if (wake.calls === 0 && sql !== 'BEGIN IMMEDIATE') return;
          if (wake.killAt === (wake.committed ? 'committed' : wake.calls)) phone.kill();
          else if (sql === 'COMMIT') wake.committed = true;
          wake.calls += 1;
        },
      });
      const kept = [];
      for (const [index, fix] of fixesFrom(phone.now).entries()) {
        wake = { killAt: kills[index % kills.length], calls: 0, committed: false };
        await phone.deliver([fix]);
        if (wake.committed) kept.push(fix);
      }
      wake.killAt = 'never';
      await expectAsUndisturbed(phone, kept);
    },
  );
  await fc.assert(property, { seed: 2, numRuns: 20, endOnFailure: true });
});

const delivery = fc.record({ size: fc.integer({ min: 1, max: 5 }), delayS: fc.nat(35), twice: fc.boolean() });

test('deliveries that are batched, repeated, overlapping and late give the same sessions', async () => {
  const property = fc.asyncProperty(
    journey,
    fc.array(delivery, { minLength: 3 }),
    async (fixesFrom, pattern) => {
      const phone = await closedPhone();
      const fixes = fixesFrom(phone.now);
      const waiting = [...fixes];
      const batches = [];
      while (waiting.length > 0) {
        const { size, delayS, twice } = pattern[batches.length % pattern.length];
        const batch = waiting.splice(0, size);
        batches.push({ copies: twice ? [batch, batch] : [batch], at: batch.at(-1).t + delayS * SECOND });
      }
      for (const { copies, at } of batches.sort((a, b) => a.at - b.at)) {
        await phone.wait(at - phone.now);
        await Promise.all(copies.map(phone.deliver));
      }
      await expectAsUndisturbed(phone, fixes);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 20, endOnFailure: true });
});
