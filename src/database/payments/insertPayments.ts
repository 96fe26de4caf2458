import { getToday } from '../../domain/clock';
import type { CalendarDate } from '../../domain/dates';
import type { Payment } from '../../domain/records';
import { insertRows } from '../insertRows';
import { updateUnpaidFlags } from '../payroll/unpaidFlags';
import type { DatabaseContext } from '../transaction';

export type PaymentInput = Omit<Payment, 'date' | 'createdAt'> & { date?: CalendarDate };

/** Returns an unsaved payment. */
export function createPayment(
  { clock }: DatabaseContext,
  { id, periodId, workerId, amount, date = getToday(clock) }: PaymentInput,
): Payment {
  return { id, periodId, workerId, amount, date, createdAt: clock.getTime() };
}

/**
 * Skips the `payments` whose id is already stored, so a repeated call writes once. Payments are
 * exempt from the closed-period lock. Call it inside the write transaction.
 */
export async function insertPayments(
  context: DatabaseContext,
  payments: readonly Payment[],
): Promise<void> {
  const paymentIds = payments.map(({ id }) => id);
  const storedPayments = await context.database
    .selectFrom('payment')
    .select('id')
    .where('id', 'in', paymentIds)
    .execute();
  const storedIds = new Set(storedPayments.map(({ id }) => id));
  const newPayments = payments.filter(({ id }) => !storedIds.has(id));
  await insertRows(context.database, 'payment', newPayments);
  await updateUnpaidFlags(context, [...new Set(newPayments.map(({ periodId }) => periodId))]);
}
