import { msg } from '@lingui/core/macro';
import { match } from 'ts-pattern';

import { type Balance, getPaymentStatus } from '../../domain/pay/balance';
import type { Formatter } from '../../i18n/createFormatter';

/** "$100.00 still to pay", "Paid in full", "Owes $60.00" */
export function describeBalance(balance: Balance, { i18n, formatMoney }: Formatter): string {
  const amount = formatMoney(balance.unpaidAmount || balance.owedAmount || balance.carriedAmount);
  return i18n._(
    match(getPaymentStatus(balance))
      .with('unpaid', 'partlyPaid', () => msg`${amount} still to pay`)
      .with('paid', () => msg`Paid in full`)
      .with('owes', () =>
        balance.paidAmount > 0 ? msg`Overpaid, owes ${amount}` : msg`Owes ${amount}`,
      )
      .with('debtCarried', () => msg`${amount} carried over to the next period`)
      .with('nothingDue', () => msg`Nothing to pay`)
      .exhaustive(),
  );
}
