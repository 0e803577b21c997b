import { restoreBackup } from '../../src/lib/backup/restore';
import { removeSessions } from '../../src/lib/logbook/removal';
import { deleteAllData } from '../../src/lib/tracking/commands';
import { madeUpBackup } from '../export/madeUp';
import { newPhone } from '../phone/nodePhone';
import { openNodeDatabase } from '../phone/nodeSqlite';
import { fillFileSystem, temporaryDatabaseFile } from '../tracking/databaseFile';
import { relaunched } from '../tracking/helpers';
import { readStoredLogbook } from './backups';

const NOTES = 'Stalled twice';
const BACKUP = madeUpBackup({ drives: 2, each: () => ({ notes: NOTES }) });
const SQL_CALLS = ['exec', 'run', 'all'];

const file = temporaryDatabaseFile();

async function createKillablePhone() {
  let callsUntilKill = Infinity;
  const phone = newPhone({
    database: openNodeDatabase(file.path()),
    beforeCall(name) {
      if (!SQL_CALLS.includes(name)) return;
      if (callsUntilKill === 0) phone.kill();
      callsUntilKill -= 1;
    },
  });
  await phone.open();

  /** Kills the process after `callCount` SQL calls, then relaunches. Resolves to false if `command` ended first. */
  async function interruptCommand(command, callCount) {
    callsUntilKill = callCount;
    await Promise.allSettled([phone.send(command)]);
    const wasKilled = phone.app === null;
    callsUntilKill = Infinity;
    await relaunched(phone);
    return wasKilled;
  }

  return { phone, interruptCommand };
}

test('a restore that is killed between any two SQL calls writes everything or nothing', async () => {
  const { phone, interruptCommand } = await createKillablePhone();
  const empty = await readStoredLogbook(phone);
  const interruptedStates = [];
  while (await interruptCommand(restoreBackup(BACKUP), interruptedStates.length)) {
    interruptedStates.push(await readStoredLogbook(phone));
    await phone.send(deleteAllData());
  }
  const restored = await readStoredLogbook(phone);
  expect(interruptedStates).not.toEqual([]);
  for (const state of interruptedStates) expect([empty, restored]).toContainEqual(state);
});

test('Delete all data, killed between any two SQL calls, leaves the whole logbook or no byte of it', async () => {
  const { phone, interruptCommand } = await createKillablePhone();
  const outcomes = new Set();
  await phone.send(restoreBackup(BACKUP));
  for (let callCount = 0; await interruptCommand(deleteAllData(), callCount); callCount += 1) {
    outcomes.add(`${phone.snapshot().saved.length} sessions, notes on disk: ${file.bytes().includes(NOTES)}`);
    await phone.send(restoreBackup(BACKUP));
  }
  expect(outcomes).toEqual(new Set(['2 sessions, notes on disk: true', '0 sessions, notes on disk: false']));
});

test('the reserve is held again after an interrupted Delete all data', async () => {
  const { phone, interruptCommand } = await createKillablePhone();
  const storageLevels = [];
  while (await interruptCommand(deleteAllData(), storageLevels.length)) {
    storageLevels.push(phone.snapshot().storage);
  }
  expect(new Set(storageLevels)).toEqual(new Set(['ok']));
});

test('a passenger removal on a full disk, killed between any two SQL calls, is complete or absent', async () => {
  const { phone, interruptCommand } = await createKillablePhone();
  // 7,200 points, which is more than the journal holds.
  const backup = madeUpBackup({ drives: 1, each: () => ({ id: 'long-drive', durationMin: 600 }) });
  const outcomes = new Set();
  let wasKilled = true;
  for (let callCount = 0; wasKilled; callCount += 1) {
    await phone.send(restoreBackup(backup));
    fillFileSystem();
    wasKilled = await interruptCommand(removeSessions(['long-drive'], 'passenger'), callCount);
    const [{ status, points }] = (await readStoredLogbook(phone)).drives;
    outcomes.add(`${status} with ${points.length} points`);
    jest.restoreAllMocks();
    await phone.send(deleteAllData());
  }
  expect(outcomes).toEqual(new Set(['saved with 7200 points', 'discarded with 0 points']));
});
