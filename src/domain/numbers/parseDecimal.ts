import { ValidationError } from '../ValidationError';
import { assertInRange, type NumberRule } from './numberRules';
import type { NumberSeparators } from './separators';

type DecimalDigits = { integerDigits: string; fractionDigits: string };

// The code point of zero in the Arabic-Indic, Persian, Devanagari and Bengali scripts.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6];

// 1,234,567 or the Indian 12,34,567, with the same separator throughout.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Converts digits to ASCII, and every separator that can only group digits to a space. */
function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u061c\ufeff]/g, '')
    .replace(/[\u0660-\u09ef]/g, convertDigit)
    .replace(/[\s'’٬]+/g, ' ')
    .trim();
}

/** Decides whether the one `.` or `,` in text such as `1,250` groups thousands. */
function isGroupSeparator(text: string, decimals: number, separators: NumberSeparators): boolean {
  const separator = text.slice(-4, -3);
  if (separator === separators.decimal) {
    return false;
  }
  if (separator === separators.group && decimals < 3) {
    return true;
  }
  throw new ValidationError({
    code: 'ambiguousNumber',
    integerDigits: text.slice(0, -4),
    trailingDigits: text.slice(-3),
  });
}

function splitDigits(text: string, decimals: number, separators: NumberSeparators): DecimalDigits {
  if (GROUPED_INTEGER.test(text)) {
    if (!/^\d+[.,]\d+$/.test(text) || isGroupSeparator(text, decimals, separators)) {
      return { integerDigits: text.replace(/\D/g, ''), fractionDigits: '' };
    }
    if (decimals < 3) {
      // Dropping the trailing zero would read 2.200, possibly meant as 2200, as 2.20.
      throw new ValidationError({ code: 'tooManyDecimals', decimals });
    }
  }
  const [, integerText = text, separator = '', fractionDigits = ''] =
    /^(.*)([.,٫])(\d*)$/.exec(text) ?? [];
  const isValidInteger =
    /^\d*$/.test(integerText) ||
    (GROUPED_INTEGER.test(integerText) && !integerText.includes(separator));
  if (!isValidInteger || integerText + fractionDigits === '') {
    throw new ValidationError({ code: 'notANumber' });
  }
  return { integerDigits: integerText.replace(/\D/g, ''), fractionDigits };
}

/** Reads typed `text` as an integer scaled by `10^rule.decimals`, or throws a ValidationError. */
export function parseDecimal(text: string, rule: NumberRule, separators: NumberSeparators): number {
  const { decimals } = rule;
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') {
    throw new ValidationError({ code: 'required' });
  }
  if (/^[-−–] ?[\d.,]/.test(normalizedText)) {
    throw new ValidationError({ code: 'negativeNumber' });
  }
  const { integerDigits, fractionDigits } = splitDigits(normalizedText, decimals, separators);
  if (/[1-9]/.test(fractionDigits.slice(decimals))) {
    throw new ValidationError({ code: 'tooManyDecimals', decimals });
  }
  const scaledValue = Number(
    integerDigits + fractionDigits.padEnd(decimals, '0').slice(0, decimals),
  );
  assertInRange(scaledValue, rule);
  return scaledValue;
}

/** Removes `symbol` from either end of a pasted amount, unless it could be part of the number. */
export function removeCurrencySymbol(text: string, symbol: string): string {
  const amountText = text.trim();
  if (/^[\p{Nd}.,-]|\p{Nd}$/u.test(symbol)) {
    return amountText;
  }
  if (amountText.startsWith(symbol)) {
    // The period in "Rs.500" ends an abbreviation; the one in "$.50" is a decimal separator.
    const isAbbreviated = /\p{L}$/u.test(symbol) && amountText.startsWith(`${symbol}.`);
    return amountText.slice(symbol.length + (isAbbreviated ? 1 : 0));
  }
  return amountText.endsWith(symbol) ? amountText.slice(0, -symbol.length) : amountText;
}
