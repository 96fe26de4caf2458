import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { addDays, type CalendarDate } from '../../domain/dates';
import { useFormatter } from '../../i18n/FormatterProvider';
import { Stepper } from '../../ui/Stepper';
import { useToday } from '../shared/TodayProvider';
import { useDatePicker } from '../shared/useDatePicker';

type DateStepperProps = { date: CalendarDate; onSelectDate: (date: CalendarDate) => void };

export function DateStepper({ date, onSelectDate }: DateStepperProps): ReactNode {
  const { t } = useLingui();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const { openPicker, picker } = useDatePicker({
    title: t`Date`,
    value: date,
    onSelect: onSelectDate,
  });
  return (
    <>
      <Stepper
        label={formatRelativeDate(date, today)}
        previous={{ label: t`Previous day`, onPress: () => onSelectDate(addDays(date, -1)) }}
        next={{ label: t`Next day`, onPress: () => onSelectDate(addDays(date, 1)) }}
        onPressLabel={openPicker}
      />
      {picker}
    </>
  );
}
