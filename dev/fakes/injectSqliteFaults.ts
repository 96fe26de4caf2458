import type { FaultInjector } from './createFaultInjector';
import type { SqliteService } from '../../src/services/sqlite';

/** A statement reaches `faults` as `sqlite.execute <sql>`. */
export function injectSqliteFaults(faults: FaultInjector, sqlite: SqliteService): SqliteService {
  return {
    async openDatabase(name) {
      faults.checkOperation(`sqlite.openDatabase ${name}`);
      const connection = await sqlite.openDatabase(name);
      return {
        ...connection,
        async execute(sql, parameters) {
          faults.checkOperation(`sqlite.execute ${sql}`);
          return connection.execute(sql, parameters);
        },
      };
    },
    async deleteDatabase(name) {
      faults.checkOperation(`sqlite.deleteDatabase ${name}`);
      await sqlite.deleteDatabase(name);
    },
    async moveDatabase(sourceName, targetName) {
      faults.checkOperation(`sqlite.moveDatabase ${sourceName}`);
      await sqlite.moveDatabase(sourceName, targetName);
    },
  };
}
