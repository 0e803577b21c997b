import { DAY, MINUTE } from '../../src/constants/time';
import { removeSessions } from '../../src/lib/logbook/removal';
import { closedPhone, onboardedPhone } from '../phone/nodePhone';
import { openNodeDatabase } from '../phone/nodeSqlite';
import { script } from '../phone/script';
import { fillFileSystem, temporaryDatabaseFile } from './databaseFile';
import { relaunched } from './helpers';

const file = temporaryDatabaseFile();

/** The fixes whose latitude can be read on disk, as the detector's state holds it or as a track point does. */
function readable(fixes) {
  const bytes = file.bytes();
  return fixes.filter(({ lat, lon }) => {
    const packed = Buffer.alloc(8);
    packed.writeInt32BE(Math.round(lat * 1e6));
    packed.writeInt32BE(Math.round(lon * 1e6), 4);
    return bytes.includes(String(lat)) || bytes.includes(packed);
  });
}

/** Drives, parks and walks off. Returns the fixes of the drive. */
async function drive(phone, road, minutes) {
  const route = road.move(minutes, 15).fixes();
  await phone.deliver(route);
  await phone.deliver(road.move(10, 1.2).fixes());
  return route;
}

test.each([
  ['with room', () => {}],
  ['on which no file can grow', fillFileSystem],
])('"I was a passenger" leaves none of the route on a disk %s', async (_, limitDisk) => {
  const phone = await onboardedPhone({ database: openNodeDatabase(file.path()) });
  const road = script(phone.now);
  await drive(phone, road, 17);
  const route = await drive(phone, road, 40);
  const [{ id }] = phone.snapshot().pending;
  await drive(phone, road, 23);
  expect(readable(route)).toHaveLength(route.length);

  limitDisk();
  await phone.send(removeSessions([id], 'passenger'));
  expect(readable(route).length).toBe(0);
  expect(await relaunched(phone)).toMatchObject({ discarded: [{ id }], storage: 'ok' });
});

test.each([
  ['fits in the journal', 40],
  ['is larger than the journal', 600],
])('with the reserve released, "I was a passenger" erases a route that %s', async (_, durationMin) => {
  const phone = await onboardedPhone({ database: openNodeDatabase(file.path()) });
  fillFileSystem();
  const route = await drive(phone, script(phone.now), durationMin);
  const { pending, storage } = phone.snapshot();
  expect(storage).toBe('low');

  await phone.send(removeSessions([pending[0].id], 'passenger'));
  expect(readable(route).length).toBe(0);
  expect((await relaunched(phone)).discarded).toHaveLength(1);
});

test('a removed drive leaves none of its route on disk after thirty days', async () => {
  const phone = await onboardedPhone({ database: openNodeDatabase(file.path()) });
  const route = await drive(phone, script(phone.now), 20);
  await phone.send(removeSessions([phone.snapshot().pending[0].id], 'discarded'));
  await phone.wait(30 * DAY);
  await phone.open();
  expect(readable(route).length).toBe(0);
});

test('a short drive leaves none of its route on disk', async () => {
  const phone = await closedPhone({ database: openNodeDatabase(file.path()) });
  expect(readable(await drive(phone, script(phone.now), 4)).length).toBe(0);
});

test('when fixes stop, only the last is on disk once the app is next opened', async () => {
  const phone = await closedPhone({ database: openNodeDatabase(file.path()) });
  const walk = script(phone.now).move(3, 1.3).fixes();
  await phone.feed(walk);
  await phone.wait(DAY);
  await phone.open();
  expect(readable(walk)).toEqual(walk.slice(-1));
});

test('a walk is gone from the disk soon after', async () => {
  const phone = await closedPhone({ database: openNodeDatabase(file.path()) });
  const road = script(phone.now);
  const walk = road.move(10, 1.3).fixes();
  await phone.feed(walk);
  // A short run makes a candidate, whose state is larger than any that follows.
  const run = road.move(1.5, 6).move(3, 1.3).fixes();
  await phone.feed(run);
  expect(readable(run).length).toBeGreaterThan(0);
  for (const end = phone.now + 20 * MINUTE; phone.now < end;) {
    await phone.feed(
      road
        .silence(1, 1.3)
        .move(1 / 12, 1.3)
        .fixes(),
    );
  }
  expect(readable([...walk, ...run]).length).toBe(0);
});
