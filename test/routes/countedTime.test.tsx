import { screen } from '@testing-library/react-native';
import { setPreferences } from '../../src/lib/logbook/settings';
import { drive, phoneIn, typeIn } from '../logbook';
import { mountApp, pick, press } from './harness';

const COUNTED_TIME = /counts as|will count/;
const LESSON_MARK = 'A lesson with an instructor';

describe('Review', () => {
  test('shows the counted time under a daily cap', async () => {
    const phone = await phoneIn('US-TX');
    await typeIn(phone, '2027-03-02 07:00-08:45');
    await drive(phone, (road) => road.move(40, 15));
    await mountApp(phone);
    await press(/^Review your drive/);

    expect(screen.getByText(/^(39|40) min counts as 15 min$/)).toBeOnTheScreen();
    expect(screen.getByText('At most 2 hours a day count.')).toBeOnTheScreen();
  });

  test('repeats the counted time in the toast after Save', async () => {
    const phone = await phoneIn('US-TX');
    await typeIn(phone, '2027-03-02 07:00-09:00');
    await drive(phone);
    await mountApp(phone);
    await press(/^Review your drive/);
    await press('Save');

    expect(screen.getByText(/^Drive saved (19|20) min counts as 0 min$/)).toBeOnTheScreen();
  });

  test('shows the counted time under a weekly cap', async () => {
    const phone = await phoneIn('US-NC');
    await typeIn(phone, '2027-02-27 08:00-18:00');
    await typeIn(phone, '2027-02-28 08:00-17:50');
    await drive(phone, (road) => road.move(40, 15));
    await mountApp(phone);
    await press(/^Review your drive/);

    expect(screen.getByText(/^(39|40) min counts as 10 min$/)).toBeOnTheScreen();
    expect(screen.getByText('At most 10 hours a week count.')).toBeOnTheScreen();
  });

  test('applies the next day’s cap to a leg that starts after midnight', async () => {
    const phone = await phoneIn('US-TX', { startAt: Date.parse('2027-03-02T23:40:00+11:00') });
    await typeIn(phone, '2027-03-02 07:00-09:00');
    await drive(phone, (road) => road.move(10, 15).still(4).move(10, 15).still(4).move(20, 15));
    await mountApp(phone);
    await press(/^Review your drive/);
    await press('I drove part of this');
    await press(/^11:5\d\spm/, 'checkbox');

    expect(screen.getByText(/^(29|30) min counts as (19|20) min$/)).toBeOnTheScreen();
  });

  test('shows lesson credit once the drive is marked as a lesson', async () => {
    const phone = await phoneIn('AU-NSW');
    await typeIn(phone, '2027-01-04 08:00-17:50', { lesson: true });
    await drive(phone, (road) => road.move(30, 15));
    await mountApp(phone);
    await press(/^Review your drive/);
    expect(screen.queryByText(COUNTED_TIME)).toBeNull();
    await press(LESSON_MARK);

    expect(screen.getByText(/^(29|30) min counts as (49|50) min$/)).toBeOnTheScreen();
    expect(screen.getByText('The first 10 lesson hours count 3 times.')).toBeOnTheScreen();
  });
});

