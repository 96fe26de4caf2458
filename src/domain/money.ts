/** An integer count of the currency's minor units. */
export type Money = number;

export const CURRENCY_DECIMALS = [0, 2, 3] as const;
export type CurrencyDecimals = (typeof CURRENCY_DECIMALS)[number];
export type Currency = { symbol: string; decimals: CurrencyDecimals };

/** The largest amount, rate or price that one record may hold. */
export const MAX_AMOUNT: Money = 1_000_000_000_000;

function assertSafeInteger(value: number): number {
  if (!Number.isSafeInteger(value)) {
    throw new RangeError(`value must be a safe integer, got ${value}`);
  }
  return value;
}

/** Returns the product of the non-negative `factors` divided by `divisor`, rounded half-up. */
export function multiplyAndRound(factors: readonly number[], divisor: number): number {
  // The product can exceed 2^53, so multiply as BigInt.
  const product = factors.reduce((result, factor) => result * BigInt(factor), 1n);
  return assertSafeInteger(Number((2n * product + BigInt(divisor)) / (2n * BigInt(divisor))));
}

/** Adds integers, and throws instead of losing precision. */
export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return assertSafeInteger(items.reduce((total, item) => total + getValue(item), 0));
}
