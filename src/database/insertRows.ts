import type { InsertObject } from 'kysely';

import type { Database, Schema } from './schema';

// SQLite binds at most 32,766 parameters per statement, and no table has more than 16 columns.
const ROWS_PER_STATEMENT = 2000;

/** Inserts any number of rows, zero included, in as few statements as SQLite allows. */
export async function insertRows<Table extends keyof Schema>(
  database: Database,
  table: Table,
  rows: readonly InsertObject<Schema, Table>[],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    await database
      .insertInto(table)
      .values(rows.slice(offset, offset + ROWS_PER_STATEMENT))
      .execute();
  }
}
