import { DAY, MINUTE } from '../../src/constants/time';
import { startDrive, stopDrive, tick } from '../../src/lib/tracking/commands';
import { closedPhone, onboardedPhone } from '../phone/nodePhone';
import { script } from '../phone/script';
import { FULL_ACCESS, NOTHING_ASKED } from '../phone/system';
import { relaunched, titles, usualDrive } from './helpers';

const REOPEN = 'Open Roadtally to keep logging';
const TWENTY_MINUTES = { durationMin: expect.closeTo(20, 0) };

describe.each(['ios', 'android'])('on %s', (manner) => {
  test('sampling is cheap at rest, dense from the first movement, and cheap again after', async () => {
    const phone = await closedPhone({ manner });
    const road = script(phone.now);
    await phone.feed(road.still(5).fixes());
    expect(phone.sampling).toBe('resting');
    await phone.feed(road.move(1.5, 15).fixes());
    expect(phone.sampling).toBe('dense');
    await phone.feed(road.move(10, 15).still(10).fixes());
    expect(phone.sampling).toBe('resting');
  });

  test('without "always", drives are detected only while the app is open', async () => {
    const phone = await closedPhone({ manner, access: { alwaysLocation: 'blocked' } });
    expect(phone.sampling).toBe('off');
    expect((await relaunched(phone)).tracking.health).toBe('only-while-open');
    await usualDrive(phone);
    expect(phone.snapshot().pending).toMatchObject([TWENTY_MINUTES]);
  });

  test('without "always", a drive that was started on screen is followed with the phone locked', async () => {
    const phone = await onboardedPhone({ manner, access: { alwaysLocation: 'blocked' } });
    await phone.send(startDrive('manual'));
    await phone.background();
    await phone.feed(script(phone.now).move(20, 15).fixes());
    expect(phone.sampling).toBe('dense');
    await phone.open();
    await phone.send(stopDrive());
    expect(phone.snapshot().pending[0].distanceM / 1000).toBeCloseTo(18, 0);
  });

  test('without motion access, drives are detected by speed', async () => {
    const phone = await closedPhone({ manner, access: { motion: 'blocked' } });
    await usualDrive(phone);
    expect(await relaunched(phone)).toMatchObject({
      pending: [TWENTY_MINUTES],
      tracking: { health: 'no-motion' },
    });
  });

  test('without location, detection is off and Start and Stop still log a drive', async () => {
    const phone = await onboardedPhone({ manner, access: { location: 'blocked' } });
    await phone.send(startDrive('manual'));
    await phone.wait(20 * MINUTE);
    expect(phone.sampling).toBe('off');
    await phone.send(stopDrive());
    expect(phone.snapshot()).toMatchObject({
      pending: [TWENTY_MINUTES],
      tracking: { health: 'no-location' },
    });
  });

  test('without notifications, the drive waits in the app', async () => {
    const phone = await closedPhone({ manner, access: { notifications: 'blocked' } });
    await usualDrive(phone);
    expect(await relaunched(phone)).toMatchObject({
      pending: [TWENTY_MINUTES],
      tracking: { health: 'no-notifications' },
    });
    expect(phone.shown).toEqual([]);
  });

  test('approximate location is named, and its jumps make no drive of a walk', async () => {
    const phone = await closedPhone({ manner, access: { preciseLocation: false } });
    await phone.feed(script(phone.now).move(90, 1.4).still(10).fixes());
    expect(await relaunched(phone)).toMatchObject({
      pending: [],
      saved: [],
      tracking: { health: 'approximate' },
    });
  });

  test('location services being off is named, and detection starts once they are on', async () => {
    const phone = await onboardedPhone({ manner, access: { locationServices: false } });
    expect(phone.snapshot().tracking.health).toBe('services-off');
    phone.setAccess({ locationServices: true });
    await phone.send(tick());
    await usualDrive(phone);
    expect(phone.snapshot()).toMatchObject({ pending: [TWENTY_MINUTES], tracking: { health: 'ok' } });
  });

  test('opening the app while location services are off does not end detection for good', async () => {
    const phone = await closedPhone({ manner });
    phone.setAccess({ locationServices: false });
    await phone.open();
    phone.kill();
    phone.setAccess({ locationServices: true });
    await usualDrive(phone);
    expect((await relaunched(phone)).pending).toMatchObject([TWENTY_MINUTES]);
  });

  test('each prompt that is granted moves health on to the next cause', async () => {
    const phone = await onboardedPhone({ manner, access: NOTHING_ASKED });
    const seen = [];
    for (const permission of ['location', 'alwaysLocation', 'notifications', 'motion']) {
      await phone.app.device.permissions.request(permission);
      await phone.open();
      seen.push(phone.snapshot().tracking.health);
    }
    expect(seen).toEqual(['only-while-open', 'no-notifications', 'no-motion', 'ok']);
  });

  test('days of silence bring one request to open the app, until a fix comes again', async () => {
    const phone = await onboardedPhone({ manner });
    await phone.feed(script(phone.now).fixes());
    phone.forceQuit();
    await phone.wait(2.9 * DAY);
    expect(phone.shown).toEqual([]);
    await phone.wait(30 * DAY);
    expect((await relaunched(phone)).tracking.health).toBe('silent');
    expect(titles(phone.shown)).toEqual([REOPEN]);
    expect(phone.tray).toEqual([]);

    await phone.feed(script(phone.now).fixes());
    expect(phone.snapshot().tracking.health).toBe('ok');
  });
});

