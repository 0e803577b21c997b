import fc from 'fast-check';
import { MINUTE } from '../../src/constants/time';
import { Refusal } from '../../src/lib/app/command';
import { overlaps } from '../../src/lib/conditions/geo';
import { removeSessions, restoreSessions } from '../../src/lib/logbook/removal';
import { addSession, saveParts, saveSession } from '../../src/lib/logbook/saving';
import { allSessions } from '../../src/lib/logbook/session';
import { defineNight } from '../../src/lib/logbook/settings';
import { typedTimesOf } from '../../src/lib/logbook/typedTimes';
import { StorageError } from '../../src/lib/storage/errors';
import { startDrive, stopDrive } from '../../src/lib/tracking/commands';
import { onboardedPhone } from '../phone/nodePhone';
import { script } from '../phone/script';
import { relaunched } from './helpers';

const typed = (startAt, minutes) =>
  typedTimesOf({ startAt, endAt: startAt + minutes * MINUTE, startOffsetMin: 660, endOffsetMin: 660 });

function thirds({ startAt, endAt }) {
  const third = Math.round((endAt - startAt) / 3);
  return [
    { startAt, endAt: startAt + third },
    { startAt: endAt - third, endAt },
  ];
}

async function travel(world, minutes, speedMps) {
  const fixes = script(world.phone.now, world.place).move(minutes, speedMps).fixes();
  world.place = fixes.at(-1);
  while (fixes.length > 0) await world.phone.deliver(fixes.splice(0, 10));
}

/** Each gets the world, an amount from 1 to 40, and one of the sessions if there are any. */
const EVENTS = {
  drive: (world, minutes) => travel(world, minutes, 15),
  speed: (world, minutes) => travel(world, minutes, 28),
  park: (world, minutes) => travel(world, minutes, 0),
  wait: ({ phone }, amount) => phone.wait(amount ** 2 * MINUTE),
  setClock: ({ phone }, amount) => phone.setClock(phone.now + (amount - 25) * 5 * MINUTE),
  // What could not be written is lost with the process: only the reserve guards against that.
  kill: ({ phone }) => phone.snapshot().storage !== 'full' && relaunched(phone),
  disk: ({ phone }, amount) => phone.setDisk(['free', 'full', 'unwritable'][amount % 3]),
  location: ({ phone }, amount) => phone.setAccess({ location: amount % 4 ? 'granted' : 'blocked' }),
  start: ({ phone }) => phone.send(startDrive('manual')),
  stop: ({ phone }) => phone.send(stopDrive()),
  night: ({ phone }, amount) => phone.send(defineNight({ nightMode: amount % 2 ? 'fixed' : 'solar' })),
  add: ({ phone }, minutes) =>
    phone.send(addSession({ times: typed(phone.now - 2 * minutes * MINUTE, minutes) })),
  save: ({ phone }, _, session) => session && phone.send(saveSession(session.id)),
  split: ({ phone }, _, session) => session && phone.send(saveParts(session.id, thirds(session), {})),
  edit: ({ phone }, minutes, session) =>
    session && phone.send(saveSession(session.id, { times: typed(session.startAt, minutes) })),
  override: ({ phone }, minutes, session) =>
    session && phone.send(saveSession(session.id, { overrides: { nightMin: minutes, highwayMin: minutes } })),
  remove: ({ phone }, _, session) => session && phone.send(removeSessions([session.id], 'deleted')),
  restore: ({ phone }) => phone.send(restoreSessions(phone.snapshot().discarded.map(({ id }) => id))),
};

const step = fc.record({
  event: fc.constantFrom(...Object.keys(EVENTS), 'drive', 'drive', 'park'),
  amount: fc.integer({ min: 1, max: 40 }),
});

const byId = (sessions) => [...sessions].sort((a, b) => a.id.localeCompare(b.id));

function expectSound({ saved, pending }) {
  expect(saved.filter((a) => saved.some((b) => a !== b && overlaps(a, b)))).toEqual([]);
  for (const { nightMin, highwayMin, durationMin } of [...saved, ...pending]) {
    expect(Math.max(nightMin, highwayMin, 0)).toBeLessThanOrEqual(durationMin);
  }
}

test('no sequence of fixes, taps, clock changes and faults overlaps, inflates or loses a saved session', async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 60 }), async (steps) => {
    // Shortly before sunset, so that many drives are partly at night.
    const phone = await onboardedPhone({ startAt: Date.UTC(2027, 2, 2, 8) });
    const world = { phone, place: undefined };
    for (const { event, amount } of steps) {
      const { pending, saved } = phone.snapshot();
      const session = [...pending, ...saved][amount % (pending.length + saved.length)];
      await Promise.resolve(EVENTS[event](world, amount, session)).catch((error) => {
        const isFailedRecount = event === 'night' && error instanceof StorageError;
        if (!(error instanceof Refusal || isFailedRecount)) throw error;
      });

      expectSound(phone.snapshot());
      const kept = saved.filter((each) => event !== 'remove' || each !== session).map(({ id }) => id);
      expect(phone.snapshot().saved.map(({ id }) => id)).toEqual(expect.arrayContaining(kept));
    }

    await phone.setDisk('free');
    await phone.open();
    const { saved, pending, discarded } = phone.snapshot();
    await relaunched(phone);
    const stored = await phone.send(({ draft }) => allSessions(draft));
    expect(byId(stored)).toEqual(byId([...saved, ...pending, ...discarded]));
  });
  await fc.assert(property, { seed: 4, numRuns: 30, endOnFailure: true });
});
