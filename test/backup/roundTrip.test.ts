import fc from 'fast-check';
import * as v from 'valibot';
import { DAY, MINUTE } from '../../src/constants/time';
import { Refusal } from '../../src/lib/app/command';
import { readBackup } from '../../src/lib/backup/readBackup';
import { nameInput, notesInput } from '../../src/lib/logbook/inputs';
import { remainderOf } from '../../src/lib/logbook/overlap';
import { removeSessions, restoreSessions } from '../../src/lib/logbook/removal';
import { addSession, saveParts, saveSession } from '../../src/lib/logbook/saving';
import { bringForward, defineNight, setPreferences } from '../../src/lib/logbook/settings';
import { deleteSupervisor, editSupervisor } from '../../src/lib/logbook/supervisors';
import { hourJustGone, typedTimesOf } from '../../src/lib/logbook/typedTimes';
import {
  comeToForeground,
  deleteAllData,
  startDrive,
  stopDrive,
  tick,
} from '../../src/lib/tracking/commands';
import { PAPER_HOURS } from '../export/madeUp';
import { drive, phoneIn, typeIn } from '../logbook';
import { script } from '../phone/script';
import { relaunched } from '../tracking/helpers';
import { backUp, readStoredLogbook, restore } from './backups';

const typed = fc.string({ unit: 'binary', maxLength: 15 });
const name = fc.oneof(fc.constantFrom('Mum', 'mum', 'Dad'), typed).map((text) => v.parse(nameInput, text));
const details = fc.record({
  supervisor: name,
  notes: typed.map((text) => v.parse(notesInput, `"${text}\n${text}`)),
  lesson: fc.boolean(),
  badWeather: fc.boolean(),
});

/** Sends a command about one of a list's items, if it has any. */
const onOneOf = (list, command) => (phone, number, edit) => {
  const items = phone.snapshot()[list];
  const item = items[number % items.length];
  return item && phone.send(command(item.id, edit, item));
};

const ACTIONS = {
  drive: (phone, number) => drive(phone, (road) => road.move(6, 6 + number)),
  async startAndStop(phone, number) {
    await phone.send(startDrive('voice'));
    await phone.wait(number * 1.37 * MINUTE);
    await phone.send(stopDrive());
  },
  typeIn: (phone, _, edit) =>
    phone.send(addSession({ ...edit, times: typedTimesOf(hourJustGone(phone.app.device.clock)) })),
  waitADay: (phone) => phone.wait(DAY).then(() => phone.send(tick())),
  expireRemovals: (phone) => phone.wait(31 * DAY).then(() => phone.send(comeToForeground())),
  review: onOneOf('pending', saveSession),
  split: onOneOf('pending', (id, edit, { startAt, endAt }) =>
    saveParts(
      id,
      remainderOf({ startAt, endAt }, [{ startAt: startAt + MINUTE, endAt: startAt + 2 * MINUTE }]),
      edit,
    ),
  ),
  setClock: (phone, number) => phone.setClock(phone.now + (number - 15) * 5 * MINUTE),
  override: onOneOf('saved', (id) => saveSession(id, { overrides: { nightMin: 1.5, highwayMin: null } })),
  reject: onOneOf('pending', (id) => removeSessions([id], 'passenger')),
  remove: onOneOf('saved', (id) => removeSessions([id], 'deleted')),
  undo: onOneOf('discarded', (id) => restoreSessions([id])),
  rename: onOneOf('supervisors', (id) => editSupervisor(id, { name: 'Nan', licence: 'AB 123' })),
  dismiss: onOneOf('supervisors', deleteSupervisor),
  fixNight: (phone) => phone.send(defineNight({ nightMode: 'fixed', nightStart: '10:10' })),
  bringForward: (phone) => phone.send(bringForward(PAPER_HOURS)),
  prefer: (phone, _, { supervisor }) =>
    phone.send(setPreferences({ learnerName: supervisor, units: 'mi', rulesOff: ['dailyCap'] })),
};

