import { listPeriodPayrolls } from './listPeriodPayrolls';
import type { PayScope } from './payScope';
import type { PeriodPayroll } from '../../domain/pay/payroll';
import { getPeriod } from '../periods/getPeriod';
import { type DatabaseContext, runTransaction } from '../transaction';

export type PayrollFilter = Pick<PayScope, 'workerIds'> & { periodId: string };

/** With `workerIds`, reads only those workers' records; the totals cover the returned lines. */
export function getFilteredPayroll(
  context: DatabaseContext,
  { periodId, workerIds }: PayrollFilter,
): Promise<PeriodPayroll> {
  return runTransaction(
    context,
    async (context) => {
      const periods = [await getPeriod(context, periodId)];
      const [payroll] = await listPeriodPayrolls(context, { periods, workerIds });
      return payroll as PeriodPayroll;
    },
    'read only',
  );
}

/** Returns one line per worker who is employed in the period or has an entry or payment in it. */
export function getPeriodPayroll(
  context: DatabaseContext,
  periodId: string,
): Promise<PeriodPayroll> {
  return getFilteredPayroll(context, { periodId });
}
