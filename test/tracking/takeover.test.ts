import { startDrive, stopDrive } from '../../src/lib/tracking/commands';
import { onboardedPhone } from '../phone/nodePhone';
import { script } from '../phone/script';
import { relaunched } from './helpers';

const CYCLING_MPS = 6;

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

    await phone.send(startDrive('voice'));
    await phone.feed(route.move(10, 15).fixes());
    await phone.send(stopDrive());

    expect(phone.snapshot().pending).toMatchObject([
      { source: 'voice', durationMin: 10, doubt: null },
      { source: 'auto', durationMin: 15, doubt: 'bicycle' },
    ]);
  });

  test('keeps a first leg that is too short to be a drive by itself', async () => {
    const phone = await onboardedPhone();
    const route = script(phone.now);
    await phone.feed(route.move(4, 15).still(2).fixes());

    await phone.send(startDrive('voice'));
    await phone.feed(route.move(10, 15).fixes());
    await phone.send(stopDrive());

    expect(phone.snapshot().pending).toMatchObject([{ source: 'voice', durationMin: 16 }]);
  });
});
