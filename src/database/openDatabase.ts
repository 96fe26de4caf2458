import { Kysely, type Migration, Migrator } from 'kysely';

import { createSqliteDialect } from './dialect';
import type { SqliteConnection } from '../services/sqlite';
import { initialMigration } from './migrations/0001_initial';
import type { Database, Schema } from './schema';

/** Append only: a released migration never changes. */
export const MIGRATIONS: Record<string, Migration> = { '0001_initial': initialMigration };

const PRAGMAS = [
  'busy_timeout = 3000',
  'journal_mode = WAL',
  'foreign_keys = ON',
  // Overwrites deleted content, so removed personal details do not remain in free pages.
  'secure_delete = ON',
];

/** Configures `connection` and migrates it to the latest schema. Closes it on failure. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  try {
    for (const pragma of PRAGMAS) {
      await connection.execute(`PRAGMA ${pragma}`);
    }
    const database = new Kysely<Schema>({ dialect: createSqliteDialect(connection) });
    const migrator = new Migrator({
      db: database,
      provider: { getMigrations: async () => MIGRATIONS },
    });
    const { error } = await migrator.migrateToLatest();
    if (error) {
      throw error;
    }
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
