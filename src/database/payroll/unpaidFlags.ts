import { sql } from 'kysely';

import type { DatabaseContext } from '../transaction';

/**
 * `payLine.isUnpaid` is derived from payments. Its partial index lets Home find unpaid workers
 * without summing every payment ever made.
 */

/** Call it in every transaction that writes the snapshot or the payments of `periodIds`. */
export async function updateUnpaidFlags(
  { database }: DatabaseContext,
  periodIds: readonly string[],
): Promise<void> {
  await database
    .updateTable('payLine')
    .set(
      'isUnpaid',
      sql<0 | 1>`net > (
        SELECT coalesce(sum(amount), 0) FROM payment
        WHERE payment.periodId = payLine.periodId AND payment.workerId = payLine.workerId
      )`,
    )
    .where('periodId', 'in', periodIds)
    .execute();
}
