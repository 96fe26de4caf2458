import { addDays } from '../../domain/dates';
import { createClosedPeriodIssue } from '../../domain/issues/payrollIssue';
import { assertInRange, getAmountRule } from '../../domain/numbers/numberRules';
import type { MoneyAdjustment, Period } from '../../domain/records';
import { ValidationError } from '../../domain/ValidationError';
import { getPayslip } from '../payroll/getPayslip';
import type { PayLineKey } from '../payroll/payScope';
import { ensurePeriods } from '../periods/ensurePeriods';
import { getNearestPeriod } from '../periods/findPeriod';
import { getSettings } from '../settings/getSettings';
import { type DatabaseContext, runTransaction } from '../transaction';

async function resolveNextOpenPeriod(context: DatabaseContext, period: Period): Promise<Period> {
  const date = addDays(period.endDate, 1);
  await ensurePeriods(context, { startDate: date, endDate: date });
  const nextPeriod = await getNearestPeriod(context, date);
  if (nextPeriod.status === 'closed') {
    throw new ValidationError(createClosedPeriodIssue('nextPeriodClosed', nextPeriod));
  }
  return nextPeriod;
}

/**
 * Moves what a closed line owes to the next period as a linked advance, and returns that advance,
 * or null if nothing is owed. A line has at most one such advance: a later overpayment increases it.
 */
export function carryDebt(
  context: DatabaseContext,
  { periodId, workerId }: PayLineKey,
): Promise<MoneyAdjustment | null> {
  return runTransaction(context, async (context) => {
    const payslip = await getPayslip(context, { periodId, workerId });
    if (!payslip || payslip.line.owedAmount === 0) {
      return null;
    }
    const { period, line } = payslip;
    if (period.status === 'open') {
      throw new ValidationError({ code: 'debtPeriodOpen' });
    }
    const nextPeriod = await resolveNextOpenPeriod(context, period);
    const amount = line.carriedAmount + line.owedAmount;
    const { currency } = await getSettings(context);
    assertInRange(amount, getAmountRule(currency));
    return context.database
      .insertInto('adjustment')
      .values({
        id: context.generateId(),
        workerId,
        periodId: nextPeriod.id,
        date: nextPeriod.startDate,
        createdAt: context.clock.getTime(),
        kind: 'advance',
        amount,
        sourcePeriodId: periodId,
      })
      .onConflict((conflict) =>
        conflict.columns(['sourcePeriodId', 'workerId']).doUpdateSet({ amount }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
