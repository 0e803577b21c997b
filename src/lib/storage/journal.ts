import type { SqlDriver } from './driver';

/** Several times what the largest wake changes. */
export const JOURNAL_BYTES = 192 * 1024;

/**
 * The journal stays on disk between transactions, so that a write needs no new space. A write-ahead log
 * is made anew at each open and must grow, so on a full disk it could not even release the reserve.
 */
export const KEEP_JOURNAL = `PRAGMA journal_mode = PERSIST; PRAGMA journal_size_limit = ${JOURNAL_BYTES}`;

/** It holds pages as they were before they changed. */
export function deleteJournal(db: SqlDriver): Promise<void> {
  return db.exec(`PRAGMA journal_mode = DELETE; ${KEEP_JOURNAL}`);
}

/**
 * Overwrites the journal in place. A secure delete copies `JOURNAL_BYTES` of padding into it, and is then
 * rolled back. On a full disk the delete fails, but only at the end of the journal file.
 */
export async function overwriteJournal(db: SqlDriver): Promise<void> {
  await db.exec("BEGIN; DELETE FROM reserve WHERE purpose = 'journal'").catch(() => {});
  await db.exec('ROLLBACK').catch(() => {});
}

/** A last resort, since a crash during the work could not be rolled back. */
export async function withJournalInMemory(db: SqlDriver, work: () => Promise<void>): Promise<void> {
  await db.exec('PRAGMA journal_mode = MEMORY');
  try {
    await work();
  } finally {
    await db.exec(KEEP_JOURNAL);
  }
}
