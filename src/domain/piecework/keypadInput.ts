import { QUANTITY_RULE } from './pieceAmount';
import { parseDecimal } from '../numbers/parseDecimal';
import { findIssue, type ValidationIssue } from '../ValidationError';

/** Keypad text holds this separator in every locale; only its display is localized. */
export const DECIMAL_KEY = '.';

// One more than the longest valid quantity, so that a surplus digit is shown and rejected.
const MAX_TEXT_LENGTH = 11;

/** `key` is a digit or DECIMAL_KEY. */
export function appendKey(text: string, key: string): string {
  if (key === DECIMAL_KEY && text.includes(DECIMAL_KEY)) {
    return text;
  }
  return `0${text}${key}`.replace(/^0+(?=\d)/, '').slice(0, MAX_TEXT_LENGTH);
}

/** Returns thousandths, or throws a ValidationError. */
export function parseKeypadQuantity(text: string): number {
  return parseDecimal(text, QUANTITY_RULE, { decimal: DECIMAL_KEY, group: ' ' });
}

/** Returns an issue that further digits cannot resolve. "0." is incomplete, not invalid. */
export function findKeypadIssue(text: string): ValidationIssue | undefined {
  try {
    parseKeypadQuantity(text);
    return undefined;
  } catch (error) {
    return findIssue(error, 'numberTooLarge') ?? findIssue(error, 'tooManyDecimals');
  }
}
