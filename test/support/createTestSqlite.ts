import initSqlJs from 'sql.js';

const sqlJsPromise = initSqlJs();

function createConnection(database, statementLog) {
  return {
    async execute(sql, parameters = []) {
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
    // sql.js does not expose sqlite3_get_autocommit; BEGIN fails inside a transaction.
    async isInTransaction() {
      try {
        database.run('BEGIN; ROLLBACK');
        return false;
      } catch {
        return true;
      }
    },
    async close() {},
  };
}

/** Real SQLite in memory. A database outlives its connections, as a file would. */
export function createTestSqlite() {
  const databases = new Map();
  const statementLog = [];
  return {
    statementLog,
    async openDatabase(name) {
      const { Database } = await sqlJsPromise;
      if (!databases.has(name)) {
        databases.set(name, new Database());
      }
      return createConnection(databases.get(name), statementLog);
    },
  };
}
