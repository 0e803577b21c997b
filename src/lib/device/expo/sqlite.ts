import type { SqlDriver } from '../../storage/driver';
import type { ExpoModules } from './modules';

export async function openExpoDatabase(SQLite: ExpoModules['SQLite']): Promise<SqlDriver> {
  // On Android, a cached connection can be dead after JavaScript restarts.
  const db = await SQLite.openDatabaseAsync('roadtally.db', { useNewConnection: true });
  return {
    exec: (sql) => db.execAsync(sql),
    async run(sql, params) {
      await db.runAsync(sql, params);
    },
    all: (sql, params) => db.getAllAsync(sql, params),
    close: () => db.closeAsync(),
  };
}
