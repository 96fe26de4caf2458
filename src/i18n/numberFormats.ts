import type { Currency, Money } from '../domain/money';
import type { NumberSeparators } from '../domain/numbers/separators';

export type NumberFormats = {
  separators: NumberSeparators;
  isCurrencyPrefix: boolean;
  /** `scaledValue / 10^decimals` with all of its decimals: "1,234.50". */
  formatFixed: (scaledValue: number, decimals: number) => string;
  /** `scaledValue / 10^decimals` without trailing zeros: "1,234.5". */
  formatDecimal: (scaledValue: number, decimals: number) => string;
  /** "1,650.00" */
  formatAmount: (amount: Money) => string;
  /** "$1,650.00", "−60,00 €" */
  formatMoney: (amount: Money) => string;
};

const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00a0';

export function createNumberFormats(localeTag: string, currency: Currency): NumberFormats {
  // Constructing an Intl.NumberFormat costs far more than using one.
  const formats = new Map<string, Intl.NumberFormat>();

  function formatScaled(scaledValue: number, decimals: number, minimumDecimals: number): string {
    const key = `${minimumDecimals}-${decimals}`;
    const format =
      formats.get(key) ??
      new Intl.NumberFormat(localeTag, {
        minimumFractionDigits: minimumDecimals,
        maximumFractionDigits: decimals,
      });
    formats.set(key, format);
    return (
      (scaledValue < 0 ? MINUS_SIGN : '') + format.format(Math.abs(scaledValue) / 10 ** decimals)
    );
  }

  // Hermes has no NumberFormat.formatToParts on iOS, so the conventions are read from samples.
  const sampleSeparators = formatScaled(12_345_675, 1, 1).replace(/\d/g, '');
  const currencySample = new Intl.NumberFormat(localeTag, {
    style: 'currency',
    currency: 'EUR',
    currencyDisplay: 'narrowSymbol',
  }).format(1);
  const isCurrencyPrefix = !/^\d/.test(currencySample);
  const isSymbolAttached = /€\d|\d€/.test(currencySample) && !/[\p{L}.]$/u.test(currency.symbol);
  const symbolSpace = isSymbolAttached ? '' : NO_BREAK_SPACE;

  const formatAmount = (amount: Money): string =>
    formatScaled(amount, currency.decimals, currency.decimals);

  return {
    separators: { group: sampleSeparators.slice(0, 1), decimal: sampleSeparators.slice(-1) },
    isCurrencyPrefix,
    formatFixed: (scaledValue, decimals) => formatScaled(scaledValue, decimals, decimals),
    formatDecimal: (scaledValue, decimals) => formatScaled(scaledValue, decimals, 0),
    formatAmount,
    formatMoney(amount) {
      const sign = amount < 0 ? MINUS_SIGN : '';
      const digits = formatAmount(Math.abs(amount));
      return isCurrencyPrefix
        ? `${sign}${currency.symbol}${symbolSpace}${digits}`
        : `${sign}${digits}${symbolSpace}${currency.symbol}`;
    },
  };
}
