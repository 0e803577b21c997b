import { HOUR, MINUTE } from '../../src/constants/time';
import { setPreferences } from '../../src/lib/logbook/settings';
import { startDrive, stopDrive, tick } from '../../src/lib/tracking/commands';
import { closedPhone, newPhone, onboardedPhone } from '../phone/nodePhone';
import { script } from '../phone/script';
import { pointsOf, relaunched, usualDrive } from './helpers';

test('nothing is tracked before onboarding', async () => {
  const phone = newPhone();
  await phone.open();
  expect(phone.sampling).toBe('off');
  expect(phone.scheduledIds).toEqual([]);
});

test('starting or stopping twice changes nothing the second time', async () => {
  const phone = await onboardedPhone();
  expect(await phone.send(startDrive('voice'))).toEqual({ alreadyRunning: false });
  await phone.wait(2 * MINUTE);
  expect(await phone.send(startDrive('manual'))).toEqual({ alreadyRunning: true });

  const id = await phone.send(stopDrive());
  expect(await phone.send(stopDrive())).toBeNull();
  expect(phone.snapshot().pending).toMatchObject([{ id, source: 'voice', durationMin: 2 }]);
});

test('starting a drive first ends one that fell silent, and auto-saves it', async () => {
  const phone = await onboardedPhone();
  await phone.feed(script(phone.now).move(10, 15).fixes());
  await phone.wait(HOUR);
  expect(await phone.send(startDrive('manual'))).toEqual({ alreadyRunning: false });
  expect(phone.snapshot().saved).toMatchObject([{ source: 'auto', autoSaved: true }]);
});

test('the walk away from the car is not stored', async () => {
  const phone = await closedPhone();
  await phone.feed(script(phone.now).move(10, 15).still(1).move(12, 1.3).fixes());
  const [session] = (await relaunched(phone)).pending;
  expect((await pointsOf(phone, session)).at(-1).t).toBeLessThanOrEqual(session.endAt);
});

test('the last decisions are published with their local time and no place', async () => {
  const phone = await closedPhone();
  await phone.feed(script(phone.now).move(4, 15).still(12).move(20, 15).still(10).fixes());
  const { decisions, lastFixAt } = (await relaunched(phone)).tracking;
  const timed = { sessionId: expect.any(String), startAt: expect.any(Number), offsetMin: 660 };
  expect(decisions).toEqual([
    { ...timed, outcome: 'logged', durationMin: expect.closeTo(20, 0) },
    { ...timed, outcome: 'too-brief', durationMin: expect.closeTo(4, 0) },
  ]);
  expect(lastFixAt).toBe(phone.now);
});

test('turning auto-detection off lets the drive under way finish, and then stops location', async () => {
  const phone = await onboardedPhone();
  const road = script(phone.now);
  await phone.feed(road.move(10, 15).fixes());
  await phone.send(setPreferences({ autoDetect: false }));
  await phone.feed(road.move(10, 15).still(10).move(20, 15).still(10).fixes());

  expect(phone.snapshot()).toMatchObject({
    saved: [],
    pending: [{ durationMin: expect.closeTo(20, 0) }],
    tracking: { health: 'auto-detect-off' },
  });
  expect(phone.sampling).toBe('off');
  expect(phone.scheduledIds).toEqual([]);
});

test('a phone that refuses every call loses no drive, and is brought into line when it recovers', async () => {
  let broken = false;
  const phone = await onboardedPhone({
    beforeCall(name) {
      if (broken && name.endsWith('Async')) throw new Error('Refused');
    },
  });
  const road = script(phone.now);
  await phone.feed(road.move(20, 15).fixes());
  broken = true;
  await phone.feed(road.still(9.25).fixes());
  expect(phone.snapshot()).toMatchObject({ pending: [{}], tracking: { health: 'not-running' } });

  broken = false;
  await phone.send(tick());
  expect(phone.snapshot().tracking.health).toBe('ok');
  expect(phone.sampling).toBe('resting');
  expect(phone.shown).toHaveLength(1);
});

test('a command that throws changes nothing, and the queue goes on', async () => {
  const phone = await onboardedPhone();
  const failing = async (context) => {
    await startDrive('manual')(context);
    throw new Error('Broken');
  };
  await expect(phone.send(failing)).rejects.toThrow('Broken');
  await usualDrive(phone);
  expect(phone.snapshot().pending).toMatchObject([{ source: 'auto' }]);
});