const action = fc.oneof(fc.constant('drive'), {
  weight: 4,
  arbitrary: fc.constantFrom(...Object.keys(ACTIONS)),
});
const actionSequence = fc.array(fc.tuple(action, fc.nat(22), details), { maxLength: 25, size: 'max' });

async function runActions(phone, steps) {
  for (const [step, number, edit] of steps) {
    try {
      await ACTIONS[step](phone, number, edit);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
}

test('backup, delete all and restore gives the identical logbook, and restoring again writes nothing', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom('AU-NSW', 'US-TX', 'US-PA'),
    actionSequence,
    async (preset, steps) => {
      let writes = 0;
      const phone = await phoneIn(preset, { beforeCall: (call) => (writes += Number(call === 'run')) });
      await runActions(phone, steps);
      const file = await backUp(phone);
      const original = await readStoredLogbook(phone);

      await phone.send(deleteAllData());
      await restore(phone, file);
      phone.kill();
      await phone.open();
      expect(await readStoredLogbook(phone)).toEqual(original);

      writes = 0;
      expect(await restore(phone, file)).toMatchObject({ changesAnything: false });
      expect(await readStoredLogbook(phone)).toEqual(original);
      if (original.drives.size > 0) expect(writes).toBe(0);
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 25 });
});

test('merging two diverged logbooks is idempotent', async () => {
  // Replaying fixes is slow, and the merge does not depend on a session's source.
  const sequence = actionSequence.map((steps) =>
    steps.map(([step, ...args]) => [step === 'drive' ? 'startAndStop' : step, ...args]),
  );
  const property = fc.asyncProperty(
    fc.tuple(sequence, sequence, sequence),
    async ([commonSteps, sourceSteps, targetSteps]) => {
      const source = await phoneIn('AU-NSW');
      await runActions(source, commonSteps);
      const target = await phoneIn('AU-NSW', { startAt: source.now });
      await restore(target, await backUp(source));
      await runActions(source, sourceSteps);
      await runActions(target, targetSteps);
      const file = await backUp(source);
      await restore(target, file);
      const merged = await readStoredLogbook(target);

      expect(await restore(target, file)).toMatchObject({ changesAnything: false });
      expect(await readStoredLogbook(target)).toEqual(merged);
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 30 });
});

test('a drive with an out-of-range speed is stored and backed up', async () => {
  const phone = await phoneIn('AU-NSW');
  await phone.send(startDrive('manual'));
  const fixes = script(phone.now).move(10, 15).fixes();
  await phone.deliver(fixes.with(50, { ...fixes[50], speedMps: 3.4e38 }));
  await phone.send(stopDrive());
  await relaunched(phone);
  expect((await readBackup(await backUp(phone))).sessions).toHaveLength(1);
});

test('a run that follows a saved drive leaves no drive that ends before it starts', async () => {
  const phone = await phoneIn('AU-NSW');
  const road = script(phone.now);
  await phone.feed(road.move(6, 14).still(1).move(1, 3).fixes());
  await phone.wait(11 * MINUTE);
  await phone.send(tick());
  await phone.send(saveSession(phone.snapshot().pending[0].id));
  await phone.feed(road.silence(11, 12).move(30, 3).still(10).fixes());
  expect(phone.snapshot().pending).toEqual([]);
});

test('a longest name that was pasted with half an emoji comes back as it was saved', async () => {
  const phone = await phoneIn('AU-NSW');
  const supervisor = v.parse(nameInput, `${'a'.repeat(59)}🚗`.slice(0, 60));
  await typeIn(phone, '2027-03-01 10:00-11:00', { supervisor });
  const file = await backUp(phone);
  await phone.send(deleteAllData());
  await restore(phone, file);
  expect(phone.snapshot().saved).toMatchObject([{ supervisorName: supervisor }]);
});
