import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DAY } from '../../src/constants/time';
import { removeSessions } from '../../src/lib/logbook/removal';
import { saveSession } from '../../src/lib/logbook/saving';
import { startDrive, stopDrive } from '../../src/lib/tracking/commands';
import { drive, nextDay, pendingDrive, phoneIn, typeIn } from '../logbook';
import { onboardedPhone } from '../phone/nodePhone';
import { meanwhile, mountApp, pick, press, type } from './harness';

const minutesSaved = (phone) => phone.snapshot().saved.map(({ durationMin }) => Math.round(durationMin));

test('a usual drive is one tap, with the last supervisor chosen and nothing carried over from a lesson', async () => {
  const phone = await phoneIn('AU-NSW');
  await typeIn(phone, '2027-03-01 10:00-11:00', { supervisor: 'Mum' });
  await phone.wait(DAY);
  await typeIn(phone, '2027-03-02 16:00-17:00', { supervisor: 'Instructor', lesson: true });
  await mountApp(phone);
  await meanwhile(() => drive(phone));
  await meanwhile(() => phone.tap(phone.tray[0].id));
  await press('Save');

  expect(phone.snapshot().saved[0]).toMatchObject({ source: 'auto', supervisorName: 'Mum', lesson: false });
  expect(phone.tray).toEqual([]);
  expect(phone.vibrations).toEqual(['success']);
});

test('a typed name finds the supervisor who already has it', async () => {
  const phone = await onboardedPhone();
  await typeIn(phone, '2027-03-01 10:00-11:00', { supervisor: 'Mum' });
  await drive(phone);
  await mountApp(phone);
  await press(/^Review your drive/);
  expect(screen.queryByRole('checkbox')).toBeNull();
  await press('Someone else');
  await type('Supervisor’s name', 'mum ');
  await type('Notes', 'x'.repeat(1001));
  await press('Save');
  expect(screen.getByText('Use 1000 characters at most. That is 1 too many.')).toBeOnTheScreen();

  await type('Notes', 'Roundabouts');
  await press('Save');
  expect(phone.snapshot().supervisors).toHaveLength(1);
  expect(phone.snapshot().saved[0]).toMatchObject({ supervisorName: 'Mum', notes: 'Roundabouts' });
});

test('Discard asks first, and a passenger’s trip goes at once', async () => {
  const phone = await onboardedPhone();
  await drive(phone);
  await mountApp(phone);
  await press(/^Review your drive/);
  await press('Discard');
  await press('Cancel');
  expect(phone.snapshot().pending).toHaveLength(1);

  await press('Not driving / I was a passenger');
  expect(phone.snapshot().discarded).toMatchObject([{ removal: { reason: 'passenger' }, outline: '' }]);
});

test('each run of ticked legs becomes a session', async () => {
  const phone = await onboardedPhone();
  await drive(phone, (road) =>
    road.move(10, 15).still(3).move(6, 15).still(4).move(20, 15).still(3).move(8, 15),
  );
  await mountApp(phone);
  await press(/^Review your drive/);
  await press('I drove part of this');
  expect(screen.getAllByRole('checkbox')).toHaveLength(4);
  await press(/^10:2[23]\sam/, 'checkbox');
  await press(/^Save 2[67] min/);

  expect(minutesSaved(phone)).toEqual([8, 19]);
  expect(phone.snapshot().saved.some(({ edited }) => edited)).toBe(false);
});

test('times can be cut in Review, also after midnight', async () => {
  const phone = await onboardedPhone({ startAt: Date.parse('2027-03-02T23:40:00+11:00') });
  await drive(phone, (road) => road.move(50, 15));
  await mountApp(phone);
  await press(/^Review your drive/);
  await press('I drove part of this');
  await pick('Start', '00:10');
  await press(/^Save (19|20) min/);

  expect(phone.snapshot().saved).toMatchObject([
    { startAt: Date.parse('2027-03-03T00:10:00+11:00'), edited: true },
  ]);
});

test('a drive left running offers its moving legs without the hours parked', async () => {
  const phone = await onboardedPhone();
  await phone.send(startDrive('manual'));
  await drive(phone, (road) => road.move(15, 15).still(90).move(25, 15));
  await phone.send(stopDrive());
  await mountApp(phone);
  await press(/^Was this left running\?/);
  await press(/^Save (39|40) min/);

  expect(minutesSaved(phone)).toEqual([25, 15]);
});

