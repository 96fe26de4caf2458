import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

import type { SqliteConnection, SqliteValue } from '../services/sqlite';

class TransactionalSqliteAdapter extends SqliteAdapter {
  // Makes the Migrator run all pending migrations in one transaction.
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function createDriver(connection: SqliteConnection): Driver {
  const databaseConnection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      return { rows: await connection.execute<Row>(sql, parameters as SqliteValue[]) };
    },
    streamQuery() {
      throw new Error('streamQuery is not supported by SqliteConnection');
    },
  };

  // A FIFO mutex: without it, a query could run inside another caller's transaction.
  let lastRelease = Promise.resolve();
  let releaseLock = (): void => {};
  async function acquireLock(): Promise<void> {
    const previousRelease = lastRelease;
    let resolveRelease = (): void => {};
    lastRelease = new Promise((resolve) => (resolveRelease = resolve));
    await previousRelease;
    releaseLock = resolveRelease;
  }

  return {
    async init() {},
    async acquireConnection() {
      await acquireLock();
      return databaseConnection;
    },
    async releaseConnection() {
      releaseLock();
    },
    async beginTransaction(_, { accessMode }) {
      await connection.execute(accessMode === 'read only' ? 'BEGIN' : 'BEGIN IMMEDIATE');
    },
    async commitTransaction() {
      await connection.execute('COMMIT');
    },
    async rollbackTransaction() {
      // SQLITE_FULL rolls back by itself; a second ROLLBACK would throw and hide that cause.
      if (await connection.isInTransaction()) {
        await connection.execute('ROLLBACK');
      }
    },
    async destroy() {
      await acquireLock();
      await connection.close().finally(releaseLock);
    },
  };
}

export function createSqliteDialect(connection: SqliteConnection): Dialect {
  return {
    createAdapter: () => new TransactionalSqliteAdapter(),
    createDriver: () => createDriver(connection),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
