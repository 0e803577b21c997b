import { screen } from '@testing-library/react-native';
import { removeSessions } from '../../src/lib/logbook/removal';
import { phoneIn, typeIn } from '../logbook';
import { newPhone, onboardedPhone } from '../phone/nodePhone';
import { openNodeDatabase } from '../phone/nodeSqlite';
import { NOTHING_ASKED } from '../phone/system';
import { mountApp, pick, press, type } from './harness';

test('onboarding finds a region, brings hours forward and survives every refusal', async () => {
  const phone = newPhone({ access: NOTHING_ASKED });
  phone.answerPrompts('blocked');
  await mountApp(phone);
  await press('Continue');
  expect(screen.getByText('Choose where you’re learning, or Custom.')).toBeOnTheScreen();
  await type('Search regions', ' tx');
  await press(/^Texas/);
  await press('Continue');

  await type('Learner’s name', ' 李  小龍 ');
  await press(/^I already have some hours/);
  await type('Total hours', '22');
  await type('Night hours', '23');
  await press('Continue');
  expect(screen.getByText('This is part of the total, so it can’t be more.')).toBeOnTheScreen();
  await type('Night hours', '7,5');
  await press('Continue');

  expect(screen.queryByText('Not now')).toBeNull();
  for (let asked = 0; asked < 3; asked++) await press('Continue');
  await press('Finish');
  expect(screen.getByRole('button', { name: 'Night: 7.5 of 10 hours' })).toBeOnTheScreen();
  expect(screen.getByText('Location isn’t allowed')).toBeOnTheScreen();
  expect(phone.snapshot().settings).toMatchObject({
    learnerName: '李 小龍',
    units: 'mi',
    nightMode: 'region',
  });
});

test('on Android a permission can be put off without its prompt', async () => {
  const phone = newPhone({ access: NOTHING_ASKED, manner: 'android' });
  await mountApp(phone);
  await press(/^Victoria/);
  await press('Continue');
  await press('Continue');
  await press('Not now');
  await press('Continue');
  expect(phone.access).toMatchObject({ motion: 'askable', location: 'granted' });
});

test('a region says what its figures rest on, and asks for a target where it has none', async () => {
  await mountApp(newPhone());
  await press(/^New South Wales/);
  expect(screen.getByText(/^New South Wales accepts only its own record/)).toBeOnTheScreen();
  await press('New South Wales, Change');
  await press(/^Northern Territory/);
  expect(screen.getByText(/^This target is not mandated/)).toBeOnTheScreen();
  expect(screen.getByText(/Confirm them with your licensing authority/)).toBeOnTheScreen();
  await press('Continue');
  expect(screen.getByText('Enter the hours.')).toBeOnTheScreen();
});

test('changing the requirement changes no drive', async () => {
  const phone = await phoneIn('AU-NSW');
  await typeIn(phone, '2027-03-01 19:00-21:00');
  const before = phone.snapshot().saved;
  await mountApp(phone);
  await press('Settings');
  await press(/^Requirement/);
  await press('Change requirement');
  await press('US');
  await press(/^Texas/);
  await press('Save');
  await press('Keep night as it is');

  expect(phone.snapshot().requirementSet.id).toBe('US-TX');
  expect(phone.snapshot().saved).toEqual(before);
});

test('a new definition of night says so first, then recounts what was not typed', async () => {
  const phone = await phoneIn('AU-NSW');
  await typeIn(phone, '2027-02-28 17:00-19:00', { overrides: { nightMin: 5, highwayMin: null } });
  await typeIn(phone, '2027-03-01 17:00-19:00');
  await mountApp(phone);
  await press('Settings');
  await press(/^Night, /);
  await press(/^Fixed hours/);
  await pick('From', '18:00');
  await press('Save');
  expect(screen.getByText(/and 1 drive will be recounted/)).toBeOnTheScreen();
  await press('Recount');

  expect(phone.snapshot().saved.map(({ nightMin }) => nightMin)).toEqual([60, 5]);
});

test('renaming a supervisor corrects past drives, and deleting one leaves the name', async () => {
  const phone = await onboardedPhone();
  await typeIn(phone, '2027-03-01 10:00-11:00', { supervisor: 'Mun' });
  await mountApp(phone);
  await press('Settings');
  await press(/^Supervisors/);
  await press(/^Mun/);
  await type('Name', 'Mum');
  await type('Licence number', '0012345');
  await press('Save');
  await press(/^Mum/);
  await press('Delete');
  await press('Delete supervisor');

  expect(screen.getByText('No supervisors yet')).toBeOnTheScreen();
  expect(phone.snapshot().saved).toMatchObject([{ supervisorName: 'Mum', supervisorLicence: '0012345' }]);
});

test('Recently removed restores a drive', async () => {
  const phone = await onboardedPhone();
  await phone.send(removeSessions([await typeIn(phone, '2027-03-01 10:00-11:00')], 'deleted'));
  await mountApp(phone);
  await press('Settings');
  await press(/^Recently removed/);
  expect(screen.getByText('Deleted · 30 days left')).toBeOnTheScreen();
  await press('Restore');
  expect(phone.snapshot().saved).toHaveLength(1);
});

test('the auto-detection switch stops location, and Home says so', async () => {
  const phone = await onboardedPhone();
  await mountApp(phone);
  await press('Settings');
  await press(/^Auto-detection/, 'switch');
  expect(phone.sampling).toBe('off');
  await press('Home');
  await press(/^Auto-detection is off/);
  expect(phone.sampling).toBe('resting');
});

test('a logbook from a newer version is explained, not replaced', async () => {
  const database = openNodeDatabase();
  await database.exec('PRAGMA user_version = 999');
  const phone = newPhone({ database });
  await phone.open().catch(() => {});
  await mountApp(phone);
  expect(screen.getByText('Your logbook needs a newer Roadtally')).toBeOnTheScreen();
});
