import sqlite, { type Statement } from 'node-sqlite3-wasm';
import type { SqlDriver, SqlValue } from '../../src/lib/storage/driver';

/** Real SQLite under Node: in memory, or in a file. */
export function openNodeDatabase(path = ':memory:'): SqlDriver {
  const db = new sqlite.Database(path);
  /** Compiling SQL in WebAssembly would otherwise take half of a replay's time. */
  const compiled = new Map<string, Statement>();

  async function all(sql: string, params: SqlValue[]): Promise<never[]> {
    const statement = compiled.get(sql) ?? db.prepare(sql);
    compiled.set(sql, statement);
    try {
      return statement.all(params) as never[];
    } catch (error) {
      // A statement that has failed would report the same failure at its next use.
      compiled.delete(sql);
      statement.finalize();
      throw error;
    }
  }

  return {
    all,
    exec: async (sql) => db.exec(sql),
    run: async (sql, params) => void (await all(sql, params)),
    async close() {
      for (const statement of compiled.values()) statement.finalize();
      db.close();
    },
  };
}
