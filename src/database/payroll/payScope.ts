import { type Expression, expressionBuilder, type SqlBool } from 'kysely';

import { groupBy } from '../../domain/collections';
import type { Entry, Period } from '../../domain/records';

/** The pay lines to read. Without `workerIds`, those of every worker. */
export type PayScope = { periods: readonly Period[]; workerIds?: readonly string[] };

/** Identifies one pay line. */
export type PayLineKey = Pick<Entry, 'periodId' | 'workerId'>;

function serializeLineKey({ periodId, workerId }: PayLineKey): string {
  return `${periodId}:${workerId}`;
}

/** Returns a lookup of the `rows` that belong to a pay line. */
export function indexByLine<Row extends PayLineKey>(
  rows: readonly Row[],
): (key: PayLineKey) => Row[] {
  const rowsByLine = groupBy(rows, serializeLineKey);
  return (key) => rowsByLine.get(serializeLineKey(key)) ?? [];
}

export function filterScopeByStatus(scope: PayScope, status: Period['status']): PayScope {
  return { ...scope, periods: scope.periods.filter((period) => period.status === status) };
}

/** Returns the SQL condition for `scope` on a table that has `workerId` and `periodColumn`. */
export function createScopeFilter(
  { periods, workerIds }: PayScope,
  periodColumn: 'periodId' | 'sourcePeriodId' = 'periodId',
): Expression<SqlBool> {
  const builder = expressionBuilder<{ row: PayLineKey & { sourcePeriodId: string } }, 'row'>();
  const periodIds = periods.map(({ id }) => id);
  const periodFilter = builder(periodColumn, 'in', periodIds);
  return workerIds ? periodFilter.and('workerId', 'in', workerIds) : periodFilter;
}
