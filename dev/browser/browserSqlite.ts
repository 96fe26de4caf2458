import { backupDatabaseAsync, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { openSqliteConnection } from '../../src/platform/openSqliteConnection';
import type { SqliteService } from '../../src/services/sqlite';

export const browserSqlite: SqliteService = {
  openDatabase: openSqliteConnection,
  async deleteDatabase(name) {
    await deleteDatabaseAsync(`${name}-journal`);
    await deleteDatabaseAsync(name);
  },
  // expo-sqlite's browser file system cannot rename, so the pages are copied.
  async moveDatabase(sourceName, targetName) {
    const sourceDatabase = await openDatabaseAsync(sourceName, { useNewConnection: true });
    if (await sourceDatabase.getFirstAsync('SELECT 1 FROM sqlite_schema')) {
      await browserSqlite.deleteDatabase(targetName);
      const destDatabase = await openDatabaseAsync(targetName, { useNewConnection: true });
      await backupDatabaseAsync({ sourceDatabase, destDatabase });
      await destDatabase.closeAsync();
    }
    await sourceDatabase.closeAsync();
    await browserSqlite.deleteDatabase(sourceName);
  },
};
