import { deleteCarriedDebts } from './deleteCarriedDebts';
import { addDays } from '../../domain/dates';
import { createClosedPeriodIssue } from '../../domain/issues/payrollIssue';
import { assertInRange, getAmountRule } from '../../domain/numbers/numberRules';
import type { MoneyAdjustment, Period } from '../../domain/records';
import { ValidationError } from '../../domain/ValidationError';
import { insertRows } from '../insertRows';
import { getFilteredPayroll, type PayrollFilter } from '../payroll/getPeriodPayroll';
import { ensurePeriods } from '../periods/ensurePeriods';
import { getNearestPeriod } from '../periods/getPeriod';
import { getSettings } from '../settings/getSettings';
import { type DatabaseContext, runTransaction } from '../transaction';

export type CarryOver = {
  periodId: string;
  advances: MoneyAdjustment[];
  /** The earlier versions of the `advances` that were increased. */
  previousAdvances: MoneyAdjustment[];
};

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
 * Moves what `workerIds`, or everyone, owe in a closed period to the next one as linked advances.
 * A line has at most one such advance: a later overpayment increases it. Returns the input of
 * `revertCarryOver`, or null if nothing is owed.
 */
export function carryDebts(
  context: DatabaseContext,
  filter: PayrollFilter,
): Promise<CarryOver | null> {
  return runTransaction(context, async (context) => {
    const { period, lines } = await getFilteredPayroll(context, filter);
    const owingLines = lines.filter(({ owedAmount }) => owedAmount > 0);
    if (owingLines.length === 0) {
      return null;
    }
    if (period.status === 'open') {
      throw new ValidationError({ code: 'debtPeriodOpen' });
    }
    const nextPeriod = await resolveNextOpenPeriod(context, period);
    const { currency } = await getSettings(context);
    const previousAdvances = await deleteCarriedDebts(context, {
      periodId: period.id,
      workerIds: owingLines.map(({ workerId }) => workerId),
    });
    const advances = owingLines.map(({ workerId, carriedAmount, owedAmount }): MoneyAdjustment => {
      const amount = carriedAmount + owedAmount;
      assertInRange(amount, getAmountRule(currency));
      return {
        id: context.generateId(),
        workerId,
        periodId: nextPeriod.id,
        date: nextPeriod.startDate,
        createdAt: context.clock.getTime(),
        kind: 'advance',
        reason: null,
        sourcePeriodId: period.id,
        ...previousAdvances.find((advance) => advance.workerId === workerId),
        amount,
      };
    });
    await insertRows(context.database, 'adjustment', advances);
    return { periodId: period.id, advances, previousAdvances };
  });
}
