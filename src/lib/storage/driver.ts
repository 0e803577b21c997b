export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlDriver {
  exec(sql: string): Promise<void>;
  run(sql: string, params: SqlValue[]): Promise<void>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** Callers never overlap, because all access runs on the app's one queue. */
export async function inTransaction(db: SqlDriver, work: () => Promise<void>): Promise<void> {
  await db.exec('BEGIN IMMEDIATE');
  try {
    await work();
    await db.exec('COMMIT');
  } catch (error) {
    // On a full disk SQLite may have rolled back already, and the first error is the one that matters.
    await db.exec('ROLLBACK').catch(() => {});
    throw error;
  }
}
