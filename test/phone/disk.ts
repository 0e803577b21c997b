import type { SqlDriver } from '../../src/lib/storage/driver';

/** `full`: the database cannot grow, though the app's reserve still has room. `unwritable`: every write fails. */
export type DiskState = 'free' | 'full' | 'unwritable';

/** SQLite itself refuses the writes. A limit below the present size becomes the present size. */
const PRAGMAS: Record<DiskState, string> = {
  free: 'PRAGMA query_only = OFF; PRAGMA max_page_count = 1073741823',
  full: 'PRAGMA query_only = OFF; PRAGMA max_page_count = 1',
  unwritable: 'PRAGMA query_only = ON',
};

export type Disk = ReturnType<typeof createDisk>;

/** One connection stands for the file, so that a database in memory can outlive the app's process. */
export function createDisk(database: SqlDriver) {
  let state: DiskState = 'free';
  let midTransaction = false;

  const connection: SqlDriver = {
    ...database,
    exec(sql) {
      if (sql.startsWith('BEGIN')) midTransaction = true;
      if (sql === 'COMMIT' || sql === 'ROLLBACK') midTransaction = false;
      return database.exec(sql);
    },
    close: async () => {},
  };

  return {
    state: () => state,
    async set(next: DiskState) {
      await database.exec(PRAGMAS[next]);
      state = next;
    },
    /** What a killed process left uncommitted is undone, as it would be in a file. */
    async connect(): Promise<SqlDriver> {
      if (midTransaction) await connection.exec('ROLLBACK').catch(() => {});
      return connection;
    },
  };
}
