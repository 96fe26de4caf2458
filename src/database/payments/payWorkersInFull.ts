import { createPayment, insertPayments } from './insertPayments';
import type { Payment } from '../../domain/records';
import { getFilteredPayroll, type PayrollFilter } from '../payroll/getPeriodPayroll';
import { type DatabaseContext, runTransaction } from '../transaction';

/** Pays what is still due to `workerIds`, or to everyone. Returns the new payments, for Undo. */
export function payWorkersInFull(
  context: DatabaseContext,
  filter: PayrollFilter,
): Promise<Payment[]> {
  return runTransaction(context, async (context) => {
    const { period, lines } = await getFilteredPayroll(context, filter);
    const payments = lines
      .filter(({ unpaidAmount }) => unpaidAmount > 0)
      .map(({ workerId, unpaidAmount: amount }) =>
        createPayment(context, { id: context.generateId(), periodId: period.id, workerId, amount }),
      );
    await insertPayments(context, payments);
    return payments;
  });
}
