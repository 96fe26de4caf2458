import { useLingui } from '@lingui/react/macro';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import type { NewWorkerDefaults } from '../../database/workers/getNewWorkerDefaults';
import type { CalendarDate } from '../../domain/dates';
import { suggestRateChangeDates } from '../../domain/workers/suggestRateChangeDates';
import type { WorkerProfile } from '../../domain/workers/workerProfile';
import { useFormatter } from '../../i18n/FormatterProvider';
import { useServices } from '../../services/ServicesContext';
import { Chip, ChipGroup } from '../../ui/Chip';
import { FieldLayout } from '../../ui/form/FieldLayout';
import { useFieldError } from '../../ui/form/useFieldError';
import type { FieldBinding } from '../../ui/form/useParsedForm';
import { useToday } from '../shared/TodayProvider';

type RateDateFieldProps = {
  field: FieldBinding<CalendarDate | null>;
  employment: Pick<WorkerProfile, 'startDate' | 'endDate'>;
  defaults: NewWorkerDefaults;
};

/** Starts with no date selected: a raise and a corrected typing mistake need different ones. */
export function RateDateField({ field, employment, defaults }: RateDateFieldProps): ReactNode {
  const { t } = useLingui();
  const { DatePicker } = useServices();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const { error, containerRef } = useFieldError(field);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t`New rate applies from`;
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
        <Chip
          label={t`Other date`}
          trailingIcon={Calendar}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
        />
      </ChipGroup>
      {isPickerOpen && (
        <DatePicker
          title={label}
          value={field.value ?? today}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            field.setValue(date);
          }}
        />
      )}
    </FieldLayout>
  );
}
