import type { Money } from '../../domain/money';
import type { PayType } from '../../domain/records';
import type { RateTerms } from '../../domain/workers/rateHistory';
import { useNumberInput } from '../../ui/form/useNumberInput';

export type RateValues = { payType: PayType; baseRate: string };

type RateInput = {
  getRateValues: (terms?: RateTerms) => RateValues;
  parseBaseRate: (text: string, values: Pick<RateValues, 'payType'>) => Money;
};

/** Converts between rate terms and the values of RateFields. */
export function useRateInput(): RateInput {
  const { parsePrice, formatMoneyInput } = useNumberInput();
  return {
    getRateValues: (terms) => ({
      payType: terms?.payType ?? 'hourly',
      baseRate: terms && terms.payType !== 'piece' ? formatMoneyInput(terms.baseRate) : '',
    }),
    parseBaseRate: (text, { payType }) => (payType === 'piece' ? 0 : parsePrice(text)),
  };
}
