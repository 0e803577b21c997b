import fc from 'fast-check';
import * as v from 'valibot';
import { DAY, MINUTE } from '../../src/constants/time';
import { Refusal } from '../../src/lib/app/command';
import { nameInput, notesInput } from '../../src/lib/logbook/inputs';
import { removeSessions, restoreSessions } from '../../src/lib/logbook/removal';
import { addSession, saveSession } from '../../src/lib/logbook/saving';
import { bringForward, defineNight, setPreferences } from '../../src/lib/logbook/settings';
import { deleteSupervisor, editSupervisor } from '../../src/lib/logbook/supervisors';
import { hourJustGone, typedTimesOf } from '../../src/lib/logbook/typedTimes';
import { deleteAllData, startDrive, stopDrive, tick } from '../../src/lib/tracking/commands';
import { PAPER_HOURS } from '../export/madeUp';
import { drive, phoneIn } from '../logbook';
import { backUp, everythingOn, restore } from './backups';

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
  return items.length > 0 && phone.send(command(items[number % items.length].id, edit));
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
  review: onOneOf('pending', saveSession),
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
const life = fc.array(fc.tuple(action, fc.nat(22), details), { maxLength: 25, size: 'max' });

test('backup, delete all and restore gives the identical logbook, and restoring again writes nothing', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom('AU-NSW', 'US-TX', 'US-PA'),
    life,
    async (preset, steps) => {
      let writes = 0;
      const phone = await phoneIn(preset, { beforeCall: (call) => (writes += Number(call === 'run')) });
      for (const [step, number, edit] of steps) {
        try {
          await ACTIONS[step](phone, number, edit);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
      }
      const file = await backUp(phone);
      const original = await everythingOn(phone);

      await phone.send(deleteAllData());
      await restore(phone, file);
      phone.kill();
      await phone.open();
      expect(await everythingOn(phone)).toEqual(original);

      writes = 0;
      expect(await restore(phone, file)).toMatchObject({ changesAnything: false });
      expect(await everythingOn(phone)).toEqual(original);
      if (original.drives.size > 0) expect(writes).toBe(0);
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 25 });
});