describe('after a reboot or an update', () => {
  test('iOS detects drives without being opened', async () => {
    const phone = await closedPhone({ manner: 'ios' });
    await phone.reboot();
    await usualDrive(phone);
    expect(titles(phone.shown)).toEqual([expect.stringContaining('Drive finished')]);
  });

  test('Android asks to be opened soon after the first fix after a reboot, which restores its service', async () => {
    const phone = await closedPhone({ manner: 'android' });
    await phone.feed(script(phone.now).fixes());
    await phone.reboot();
    await phone.feed(script(phone.now).fixes());
    await phone.wait(10 * MINUTE);
    expect(titles(phone.shown)).toEqual([REOPEN]);

    await phone.open();
    phone.kill();
    await usualDrive(phone);
    expect(titles(phone.tray)).toEqual([expect.stringContaining('Drive finished')]);
  });

  test('a tunnel is not mistaken for a lost service', async () => {
    const phone = await closedPhone({ manner: 'android' });
    await phone.feed(script(phone.now).move(10, 25).silence(10, 25).move(5, 25).fixes());
    expect(phone.shown).toEqual([]);
  });
});

test('an automotive report on iOS asks for dense fixes before the phone has moved', async () => {
  const phone = await onboardedPhone({ manner: 'ios' });
  await phone.background();
  await phone.feed([], [{ t: phone.now, kind: 'automotive', confidence: 90 }]);
  expect(phone.sampling).toBe('dense');
});

test('asking again for an "always" that iOS has forgotten was refused opens Settings', async () => {
  const phone = await onboardedPhone({ manner: 'ios', access: { alwaysLocation: 'askable' } });
  phone.answerPrompts('blocked');
  await phone.app.device.permissions.request('alwaysLocation');
  expect(phone.openedLinks).toEqual([]);

  await relaunched(phone);
  await phone.app.device.permissions.request('alwaysLocation');
  expect(phone.openedLinks).toEqual(['app-settings:']);
});

test('an app that never gets a fix after onboarding still asks to be opened', async () => {
  const phone = await onboardedPhone();
  await phone.send(tick());
  phone.kill();
  await phone.wait(4 * DAY);
  expect(titles(phone.shown)).toEqual([REOPEN]);
});

test('a location error from iOS changes nothing', async () => {
  const phone = await closedPhone({ manner: 'ios' });
  await phone.deliver([]);
  expect((await relaunched(phone)).tracking).toMatchObject({ health: 'ok', lastFixAt: null });
});

test('"always" taken away while the app runs in the background brings a request to open it', async () => {
  const phone = await onboardedPhone({ manner: 'ios' });
  await phone.background();
  phone.setAccess({ alwaysLocation: 'blocked' });
  await phone.feed(script(phone.now).still(2).fixes());
  expect(phone.sampling).toBe('off');
  await phone.wait(4 * DAY);
  expect(titles(phone.tray)).toEqual([REOPEN]);

  await phone.open();
  await phone.background();
  expect(phone).toMatchObject({ tray: [], scheduledIds: [] });
});

test.each([{ location: 'blocked' }, { alwaysLocation: 'blocked' }, { locationServices: false }])(
  'days with %j are not reported as silence once that is mended',
  async (obstacle) => {
    const phone = await closedPhone();
    await phone.feed(script(phone.now).fixes());
    phone.setAccess(obstacle);
    await phone.wait(30 * DAY);
    await phone.open();
    phone.setAccess(FULL_ACCESS);
    expect((await relaunched(phone)).tracking.health).toBe('ok');
  },
);

test('an iPhone that refuses notifications is not asked again at every fix', async () => {
  let attempts = 0;
  const phone = await closedPhone({
    manner: 'ios',
    access: { notifications: 'blocked' },
    beforeCall(name) {
      if (name !== 'scheduleNotificationAsync') return;
      attempts += 1;
      throw new Error('Notifications are not allowed');
    },
  });
  await usualDrive(phone);
  expect(attempts).toBe(0);
});
