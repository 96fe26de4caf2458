import initSqlJs from 'sql.js';

import { createFaultInjector } from '../../dev/fakes/createFaultInjector';
import { injectSqliteFaults } from '../../dev/fakes/injectSqliteFaults';

const sqlJsPromise = initSqlJs();

// sql.js does not expose sqlite3_get_autocommit; BEGIN fails inside a transaction.
function isInTransaction(database) {
  try {
    database.run('BEGIN; ROLLBACK');
    return false;
  } catch {
    return true;
  }
}

function createConnection(database, statementLog) {
  let isClosed = false;
  return {
    async execute(sql, parameters = []) {
      if (isClosed) {
        throw new Error(`The connection is closed, cannot execute: ${sql}`);
      }
      statementLog.push(sql);
      const statement = database.prepare(sql, parameters);
      try {
        const rows = [];
        while (statement.step()) {
          rows.push(statement.getAsObject());
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    isInTransaction: async () => isInTransaction(database),
    async close() {
      isClosed = true;
    },
  };
}

/** Real SQLite in memory. A database outlives its connections, as a file would. */
export function createTestSqlite(faults = createFaultInjector()) {
  const databases = new Map();
  const statementLog = [];
  const sqlite = {
    async openDatabase(name) {
      const { Database } = await sqlJsPromise;
      const database = databases.get(name) ?? new Database();
      databases.set(name, database);
      // Opening a file discards the transaction that a killed process left uncommitted.
      if (isInTransaction(database)) {
        database.run('ROLLBACK');
      }
      return createConnection(database, statementLog);
    },
    async deleteDatabase(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
    async moveDatabase(sourceName, targetName) {
      if (databases.has(sourceName)) {
        await sqlite.deleteDatabase(targetName);
        databases.set(targetName, databases.get(sourceName));
        databases.delete(sourceName);
      }
    },
  };
  return { ...injectSqliteFaults(faults, sqlite), databases, statementLog };
}
