import { getOwedAmounts } from './getOwedAmounts';
import { listPeriodPayrolls } from './listPeriodPayrolls';
import { createScopeFilter, filterScopeByStatus } from './payScope';
import { indexById } from '../../domain/collections';
import type { Money } from '../../domain/money';
import { getEarnedAmount } from '../../domain/pay/payTotals';
import type { Period } from '../../domain/records';
import type { DatabaseContext } from '../transaction';

export type PeriodSummary = Period & {
  net: Money;
  earnedAmount: Money;
  workerCount: number;
  unpaidWorkerCount: number;
  /** Debt that has not been carried over; 0 while the period is open. */
  owedAmount: Money;
};

const EMPTY_SUMS = { net: 0, advance: 0, workerCount: 0, unpaidWorkerCount: 0 };

/** Keeps the order of `periods`. Call it inside a transaction. */
export async function summarizePeriods(
  context: DatabaseContext,
  periods: readonly Period[],
): Promise<PeriodSummary[]> {
  const closedScope = filterScopeByStatus({ periods }, 'closed');
  const owedAmounts = await getOwedAmounts(context, closedScope);
  const closedSums = await context.database
    .selectFrom('payLine')
    .select(({ fn }) => [
      'periodId as id',
      fn.sum<number>('net').as('net'),
      fn.sum<number>('advance').as('advance'),
      fn.countAll<number>().as('workerCount'),
      fn.sum<number>('isUnpaid').as('unpaidWorkerCount'),
    ])
    .where(createScopeFilter(closedScope))
    .groupBy('periodId')
    .execute();
  const openPayrolls = await listPeriodPayrolls(context, filterScopeByStatus({ periods }, 'open'));
  const openSums = openPayrolls.map(({ period, lines, totals }) => ({
    id: period.id,
    net: totals.net,
    advance: totals.advance,
    workerCount: lines.length,
    unpaidWorkerCount: lines.filter(({ unpaidAmount }) => unpaidAmount > 0).length,
  }));

  const sumsById = indexById([...closedSums, ...openSums]);
  return periods.map((period) => {
    const sums = sumsById.get(period.id) ?? EMPTY_SUMS;
    const { net, workerCount, unpaidWorkerCount } = sums;
    return {
      ...period,
      net,
      earnedAmount: getEarnedAmount(sums),
      workerCount,
      unpaidWorkerCount,
      owedAmount: owedAmounts.get(period.id) ?? 0,
    };
  });
}
