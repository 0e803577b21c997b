import { nextDay, pendingDrive } from '../../../test/logbook';
import { onboardedPhone } from '../../../test/phone/nodePhone';
import { HOUR } from '../../constants/time';
import { removeSessions, restoreSessions } from './removal';
import { saveSession } from './saving';

const reject = (id) => [removeSessions([id], 'passenger')];
const rejectAndUndo = (id) => [...reject(id), restoreSessions([id])];
const keep = (id) => [saveSession(id)];
const ignore = () => [];

/** Makes one trip a day, answers it, and gives the doubt that each came with. */
async function doubtsOver(answers, { plan = undefined, driftHours = 0 } = {}) {
  const phone = await onboardedPhone();
  const doubts = [];
  for (const answer of answers) {
    const trip = await pendingDrive(phone, plan);
    doubts.push(trip.doubt);
    for (const command of answer(trip.id)) await phone.send(command);
    await nextDay(phone, trip.startAt + driftHours * HOUR);
  }
  return doubts;
}

test('a trip rejected twice is doubted, until the learner drives it', async () => {
  const doubts = await doubtsOver([reject, reject, keep, reject, reject, ignore]);
  expect(doubts).toEqual([null, null, 'regular-trip', null, null, null]);
});

test('an undone rejection, another time of day and a round trip raise no doubt', async () => {
  const none = [null, null, null];
  expect(await doubtsOver([reject, rejectAndUndo, ignore])).toEqual(none);
  expect(await doubtsOver([reject, reject, ignore], { driftHours: 2 })).toEqual(none);
  const plan = (road) => road.move(10, 15).still(1).move(10, -15);
  expect(await doubtsOver([reject, reject, ignore], { plan })).toEqual(none);
});
