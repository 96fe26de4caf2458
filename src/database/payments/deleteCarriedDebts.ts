import { createClosedPeriodIssue } from '../../domain/issues/payrollIssue';
import type { MoneyAdjustment } from '../../domain/records';
import { ValidationError } from '../../domain/ValidationError';
import type { PayrollFilter } from '../payroll/getPeriodPayroll';
import { createScopeFilter } from '../payroll/payScope';
import { type DatabaseContext, runTransaction } from '../transaction';

/** Makes the lines of `periodId` owe their whole debt again. Returns the deleted advances. */
export function deleteCarriedDebts(
  context: DatabaseContext,
  { periodId, workerIds }: PayrollFilter,
): Promise<MoneyAdjustment[]> {
  return runTransaction(context, async (context) => {
    // Empty if the period has been reopened and regrouped; its advances are then already deleted.
    const periods = await context.database
      .selectFrom('period')
      .selectAll()
      .where('id', '=', periodId)
      .execute();
    const advances = await context.database
      .deleteFrom('adjustment')
      .where(createScopeFilter({ periods, workerIds }, 'sourcePeriodId'))
      .returningAll()
      .execute();
    const advancePeriodIds = advances.map((advance) => advance.periodId);
    const closedPeriod = await context.database
      .selectFrom('period')
      .selectAll()
      .where('id', 'in', [...new Set(advancePeriodIds)])
      .where('status', '=', 'closed')
      .executeTakeFirst();
    if (closedPeriod) {
      throw new ValidationError(createClosedPeriodIssue('carriedDebtLocked', closedPeriod));
    }
    return advances;
  });
}
