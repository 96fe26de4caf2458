import fc from 'fast-check';

import { CURRENCY_DECIMALS, MAX_AMOUNT } from '../../src/domain/money';
import { getPriceRule } from '../../src/domain/numbers/numberRules';
import { parseDecimal, removeCurrencySymbol } from '../../src/domain/numbers/parseDecimal';
import { LANGUAGES } from '../../src/domain/settings';
import { createNumberFormats } from '../../src/i18n/numberFormats';

// These regions use other separators or another grouping than their language does.
const REGIONAL_TAGS = ['en-IN', 'en-ZA', 'es-MX', 'pt-PT', 'fr-CH', 'de-AT', 'de-CH'];

const currencyArbitrary = fc.record({
  symbol: fc.constantFrom('$', '€', 'R$', 'Rs', 'kr.', 'грн'),
  decimals: fc.constantFrom(...CURRENCY_DECIMALS),
});
const amountArbitrary = fc.oneof(fc.nat(999_999), fc.integer({ min: 0, max: MAX_AMOUNT }));

it.each([...LANGUAGES, ...REGIONAL_TAGS])(
  'reads back any amount as it is displayed in %s',
  (tag) => {
    const property = fc.property(currencyArbitrary, amountArbitrary, (currency, amount) => {
      const { formatMoney, separators } = createNumberFormats(tag, currency);
      const text = removeCurrencySymbol(formatMoney(amount), currency.symbol);

      expect(parseDecimal(text, getPriceRule(currency), separators)).toBe(amount);
    });
    fc.assert(property, { seed: 1 });
  },
);
