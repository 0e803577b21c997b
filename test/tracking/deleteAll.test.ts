import { DAY } from '../../src/constants/time';
import { saveSession } from '../../src/lib/logbook/saving';
import { setPreferences } from '../../src/lib/logbook/settings';
import { deleteAllData, receiveFixes } from '../../src/lib/tracking/commands';
import { onboardedPhone } from '../phone/nodePhone';
import { openNodeDatabase } from '../phone/nodeSqlite';
import { script } from '../phone/script';
import { fillFileSystem, temporaryDatabaseFile } from './databaseFile';
import { relaunched } from './helpers';

const file = temporaryDatabaseFile();

const PLACE = { lat: -33.5, lon: 151.234567 };
/** As the detector's state holds it, and as a track point does. */
const LONGITUDES = ['151.234567', Buffer.from((151234567).toString(16).padStart(8, '0'), 'hex')];
const SECRETS = ['The Learner', 'Mum and Dad', 'Stalled twice', ...LONGITUDES];

const secretsOnDisk = () => SECRETS.filter((secret) => file.bytes().includes(secret));

test.each([
  ['has room', () => {}],
  ['is at its page limit', (phone) => phone.setDisk('full')],
  ['has no room even for a journal', fillFileSystem],
])('deleting all data leaves no byte, task or notification when the disk %s', async (_, limitDisk) => {
  const phone = await onboardedPhone({ database: openNodeDatabase(file.path()) });
  await phone.send(setPreferences({ learnerName: 'The Learner' }));
  const road = script(phone.now, PLACE);
  await phone.deliver(road.move(300, 15).still(10).fixes());
  await phone.send(
    saveSession(phone.snapshot().pending[0].id, { supervisor: 'Mum and Dad', notes: 'Stalled twice' }),
  );
  await limitDisk(phone);
  await phone.deliver(road.move(60, 15).fixes());
  expect(secretsOnDisk()).toEqual(SECRETS);

  await phone.send(deleteAllData());
  await phone.send(receiveFixes(road.move(1, 15).fixes()));

  expect(secretsOnDisk()).toEqual([]);
  const blank = {
    saved: [],
    pending: [],
    supervisors: [],
    settings: { onboarded: false },
    tracking: { live: null },
  };
  expect(phone.snapshot()).toMatchObject(blank);
  expect(await relaunched(phone)).toMatchObject(blank);
  await phone.wait(7 * DAY);
  expect(phone).toMatchObject({ sampling: 'off', tray: [], scheduledIds: [] });
});
