import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection, SqliteValue } from '../services/sqlite';

export async function openSqliteConnection(name: string): Promise<SqliteConnection> {
  // A cached connection is reference-counted, so closing it might leave the file open.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  return {
    async execute<Row>(sql: string, parameters: readonly SqliteValue[] = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeAsync<Row>([...parameters]);
        return await result.getAllAsync();
      } finally {
        // sqlite3_finalize fails only after a failed step, and would replace that step's error.
        await statement.finalizeAsync().catch(() => {});
      }
    },
    isInTransaction: () => database.isInTransactionAsync(),
    close: () => database.closeAsync(),
  };
}
