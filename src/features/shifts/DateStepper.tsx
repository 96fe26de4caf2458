import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { addDays, type CalendarDate } from '../../domain/dates';
import { useFormatter } from '../../i18n/FormatterProvider';
import { useServices } from '../../services/ServicesContext';
import { Stepper } from '../../ui/Stepper';
import { useToday } from '../shared/TodayProvider';

type DateStepperProps = { date: CalendarDate; onSelectDate: (date: CalendarDate) => void };

export function DateStepper({ date, onSelectDate }: DateStepperProps): ReactNode {
  const { t } = useLingui();
  const { DatePicker } = useServices();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Stepper
        label={formatRelativeDate(date, today)}
        previous={{ label: t`Previous day`, onPress: () => onSelectDate(addDays(date, -1)) }}
        next={{ label: t`Next day`, onPress: () => onSelectDate(addDays(date, 1)) }}
        onPressLabel={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title={t`Date`}
          value={date}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(selectedDate) => {
            setIsPickerOpen(false);
            onSelectDate(selectedDate);
          }}
        />
      )}
    </>
  );
}
