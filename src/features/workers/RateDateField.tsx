import { useLingui } from '@lingui/react/macro';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';

import type { NewWorkerDefaults } from '../../database/workers/getNewWorkerDefaults';
import type { CalendarDate } from '../../domain/dates';
import { suggestRateChangeDates } from '../../domain/workers/suggestRateChangeDates';
import type { WorkerProfile } from '../../domain/workers/workerProfile';
import { useFormatter } from '../../i18n/FormatterProvider';
import { Chip, ChipGroup } from '../../ui/Chip';
import { FieldLayout } from '../../ui/form/FieldLayout';
import { useFieldError } from '../../ui/form/useFieldError';
import type { FieldBinding } from '../../ui/form/useParsedForm';
import { useToday } from '../shared/TodayProvider';
import { useDatePicker } from '../shared/useDatePicker';

type RateDateFieldProps = {
  field: FieldBinding<CalendarDate | null>;
  employment: Pick<WorkerProfile, 'startDate' | 'endDate'>;
  defaults: NewWorkerDefaults;
};

/** Starts with no date selected: a raise and a corrected typing mistake need different ones. */
export function RateDateField({ field, employment, defaults }: RateDateFieldProps): ReactNode {
  const { t } = useLingui();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const { error, containerRef } = useFieldError(field);
  const label = t`New rate applies from`;
  const { openPicker, picker } = useDatePicker({
    title: label,
    value: field.value ?? today,
    onSelect: field.setValue,
  });
  const dates = new Set(suggestRateChangeDates(employment, defaults));
  if (field.value) {
    dates.add(field.value);
  }
  return (
    <FieldLayout
      ref={containerRef}
      label={label}
      hint={t`Earlier days keep their rate.`}
      error={error && t`Choose the first day of the new rate.`}
    >
      <ChipGroup>
        {[...dates].map((date) => (
          <Chip
            key={date}
            label={formatRelativeDate(date, today)}
            isSelected={date === field.value}
            onPress={() => field.setValue(date)}
          />
        ))}
        <Chip label={t`Other date`} trailingIcon={Calendar} onPress={openPicker} />
      </ChipGroup>
      {picker}
    </FieldLayout>
  );
}
