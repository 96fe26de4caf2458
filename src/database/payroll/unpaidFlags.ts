import { sql } from 'kysely';

import type { DatabaseContext } from '../transaction';

/** The sum of the payments of the outer query's `payLine` row. */
export const LINE_PAID_AMOUNT = sql`(
  SELECT coalesce(sum(amount), 0) FROM payment
  WHERE payment.periodId = payLine.periodId AND payment.workerId = payLine.workerId
)`;

/**
 * Call it in every transaction that writes the snapshot or the payments of `periodIds`. The partial
 * index on `payLine.isUnpaid` lets Home find unpaid workers without summing every payment.
 */
export async function updateUnpaidFlags(
  { database }: DatabaseContext,
  periodIds: readonly string[],
): Promise<void> {
  await database
    .updateTable('payLine')
    .set('isUnpaid', sql<0 | 1>`net > ${LINE_PAID_AMOUNT}`)
    .where('periodId', 'in', periodIds)
    .execute();
}
