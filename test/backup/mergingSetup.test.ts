import { MINUTE } from '../../src/constants/time';
import { bringForward, defineNight, setPreferences } from '../../src/lib/logbook/settings';
import { deleteSupervisor, editSupervisor } from '../../src/lib/logbook/supervisors';
import { computeTotals } from '../../src/lib/logbook/totals';
import { deleteAllData } from '../../src/lib/tracking/commands';
import { PAPER_HOURS } from '../export/madeUp';
import { phoneIn, typeIn } from '../logbook';
import { backUp, restore } from './backups';

async function oldPhone() {
  const old = await phoneIn('AU-NSW');
  await old.send(bringForward(PAPER_HOURS));
  await old.send(setPreferences({ learnerName: 'Zoë', rulesOff: ['lessonCredit'] }));
  await old.send(defineNight({ nightMode: 'fixed', nightStart: '17:00' }));
  await typeIn(old, '2027-02-27 17:00-18:00', { supervisor: 'Mum', lesson: true });
  const [mum] = old.snapshot().supervisors;
  await old.send(editSupervisor(mum.id, { name: 'Mum', licence: '12345678' }));
  const file = await backUp(old);
  await old.wait(MINUTE);
  return { old, mum, file };
}

test('a new phone that went through onboarding first gets the same totals', async () => {
  const { old, file } = await oldPhone();
  const phone = await phoneIn('AU-NSW');
  await restore(phone, file);
  expect(computeTotals(phone.snapshot())).toEqual(computeTotals(old.snapshot()));
  expect(phone.snapshot().settings).toEqual(old.snapshot().settings);
});

test('the phone’s own drives follow a night that comes from the backup', async () => {
  const phone = await phoneIn('AU-NSW');
  await typeIn(phone, '2027-03-01 17:00-17:30');
  await restore(phone, (await oldPhone()).file);
  expect(phone.snapshot().saved).toMatchObject([{ nightMin: 30 }, { nightMin: 60 }]);
});

test('what was chosen on the new phone stays, and restored drives follow its night', async () => {
  const phone = await phoneIn('AU-VIC');
  await phone.send(setPreferences({ learnerName: 'Zo' }));
  await phone.send(bringForward({ ...PAPER_HOURS, totalMin: 1380 }));
  await restore(phone, (await oldPhone()).file);
  expect(phone.snapshot()).toMatchObject({
    requirementSet: { id: 'AU-VIC' },
    settings: { learnerName: 'Zo', rulesOff: [], broughtForward: { totalMin: 1380 } },
    saved: [{ nightMin: 0 }],
  });
});

test('hours brought forward and a supervisor that were removed since do not come back', async () => {
  const { old, mum, file } = await oldPhone();
  await old.send(bringForward(null));
  await old.send(deleteSupervisor(mum.id));
  await restore(old, file);
  expect(old.snapshot()).toMatchObject({ settings: { broughtForward: null }, supervisors: [] });
});

test('supervisors of the same name become one, whom a rename then corrects on every drive', async () => {
  const { file } = await oldPhone();
  const phone = await phoneIn('AU-NSW');
  await typeIn(phone, '2027-03-01 10:00-11:00', { supervisor: 'mum' });
  await restore(phone, file);
  expect(phone.snapshot().supervisors).toMatchObject([{ name: 'mum', licence: '12345678' }]);

  await phone.send(editSupervisor(phone.snapshot().supervisors[0].id, { name: 'Mother', licence: '' }));
  await restore(phone, file);
  expect(phone.snapshot().supervisors).toMatchObject([{ name: 'Mother', licence: '' }]);
  expect(phone.snapshot().saved.map((session) => session.supervisorName)).toEqual(['Mother', 'Mother']);
});

test('a licence number from the backup reaches the phone’s own drives', async () => {
  const phone = await phoneIn('AU-NSW');
  await typeIn(phone, '2027-03-01 10:00-11:00', { supervisor: 'Mum' });
  await restore(phone, (await oldPhone()).file);
  expect(phone.snapshot().saved.map((session) => session.supervisorLicence)).toEqual([
    '12345678',
    '12345678',
  ]);
});

test('a backup of only hours brought forward restores, and later changes nothing', async () => {
  const phone = await phoneIn('US-TX');
  await phone.send(bringForward(PAPER_HOURS));
  const file = await backUp(phone);
  await phone.send(deleteAllData());
  await restore(phone, file);
  expect(computeTotals(phone.snapshot()).counted.total).toBe(1320);

  await typeIn(phone, '2027-03-01 10:00-14:00');
  await backUp(phone);
  expect(await restore(phone, file)).toMatchObject({ changesAnything: false });
});
