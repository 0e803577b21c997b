import sqlite from 'node-sqlite3-wasm';
import type { SqlDriver } from '../../src/lib/storage/driver';

/** Real SQLite under Node: in memory, or in a file. */
export function openNodeDatabase(path = ':memory:'): SqlDriver {
  const db = new sqlite.Database(path);
  // This build has no shared memory, so it can keep a write-ahead log only under an exclusive lock.
  db.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    exec: async (sql) => db.exec(sql),
    run: async (sql, params) => void db.run(sql, params),
    all: async (sql, params) => db.all(sql, params) as never[],
    close: async () => db.close(),
  };
}
