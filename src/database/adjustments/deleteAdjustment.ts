import { insertAdjustments } from './insertAdjustments';
import type { MoneyAdjustment } from '../../domain/records';
import { ValidationError } from '../../domain/ValidationError';
import { deleteEntry } from '../entries/entryRows';
import { getPayslip } from '../payroll/getPayslip';
import { type DatabaseContext, runTransaction } from '../transaction';

/** Returns the input of `restoreAdjustment`. */
export function deleteAdjustment(
  context: DatabaseContext,
  adjustmentId: string,
): Promise<MoneyAdjustment> {
  return deleteEntry(context, 'adjustment', adjustmentId);
}

/** The source period must have stayed closed, and its line must still owe `amount`, uncarried. */
async function assertDebtRestorable(
  context: DatabaseContext,
  sourcePeriodId: string,
  { workerId, amount, createdAt }: MoneyAdjustment,
): Promise<void> {
  const { period, line } =
    (await getPayslip(context, { periodId: sourcePeriodId, workerId })) ?? {};
  const hasStayedClosed = (period?.closedAt ?? Infinity) <= createdAt;
  const isStillOwed = line?.carriedAmount === 0 && line.owedAmount >= amount;
  if (!hasStayedClosed || !isStillOwed) {
    throw new ValidationError({ code: 'carriedDebtNotRestorable' });
  }
}

export function restoreAdjustment(
  context: DatabaseContext,
  adjustment: MoneyAdjustment,
): Promise<void> {
  return runTransaction(context, async (context) => {
    if (adjustment.sourcePeriodId !== null) {
      await assertDebtRestorable(context, adjustment.sourcePeriodId, adjustment);
    }
    await insertAdjustments(context, [adjustment], [adjustment]);
  });
}
