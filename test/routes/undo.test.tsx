import { fireEvent, screen } from '@testing-library/react-native';
import { SECOND } from '../../src/constants/time';
import { drive, typeIn } from '../logbook';
import { onboardedPhone } from '../phone/nodePhone';
import { meanwhile, mountApp, press } from './harness';

async function openSessionsWithTwoDrives() {
  const phone = await onboardedPhone();
  await typeIn(phone, '2027-03-01 10:00-11:00', { supervisor: 'Mum' });
  await typeIn(phone, '2027-03-01 14:00-14:30', { supervisor: 'Dad' });
  await mountApp(phone);
  await press('Sessions');
  return phone;
}

function deleteRow(label: RegExp) {
  return meanwhile(() =>
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
  );
}

function advanceTime(milliseconds: number) {
  return meanwhile(() => jest.advanceTimersByTime(milliseconds));
}

test('one Undo restores two drives deleted within five seconds', async () => {
  const phone = await openSessionsWithTwoDrives();
  await deleteRow(/Mum/);
  await deleteRow(/Dad/);
  await press('Undo');

  expect(phone.snapshot().saved).toHaveLength(2);
});

test('the toast counts a deleted drive and a discarded drive as removed', async () => {
  const phone = await openSessionsWithTwoDrives();
  await meanwhile(() => drive(phone));
  await deleteRow(/Mum/);
  await press(/, Pending$/);
  await press('Not driving / I was a passenger');

  expect(screen.getByText('2 drives removed')).toBeOnTheScreen();
});

test('a second delete restarts the five-second timeout', async () => {
  await openSessionsWithTwoDrives();
  await deleteRow(/Mum/);
  await advanceTime(4 * SECOND);
  await deleteRow(/Dad/);
  await advanceTime(4.5 * SECOND);

  expect(screen.getByText('Undo')).toBeOnTheScreen();
});

test('Undo does not restore a drive whose toast has expired', async () => {
  const phone = await openSessionsWithTwoDrives();
  await deleteRow(/Mum/);
  await advanceTime(5 * SECOND);
  await deleteRow(/Dad/);
  await press('Undo');

  expect(phone.snapshot().saved).toMatchObject([{ supervisorName: 'Dad' }]);
});

test('on an unwritable disk, Undo on the error toast restores both drives', async () => {
  const phone = await openSessionsWithTwoDrives();
  await phone.setDisk('unwritable');
  await deleteRow(/Mum/);
  await deleteRow(/Dad/);
  expect(screen.getByText("Couldn't save; free up space")).toBeOnTheScreen();
  await press('Undo');

  expect(phone.snapshot().saved).toHaveLength(2);
});
