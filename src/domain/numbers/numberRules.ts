import { type Currency, MAX_AMOUNT } from '../money';
import { ValidationError } from '../ValidationError';

/** Inclusive limits of a scaled integer, whose value is `scaledValue / 10^decimals`. */
export type NumberRule = { decimals: number; minimum: number; maximum: number };

/** For a bonus, fine, advance or payment. */
export function getAmountRule({ decimals }: Currency): NumberRule {
  return { decimals, minimum: 1, maximum: MAX_AMOUNT };
}

/** For a rate or a unit price, which may be zero. */
export function getPriceRule({ decimals }: Currency): NumberRule {
  return { decimals, minimum: 0, maximum: MAX_AMOUNT };
}

export function assertInRange(
  scaledValue: number,
  { decimals, minimum, maximum }: NumberRule,
): void {
  if (scaledValue > maximum) {
    throw new ValidationError({ code: 'numberTooLarge', maximum, decimals });
  }
  if (!Number.isInteger(scaledValue)) {
    throw new RangeError(`scaledValue must be an integer, got ${scaledValue}`);
  }
  if (scaledValue < minimum) {
    throw new ValidationError(
      minimum === 1 ? { code: 'zeroNumber' } : { code: 'numberTooSmall', minimum, decimals },
    );
  }
}
