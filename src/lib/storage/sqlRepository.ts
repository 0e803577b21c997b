import type { OnProgress } from '../../utils/inBatches';
import type { Session } from '../logbook/types';
import { resumeTrackDeletion } from './batchedWrite';
import { inTransaction, type SqlDriver } from './driver';
import { eraseDatabase } from './erase';
import { OpenError, StorageError } from './errors';
import { KEEP_JOURNAL, overwriteJournal } from './journal';
import { migrate, schemaVersion } from './migrations';
import type { Changes, Repository } from './repository';
import { openReserve } from './reserve';
import { sessionTable, supervisorTable, tombstoneTable } from './tables';
import { deleteTrackInBatches, selectTrack, writeTrack } from './trackTable';

/** Without `secure_delete` a deleted row stays readable, and without `temp_store` rows spill into other files. */
const CONNECTION_SETTINGS = `PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY; PRAGMA foreign_keys = ON;
  ${KEEP_JOURNAL}`;

/** Opens and migrates the logbook. Throws an OpenError, and never replaces what is there. */
export async function openRepository(connect: () => Promise<SqlDriver>): Promise<Repository> {
  let db: SqlDriver | undefined;
  try {
    db = await connect();
    await db.exec(CONNECTION_SETTINGS);
    await migrate(db, await schemaVersion(db));
    const repository = await createSqlRepository(db);
    // An unwritable database must still open for reading.
    await resumeTrackDeletion(repository).catch(() => {});
    return repository;
  } catch (error) {
    await db?.close().catch(() => {});
    throw error instanceof OpenError ? error : new OpenError('unreadable', error);
  }
}

function writeChanges(db: SqlDriver, changes: Changes, onProgress?: OnProgress): Promise<void> {
  return inTransaction(db, async () => {
    if (changes.supervisors.size > 0) await supervisorTable.write(db, changes.supervisors);
    if (changes.sessions.size > 0) await sessionTable.write(db, changes.sessions);
    if (changes.tombstones.size > 0) await tombstoneTable.write(db, changes.tombstones);
    for (const [index, [sessionId, change]] of [...changes.tracks].entries()) {
      await writeTrack(db, sessionId, change);
      onProgress?.(index / changes.tracks.size);
    }
    for (const [name, record] of Object.entries(changes.records)) {
      await db.run('INSERT INTO records VALUES (?, ?) ON CONFLICT DO UPDATE SET body = excluded.body', [
        name,
        JSON.stringify(record),
      ]);
    }
  });
}

async function createSqlRepository(db: SqlDriver): Promise<Repository> {
  let reserve = await openReserve(db);
  const records = await db.all<{ name: string; body: string }>('SELECT name, body FROM records', []);
  // The database is new, or an erase was interrupted before it refilled the reserve.
  if (records.length === 0) await reserve.hold();

  return {
    recordsAtOpen: Object.fromEntries(records.map(({ name, body }) => [name, JSON.parse(body)])),
    async session(id) {
      const [session] = await sessionTable.select(db, 'id = ?', [id]);
      return session ?? null;
    },
    async sessions({ status, overlapping, undoubted }) {
      const where = ['status = ?', overlapping && 'endAt > ? AND startAt < ?', undoubted && 'doubt IS NULL'];
      const params = overlapping ? [status, overlapping.startAt, overlapping.endAt] : [status];
      return (await sessionTable.select(db, where.filter(Boolean).join(' AND '), params)) as Session[];
    },
    points: (sessionId) => selectTrack(db, sessionId),
    supervisors: () => supervisorTable.select(db, 'true', []),
    readTombstones: () => tombstoneTable.select(db, 'true', []),
    async write(changes, onProgress) {
      try {
        await writeChanges(db, changes, onProgress).catch(async (error: unknown) => {
          if (!reserve.isHeld()) throw error;
          await reserve.release();
          await writeChanges(db, changes, onProgress);
        });
      } catch (error) {
        throw new StorageError(error);
      }
    },
    deleteTrack: (sessionId) => deleteTrackInBatches(db, sessionId),
    holdsReserve: () => reserve.isHeld(),
    refillReserve: () => reserve.hold(),
    scrub: () => overwriteJournal(db),
    async erase() {
      try {
        await eraseDatabase(db);
        reserve = await openReserve(db);
        await reserve.hold();
      } catch (error) {
        throw new StorageError(error);
      }
    },
  };
}
