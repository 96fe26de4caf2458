import { createPayment, insertPayments, type PaymentInput } from './insertPayments';
import { getToday } from '../../domain/clock';
import type { CalendarDate } from '../../domain/dates';
import { assertInRange, getAmountRule } from '../../domain/numbers/numberRules';
import { assertPlausibleDate } from '../../domain/periods/schedule';
import { ValidationError } from '../../domain/ValidationError';
import { getNearestPeriod } from '../periods/getPeriod';
import { getSettings } from '../settings/getSettings';
import { type DatabaseContext, runTransaction } from '../transaction';

async function assertPaymentDate(context: DatabaseContext, date: CalendarDate): Promise<void> {
  const today = getToday(context.clock);
  if (date > today) {
    throw new ValidationError({ code: 'paymentInFuture' });
  }
  // For a date before every period, the nearest period is the first one.
  const { startDate } = await getNearestPeriod(context, date);
  assertPlausibleDate(date, { today, firstPeriodStartDate: startDate });
}

/**
 * Pays any `amount`; what exceeds the net shows as owed. The form generates `id` once, so that a
 * double tap or Retry writes once.
 */
export function addPayment(context: DatabaseContext, input: PaymentInput): Promise<void> {
  return runTransaction(context, async (context) => {
    const { currency } = await getSettings(context);
    const payment = createPayment(context, input);
    assertInRange(payment.amount, getAmountRule(currency));
    await assertPaymentDate(context, payment.date);
    await insertPayments(context, [payment]);
  });
}
