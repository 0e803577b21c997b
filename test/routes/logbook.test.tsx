import { screen } from '@testing-library/react-native';
import { DAY } from '../../src/constants/time';
import { saveSession } from '../../src/lib/logbook/saving';
import { bringForward } from '../../src/lib/logbook/settings';
import { drive, pendingDrive, phoneIn, typeIn } from '../logbook';
import { onboardedPhone } from '../phone/nodePhone';
import { mountApp, pick, press, type } from './harness';

const rows = () => screen.queryAllByLabelText(/^(Today|Yesterday|\w{3},? \d+ \w{3}), /);

test('Sessions lists months with their totals, under four filters', async () => {
  const phone = await onboardedPhone();
  await typeIn(phone, '2027-02-20 22:00-23:15');
  await typeIn(phone, '2027-03-01 10:00-10:30');
  await drive(phone, (road) => road.move(20, 25));
  await mountApp(phone);
  await press('Sessions');

  expect(screen.getByText('February 2027')).toBeOnTheScreen();
  expect(screen.getAllByText('30 min')).toHaveLength(2);
  expect(rows()).toHaveLength(3);
  for (const [filter, row] of [
    ['Pending', /^Today/],
    ['Night', /20 Feb/],
    ['Highway', /^Today/],
  ] as const) {
    await press(filter, 'radio');
    expect(rows()).toEqual([screen.getByLabelText(row)]);
  }
});

test('a month with only pending drives shows no total', async () => {
  const phone = await onboardedPhone();
  await drive(phone);
  await mountApp(phone);
  await press('Sessions');

  expect(screen.getByText('March 2027')).toBeOnTheScreen();
  expect(screen.queryByText('0 min')).toBeNull();
});

test('a drive over midnight is a start and a length', async () => {
  const phone = await onboardedPhone();
  await mountApp(phone);
  await press('Sessions');
  await press('Add a drive');
  await pick('Start', '23:30');
  expect(screen.getByText('That end time is still in the future.')).toBeOnTheScreen();
  await press('Yesterday');
  await press('45 min');
  expect(screen.getByText('The next day')).toBeOnTheScreen();
  await press('Save');

  expect(phone.snapshot().saved).toMatchObject([{ durationMin: 45, nightMin: 45, typedIn: true }]);
});

test('an override is checked, kept, and can be given back', async () => {
  const phone = await onboardedPhone();
  await phone.send(saveSession((await pendingDrive(phone, (road) => road.move(20, 25))).id));
  const { highwayMin } = phone.snapshot().saved[0];
  await mountApp(phone);
  await press(/^Today/);
  expect(screen.getByText('Detected')).toBeOnTheScreen();
  await type('Highway minutes', '25');
  await press('Save');
  expect(screen.getByText(/^The drive lasted only (19|20) min\.$/)).toBeOnTheScreen();
  await type('Highway minutes', '7,5');
  await press('Save');
  expect(phone.snapshot().saved).toMatchObject([{ highwayMin: 7.5, overridden: true }]);

  await press(/^Today/);
  await press(/^Use the computed/);
  await press('Save');
  expect(phone.snapshot().saved).toMatchObject([{ highwayMin, overridden: false }]);
});

test('leaving with unsaved edits asks first', async () => {
  const phone = await onboardedPhone();
  await typeIn(phone, '2027-03-01 10:00-10:30');
  const routes = await mountApp(phone);
  await press(/^Yesterday/);
  await type('Notes', 'Parking');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Parking')).toBeOnTheScreen();

  await press('Back');
  await press('Leave');
  expect(routes.getPathname()).toBe('/');
  expect(phone.snapshot().saved[0].notes).toBe('');
});

test('Progress shows driven and counted hours with the reason, until the rule is switched off', async () => {
  const phone = await phoneIn('US-TX');
  await typeIn(phone, '2027-03-01 09:00-12:00', { supervisor: 'Dad' });
  await mountApp(phone);
  expect(screen.getByText('3 h driven, less 1 h over the daily cap')).toBeOnTheScreen();
  await press('Total: 2 of 30 hours');
  expect(screen.getByText('At most 2 hours a day count')).toBeOnTheScreen();
  expect(screen.getByText('At your recent 2 hours a week, you’ll finish in early June.')).toBeOnTheScreen();

  await press('Settings');
  await press(/^Requirement/);
  await press('At most 2 hours a day count');
  await press('Back');
  await press('Home');
  expect(screen.getByRole('button', { name: 'Total: 3 of 30 hours' })).toBeOnTheScreen();
});

test('reaching the target is celebrated, with the hours still unchecked', async () => {
  const phone = await onboardedPhone();
  const parts = { nightMin: 0, highwayMin: 0, lessonMin: 0, badWeatherMin: 0 };
  await phone.send(bringForward({ ...parts, totalMin: 49.5 * 60, asOf: '2027-03-01' }));
  await drive(phone, (road) => road.move(40, 15));
  await phone.wait(DAY);
  await mountApp(phone);
  await press('Progress');

  expect(screen.getByText('Target reached')).toBeOnTheScreen();
  expect(
    screen.getByText(/^50\.1 hours in your logbook\. (39|40) min of that is still unchecked\.$/),
  ).toBeOnTheScreen();
});
