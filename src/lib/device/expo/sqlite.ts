import type * as ExpoSQLite from 'expo-sqlite';
import type { SqlDriver } from '../../storage/driver';

export const DATABASE_NAME = 'roadtally.db';

export async function openExpoDatabase(
  SQLite: Pick<typeof ExpoSQLite, 'openDatabaseAsync'>,
): Promise<SqlDriver> {
  // On Android, a cached connection can be dead after JavaScript restarts.
  const db = await SQLite.openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    exec: (sql) => db.execAsync(sql),
    async run(sql, params) {
      await db.runAsync(sql, params);
    },
    all: (sql, params) => db.getAllAsync(sql, params),
    close: () => db.closeAsync(),
  };
}
