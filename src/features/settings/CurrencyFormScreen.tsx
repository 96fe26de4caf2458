import { useLingui } from '@lingui/react/macro';
import Coins from 'lucide-react-native/icons/coins';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useSettingsForm } from './useSettingsForm';
import { canChangeCurrencyDecimals, updateCurrency } from '../../database/settings/updateCurrency';
import { CURRENCY_DECIMALS } from '../../domain/money';
import { tryParse } from '../../domain/parsing';
import { MAX_CURRENCY_SYMBOL_LENGTH } from '../../domain/settings';
import { parseRequiredText } from '../../domain/textRules';
import { describeIssue } from '../../i18n/errors/describeError';
import { useFormatter } from '../../i18n/FormatterProvider';
import { createNumberFormats } from '../../i18n/numberFormats';
import { Chip, ChipGroup } from '../../ui/Chip';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { ResultCard } from '../../ui/form/ResultCard';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { Screen } from '../../ui/screen/Screen';
import { QueryFallback } from '../shared/QueryFallback';
import { useSettings } from '../shared/SettingsProvider';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

const SUGGESTED_SYMBOLS = ['$', '€', '£', '₹', '₽', '₴'];
const EXAMPLE_MAJOR_UNITS = 1650;

function parseSymbol(text: string): string {
  return parseRequiredText(text, MAX_CURRENCY_SYMBOL_LENGTH);
}

export function CurrencyFormScreen(): ReactNode {
  const { t } = useLingui();
  const formatter = useFormatter();
  const query = useDatabaseQuery(canChangeCurrencyDecimals);
  const saveCurrency = useDatabaseMutation(updateCurrency);
  const form = useSettingsForm({
    defaultValues: useSettings().currency,
    parsers: { symbol: parseSymbol },
    issueFields: { priceLosesDecimals: 'decimals', priceTooLargeForDecimals: 'decimals' },
    onSubmit: (currency) => saveCurrency(currency),
  });
  const canChangeDecimals = query.data;
  if (canChangeDecimals === undefined) {
    return <QueryFallback title={t`Currency`} isForm query={query} />;
  }

  const { decimals } = form.values;
  const symbol = tryParse(() => parseSymbol(form.values.symbol));
  const example =
    symbol &&
    createNumberFormats(formatter.locale.tag, { symbol, decimals }).formatMoney(
      EXAMPLE_MAJOR_UNITS * 10 ** decimals,
    );
  return (
    <Screen title={t`Currency`} isForm footer={<SubmitButton form={form} label={t`Save`} />}>
      <TextField
        field={form.fields.symbol}
        label={t`Currency symbol`}
        hint={t`Only the symbol changes. Amounts are not converted.`}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChipGroup>
        {SUGGESTED_SYMBOLS.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={suggestion === symbol}
            onPress={() => form.fields.symbol.setValue(suggestion)}
          />
        ))}
      </ChipGroup>
      {canChangeDecimals ? (
        <ChoiceField
          field={form.fields.decimals}
          label={t`Decimal places`}
          hint={describeIssue({ code: 'currencyDecimalsLocked' }, formatter)}
          options={CURRENCY_DECIMALS.map((value) => ({ value, label: String(value) }))}
        />
      ) : (
        <ResultCard
          icon={Lock}
          title={t`Decimal places`}
          subtitle={t`Locked, because amounts have already been recorded and rounded this way.`}
          value={String(decimals)}
        />
      )}
      <ResultCard icon={Coins} tone="warning" title={t`Example`} value={example} />
    </Screen>
  );
}
