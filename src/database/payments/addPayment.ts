import { createPayment, insertPayments } from './insertPayments';
import { assertInRange, getAmountRule } from '../../domain/numbers/numberRules';
import type { Payment } from '../../domain/records';
import { getSettings } from '../settings/getSettings';
import { type DatabaseContext, runTransaction } from '../transaction';

/**
 * Pays any `amount`; what exceeds the net shows as owed. The form generates `id` once, so that a
 * double tap or Retry writes once.
 */
export function addPayment(
  context: DatabaseContext,
  input: Omit<Payment, 'date' | 'createdAt'>,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const { currency } = await getSettings(context);
    assertInRange(input.amount, getAmountRule(currency));
    await insertPayments(context, [createPayment(context, input)]);
  });
}
