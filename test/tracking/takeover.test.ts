import { MINUTE } from '../../src/constants/time';
import { startDrive, stopDrive } from '../../src/lib/tracking/commands';
import { onboardedPhone } from '../phone/nodePhone';
import { script } from '../phone/script';
import { relaunched } from './helpers';

const WALKING_MPS = 1.3;
const CYCLING_MPS = 6;
const HIGHWAY_MPS = 25;

async function logTenMinuteDrive(phone, route) {
  await phone.send(startDrive('voice'));
  await phone.feed(route.move(10, 15).fixes());
  await phone.send(stopDrive());
}

describe('starting a drive while a detected one is moving', () => {
  test('keeps a drive that is under five minutes', async () => {
    const phone = await onboardedPhone();
    await phone.feed(script(phone.now).move(4, 15).fixes());
    const { sessionId } = phone.snapshot().tracking.live;

    await phone.send(startDrive('voice'));
    await phone.send(stopDrive());

    expect(phone.snapshot().pending).toMatchObject([{ id: sessionId, source: 'voice', durationMin: 4 }]);
  });

  test('exempts a slow drive from the bicycle question', async () => {
    const phone = await onboardedPhone();
    await phone.feed(script(phone.now).move(15, CYCLING_MPS).fixes());

    await phone.send(startDrive('voice'));
    await phone.send(stopDrive());

    expect(phone.snapshot().pending).toMatchObject([{ durationMin: 15, doubt: null }]);
  });

  test('asks about an earlier leg that was a bicycle ride', async () => {
    const phone = await onboardedPhone();
    const route = script(phone.now);
    await phone.feed(route.move(15, CYCLING_MPS).still(4).move(1, 15).fixes());

    await logTenMinuteDrive(phone, route);

    expect(phone.snapshot().pending).toMatchObject([{ durationMin: 30, doubt: 'bicycle' }]);
  });

  test('is idempotent, also in a new process', async () => {
    const phone = await onboardedPhone();
    await phone.feed(script(phone.now).move(4, 15).fixes());
    expect(await phone.send(startDrive('voice'))).toEqual({ alreadyRunning: false });

    await relaunched(phone);

    expect(await phone.send(startDrive('manual'))).toEqual({ alreadyRunning: true });
    expect(phone.snapshot().tracking.live.source).toBe('voice');
  });
});

describe('starting a drive while a detected one is parked', () => {
  test('leaves a bicycle ride to the car out of the new drive', async () => {
    const phone = await onboardedPhone();
    const route = script(phone.now);
    await phone.feed(route.move(15, CYCLING_MPS).still(4).fixes());

    await logTenMinuteDrive(phone, route);

    expect(phone.snapshot().pending).toMatchObject([
      { source: 'voice', durationMin: 10, doubt: null },
      { source: 'auto', durationMin: 15, doubt: 'bicycle' },
    ]);
  });

  test('keeps a first leg that is too short to be a drive by itself', async () => {
    const phone = await onboardedPhone();
    const route = script(phone.now);
    await phone.feed(route.move(4, 15).still(2).fixes());

    await logTenMinuteDrive(phone, route);

    expect(phone.snapshot().pending).toMatchObject([{ source: 'voice', durationMin: 16 }]);
  });

  test('asks about a bicycle ride that has only just stopped', async () => {
    const phone = await onboardedPhone();
    const route = script(phone.now);
    await phone.feed(route.move(15, CYCLING_MPS).still(1).fixes());

    await logTenMinuteDrive(phone, route);

    expect(phone.snapshot().pending).toMatchObject([{ durationMin: 26, doubt: 'bicycle' }]);
  });

  test('excludes a short bus trip and the walk from it', async () => {
    const phone = await onboardedPhone();
    const route = script(phone.now);
    await phone.feed(route.move(4, 12).move(7, WALKING_MPS).fixes());

    await logTenMinuteDrive(phone, route);

    expect(phone.snapshot().pending).toMatchObject([{ durationMin: 10 }]);
  });
});

describe('starting a drive after a detected one lost its signal at speed', () => {
  test('keeps the minutes in a tunnel', async () => {
    const phone = await onboardedPhone();
    const route = script(phone.now);
    await phone.feed(route.move(10, HIGHWAY_MPS).silence(5, HIGHWAY_MPS).fixes());
    await phone.wait(5 * MINUTE);

    await logTenMinuteDrive(phone, route);

    expect(phone.snapshot().pending).toMatchObject([{ durationMin: 25 }]);
  });

  test('excludes a gap that is long enough to have parked in', async () => {
    const phone = await onboardedPhone();
    const route = script(phone.now);
    await phone.feed(route.move(4, HIGHWAY_MPS).silence(25).fixes());
    await phone.wait(25 * MINUTE);

    await logTenMinuteDrive(phone, route);

    expect(phone.snapshot().pending).toMatchObject([{ durationMin: 10 }]);
  });
});
