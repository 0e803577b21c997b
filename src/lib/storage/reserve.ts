import type { SqlDriver } from './driver';
import { JOURNAL_BYTES, overwriteJournal } from './journal';

/** A twelve-hour drive's points take about 280 KB. */
const RESERVE_BYTES = 384 * 1024;

/** The 'journal' row is never released, because `overwriteJournal` needs it on a full disk too. */
const INSERT_PADDING = `INSERT OR IGNORE INTO reserve VALUES ('journal', zeroblob(${JOURNAL_BYTES}));
  INSERT INTO reserve VALUES ('drive', zeroblob(${RESERVE_BYTES}))`;

/** Room held back inside the database, so that a drive can still be written after the disk fills. */
export interface Reserve {
  isHeld(): boolean;
  hold(): Promise<void>;
  release(): Promise<void>;
}

export async function openReserve(db: SqlDriver): Promise<Reserve> {
  let held = (await db.all("SELECT 1 FROM reserve WHERE purpose = 'drive'", [])).length > 0;
  return {
    isHeld: () => held,
    async hold() {
      if (held) return;
      held = await db.exec(INSERT_PADDING).then(
        () => true,
        () => false,
      );
      // This stretches the journal, which needs its room held back as well.
      if (held) await overwriteJournal(db);
    },
    async release() {
      // Scrubbing the freed pages would copy them all into a journal that has no room to grow.
      await db.exec('PRAGMA secure_delete = OFF');
      try {
        await db.exec("DELETE FROM reserve WHERE purpose = 'drive'");
        held = false;
      } finally {
        await db.exec('PRAGMA secure_delete = ON');
      }
    },
  };
}