test('an overlapping drive saves only the minutes that are new', async () => {
  const phone = await onboardedPhone();
  await drive(phone, (road) => road.move(40, 15));
  await typeIn(phone, '2027-03-02 09:30-10:25');
  await mountApp(phone);
  await press(/^Is this already in your logbook\?/);
  await press(/^Save the other 1[45] min/);

  expect(minutesSaved(phone)).toEqual([15, 55]);
});

test('trips in doubt share one row on Home and are dismissed together', async () => {
  const phone = await onboardedPhone();
  for (let day = 0; day < 5; day++) {
    const bus = await pendingDrive(phone);
    if (day < 2) await phone.send(removeSessions([bus.id], 'passenger'));
    await nextDay(phone, bus.startAt);
  }
  await mountApp(phone);
  expect(phone.shown).toHaveLength(2);
  await press('Were you driving?, 3 trips wait for your answer.');
  await press('Dismiss all');

  expect(phone.snapshot()).toMatchObject({ saved: [], pending: [] });
});

test('unchecked drives are confirmed or discarded with a tap each', async () => {
  const phone = await onboardedPhone();
  await drive(phone, (road) => road.move(30, 15));
  await phone.wait(DAY);
  await mountApp(phone);
  await press(/^(29|30) min unchecked/);
  await type('Supervisor’s name', 'Dad');
  await press('I drove');

  expect(screen.getByText('All checked')).toBeOnTheScreen();
  expect(phone.snapshot().saved).toMatchObject([
    { autoSaved: true, unchecked: false, supervisorName: 'Dad' },
  ]);
});

test('once two of a daily ride are discarded, the rest go with one tap and other drives stay', async () => {
  const phone = await onboardedPhone();
  const practice = await pendingDrive(phone, (road) => road.move(40, 15));
  await nextDay(phone, practice.startAt);
  for (let day = 0; day < 5; day++) await nextDay(phone, (await pendingDrive(phone)).startAt);
  await phone.wait(DAY);
  await mountApp(phone);
  await press(/ unchecked/);
  for (const { id } of phone.snapshot().saved.slice(0, 2)) {
    expect(screen.queryByText(/^Discard \d/)).toBeNull();
    await meanwhile(() => phone.send(removeSessions([id], 'discarded')));
  }
  await press('Discard 3 matching trips');

  expect(minutesSaved(phone)).toEqual([40]);
});

test('Review of a drive that is saved, removed or gone shows what became of it', async () => {
  const phone = await onboardedPhone();
  const { id } = await pendingDrive(phone);
  await phone.send(saveSession(id));
  await mountApp(phone);
  async function open(sessionId) {
    await meanwhile(() => router.push(`/review/${sessionId}`));
    await meanwhile(() => {});
  }

  await open(id);
  await press('Delete');
  await open(id);
  expect(screen.getByText('This drive was removed')).toBeOnTheScreen();
  await press('Restore');
  expect(phone.snapshot().saved).toHaveLength(1);

  await open('long-gone');
  expect(screen.getByText('This drive is no longer in the logbook')).toBeOnTheScreen();
});

test('a save on a full disk says so, keeps the drive, and writes it once there is room', async () => {
  const phone = await onboardedPhone();
  await drive(phone);
  const routes = await mountApp(phone);
  await press(/^Review your drive/);
  await phone.setDisk('unwritable');
  await type('Notes', '🚗'.repeat(1000));
  await press('Save');
  expect(screen.getAllByText("Couldn't save; free up space").length).toBeGreaterThan(0);
  expect(screen.getByRole('button', { name: 'Total: 0.3 of 50 hours' })).toBeOnTheScreen();

  await phone.setDisk('free');
  await meanwhile(() => jest.advanceTimersByTime(10_000));
  expect(screen.queryByText("Couldn't save; free up space")).toBeNull();
  routes.unmount();
  phone.kill();
  await phone.open();
  expect(phone.snapshot().saved).toMatchObject([{ notes: '🚗'.repeat(1000) }]);
});