describe('Session Detail', () => {
  async function createTexasDay(eveningNightMin = 0) {
    const phone = await phoneIn('US-TX');
    await typeIn(phone, '2027-03-01 09:00-10:30', { overrides: { nightMin: 0, highwayMin: null } });
    await typeIn(phone, '2027-03-01 18:00-19:30', {
      overrides: { nightMin: eveningNightMin, highwayMin: null },
    });
    return phone;
  }

  test('shows the counted time on the drive that exceeded the cap', async () => {
    await mountApp(await createTexasDay());
    await press(/^Yesterday, 6:00/);

    expect(screen.getByText('1 h 30 min counts as 30 min')).toBeOnTheScreen();
  });

  test('shows no counted time on the earlier drive of that day', async () => {
    await mountApp(await createTexasDay());
    await press(/^Yesterday, 9:00/);

    expect(screen.getByText('Session Detail')).toBeOnTheScreen();
    expect(screen.queryByText(COUNTED_TIME)).toBeNull();
  });

  test('warns when an edit reduces the counted time of a later drive', async () => {
    await mountApp(await createTexasDay());
    await press(/^Yesterday, 9:00/);
    await pick('End', '10:50');

    expect(screen.getByText('Later drives will count 20 min less')).toBeOnTheScreen();
  });

  test('says that the night minutes of a capped drive still count', async () => {
    await mountApp(await createTexasDay(60));
    await press(/^Yesterday, 6:00/);

    expect(screen.getByText(/It still adds 1 h to your night hours\.$/)).toBeOnTheScreen();
  });

  test('shows no counted time when the cap is switched off', async () => {
    const phone = await createTexasDay();
    await phone.send(setPreferences({ rulesOff: ['dailyCap'] }));
    await mountApp(phone);
    await press(/^Yesterday, 6:00/);

    expect(screen.getByText('Session Detail')).toBeOnTheScreen();
    expect(screen.queryByText(COUNTED_TIME)).toBeNull();
  });

  test('shows the credit of a saved lesson', async () => {
    const phone = await phoneIn('AU-NSW');
    await typeIn(phone, '2027-03-01 09:00-10:00', { lesson: true });
    await mountApp(phone);
    await press(/^Yesterday/);

    expect(screen.getByText('1 h counts as 3 h')).toBeOnTheScreen();
  });

  test('uses non-breaking spaces within each duration', async () => {
    await mountApp(await createTexasDay());
    await press(/^Yesterday, 6:00/);

    const title = screen.getByText('1 h 30 min counts as 30 min');
    expect(title.props.children).toBe('1\u00a0h\u00a030\u00a0min counts as 30\u00a0min');
  });

  test('shows nothing in a region without a cap or lesson credit', async () => {
    const phone = await phoneIn('US-CA');
    await typeIn(phone, '2027-03-01 07:00-18:00', { lesson: true });
    await mountApp(phone);
    await press(/^Yesterday/);

    expect(screen.getByText('Session Detail')).toBeOnTheScreen();
    expect(screen.queryByText(COUNTED_TIME)).toBeNull();
  });
});

test('a new entry shows the counted time before it is saved', async () => {
  await mountApp(await phoneIn('US-TX'));
  await press('Sessions');
  await press('Add a drive');
  await pick('Start', '06:00');
  await pick('End', '09:00');

  expect(screen.getByText('3 h counts as 2 h')).toBeOnTheScreen();
});

test('a backdated lesson shows both its credit and the credit that later lessons lose', async () => {
  const phone = await phoneIn('AU-QLD');
  await typeIn(phone, '2027-03-01 08:00-18:00', { lesson: true });
  await mountApp(phone, '/sessions');
  await press('Add a drive');
  await pick('Date', '2027-02-27');
  await press('1 h');
  await press(LESSON_MARK);

  expect(screen.getByText('1 h counts as 3 h')).toBeOnTheScreen();
  expect(screen.getByText(/Later drives will count 2 h less\.$/)).toBeOnTheScreen();
});

test.each([
  ['Home', 'US-TX', 'Capped, counts as 2 h'],
  ['Sessions', 'AU-NSW', 'Lesson, counts as 9 h'],
])('a row on %s in %s reads %j', async (tab, presetId, expectedText) => {
  const phone = await phoneIn(presetId);
  await typeIn(phone, '2027-03-01 09:00-12:00', { lesson: true });
  await mountApp(phone);
  await press(tab, 'tab');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Progress explains night hours that a cap removed', async () => {
  const phone = await phoneIn('US-TX');
  await typeIn(phone, '2027-03-01 20:00-23:00', { overrides: { nightMin: 150, highwayMin: null } });
  await mountApp(phone);
  await press('Progress');

  expect(screen.getByText('Of the time over the cap, 30 min comes off the night hours.')).toBeOnTheScreen();
});
