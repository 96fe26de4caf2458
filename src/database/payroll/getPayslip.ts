import { getFilteredPayroll } from './getPeriodPayroll';
import type { PayLineKey } from './payScope';
import type { Payslip } from '../../domain/pay/payroll';
import type { DatabaseContext } from '../transaction';

/** Returns null when the worker has no line in the period. */
export async function getPayslip(
  context: DatabaseContext,
  { periodId, workerId }: PayLineKey,
): Promise<Payslip | null> {
  const { period, lines } = await getFilteredPayroll(context, { periodId, workerIds: [workerId] });
  const [line] = lines;
  return line ? { period, line } : null;
}
