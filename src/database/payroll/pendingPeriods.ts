import { type SelectQueryBuilder, sql } from 'kysely';

import type { Period } from '../../domain/records';
import type { Schema } from '../schema';
import type { DatabaseContext } from '../transaction';

/** The latest of `periodCount` periods that need the same action. */
export type PendingPeriods = { latestPeriod: Period; periodCount: number };

/** `unpaidWorkerCount` is that of `latestPeriod`. */
export type UnpaidPeriods = PendingPeriods & { unpaidWorkerCount: number };

async function findPendingPeriods(
  query: SelectQueryBuilder<Schema, 'period', object>,
): Promise<PendingPeriods | null> {
  const latestPeriod = await query
    .selectAll()
    .orderBy('startDate', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latestPeriod) {
    return null;
  }
  const { periodCount } = await query
    .select(({ fn }) => fn.countAll<number>().as('periodCount'))
    .executeTakeFirstOrThrow();
  return { latestPeriod, periodCount };
}

export function findPastOpenPeriods(
  { database }: DatabaseContext,
  currentPeriod: Period,
): Promise<PendingPeriods | null> {
  return findPendingPeriods(
    database
      .selectFrom('period')
      .where('status', '=', 'open')
      .where('startDate', '<', currentPeriod.startDate),
  );
}

/** Finds the closed periods in which a worker has not been paid in full. */
export async function findUnpaidPeriods({
  database,
}: DatabaseContext): Promise<UnpaidPeriods | null> {
  // The literal repeats the condition of the partial index payLine_unpaid.
  const unpaidLines = database.selectFrom('payLine').where('isUnpaid', '=', sql.lit(1));
  const periods = await findPendingPeriods(
    database.selectFrom('period').where('id', 'in', unpaidLines.select('periodId')),
  );
  if (!periods) {
    return null;
  }
  const { unpaidWorkerCount } = await unpaidLines
    .select(({ fn }) => fn.countAll<number>().as('unpaidWorkerCount'))
    .where('periodId', '=', periods.latestPeriod.id)
    .executeTakeFirstOrThrow();
  return { ...periods, unpaidWorkerCount };
}
