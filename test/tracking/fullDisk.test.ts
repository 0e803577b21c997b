import { MINUTE } from '../../src/constants/time';
import { saveSession } from '../../src/lib/logbook/saving';
import { tick } from '../../src/lib/tracking/commands';
import { closedPhone, newPhone, onboardedPhone } from '../phone/nodePhone';
import { openNodeDatabase } from '../phone/nodeSqlite';
import { script } from '../phone/script';
import { fillFileSystem, temporaryDatabaseFile } from './databaseFile';
import { pointsOf, relaunched, titles } from './helpers';

const file = temporaryDatabaseFile();

test('the reserve holds a drive of nearly twelve hours, though the process keeps dying', async () => {
  const phone = await closedPhone();
  await phone.setDisk('full');
  const road = script(phone.now);
  for (let minute = 0; minute < 710; minute += 5) {
    await phone.deliver(road.move(5, 30).fixes());
    phone.kill();
  }
  await phone.feed(road.still(10).fixes());

  expect(titles(phone.shown)).toEqual(['Your phone is full', expect.stringContaining('Drive finished')]);
  const { pending, storage } = await relaunched(phone);
  expect(storage).toBe('low');
  expect(pending[0].durationMin).toBeCloseTo(710, 0);
  expect(pending[0].distanceM / 1000).toBeCloseTo(1278, -1);
});

test('a drive is written when the file system was already full before the database was opened', async () => {
  const first = openNodeDatabase(file.path());
  await onboardedPhone({ database: first });
  await first.close();

  fillFileSystem();
  const phone = newPhone({ database: openNodeDatabase(file.path()) });
  await phone.open();
  await phone.feed(script(phone.now).move(60, 15).still(10).fixes());

  const { pending, storage } = await relaunched(phone);
  expect(storage).toBe('low');
  expect(pending[0].durationMin).toBeCloseTo(60, 0);
});

test('the reserve is held back again, and the warning withdrawn, once there is room', async () => {
  const phone = await closedPhone();
  await phone.setDisk('full');
  await phone.feed(script(phone.now).move(30, 15).still(10).fixes());
  expect(titles(phone.tray)).toContain('Your phone is full');

  await phone.setDisk('free');
  expect((await relaunched(phone)).storage).toBe('ok');
  expect(titles(phone.tray)).not.toContain('Your phone is full');
});

test('past the reserve, drives stay in memory, can be reviewed, and are written when there is room', async () => {
  const phone = await onboardedPhone();
  await phone.setDisk('full');
  const road = script(phone.now).move(600, 15).still(10).move(600, 15).still(10);
  await phone.deliver(road.fixes());
  await phone.deliver(road.move(20, 15).still(10).fixes());
  await phone.send(saveSession(phone.snapshot().pending[0].id, { supervisor: 'Mum' }));

  const held = phone.snapshot();
  expect(held.storage).toBe('full');
  expect(held.saved).toHaveLength(3);
  expect(titles(phone.tray)).toEqual(["Couldn't save; free up space"]);
  const points = await pointsOf(phone, held.saved[0]);
  expect(points.length).toBeGreaterThanOrEqual(20 * 12);

  await phone.setDisk('free');
  await phone.send(tick());
  expect(phone.snapshot().storage).toBe('ok');
  expect(phone.tray).toEqual([]);
  const written = await relaunched(phone);
  expect(written.saved).toEqual(held.saved);
  expect(written.supervisors).toEqual(held.supervisors);
  expect(await pointsOf(phone, written.saved[0])).toEqual(points);
});

test('writes that fail for part of a drive leave no hole in its track', async () => {
  const phone = await closedPhone();
  const road = script(phone.now);
  await phone.feed(road.move(10, 15).fixes());
  await phone.setDisk('unwritable');
  await phone.feed(road.move(10, 15).fixes());
  await phone.setDisk('free');
  await phone.feed(road.move(10, 15).still(10).fixes());

  const points = await pointsOf(phone, (await relaunched(phone)).pending[0]);
  const gaps = points.slice(1).map(({ t }, index) => t - points[index].t);
  expect(points.at(-1).t - points[0].t).toBeGreaterThan(29 * MINUTE);
  expect(Math.max(...gaps)).toBe(5000);
});
