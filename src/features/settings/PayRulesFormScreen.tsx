import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { PayRulesExample } from './PayRulesExample';
import { useSettingsForm } from './useSettingsForm';
import { countEarlierOpenPeriods, updatePayRules } from '../../database/settings/updatePayRules';
import { convertHundredthsToMinutes, convertMinutesToHundredths } from '../../domain/hours';
import { tryParse } from '../../domain/parsing';
import {
  OVERTIME_HOURS_RULE,
  OVERTIME_MULTIPLIER_RULE,
  WORKDAYS_PER_MONTH_RULE,
} from '../../domain/settings';
import { Banner } from '../../ui/Banner';
import { RowCard } from '../../ui/Card';
import { Columns } from '../../ui/Columns';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useNumberInput } from '../../ui/form/useNumberInput';
import { SwitchRow } from '../../ui/list/SwitchRow';
import { Screen } from '../../ui/screen/Screen';
import { QueryFallback } from '../shared/QueryFallback';
import { useSettings } from '../shared/SettingsProvider';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

export function PayRulesFormScreen(): ReactNode {
  const { t } = useLingui();
  const settings = useSettings();
  const { parseNumber, formatNumberInput } = useNumberInput();
  const query = useDatabaseQuery(countEarlierOpenPeriods);
  const saveRules = useDatabaseMutation(updatePayRules);
  const parsers = {
    overtimeAfterMinutes: (text: string) =>
      convertHundredthsToMinutes(parseNumber(text, OVERTIME_HOURS_RULE)),
    overtimeMultiplierHundredths: (text: string) => parseNumber(text, OVERTIME_MULTIPLIER_RULE),
    workdaysPerMonth: (text: string) => parseNumber(text, WORKDAYS_PER_MONTH_RULE),
  };
  const form = useSettingsForm({
    defaultValues: {
      overtimeAfterMinutes: formatNumberInput(
        convertMinutesToHundredths(settings.overtimeAfterMinutes),
        OVERTIME_HOURS_RULE,
      ),
      overtimeMultiplierHundredths: formatNumberInput(
        settings.overtimeMultiplierHundredths,
        OVERTIME_MULTIPLIER_RULE,
      ),
      workdaysPerMonth: String(settings.workdaysPerMonth),
      includeEarlierPeriods: false,
    },
    parsers,
    onSubmit: (rules) => saveRules(rules),
  });
  const title = t`Overtime and workdays`;
  const earlierCount = query.data;
  if (earlierCount === undefined) {
    return <QueryFallback title={title} isForm query={query} />;
  }

  const { fields, values } = form;
  const rules = tryParse(() => ({
    overtimeAfterMinutes: parsers.overtimeAfterMinutes(values.overtimeAfterMinutes),
    overtimeMultiplierHundredths: parsers.overtimeMultiplierHundredths(
      values.overtimeMultiplierHundredths,
    ),
    workdaysPerMonth: parsers.workdaysPerMonth(values.workdaysPerMonth),
  }));
  return (
    <Screen title={title} isForm footer={<SubmitButton form={form} label={t`Save`} />}>
      <Columns>
        <TextField
          field={fields.overtimeAfterMinutes}
          label={t`Overtime after`}
          hint={t`Hours in one day`}
          inputMode="decimal"
        />
        <TextField
          field={fields.overtimeMultiplierHundredths}
          label={t`Multiplier`}
          hint={t`For hourly workers`}
          prefix="×"
          inputMode="decimal"
        />
      </Columns>
      <TextField
        field={fields.workdaysPerMonth}
        label={t`Workdays per month`}
        hint={t`Sets what a day of leave or unexcused absence takes off a monthly salary.`}
        inputMode="numeric"
      />
      {earlierCount > 0 && (
        <RowCard>
          <SwitchRow
            title={t`Include earlier periods`}
            subtitle={t`${plural(earlierCount, { one: '# open period', other: '# open periods' })}`}
            value={values.includeEarlierPeriods}
            onChange={fields.includeEarlierPeriods.setValue}
          />
        </RowCard>
      )}
      <PayRulesExample rules={rules} />
      <Banner
        tone="neutral"
        icon={Info}
        message={
          values.includeEarlierPeriods
            ? t`Applies to all open and later periods. Closed periods never change.`
            : t`Applies to the current and later periods. Closed periods never change.`
        }
      />
    </Screen>
  );
}
