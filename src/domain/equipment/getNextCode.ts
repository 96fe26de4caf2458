import { getComparisonKey } from '../text';

const CODE_BEFORE_FIRST = 'T-000';
const LAST_NUMBER = /\d+(?=\D*$)/;

function incrementCode(code: string): string {
  // A code can have more digits than a double holds.
  return code.replace(LAST_NUMBER, (digits) =>
    String(BigInt(digits) + 1n).padStart(digits.length, '0'),
  );
}

/** Continues the series of the newest code that has a number. `codes` is newest first. */
export function getNextCode(codes: readonly string[]): string {
  const usedKeys = new Set(codes.map(getComparisonKey));
  let nextCode = codes.find((code) => LAST_NUMBER.test(code)) ?? CODE_BEFORE_FIRST;
  do {
    nextCode = incrementCode(nextCode);
  } while (usedKeys.has(getComparisonKey(nextCode)));
  return nextCode;
}
