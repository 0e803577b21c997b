import { screen } from '@testing-library/react-native';
import { DAY } from '../../src/constants/time';
import { LARGEST_BACKUP_BYTES } from '../../src/lib/backup/format';
import { removeSessions } from '../../src/lib/logbook/removal';
import { bringForward, defineNight } from '../../src/lib/logbook/settings';
import { backUp, readStoredLogbook } from '../backup/backups';
import { PAPER_HOURS } from '../export/madeUp';
import { phoneIn, typeIn } from '../logbook';
import { newPhone, onboardedPhone } from '../phone/nodePhone';
import { NOTHING_ASKED } from '../phone/system';
import { meanwhile, mountApp, press } from './harness';

async function oldPhonesBackup() {
  const old = await phoneIn('AU-NSW');
  await old.send(bringForward(PAPER_HOURS));
  await typeIn(old, '2027-02-27 10:00-11:00', { supervisor: 'Mum' });
  await typeIn(old, '2027-02-28 10:00-10:30', { supervisor: 'Dad' });
  return backUp(old);
}

async function chooseInSettings(phone, text) {
  await press('Settings', 'tab');
  await press('Backup and restore');
  await press(/^Restore a backup/);
  phone.files.willPick(text);
  await press('Choose a file');
}

test('a new phone restores from the first step of onboarding, and is then asked for permissions', async () => {
  const phone = newPhone({ access: NOTHING_ASKED });
  phone.files.willPick(await oldPhonesBackup());
  const routes = await mountApp(phone);
  await press('Restore a backup');
  await press('Choose a file');
  expect(screen.getByText('23 h 30 min')).toBeVisible();
  expect(screen.getByText('Add 2 drives')).toBeVisible();
  expect(phone.snapshot().saved).toEqual([]);

  await press('Restore');
  for (let asked = 0; asked < 4; asked++) await press('Continue');
  await press('Finish');
  expect(routes.getPathname()).toBe('/');
  expect(screen.getByText('New South Wales')).toBeVisible();
  expect(phone.snapshot().saved).toHaveLength(2);
  expect(phone.snapshot().tracking.health).toBe('ok');
  expect(phone.sampling).toBe('resting');
});

test('the preview says what a merge will do, and that a second one does nothing', async () => {
  const file = await oldPhonesBackup();
  const phone = await onboardedPhone();
  await typeIn(phone, '2027-02-28 10:15-11:00');
  const routes = await mountApp(phone);
  await chooseInSettings(phone, file);
  for (const promise of [
    'Add 2 drives',
    'Hold 1 overlapping drive for review',
    'Add 22 h brought forward',
    'Keep this phone’s settings',
    'Take your total to 23 h 45 min',
  ]) {
    expect(screen.getByText(promise)).toBeVisible();
  }
  await press('Restore');
  expect(routes.getPathname()).toBe('/');

  await chooseInSettings(phone, file);
  expect(screen.getByText('Change nothing')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

test('the preview warns when hours typed in on the phone may be the backup’s own drives', async () => {
  const phone = await onboardedPhone();
  await phone.send(bringForward({ ...PAPER_HOURS, totalMin: 1410, asOf: '2027-03-01' }));
  const file = await oldPhonesBackup();
  await mountApp(phone);
  await chooseInSettings(phone, file);
  expect(screen.getByText('Leave out its 22 h brought forward')).toBeVisible();
  expect(screen.getByText(/or they will count twice/)).toBeVisible();
});

test('the preview does not announce a new night when only unused fixed hours differ', async () => {
  const source = await phoneIn('AU-NSW');
  await source.send(defineNight({ nightMode: 'fixed', nightStart: '17:00' }));
  await source.send(defineNight({ nightMode: 'solar' }));
  await typeIn(source, '2027-02-27 10:00-11:00');
  const file = await backUp(source);
  const phone = await phoneIn('AU-NSW');
  await mountApp(phone);
  await chooseInSettings(phone, file);
  expect(screen.getByText('Keep this phone’s settings')).toBeVisible();
  expect(screen.queryByText(/the hours of night/)).toBeNull();
});

test('the preview says that a purged drive returns to Recently removed', async () => {
  const phone = await onboardedPhone();
  const id = await typeIn(phone, '2027-02-27 10:00-11:00');
  const file = await backUp(phone);
  await phone.send(removeSessions([id], 'deleted'));
  await phone.wait(31 * DAY);
  await phone.open();
  await mountApp(phone);
  await chooseInSettings(phone, file);
  expect(screen.getByText('Return 1 drive to Recently removed')).toBeVisible();
  expect(screen.queryByText(/^Take your total/)).toBeNull();
});

test('one drive that was stored wrongly does not cost the rest of the backup', async () => {
  const old = await onboardedPhone();
  await typeIn(old, '2027-02-27 10:00-11:00');
  const faulty = { ...old.snapshot().saved[0], id: 'faulty', durationMin: -2 };
  await old.send(async ({ draft }) => draft.putSession(faulty));
  const file = await backUp(old);
  const phone = await onboardedPhone();
  await mountApp(phone);
  await chooseInSettings(phone, file);
  expect(screen.getByText('Leave out 1 drive with impossible figures')).toBeVisible();
  await press('Restore');
  expect(phone.snapshot().saved).toMatchObject([{ durationMin: 60 }]);
});

test.each([
  [/isn’t a Roadtally backup/, () => 'Dear diary'],
  [/its end is missing/, (file) => file.slice(0, -40)],
  [/newer version/, (file) => file.replace('"format":1', '"format":2')],
  [/over 50 MB/, (file) => file.padEnd(LARGEST_BACKUP_BYTES + 1)],
])('a bad file is told %s and changes nothing', async (message, spoil) => {
  const file = spoil(await oldPhonesBackup());
  const phone = await onboardedPhone();
  const before = await readStoredLogbook(phone);
  await mountApp(phone);
  await chooseInSettings(phone, file);
  expect(screen.getByText(message)).toBeVisible();
  await meanwhile(async () => expect(await readStoredLogbook(phone)).toEqual(before));
});

test('a restore that cannot be written says so, and can be tried again', async () => {
  const file = await oldPhonesBackup();
  const phone = await onboardedPhone();
  await mountApp(phone);
  await chooseInSettings(phone, file);
  await phone.setDisk('unwritable');
  await press('Restore');
  expect(screen.getByText("Couldn't save; free up space")).toBeVisible();
  await phone.setDisk('free');
  await press('Restore');
  expect(phone.snapshot().saved).toHaveLength(2);
});

test('Home suggests a backup at each tenth of the target, until one is shared or put off', async () => {
  const suggestion = () => screen.queryByText(/^Keep your .* safe$/);
  const phone = await onboardedPhone();
  await typeIn(phone, '2027-02-26 08:00-12:59');
  await mountApp(phone);
  expect(suggestion()).toBeNull();
  await meanwhile(() => typeIn(phone, '2027-02-27 08:00-08:01'));
  await press('Not now');
  expect(suggestion()).toBeNull();

  await meanwhile(() => typeIn(phone, '2027-02-28 08:00-13:00'));
  phone.files.setSharing(false);
  await press('Back up');
  expect(screen.getByText(/^Sharing isn’t available/)).toBeVisible();
  phone.files.setSharing(true);
  await press('Back up');
  expect(suggestion()).toBeNull();
  expect(phone.files.shared).toMatchObject([{ name: 'roadtally-backup-2027-03-02.jsonl' }]);
});
