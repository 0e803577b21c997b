import fs from 'node:fs';
import { closedPhone, newPhone, onboardedPhone } from '../phone/nodePhone';
import { openNodeDatabase } from '../phone/nodeSqlite';
import { temporaryDatabaseFile } from './databaseFile';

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

test('a database that would not open is tried again at the next command', async () => {
  let locked = false;
  const phone = await closedPhone({
    beforeCall(name) {
      if (locked && name === 'exec') throw new Error('Locked');
    },
  });
  locked = true;
  const { published } = await phone.open();
  expect(published.getState().failure).toBe('unreadable');

  locked = false;
  await phone.open();
  expect(published.getState()).toMatchObject({ failure: null, snapshot: { settings: { onboarded: true } } });
});
