import { Kysely, type Migration, Migrator } from 'kysely';

import { createSqliteDialect } from './dialect';
import { initialMigration } from './migrations/0001_initial';
import type { Database, Schema } from './schema';
import { ValidationError } from '../domain/ValidationError';
import type { SqliteConnection } from '../services/sqlite';

/** Append only: a released migration never changes. Each key names a schema version. */
export const MIGRATIONS: Record<string, Migration> = { '0001_initial': initialMigration };

const PRAGMAS = [
  'busy_timeout = 3000',
  'journal_mode = WAL',
  'foreign_keys = ON',
  // Overwrites deleted content, so removed personal details do not remain in free pages.
  'secure_delete = ON',
];

// Kysely identifies this case only by its message.
const UNKNOWN_MIGRATION_PATTERN = /previously executed migration .* is missing/;

export function createDatabase(connection: SqliteConnection): Database {
  return new Kysely<Schema>({ dialect: createSqliteDialect(connection) });
}

/** Runs the pending migrations in one transaction, up to `schemaVersion` or the latest. */
export async function migrateDatabase(database: Database, schemaVersion?: string): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await (schemaVersion
    ? migrator.migrateTo(schemaVersion)
    : migrator.migrateToLatest());
  if (error) {
    throw UNKNOWN_MIGRATION_PATTERN.test(String(error))
      ? new ValidationError({ code: 'databaseNewer' })
      : error;
  }
}

/** Configures `connection` and migrates it to the latest schema. Closes it on failure. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  try {
    for (const pragma of PRAGMAS) {
      await connection.execute(`PRAGMA ${pragma}`);
    }
    const database = createDatabase(connection);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
