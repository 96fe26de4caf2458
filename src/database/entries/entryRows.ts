import { sql } from 'kysely';

import { getRequired } from '../../domain/collections';
import type { CalendarDate } from '../../domain/dates';
import type { Entry, Period } from '../../domain/records';
import { resolveOpenPeriods } from '../periods/resolveOpenPeriods';
import type { Schema } from '../schema';
import { type DatabaseContext, runTransaction } from '../transaction';
import { requireRecord } from './requireRecord';

export const ENTRY_TABLES = ['shift', 'pieceEntry', 'adjustment', 'absence'] as const;
export type EntryTable = (typeof ENTRY_TABLES)[number];

/** An entry whose period is not resolved yet. */
export type Draft<Row extends Entry> = Omit<Row, 'periodId'>;

/** An edit keeps the `id` and `createdAt` of `previousEntry`. */
export function getEntryIdentity(
  { clock, generateId }: DatabaseContext,
  previousEntry?: Entry,
): Pick<Entry, 'id' | 'createdAt'> {
  return {
    id: previousEntry?.id ?? generateId(),
    createdAt: previousEntry?.createdAt ?? clock.getTime(),
  };
}

export function assignPeriod<Row extends Draft<Entry>>(
  draft: Row,
  periodsByDate: ReadonlyMap<CalendarDate, Period>,
): Row & Entry {
  return { ...draft, periodId: getRequired(periodsByDate, draft.date).id };
}

export async function findEntry<Table extends EntryTable>(
  { database }: DatabaseContext,
  table: Table,
  entryId: string,
): Promise<Schema[Table] | null> {
  const { rows } = await sql<Schema[Table]>`
    select * from ${sql.table(table)} where id = ${entryId}`.execute(database);
  return rows[0] ?? null;
}

/** Returns the deleted rows. Throws `periodClosed`, and deletes nothing, if one is locked. */
export function deleteEntries<Table extends EntryTable>(
  context: DatabaseContext,
  table: Table,
  entryIds: readonly string[],
): Promise<Schema[Table][]> {
  return runTransaction(context, async (context) => {
    // One JSON parameter, because a batch can have more ids than SQLite has bind parameters.
    const { rows } = await sql<Schema[Table]>`
      delete from ${sql.table(table)}
      where id in (select value from json_each(${JSON.stringify(entryIds)}))
      returning *`.execute(context.database);
    await resolveOpenPeriods(
      context,
      rows.map(({ date }) => date),
    );
    return rows;
  });
}

export async function deleteEntry<Table extends EntryTable>(
  context: DatabaseContext,
  table: Table,
  entryId: string,
): Promise<Schema[Table]> {
  const [entry] = await deleteEntries(context, table, [entryId]);
  return requireRecord(entry);
}
