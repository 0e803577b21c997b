import type { Expected } from './expected';
import { expect, test } from './fixtures';
import { expectWords } from './parent';
import {
  commute,
  cyclePath,
  detected,
  halt,
  minutesOf,
  oneWay,
  roundTrip,
  streets,
  sumOf,
  unseen,
  type Trip,
} from './plan';

const YORK = { lat: 53.96, lon: -1.08 };
test.use({ home: YORK, timezoneId: 'Europe/London', locale: 'en-GB', startAt: '2027-02-13T08:00Z' });

const MUM = { supervisor: 'Mum' };
const DAD = { supervisor: 'Dad' };

const TO_COLLEGE = oneWay(220, cyclePath(8), halt(1), cyclePath(7));
const cycling = (...dates: string[]) =>
  commute(TO_COLLEGE, dates, ['08:20', '16:10']).map((ride): Trip => ({ ...ride, motion: 'cycling' }));

const firstDrive = detected('2027-02-14T11:00', roundTrip(streets(25), halt(2), streets(23)), DAD);

const byButtons = [
  unseen('buttons', '2027-03-06T10:00', 70, MUM),
  // The sun sets at 18:04, by Astronomy Engine.
  unseen('buttons', '2027-03-13T17:30', 60, { ...MUM, nightMin: 26 }),
  unseen('voice', '2027-03-17T16:45', 35, DAD),
];
const leftRunning = unseen('buttons', '2027-03-20T14:00', 80, { ...DAD, edited: true });
// The clocks skip from 1:00 to 2:00 on the way, so it ends at 2:20.
const homeFromAParty = unseen('buttons', '2027-03-28T00:30', 50, {
  ...MUM,
  nightMin: 50,
  clocksChange: true,
});
// The sun sets at 19:32, an hour later than the day before.
const forgotten = unseen('typing', '2027-03-28T18:45', 45, { ...DAD, notes: 'Bay parking' });

const locatedAgain = detected('2027-04-17T10:00', roundTrip(streets(50), halt(4), streets(41)), MUM);
// At midsummer the sun is up until 21:40.
const neverReviewed = detected('2027-06-19T20:30', roundTrip(streets(65)), {
  supervisor: '',
  unchecked: true,
});

const drives = [
  firstDrive,
  byButtons,
  leftRunning,
  homeFromAParty,
  forgotten,
  locatedAgain,
  neverReviewed,
].flat();
const expected: Expected = {
  drives,
  totalMin: minutesOf(drives),
  nightMin: sumOf(drives, ({ nightMin = 0 }) => nightMin),
  target: { hours: 67 },
  unit: 'mi',
};

test('half a year in Britain, with a bicycle commute and location denied for a month', async ({
  sim,
  learner,
  parent,
}) => {
  await test.step('February: the first drive', async () => {
    await learner.unbox('2027-02-13T10:00');
    await sim.onboard({ region: 'Great Britain' });
    await learner.stayIn('2027-02-13T12:00');
    await learner.driveAndReview(firstDrive);
  });

  await test.step('a fortnight of cycling to college adds nothing', async () => {
    const rides = cycling('2027-02-15', '2027-02-26');
    for (const ride of rides.splice(0, 4)) {
      await learner.travel(ride);
      await sim.tapNotification();
      await expectWords(sim.app, 'This looks like a bike ride');
      await sim.tap('No, I wasn’t driving');
      await expect(sim.ring).toBeVisible();
    }
    await learner.travel(...rides);
    await expect(sim.notifications).toHaveCount(0);
    await sim.tap('Open Roadtally');
    await expect(sim.ring).toHaveAccessibleName('Total: 0.8 of 67 hours');
    await sim.tap(/^Were you driving\?, 16 trips/);
    await sim.tap('Dismiss all');
    await expect(sim.button('Dismiss')).toHaveCount(0);
  });

  await test.step('March: with location denied, drives are started by hand', async () => {
    await sim.moveClockTo('2027-02-28T20:00');
    await sim.set('Permissions', 'Location', 'Denied');
    await learner.travel(...cycling('2027-03-01', '2027-03-05'));
    await sim.tap('Open Roadtally');
    await expect(sim.button(/^Location isn’t allowed/)).toBeVisible();
    await expect(sim.button(/^Were you driving/)).toBeHidden();
    for (const drive of byButtons) {
      await learner.startAndStop(drive, drive.minutes);
      await learner.save(drive);
    }
  });

  await test.step('one is left running until bedtime, and cut back', async () => {
    await learner.startAndStop(leftRunning, 8 * 60);
    await expectWords(sim.app, 'Was this left running?');
    await learner.setEnd(leftRunning);
    await learner.save(leftRunning, 'Save 1 h 20 min');
  });

  await test.step('the clocks go forward in mid-drive, and that evening nobody presses Start', async () => {
    await learner.startAndStop(homeFromAParty, homeFromAParty.minutes);
    await learner.save(homeFromAParty);
    await sim.moveClockTo('2027-03-29T19:00');
    await learner.typeIn(forgotten);
  });

  await test.step('April: location is allowed again, and the commute is still known', async () => {
    await sim.moveClockTo('2027-04-01T19:00');
    await sim.tap(/^Location isn’t allowed/);
    await sim.set('Permissions', 'Location', 'Allowed');
    await expect(sim.button('Watching for drives')).toBeVisible();
    await learner.travel(...cycling('2027-04-12', '2027-04-16'));
    await expect(sim.notifications).toHaveCount(0);
    await learner.driveAndReview(locatedAgain);
  });

  await test.step('June: Export points to the loose ends, and one drive stays unchecked', async () => {
    await learner.travel(neverReviewed);
    await sim.moveClockTo('2027-06-21T18:00');
    await sim.tap('Open Roadtally');
    await sim.openTab('Export');
    await sim.tap(/^10 trips in doubt/);
    await sim.tap('Dismiss all');
    await expect(sim.button('Dismiss')).toHaveCount(0);
    await expect(sim.button(/^1 unchecked drive/)).toBeVisible();
  });

  await test.step('Mum checks the logbook, and signs it', async () => {
    await parent.checkHome(expected);
    await parent.checkProgress(expected);
    await parent.checkCsv(expected);
    const printed = await parent.checkPdf(expected);
    expect(printed).toContain('suggested, not mandated');
    expect(printed).toContain('1 h 5 min of the driving is unchecked');
  });
});
