import { HOUR } from '../../src/constants/time';
import { createGps } from './gps';
import { Accuracy, createLocationTasks } from './locationTasks';
import { closedPhone } from './nodePhone';
import { script } from './script';
import { FULL_ACCESS } from './system';

// The app steers clear of these traps, so only these tests show that the double still sets them.

const foregroundService = { notificationTitle: 'Service', notificationBody: '' };
const EVERY_FIX = { accuracy: Accuracy.High, timeInterval: 1000, distanceInterval: 0 };

function locationOn(manner, access = {}) {
  const system = { manner, access: { ...FULL_ACCESS, ...access }, onScreen: true, changed() {} };
  const tasks = createLocationTasks(system);
  const gps = createGps(system, tasks);
  function deliveredInBackground(road) {
    system.onScreen = false;
    return road.fixes().flatMap((fix) => gps.deliveriesOf(fix, true));
  }
  return { system, tasks, start: tasks.Location.startLocationUpdatesAsync, deliveredInBackground };
}

describe('as Android', () => {
  test('it refuses a service from the background, no service without "always", and an unknown stop', async () => {
    const { system, tasks, start } = locationOn('android', { alwaysLocation: 'blocked' });
    await expect(start('a', {})).rejects.toThrow('ERR_LOCATION_BACKGROUND_UNAUTHORIZED');
    system.onScreen = false;
    await expect(start('a', { foregroundService })).rejects.toThrow(
      'ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED',
    );
    await expect(tasks.Location.stopLocationUpdatesAsync('a')).rejects.toThrow();
  });

  test('it gives a fix to one task only, and none that is older than the last', async () => {
    const { start, deliveredInBackground } = locationOn('android');
    await start('a', { ...EVERY_FIX, foregroundService });
    await start('b', EVERY_FIX);
    expect(deliveredInBackground(script(HOUR).move(1, 15))).toHaveLength(13);
    expect(deliveredInBackground(script(0).move(1, 15))).toEqual([]);
  });

  test('it silences a parked phone by default, and gives a few fixes an hour after a reboot', async () => {
    const { tasks, start, deliveredInBackground } = locationOn('android');
    await start('a', { foregroundService });
    const road = script(0);
    expect(deliveredInBackground(road.still(60))).toHaveLength(1);
    tasks.restore();
    expect(deliveredInBackground(road.move(60, 15))).toHaveLength(3);
  });

  test('it stays silent for a task that was started with location services off', async () => {
    const { system, start, deliveredInBackground } = locationOn('android', { locationServices: false });
    await start('a', { foregroundService });
    system.access = FULL_ACCESS;
    expect(deliveredInBackground(script(0).move(5, 15))).toEqual([]);
  });

  test('it ends a headless process after two idle seconds', async () => {
    const phone = await closedPhone({ manner: 'android' });
    await phone.feed(script(phone.now).fixes());
    expect(phone.app).not.toBeNull();
    await phone.wait(2000);
    expect(phone.app).toBeNull();
  });
});

describe('as iOS', () => {
  test.each([
    {},
    { pausesUpdatesAutomatically: false, distanceInterval: 10 },
    { pausesUpdatesAutomatically: false, accuracy: 2 },
  ])('it suspends a task with the options %j', async (options) => {
    const { start, deliveredInBackground } = locationOn('ios');
    await start('a', options);
    expect(deliveredInBackground(script(0).move(5, 15))).toEqual([]);
  });

  test('it relaunches the app after 500 m, unless it was swiped away', async () => {
    const phone = await closedPhone({ manner: 'ios' });
    const road = script(phone.now);
    await phone.feed(road.move(0.5, 15).fixes());
    expect(phone.app).toBeNull();
    await phone.feed(road.move(0.25, 15).fixes());
    expect(phone.app).not.toBeNull();

    phone.forceQuit();
    await phone.feed(road.move(10, 15).fixes());
    expect(phone.app).toBeNull();
  });
});
