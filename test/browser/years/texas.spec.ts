import { chooseFile, downloadBy } from '../files';
import type { Expected } from './expected';
import { expect, test } from './fixtures';
import { expectWords } from './parent';
import {
  detected,
  halt,
  minutesOf,
  motorway,
  oneWay,
  roundTrip,
  streets,
  sumOf,
  unseen,
  wayBack,
} from './plan';

const WACO = { lat: 31.55, lon: -97.15 };
test.use({ home: WACO, timezoneId: 'America/Chicago', locale: 'en-US', startAt: '2027-10-01T08:00-05:00' });

const MOM = { supervisor: 'Mom' };
const DAD = { supervisor: 'Dad' };
const LICENCES = { Mom: '00000001', Dad: '00000002' };

const firstDrive = detected('2027-10-02T10:00', roundTrip(streets(30), halt(1), streets(19)), MOM);

const TO_AUSTIN = oneWay(200, streets(10), motorway(70), streets(10));
const dayInAustin = [
  detected('2027-10-09T09:00', TO_AUSTIN, DAD),
  detected('2027-10-09T15:00', wayBack(TO_AUSTIN), { ...DAD, notes: 'Merging on I-35', exceedsCap: true }),
];

// The sun sets at 18:55:31, by Astronomy Engine, and night in Texas begins half an hour later.
const dusk = detected('2027-10-16T18:45', roundTrip(streets(80)), { ...MOM, nightMin: 39.5 });
const lastOnOldPhone = detected('2027-10-23T14:00', roundTrip(streets(45)), MOM);
const betweenPhones = unseen('typing', '2027-10-26T20:30', 60, { ...DAD, nightMin: 60 });
// The clocks go back from 2:00 to 1:00 on the way, so it ends at 1:15.
const lateGame = detected('2027-11-07T00:45', roundTrip(streets(10), motorway(70), streets(10)), {
  ...DAD,
  nightMin: 90,
  clocksChange: true,
});
const errands = detected('2027-11-10T15:00', roundTrip(streets(40)), MOM);
// This would have been daylight a week before.
const lastNight = detected('2027-11-12T18:10', roundTrip(streets(55)), { ...MOM, nightMin: 55 });

const drives = [
  firstDrive,
  dayInAustin,
  dusk,
  lastOnOldPhone,
  betweenPhones,
  lateGame,
  errands,
  lastNight,
].flat();
// Two hours a day count, and the day in Austin had three.
const OVER_THE_CAP_MIN = 60;
const expected: Expected = {
  drives,
  totalMin: 22 * 60 + minutesOf(drives) - OVER_THE_CAP_MIN,
  nightMin: 6 * 60 + sumOf(drives, ({ nightMin = 0 }) => nightMin),
  target: { hours: 30, nightHours: 10 },
  unit: 'mi',
};

test('30 hours in Texas, with 22 brought forward and a change of phone', async ({ sim, learner, parent }) => {
  await test.step('the paper log has 22 hours, six of them at night', async () => {
    await learner.unbox('2027-10-01T17:00');
    await sim.tap(/^Texas,/);
    await sim.tap('Continue');
    await sim.app.getByRole('switch', { name: /^I already have some hours/ }).click();
    await sim.type('Total hours', '22');
    await sim.type('Night hours', '6');
    await sim.tap('Continue');
    await sim.answerPrompts();
    await expect(sim.ring).toHaveAccessibleName('Total: 22 of 30 hours');
    await learner.stayIn('2027-10-01T18:00');
  });

  await test.step('October: a day of three hours counts as two', async () => {
    for (const drive of [firstDrive, ...dayInAustin]) await learner.driveAndReview(drive);
    await expect(sim.ring).toHaveAccessibleName('Total: 24.8 of 30 hours');
    await expectWords(sim.app, 'less 1 h over the daily cap');
    await sim.tap('Not now');
    await expect(sim.button('Back up')).toBeHidden();
    await learner.driveAndReview(dusk);
  });

  const backup = await test.step('the old phone is backed up, with a drive still to review', async () => {
    await learner.travel(lastOnOldPhone);
    await sim.tap('Open Roadtally');
    await sim.openTab('Settings');
    await sim.tap('Backup and restore');
    return downloadBy(sim, 'Make a backup');
  });

  await test.step('the new phone takes over, and a drive made without one is typed in', async () => {
    await sim.startOver();
    await learner.unbox('2027-10-27T17:00');
    await sim.tap('Restore a backup');
    await chooseFile(sim, backup.text);
    await sim.tap('Restore');
    await sim.answerPrompts();
    await sim.tap(/^45 min unchecked/);
    await learner.name('Mom');
    await learner.answerEach('I drove', 1);
    await sim.tap('Done');
    await learner.typeIn(betweenPhones);
    await expect(sim.ring).toHaveAccessibleName('Total: 27.9 of 30 hours');
    await downloadBy(sim, 'Back up');
    await expect(sim.button('Back up')).toBeHidden();
    await learner.stayIn('2027-10-27T18:00');
  });

  await test.step('November: the total is there before the night hours are', async () => {
    for (const drive of [lateGame, errands]) await learner.driveAndReview(drive);
    await expect(sim.ring).toHaveAccessibleName('Total: 30 of 30 hours');
    await expect(sim.button(/^Target reached/)).toBeHidden();
    await sim.openTab('Progress');
    await expectWords(sim.app, 'Still short: night.');
    await learner.driveAndReview(lastNight);
    await sim.tap(/^Target reached/);
  });

  await test.step('Texas wants a licence number beside each drive', async () => {
    for (const [name, licence] of Object.entries(LICENCES)) {
      await sim.tap(new RegExp(`^No licence number for ${name}`));
      await sim.type('Licence number', licence);
      await sim.tap('Save');
      await expect(sim.button('Save')).toBeHidden();
    }
    await expect(sim.app.getByText('Before you export')).toBeHidden();
  });

  await test.step('Dad checks the logbook, and signs it', async () => {
    await parent.checkHome(expected);
    await parent.checkProgress(expected);
    await expectWords(sim.app, '− 1 h Brought forward As of Oct 1, 2027 + 22 h Counted 31 h');
    await parent.checkCsv(expected);
    const printed = await parent.checkPdf(expected);
    expect(printed).toContain('Brought forward, Oct 1, 2027 960.0 360.0 1320.0');
    expect(printed).toContain('Counts as 30.0 min: 60.0 min is over the daily cap.');
    expect(printed).toContain('Supervisor Licence number Signature');
    for (const [name, licence] of Object.entries(LICENCES)) {
      expect(printed).not.toMatch(new RegExp(`${name} (?!${licence})`));
    }
  });
});
