import { inWords } from './figures';
import type { Expected } from './expected';
import { expect, test } from './fixtures';
import { expectWords } from './parent';
import {
  commute,
  detected,
  halt,
  minutesOf,
  motorway,
  oneWay,
  roundTrip,
  streets,
  sumOf,
  wayBack,
} from './plan';

const PENRITH = { lat: -33.75, lon: 150.69 };
test.use({
  home: PENRITH,
  timezoneId: 'Australia/Sydney',
  locale: 'en-AU',
  startAt: '2027-01-30T08:00+11:00',
});

const MUM = { supervisor: 'Mum' };
const DAD = { supervisor: 'Dad' };

const TO_SCHOOL = oneWay(80, streets(5), halt(1), streets(4), halt(1), streets(4));
const bus = (...dates: string[]) => commute(TO_SCHOOL, dates, ['08:05', '15:30']);

const firstDrive = detected('2027-01-31T10:00', roundTrip(streets(20), halt(2), streets(18)), {
  ...MUM,
  notes: 'Stalled twice, "nearly" parked',
});
const schoolRun = detected('2027-02-26T08:10', TO_SCHOOL, DAD);

const lessons = ['03-06', '03-13', '03-20', '03-27', '04-10', '04-17'].map((day) =>
  detected(`2027-${day}T09:00`, roundTrip(streets(70), halt(5), streets(45)), {
    supervisor: 'Instructor',
    lesson: true,
  }),
);

// Mum takes the motorway in the middle, and each change of seats takes three minutes.
const toTheCoast = {
  at: '2027-04-24T09:00',
  route: roundTrip(streets(35), halt(3), motorway(40), halt(3), streets(25)),
};
const ownTurns = [
  detected('2027-04-24T09:00', roundTrip(streets(35)), MUM),
  detected('2027-04-24T10:21', roundTrip(streets(25)), MUM),
];

// The sun sets at 17:00:07 that day, by Astronomy Engine.
const dusk = detected('2027-07-03T16:27', roundTrip(streets(75)), { ...MUM, nightMin: 41.9 });

const TO_THE_SNOW = oneWay(215, streets(20), motorway(110), halt(5), motorway(110), streets(25));
const winterNights = ['07-09', '07-11', '07-23', '07-25'].map((day, turn) =>
  detected(`2027-${day}T19:45`, turn % 2 ? wayBack(TO_THE_SNOW) : TO_THE_SNOW, { ...MUM, nightMin: 270 }),
);

// The clocks skip from 2:00 to 3:00 on the way, so it ends at 3:45.
const airportRun = detected('2027-10-03T01:00', roundTrip(streets(15), motorway(75), streets(15)), {
  ...DAD,
  nightMin: 105,
  clocksChange: true,
});

const A_DAY_INLAND = oneWay(300, streets(15), motorway(176), halt(6), motorway(176), streets(19));
const roadTrip = Array.from({ length: 10 }, (_, day) =>
  detected(`2027-12-${11 + day}T09:30`, day < 5 ? A_DAY_INLAND : wayBack(A_DAY_INLAND), DAD),
);

const drives = [firstDrive, schoolRun, lessons, ownTurns, dusk, winterNights, airportRun, roadTrip].flat();
// Of twelve lesson hours, the first ten count three times.
const LESSON_CREDIT_MIN = 20 * 60;
const expected: Expected = {
  drives,
  totalMin: minutesOf(drives) + LESSON_CREDIT_MIN,
  nightMin: sumOf(drives, ({ nightMin = 0 }) => nightMin),
  target: { hours: 120, nightHours: 20 },
  unit: 'km',
};

