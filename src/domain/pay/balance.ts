import { type Money, sumBy } from '../money';

/** How a net has been settled. For one worker, at most one of the last two is above 0. */
export type Balance = {
  paidAmount: Money;
  /** Debt that was moved to the next period as a linked advance. */
  carriedAmount: Money;
  unpaidAmount: Money;
  owedAmount: Money;
};

export type PaymentStatus =
  'unpaid' | 'partlyPaid' | 'paid' | 'owes' | 'debtCarried' | 'nothingDue';

export function calculateBalance(
  net: Money,
  { paidAmount, carriedAmount }: Pick<Balance, 'paidAmount' | 'carriedAmount'>,
): Balance {
  const remainingAmount = net - paidAmount + carriedAmount;
  return {
    paidAmount,
    carriedAmount,
    unpaidAmount: Math.max(0, remainingAmount),
    owedAmount: Math.max(0, -remainingAmount),
  };
}

/** Sums each field by itself: one worker's debt does not reduce the cash that the others need. */
export function sumBalances(balances: readonly Balance[]): Balance {
  return {
    paidAmount: sumBy(balances, (balance) => balance.paidAmount),
    carriedAmount: sumBy(balances, (balance) => balance.carriedAmount),
    unpaidAmount: sumBy(balances, (balance) => balance.unpaidAmount),
    owedAmount: sumBy(balances, (balance) => balance.owedAmount),
  };
}

export function isSettled({ unpaidAmount, owedAmount }: Balance): boolean {
  return unpaidAmount === 0 && owedAmount === 0;
}

export function getPaymentStatus(balance: Balance): PaymentStatus {
  if (balance.owedAmount > 0) {
    return 'owes';
  }
  if (balance.unpaidAmount > 0) {
    return balance.paidAmount > 0 ? 'partlyPaid' : 'unpaid';
  }
  if (balance.carriedAmount > 0) {
    return 'debtCarried';
  }
  return balance.paidAmount > 0 ? 'paid' : 'nothingDue';
}
