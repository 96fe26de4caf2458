import { files } from './files';
import { openSqliteConnection } from './openSqliteConnection';
import type { SqliteService } from '../services/sqlite';

// expo-sqlite's defaultDatabaseDirectory on iOS and Android.
const DATABASE_DIRECTORY = 'document/SQLite';

// deleteDatabaseAsync removes only the main file, and the -wal file also holds records.
async function deleteDatabase(name: string): Promise<void> {
  for (const suffix of ['-wal', '-shm', '-journal', '']) {
    await files.delete(`${DATABASE_DIRECTORY}/${name}${suffix}`);
  }
}

export const sqlite: SqliteService = {
  openDatabase: openSqliteConnection,
  deleteDatabase,
  async moveDatabase(sourceName, targetName) {
    const sourcePath = `${DATABASE_DIRECTORY}/${sourceName}` as const;
    if ((await files.getSize(sourcePath)) !== null) {
      await deleteDatabase(targetName);
      await files.move(sourcePath, `${DATABASE_DIRECTORY}/${targetName}`);
    }
  },
};