test('120 hours in New South Wales, with a daily bus ride, lessons and a seat swap', async ({
  sim,
  learner,
  parent,
}) => {
  await test.step('January: the first drive', async () => {
    await learner.unbox('2027-01-30T10:00');
    await sim.onboard({ region: 'New South Wales', name: 'Learner' });
    await learner.stayIn('2027-01-30T12:00');
    await learner.driveAndReview(firstDrive);
    await expect(sim.ring).toHaveAccessibleName('Total: 0.6 of 120 hours');
  });

  await test.step('February: the school bus is turned down on Monday, and then ignored', async () => {
    for (const ride of bus('2027-02-01', '2027-02-01')) {
      await learner.travel(ride);
      await sim.tapNotification();
      await sim.tap('Not driving / I was a passenger');
      await expect(sim.ring).toBeVisible();
    }
    await learner.travel(...bus('2027-02-02', '2027-02-05'));
    await sim.tap('Open Roadtally');
    await sim.moveClockTo('2027-02-07T19:00');
    await sim.tap(/^2 h unchecked/);
    await learner.answerEach('Discard', 2);
    await sim.tap('Discard 6 matching trips');
    await sim.tap('Done');
    await expect(sim.ring).toHaveAccessibleName('Total: 0.6 of 120 hours');
  });

  await test.step('from then on the bus is quiet, and the day that the learner drives to school is kept', async () => {
    await learner.travel(...bus('2027-02-08', '2027-02-25'), schoolRun);
    await expect(sim.notifications).toHaveCount(0);
    await sim.tap('Open Roadtally');
    await expect(sim.ring).toHaveAccessibleName('Total: 0.6 of 120 hours');
    await sim.tap(/^Were you driving\?, 29 trips/);
    await sim.tap(/^Today, 8:10/);
    await learner.save(schoolRun, 'Yes, I was driving');
    await sim.tap('Dismiss all');
    await expect(sim.button('Dismiss')).toHaveCount(0);
    await learner.travel({ at: '2027-02-26T15:30', route: wayBack(TO_SCHOOL) });
    await sim.tap('Open Roadtally');
    await sim.tap(/^Were you driving this time\?/);
    await sim.tap('Not driving / I was a passenger');
    await expect(sim.ring).toHaveAccessibleName('Total: 0.9 of 120 hours');
  });

  await test.step('autumn: twelve hours of lessons count as 32, on both sides of a change of the clocks', async () => {
    for (const lesson of lessons) await learner.driveAndReview(lesson);
    await expect(sim.ring).toHaveAccessibleName('Total: 32.9 of 120 hours');
    await sim.tap('Not now');
    await expect(sim.button('Back up')).toBeHidden();
  });

  await test.step('a day out, with a swap of seats', async () => {
    await learner.travel(toTheCoast);
    await sim.tapNotification();
    await sim.tap('I drove part of this');
    await sim.app.getByRole('checkbox', { name: /^9:38/ }).uncheck();
    await learner.save(MUM, 'Save 1 h');
  });

  await test.step('winter and spring: the night hours', async () => {
    for (const drive of [dusk, ...winterNights, airportRun]) await learner.driveAndReview(drive);
  });

  await test.step('December: nobody reviews the road trip until it has reached the target', async () => {
    await learner.travel(...roadTrip);
    await sim.moveClockTo('2027-12-28T11:00');
    await sim.tap('Open Roadtally');
    await sim.tap(/^Target reached/);
    await sim.tap(/^10 unchecked drives/);
    await learner.name('Dad');
    await learner.answerEach('I drove', roadTrip.length);
    await sim.tap('Done');
    await expect(sim.app.getByText('Before you export')).toBeHidden();
  });

  await test.step('Mum checks the logbook, and signs it', async () => {
    await parent.checkHome(expected);
    await parent.checkProgress(expected);
    await expectWords(sim.app, 'None of it is unchecked, so it’s ready to sign.');
    await expectWords(sim.app, `+ 20 h Counted ${inWords(expected.totalMin)}`);
    await parent.checkCsv(expected);
    const printed = await parent.checkPdf(expected);
    expect(printed).toContain(`+ 20 h Counted ${inWords(expected.totalMin)}`);
    expect(printed).toContain('Learner Driver Log Book');
  });
});
