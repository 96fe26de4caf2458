import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from './TextField';
import { useFormatter } from '../../i18n/FormatterProvider';

export function MoneyField(
  props: Omit<TextFieldProps, 'prefix' | 'suffix' | 'inputMode'>,
): ReactNode {
  const { currency, isCurrencyPrefix, formatAmount } = useFormatter();
  return (
    <TextField
      placeholder={formatAmount(0)}
      inputMode={currency.decimals === 0 ? 'numeric' : 'decimal'}
      {...(isCurrencyPrefix ? { prefix: currency.symbol } : { suffix: currency.symbol })}
      {...props}
    />
  );
}
