import { sql } from 'kysely';

import { createScopeFilter, type PayScope } from './payScope';
import type { Money } from '../../domain/money';
import { calculateBalance } from '../../domain/pay/balance';
import type { DatabaseContext } from '../transaction';
import { LINE_PAID_AMOUNT } from './unpaidFlags';

const PERIOD_CARRIED_AMOUNT = sql`(
  SELECT sum(amount) FROM adjustment WHERE sourcePeriodId = payLine.periodId
)`;

/**
 * Returns what workers still owe in the closed periods of `scope`, by period id. With the unpaid
 * lines excluded, no balance offsets a debt, so the balance of the sums is the sum of the debts.
 */
export async function getOwedAmounts(
  { database }: DatabaseContext,
  scope: PayScope,
): Promise<Map<string, Money>> {
  const sums = await database
    .selectFrom('payLine')
    .select(({ fn }) => [
      'periodId',
      fn.sum<Money>('net').as('net'),
      sql<Money>`coalesce(sum(${LINE_PAID_AMOUNT}), 0)`.as('paidAmount'),
      sql<Money>`coalesce(${PERIOD_CARRIED_AMOUNT}, 0)`.as('carriedAmount'),
    ])
    .where(createScopeFilter(scope))
    .where('isUnpaid', '=', 0)
    .groupBy('periodId')
    .execute();
  return new Map(sums.map((sum) => [sum.periodId, calculateBalance(sum.net, sum).owedAmount]));
}
