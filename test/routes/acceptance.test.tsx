import { fireEvent, screen } from '@testing-library/react-native';
import { DAY, MINUTE, SECOND } from '../../src/constants/time';
import { drive, typeIn } from '../logbook';
import { closedPhone, newPhone, onboardedPhone } from '../phone/nodePhone';
import { NOTHING_ASKED } from '../phone/system';
import { meanwhile, mountApp, pick, press, type } from './harness';

const EMPTY = "No drives yet. Just drive; we'll log it.";

test('acceptance check 1: a fresh install with a custom target of 50 hours shows 0/50', async () => {
  const phone = newPhone({ access: NOTHING_ASKED });
  await mountApp(phone);
  await press('Custom');
  await type('Total hours', '50');
  await press('Continue');
  await press('Continue');
  for (const permission of ['Motion', 'Location', 'Location all the time', 'Notifications']) {
    expect(screen.getByRole('heading', { name: permission })).toBeOnTheScreen();
    await press('Continue');
  }
  await press('Finish');

  expect(screen.getByText('0/50', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
  expect(screen.getByText('Watching for drives')).toBeOnTheScreen();
  expect(phone.sampling).toBe('resting');
});

test('acceptance check 2: a drive with the app closed is pending, and its notification opens Review', async () => {
  const phone = await closedPhone();
  await drive(phone, (road) => road.move(20, 15));
  expect(phone.tray).toHaveLength(1);

  phone.kill();
  await phone.tap(phone.tray[0].id);
  await mountApp(phone);
  expect(screen.getByText('Review Drive')).toBeOnTheScreen();
  expect(phone.snapshot().pending).toMatchObject([{ durationMin: expect.closeTo(20, 0) }]);

  await press('Save');
  expect(screen.getByRole('button', { name: 'Total: 0.3 of 50 hours' })).toBeOnTheScreen();
});

test('acceptance check 3: a three-minute drive leaves no session', async () => {
  const phone = await closedPhone();
  await drive(phone, (road) => road.move(3, 15));
  await mountApp(phone);

  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
  expect(phone.snapshot()).toMatchObject({ pending: [], saved: [], discarded: [] });
  await press('Watching for drives');
  expect(screen.getByText(/^Today 10:00\sam, [23] minutes: too short to log$/)).toBeOnTheScreen();
});

test('acceptance check 4: a two-minute stop stays inside one drive', async () => {
  const phone = await closedPhone();
  await drive(phone, (road) => road.move(10, 15).still(2).move(10, 15));
  await mountApp(phone);

  expect(screen.getAllByText('Review your drive')).toHaveLength(1);
  expect(phone.snapshot().pending[0].durationMin).toBeCloseTo(22, 0);
});

test('acceptance check 5: an untouched drive is auto-saved after 24 hours and counts', async () => {
  const phone = await closedPhone();
  await drive(phone);
  await phone.wait(DAY);
  await mountApp(phone);

  expect(phone.snapshot().saved).toMatchObject([{ autoSaved: true, supervisorName: '' }]);
  expect(screen.getByRole('button', { name: 'Total: 0.3 of 50 hours' })).toBeOnTheScreen();
});

test('acceptance check 6: half an hour either side of sunset has 30 night minutes', async () => {
  // In Sydney, as astronomy-engine 2.1.19 computes it.
  const sunset = Date.parse('2027-03-07T08:24:36Z');
  const phone = await closedPhone({ startAt: sunset - 30 * MINUTE });
  await drive(phone, (road) => road.move(60, 14));
  await mountApp(phone);
  await press(/^Review your drive/);

  expect(phone.snapshot().pending[0].nightMin).toBeCloseTo(30, 0);
  expect(screen.getByLabelText(/^Night: (29|30) min$/)).toBeOnTheScreen();
});

test('acceptance check 7: ten minutes at 25 m/s are highway, labelled as an estimate', async () => {
  const phone = await closedPhone();
  await drive(phone, (road) => road.move(5, 15).move(10, 25).move(5, 15));
  await mountApp(phone);
  await press(/^Review your drive/);

  expect(phone.snapshot().pending[0].highwayMin).toBeCloseTo(10, 0);
  expect(screen.getByLabelText(/^Highway, estimate: (9|10) min$/)).toBeOnTheScreen();
});

test('acceptance check 8: an entry that overlaps a saved drive is blocked', async () => {
  const phone = await onboardedPhone();
  await typeIn(phone, '2027-03-01 10:00-11:00');
  await mountApp(phone);
  await press('Sessions');
  await press('Add a drive');
  await press('Yesterday', 'radio');
  await pick('Start', '10:30');
  await pick('End', '11:30');
  await press('Save');

  expect(screen.getByText('Overlaps a drive on 1 Mar 2027')).toBeOnTheScreen();
  expect(phone.snapshot().saved).toHaveLength(1);
});

test('acceptance check 9: Undo within five seconds brings a deleted drive back', async () => {
  const phone = await onboardedPhone();
  await typeIn(phone, '2027-03-01 10:00-11:30');
  await mountApp(phone);
  await press('Sessions');
  const deleteRow = () =>
    meanwhile(() =>
      fireEvent(screen.getByLabelText(/^Yesterday/), 'accessibilityAction', {
        nativeEvent: { actionName: 'delete' },
      }),
    );

  await deleteRow();
  expect(screen.queryByLabelText(/^Yesterday/)).toBeNull();
  await meanwhile(() => jest.advanceTimersByTime(4.5 * SECOND));
  await press('Undo');
  await press('Home');
  expect(screen.getByRole('button', { name: 'Total: 1.5 of 50 hours' })).toBeOnTheScreen();

  await press('Sessions');
  await deleteRow();
  await meanwhile(() => jest.advanceTimersByTime(5 * SECOND));
  expect(screen.queryByText('Undo')).toBeNull();
});

test('acceptance check 11: with location denied, a banner shows and Start and Stop still save', async () => {
  const phone = await onboardedPhone({ access: { location: 'blocked', alwaysLocation: 'blocked' } });
  await mountApp(phone);
  await press(/^Location isn’t allowed/);
  expect(phone.openedLinks).toEqual(['app-settings:']);

  await press('Start Drive');
  await phone.wait(30 * MINUTE);
  await meanwhile(() => jest.advanceTimersByTime(SECOND));
  expect(screen.getByText('30:00')).toBeOnTheScreen();
  await press('Stop');
  await press('Save');
  expect(phone.snapshot().saved).toMatchObject([{ source: 'manual', durationMin: 30 }]);
});

test('acceptance check 12: Delete all data returns to onboarding with nothing left', async () => {
  const phone = await onboardedPhone();
  await typeIn(phone, '2027-03-01 10:00-11:00', { supervisor: 'Mum' });
  await mountApp(phone);
  await press('Settings');
  await press('Delete all data');
  await type('Type DELETE to confirm', 'DELET');
  await press('Delete everything');
  expect(phone.snapshot().saved).toHaveLength(1);

  await type('Type DELETE to confirm', 'DELETE');
  await press('Delete everything');
  expect(screen.getByText('Where are you learning?')).toBeOnTheScreen();
  expect(phone.snapshot()).toMatchObject({ saved: [], supervisors: [] });
});
