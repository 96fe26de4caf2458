import { groupBy } from '../../domain/collections';
import type { Payment } from '../../domain/records';
import { ValidationError } from '../../domain/ValidationError';
import { getFilteredPayroll, type PayrollFilter } from '../payroll/getPeriodPayroll';
import { updateUnpaidFlags } from '../payroll/unpaidFlags';
import { type DatabaseContext, runTransaction } from '../transaction';

/** Without its overpayment, a carried advance would deduct money that the worker never received. */
async function assertCarriedDebtsRemain(
  context: DatabaseContext,
  filter: PayrollFilter,
): Promise<void> {
  const { lines } = await getFilteredPayroll(context, filter);
  if (lines.some(({ carriedAmount, unpaidAmount }) => carriedAmount > 0 && unpaidAmount > 0)) {
    throw new ValidationError({ code: 'overpaymentCarried' });
  }
}

/** Returns the deleted payments, for `restorePayments`. */
export function deletePayments(
  context: DatabaseContext,
  paymentIds: readonly string[],
): Promise<Payment[]> {
  return runTransaction(context, async (context) => {
    const payments = await context.database
      .deleteFrom('payment')
      .where('id', 'in', paymentIds)
      .returningAll()
      .execute();
    const paymentsByPeriod = groupBy(payments, ({ periodId }) => periodId);
    for (const [periodId, periodPayments] of paymentsByPeriod) {
      const workerIds = periodPayments.map(({ workerId }) => workerId);
      await assertCarriedDebtsRemain(context, { periodId, workerIds });
    }
    await updateUnpaidFlags(context, [...paymentsByPeriod.keys()]);
    return payments;
  });
}
