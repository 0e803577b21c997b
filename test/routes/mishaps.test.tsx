import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DAY, MINUTE } from '../../src/constants/time';
import { startDrive, stopDrive, tick } from '../../src/lib/tracking/commands';
import { drive, typeIn } from '../logbook';
import { newPhone, onboardedPhone } from '../phone/nodePhone';
import { script } from '../phone/script';
import { meanwhile, mountApp, pick, press, type } from './harness';

async function leftRunning(plan) {
  const phone = await onboardedPhone();
  await phone.send(startDrive('manual'));
  await drive(phone, plan);
  await phone.send(stopDrive());
  await mountApp(phone);
  await press(/^Was this left running\?/);
  return phone;
}

test('Review follows a drive that turns out to go on, and keeps its notes', async () => {
  const phone = await onboardedPhone();
  const road = script(phone.now);
  await phone.feed(road.move(20, 14).fixes());
  await phone.wait(11 * MINUTE);
  await phone.send(tick());
  await mountApp(phone);
  await press(/^Review your drive/);
  await type('Notes', 'Hills');

  await meanwhile(() => phone.feed(road.silence(12, 14).move(5, 14).fixes()));
  await press('Save');
  expect(screen.getByText(/^This drive is still going/)).toBeOnTheScreen();
  await meanwhile(() => phone.feed(road.move(13, 14).still(10).fixes()));
  await press('I drove part of this');
  await pick('Start', '10:05');
  await press(/^Save 4[45] min/);
  expect(phone.snapshot().saved).toMatchObject([{ notes: 'Hills' }]);
});

test('a question about one drive closes when a notification opens another', async () => {
  const phone = await onboardedPhone();
  await drive(phone);
  await mountApp(phone);
  await press(/^Review your drive/);
  await press('Discard');
  await phone.wait(DAY);
  await meanwhile(() => drive(phone));
  await meanwhile(() => phone.tap(phone.tray[0].id));
  expect(screen.queryByText('Discard this drive?')).toBeNull();
});

test('a double tap on Start Drive does not stop it', async () => {
  const phone = await onboardedPhone();
  await mountApp(phone);
  await press('Start Drive');
  await meanwhile(() => fireEvent.press(screen.getByRole('button', { name: 'Stop' })));
  expect(phone.snapshot().tracking.live).not.toBeNull();
});

test('a drive left running that never moved offers nothing until the user says so', async () => {
  const phone = await leftRunning((road) => road.still(80));
  await press('Save');
  expect(phone.snapshot().saved).toEqual([]);
  await pick('End', '10:25');
  await press('Save 25 min');
  expect(phone.snapshot().saved).toMatchObject([{ durationMin: 25 }]);
});

test('a long spell between two legs can be ticked, as practice in a car park', async () => {
  const phone = await leftRunning((road) => road.move(10, 15).still(30).move(10, 15).still(80));
  await press(/, (29|30) min · parked, or very slow/, 'checkbox');
  await press(/^Save (49|50) min/);
  expect(phone.snapshot().saved).toHaveLength(1);
});

test('a recording that only seconds stick out of is a copy', async () => {
  const phone = await onboardedPhone();
  await drive(phone, (road) => road.move(20.5, 15));
  await typeIn(phone, '2027-03-02 10:00-10:20');
  await mountApp(phone);
  await press(/^Is this already in your logbook\?/);
  expect(screen.queryByText(/^Save/)).toBeNull();
  await press('Yes, discard this copy');
  expect(await phone.send(async ({ draft }) => draft.read('rejectedTrips'))).toEqual([]);
});

test('typed highway minutes do not hold the night minutes still', async () => {
  const phone = await onboardedPhone();
  await typeIn(phone, '2027-03-01 21:00-22:00', { overrides: { nightMin: null, highwayMin: 20 } });
  await mountApp(phone);
  await press(/^Yesterday/);
  await pick('Start', '09:00');
  await pick('End', '10:00');
  await press('Save');
  expect(phone.snapshot().saved).toMatchObject([{ nightMin: 0, highwayMin: 20 }]);
});

test('going back in onboarding keeps what was typed', async () => {
  await mountApp(newPhone());
  await press(/^Victoria/);
  await press('Continue');
  await type('Learner’s name', 'A learner');
  await press('Back');
  await press('Continue');
  expect(screen.getByDisplayValue('A learner')).toBeOnTheScreen();
});

test('a screen that crashes says so, and the drive in progress goes on', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  // No date can be written in this locale, so the first screen to show one fails.
  const phone = await onboardedPhone({ locale: { languageTag: '?', country: null, uses24HourClock: true } });
  await mountApp(phone);
  await press('Start Drive');
  await press('Progress');
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();

  await meanwhile(() => phone.feed(script(phone.now).move(10, 15).fixes()));
  await press('Try again');
  expect(screen.getByText('10:00')).toBeOnTheScreen();
  logError.mockRestore();
});

test.each([[['Sessions']], [['Sessions', 'Add a drive']]])(
  'a reminder tapped from %j leads to Home',
  async (taps) => {
    const phone = await onboardedPhone();
    await phone.send(startDrive('manual'));
    const routes = await mountApp(phone);
    for (const name of taps) await press(name);
    await meanwhile(() => drive(phone, (road) => road.still(20)));
    await meanwhile(() => phone.tap(phone.tray[0].id));
    expect(routes.getPathname()).toBe('/');
    expect(router.canDismiss()).toBe(false);
  },
);
