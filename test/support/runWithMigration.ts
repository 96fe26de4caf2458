import { sql } from 'kysely';

import { MIGRATIONS } from '../../src/database/openDatabase';

/** Runs `operation` as a later app version would, whose schema has one more migration. */
export async function runWithMigration(statements, operation) {
  MIGRATIONS['9999_test'] = {
    async up(database) {
      for (const statement of statements) {
        await sql.raw(statement).execute(database);
      }
    },
  };
  try {
    return await operation();
  } finally {
    delete MIGRATIONS['9999_test'];
  }
}
