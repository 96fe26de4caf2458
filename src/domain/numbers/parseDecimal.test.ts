import * as fc from 'fast-check';

import { createTestFormatter } from '../../../test/support/createTestFormatter';
import { getIssue } from '../../../test/support/getIssue';
import { MAX_AMOUNT } from '../money';
import { LANGUAGES } from '../settings';
import { ValidationError } from '../ValidationError';
import { formatDecimalInput } from './formatDecimalInput';
import { parseDecimal, removeCurrencySymbol } from './parseDecimal';

const ENGLISH = { group: ',', decimal: '.' };
const GERMAN = { group: '.', decimal: ',' };
const FRENCH = { group: '\u202f', decimal: ',' };
const createRule = (decimals) => ({ decimals, minimum: 0, maximum: MAX_AMOUNT });

describe.each(LANGUAGES)('parseDecimal in %s', (language) => {
  const { separators, formatFixed } = createTestFormatter({ language });

  it.each([
    ...['12,5', '12.5', ' 12.50 ', '١٢٫٥', '१२.५', '１２．５'].map((text) => [text, 1250]),
    ...['2 200', '2\u00a0200', '2,200.00', '2.200,00', "2'200", '2200.'].map((text) => [
      text,
      220_000,
    ]),
    ['.5', 50],
    ['12,34,567.89', 123_456_789],
  ])('reads "%s" as %i minor units', (text, expected) => {
    expect(parseDecimal(text, createRule(2), separators)).toBe(expected);
  });

  it('returns the value that formatDecimalInput printed', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), fc.nat(3), (value, decimals) => {
        const text = formatDecimalInput(value, { decimals }, separators);
        expect(parseDecimal(text, createRule(decimals), separators)).toBe(value);
      }),
      { seed: 1 },
    );
  });

  it('returns the value that formatFixed printed with grouping', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), fc.nat(3), (value, decimals) => {
        expect(parseDecimal(formatFixed(value, decimals), createRule(decimals), separators)).toBe(
          value,
        );
      }),
      { seed: 1 },
    );
  });

  it('returns an integer or throws a ValidationError for arbitrary text', () => {
    const numberLikeText = fc.string({ unit: fc.constantFrom(...'0123456789.,٫ -e') });
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), numberLikeText),
        fc.nat(3),
        (text, decimals) => {
          try {
            return Number.isSafeInteger(parseDecimal(text, createRule(decimals), separators));
          } catch (error) {
            return error instanceof ValidationError;
          }
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('parseDecimal', () => {
  it.each([
    ['2,200', ENGLISH],
    ['2.200', GERMAN],
  ])("reads the language's own grouping in %s", (text, separators) => {
    expect(parseDecimal(text, createRule(2), separators)).toBe(220_000);
  });

  it.each([
    ['1.250', 1250],
    ['0,250', 250],
    ['1,2550', 1255],
  ])('reads "%s" in an English field with three decimals', (text, expected) => {
    expect(parseDecimal(text, createRule(3), ENGLISH)).toBe(expected);
  });

  it.each([
    ['1,250', 3, 'ambiguousNumber', ENGLISH],
    ['1.250', 3, 'ambiguousNumber', GERMAN],
    ['1.250', 2, 'ambiguousNumber', FRENCH],
    ['2.200', 2, 'tooManyDecimals', ENGLISH],
    ['12.3456', 2, 'tooManyDecimals', ENGLISH],
    ['12.5', 0, 'tooManyDecimals', ENGLISH],
    ['12 5', 2, 'notANumber', ENGLISH],
    ['1.2.3', 2, 'notANumber', ENGLISH],
    ['1e3', 2, 'notANumber', ENGLISH],
    ['.', 2, 'notANumber', ENGLISH],
    ['-5', 2, 'negativeNumber', ENGLISH],
    ['  ', 2, 'required', ENGLISH],
    ['10000000000.01', 2, 'numberTooLarge', ENGLISH],
  ])('rejects "%s" with %i decimals as %s', (text, decimals, code, separators) => {
    expect(getIssue(() => parseDecimal(text, createRule(decimals), separators))).toMatchObject({
      code,
    });
  });
});

describe('removeCurrencySymbol', () => {
  it.each([
    ['$12.50', '$', '12.50'],
    ['12,50€ ', '€', '12,50'],
    ['Rs.500', 'Rs', '500'],
    ['$.50', '$', '.50'],
    ['1$2', '$', '1$2'],
    ['120', '1', '120'],
  ])('turns "%s" with symbol %s into "%s"', (text, symbol, expected) => {
    expect(removeCurrencySymbol(text, symbol)).toBe(expected);
  });
});
