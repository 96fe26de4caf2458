import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { EntryTable } from './entryRows';

export type EntryFilter = { periodId: string; workerId?: string };

export type WorkerColumns = { workerName: string; workerNumber: number };

export const WORKER_COLUMNS = [
  'worker.name as workerName',
  'worker.number as workerNumber',
] as const;

/** One worker's entries are matched by date range, which their (workerId, date) index bounds. */
export function matchEntries(
  table: EntryTable,
  { periodId, workerId }: EntryFilter,
): RawBuilder<SqlBool> {
  const entry = sql.table(table);
  return workerId === undefined
    ? sql`${entry}.periodId = ${periodId}`
    : sql`${entry}.workerId = ${workerId}
        and ${entry}.date >= (select startDate from period where id = ${periodId})
        and ${entry}.date <= (select endDate from period where id = ${periodId})`;
}
