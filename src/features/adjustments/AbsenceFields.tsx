import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import type { AdjustmentFormValues } from './useAdjustmentForm';
import type { EditableAbsenceGroup } from '../../database/absences/getAbsenceGroup';
import {
  ABSENCE_DAYS_RULE,
  type AbsenceDay,
  expandAbsence,
} from '../../domain/absences/expandAbsence';
import { listAbsenceRanges } from '../../domain/absences/listAbsenceRanges';
import { TENTHS_PER_DAY } from '../../domain/dates';
import { tryParse } from '../../domain/parsing';
import { ABSENCE_KINDS } from '../../domain/records';
import type { Formatter } from '../../i18n/createFormatter';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { ABSENCE_KIND_LABELS } from '../../i18n/labels';
import { Banner } from '../../ui/Banner';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { TextField } from '../../ui/form/TextField';
import { useNumberInput } from '../../ui/form/useNumberInput';
import type { ParsedForm } from '../../ui/form/useParsedForm';
import { useSettings } from '../shared/SettingsProvider';

type AbsenceFieldsProps = {
  form: ParsedForm<AdjustmentFormValues>;
  savedAbsence: EditableAbsenceGroup | null;
};

/** "Jan 29 · Feb 1 – 3 · Feb 4 (0.5 days)" */
function formatAbsenceDates(
  days: readonly AbsenceDay[],
  { formatDateRange, formatDays }: Formatter,
): string {
  const rangeTexts = listAbsenceRanges(days).map((range) =>
    range.dayTenths === TENTHS_PER_DAY
      ? formatDateRange(range)
      : `${formatDateRange(range)} (${formatDays(range.dayTenths)})`,
  );
  return joinDetails(...rangeTexts);
}

export function AbsenceFields({
  form: { fields, values },
  savedAbsence,
}: AbsenceFieldsProps): ReactNode {
  const { t } = useLingui();
  const formatter = useFormatter();
  const { parseNumber } = useNumberInput();
  const calendar = { daysOff: useSettings().daysOff, previousDays: savedAbsence?.days };
  const dayTenths = tryParse(() => parseNumber(values.days, ABSENCE_DAYS_RULE));
  const days =
    dayTenths === null ? [] : expandAbsence({ startDate: values.date, dayTenths }, calendar);
  const dates = formatAbsenceDates(days, formatter);
  const lockedDates = formatAbsenceDates(savedAbsence?.lockedDays ?? [], formatter);
  return (
    <>
      <ChoiceField
        field={fields.absenceKind}
        label={t`Kind of absence`}
        options={ABSENCE_KINDS.map((value) => ({ value, label: t(ABSENCE_KIND_LABELS[value]) }))}
        hint={
          values.absenceKind === 'sick'
            ? t`Not deducted from a monthly salary.`
            : t`Deducted from a monthly salary.`
        }
      />
      <TextField
        field={fields.days}
        label={t`Number of days`}
        inputMode="decimal"
        // Unlike a card below the field, a hint stays above the keyboard.
        hint={days.length > 0 ? t`Dates: ${dates}` : undefined}
      />
      {lockedDates !== '' && (
        <Banner
          tone="neutral"
          icon={Lock}
          message={t`Dates in a closed period stay as they are: ${lockedDates}`}
        />
      )}
    </>
  );
}
