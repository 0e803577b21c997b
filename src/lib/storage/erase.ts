import type { SqlDriver } from './driver';
import { deleteJournal, withJournalInMemory } from './journal';
import { rebuild } from './migrations';

export async function eraseDatabase(db: SqlDriver): Promise<void> {
  // Dropping a table zeroes its pages, after journalling each. A full disk has no room for that copy.
  await rebuild(db).catch(() => withJournalInMemory(db, () => rebuild(db)));
  // This only gives the zeroed space back, so it may fail.
  await db.exec('VACUUM').catch(() => {});
  await deleteJournal(db);
}
