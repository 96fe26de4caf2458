import type { Money } from '../../domain/money';
import { formatDecimalInput } from '../../domain/numbers/formatDecimalInput';
import { getAmountRule, getPriceRule, type NumberRule } from '../../domain/numbers/numberRules';
import { parseDecimal, removeCurrencySymbol } from '../../domain/numbers/parseDecimal';
import { useFormatter } from '../../i18n/FormatterProvider';

type NumberInput = {
  parseNumber: (text: string, rule: NumberRule) => number;
  /** Money above zero. */
  parseAmount: (text: string) => Money;
  /** Money that may be zero. */
  parsePrice: (text: string) => Money;
  formatNumberInput: (scaledValue: number, rule: NumberRule) => string;
  formatMoneyInput: (amount: Money) => string;
};

/** Converts between a field's text and its scaled integer, in the current locale and currency. */
export function useNumberInput(): NumberInput {
  const { separators, currency } = useFormatter();
  const { decimals, symbol } = currency;
  const parseMoney = (text: string, rule: NumberRule): Money =>
    parseDecimal(removeCurrencySymbol(text, symbol), rule, separators);
  return {
    parseNumber: (text, rule) => parseDecimal(text, rule, separators),
    parseAmount: (text) => parseMoney(text, getAmountRule(currency)),
    parsePrice: (text) => parseMoney(text, getPriceRule(currency)),
    formatNumberInput: (scaledValue, rule) => formatDecimalInput(scaledValue, rule, separators),
    formatMoneyInput: (amount) =>
      formatDecimalInput(amount, { decimals, minimumDecimals: decimals }, separators),
  };
}
