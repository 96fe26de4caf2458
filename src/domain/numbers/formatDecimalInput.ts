import type { NumberSeparators } from './separators';

/** Returns the text that a field starts with. `parseDecimal` reads it back as `scaledValue`. */
export function formatDecimalInput(
  scaledValue: number,
  { decimals, minimumDecimals = 0 }: { decimals: number; minimumDecimals?: number },
  separators: NumberSeparators,
): string {
  const digits = String(scaledValue).padStart(decimals + 1, '0');
  const integerDigits = digits.slice(0, digits.length - decimals);
  const fractionDigits = digits
    .slice(integerDigits.length)
    .replace(/0+$/, '')
    .padEnd(minimumDecimals, '0');
  return fractionDigits ? integerDigits + separators.decimal + fractionDigits : integerDigits;
}
