import { strToU8 } from 'fflate';
import { DEFAULT_MIGRATION_TABLE, sql } from 'kysely';

import type { TableDescription } from './manifest';
import type { Database } from '../../database/schema';

// A page is a UTF-8 JSON array of rows. SQLite encodes and decodes it, so no row is converted to
// JavaScript values, and the schema is introspected, so a new table needs no change here.

const ROWS_PER_PAGE = 500;

export async function getSchemaVersion(database: Database): Promise<string> {
  const { name } = await database
    .selectNoFrom(
      sql<string>`(SELECT max(name) FROM ${sql.id(DEFAULT_MIGRATION_TABLE)})`.as('name'),
    )
    .executeTakeFirstOrThrow();
  return name;
}

/** Lists the tables by name, without Kysely's migration tables. */
export async function describeTables(database: Database): Promise<TableDescription[]> {
  const tables: TableDescription[] = [];
  for (const { name, columns } of await database.introspection.getTables()) {
    const { rowCount } = await database
      .selectNoFrom(sql<number>`(SELECT count(*) FROM ${sql.id(name)})`.as('rowCount'))
      .executeTakeFirstOrThrow();
    tables.push({
      name,
      columns: columns.map((column) => column.name),
      rowCount,
      pageCount: Math.ceil(rowCount / ROWS_PER_PAGE),
    });
  }
  return tables;
}

/** Returns a function that reads the next page of `table`, in insertion order. */
export function createPageReader(
  database: Database,
  table: TableDescription,
): () => Promise<Uint8Array> {
  const columns = sql.join(table.columns.map((column) => sql.id(column)));
  let lastRowId = 0;
  return async () => {
    const rows = sql`(
      SELECT rowid AS pageRowId, ${columns} FROM ${sql.id(table.name)}
      WHERE rowid > ${lastRowId} ORDER BY rowid LIMIT ${sql.lit(ROWS_PER_PAGE)}
    )`;
    const page = await database
      .selectFrom(rows.as('page'))
      .select([
        sql<string>`json_group_array(json_array(${columns}))`.as('json'),
        sql<number>`max(pageRowId)`.as('lastRowId'),
      ])
      .executeTakeFirstOrThrow();
    lastRowId = page.lastRowId;
    return strToU8(page.json);
  };
}

export async function insertPage(
  database: Database,
  table: TableDescription,
  bytes: Uint8Array,
): Promise<void> {
  const columns = sql.join(table.columns.map((column) => sql.id(column)));
  const values = sql.join(table.columns.map((_, index) => sql`value ->> ${sql.lit(index)}`));
  // JSONB is parsed once per row; JSON text would be looked up again for each column.
  await sql`
    WITH page AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(CAST(${bytes} AS TEXT)))
    INSERT INTO ${sql.id(table.name)} (${columns})
    SELECT ${values} FROM page
  `.execute(database);
}
