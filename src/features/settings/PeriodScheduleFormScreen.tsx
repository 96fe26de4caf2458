import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { PeriodSchedulePreview } from './PeriodSchedulePreview';
import { PERIOD_TYPE_LABELS } from './settingsLabels';
import { useSettingsForm } from './useSettingsForm';
import { changePeriodSchedule } from '../../database/periods/changePeriodSchedule';
import { tryParse } from '../../domain/parsing';
import { PERIOD_START_DAY_RULE, PERIOD_TYPES, type PeriodType } from '../../domain/settings';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useNumberInput } from '../../ui/form/useNumberInput';
import { Screen } from '../../ui/screen/Screen';
import { DateField } from '../shared/DateField';
import { useSettings } from '../shared/SettingsProvider';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';

function usesAnchorDate(periodType: PeriodType): boolean {
  return periodType === 'weekly' || periodType === 'biweekly';
}

export function PeriodScheduleFormScreen(): ReactNode {
  const { t } = useLingui();
  const settings = useSettings();
  const { parseNumber } = useNumberInput();
  const saveSchedule = useDatabaseMutation(changePeriodSchedule);

  // A hidden start day keeps its stored value, so invalid text in it cannot block Save.
  function parseStartDay(text: string, { periodType }: { periodType: PeriodType }): number {
    return usesAnchorDate(periodType)
      ? settings.periodStartDay
      : parseNumber(text, PERIOD_START_DAY_RULE);
  }

  const form = useSettingsForm({
    defaultValues: {
      periodType: settings.periodType,
      periodStartDay: String(settings.periodStartDay),
      periodAnchorDate: settings.periodAnchorDate,
    },
    parsers: { periodStartDay: parseStartDay },
    onSubmit: (schedule) => saveSchedule(schedule),
  });
  const { fields, values } = form;
  const periodStartDay = tryParse(() => parseStartDay(values.periodStartDay, values));
  const { minimum, maximum } = PERIOD_START_DAY_RULE;

  return (
    <Screen title={t`Pay period`} isForm footer={<SubmitButton form={form} label={t`Save`} />}>
      <ChoiceField
        field={fields.periodType}
        label={t`How often you pay`}
        options={PERIOD_TYPES.map((value) => ({ value, label: t(PERIOD_TYPE_LABELS[value]) }))}
      />
      {usesAnchorDate(values.periodType) ? (
        <DateField
          field={fields.periodAnchorDate}
          label={t`First day of a period`}
          hint={t`Earlier and later periods are counted from this date.`}
        />
      ) : (
        <TextField
          field={fields.periodStartDay}
          label={t`Start day`}
          hint={t`The day of the month, from ${minimum} to ${maximum}.`}
          inputMode="numeric"
        />
      )}
      {periodStartDay !== null && (
        <PeriodSchedulePreview schedule={{ ...values, periodStartDay }} />
      )}
    </Screen>
  );
}
