import fs from 'node:fs';
import { HOUR } from '../../src/constants/time';
import { closedPhone, newPhone, onboardedPhone } from '../phone/nodePhone';
import { openNodeDatabase } from '../phone/nodeSqlite';
import { script } from '../phone/script';
import { temporaryDatabaseFile } from './databaseFile';
import { titles } from './helpers';

const file = temporaryDatabaseFile();

test.each([
  ['is from a newer version', 'newer', (database) => database.exec('PRAGMA user_version = 999')],
  ['has a damaged record', 'unreadable', (database) => database.exec(`UPDATE records SET body = '{'`)],
  ['has a damaged header', 'unreadable', () => fs.writeFileSync(file.path(), 'damaged', { flag: 'r+' })],
  ['is cut short', 'unreadable', () => fs.truncateSync(file.path(), 5000)],
])('a database that %s is reported and left as it is', async (_, failure, spoil) => {
  const database = openNodeDatabase(file.path());
  await onboardedPhone({ database });
  await spoil(database);
  await database.close();
  const before = fs.readFileSync(file.path());

  const app = await newPhone({ database: openNodeDatabase(file.path()) }).open();
  expect(app.published.getState()).toEqual({ snapshot: null, failure });
  expect(fs.readFileSync(file.path()).equals(before)).toBe(true);
});

describe('a database that will not open for a while', () => {
  let locked = false;
  const lockablePhone = (manner = 'plain') => {
    locked = false;
    return closedPhone({
      manner,
      beforeCall(name) {
        if (locked && name === 'exec') throw new Error('Locked');
      },
    });
  };

  async function feedWhileLocked(phone, fixes) {
    locked = true;
    await phone.feed(fixes);
    locked = false;
  }

  test('is tried again at the next command', async () => {
    const phone = await lockablePhone();
    locked = true;
    const { published } = await phone.open();
    expect(published.getState().failure).toBe('unreadable');

    locked = false;
    await phone.open();
    expect(published.getState()).toMatchObject({
      failure: null,
      snapshot: { settings: { onboarded: true } },
    });
  });

  test('loses none of a drive that began meanwhile', async () => {
    const phone = await lockablePhone();
    const road = script(phone.now);
    await feedWhileLocked(phone, road.move(10, 15).fixes());
    await phone.feed(road.move(10, 15).still(10).fixes());
    expect(titles(phone.tray)).toEqual(['Drive finished: 20 min']);
  });

  test('has a whole drive from meanwhile when the app is next opened', async () => {
    const phone = await lockablePhone();
    await feedWhileLocked(phone, script(phone.now).move(20, 15).still(10).fixes());
    await phone.open();
    expect(phone.snapshot().pending).toMatchObject([{ durationMin: expect.closeTo(20, 0) }]);
  });

  test.each(['ios', 'android'])('brings one silent request to open the app (%s)', async (manner) => {
    const phone = await lockablePhone(manner);
    await phone.open();
    phone.kill();
    const road = script(phone.now);
    await feedWhileLocked(phone, road.move(3, 15).still(20).fixes());
    phone.dismiss(phone.tray[0].id);
    await feedWhileLocked(phone, road.move(3, 15).fixes());
    await phone.wait(HOUR);
    expect(phone.shown).toMatchObject([{ title: 'Open Roadtally to keep logging', silent: true }]);
  });
});
