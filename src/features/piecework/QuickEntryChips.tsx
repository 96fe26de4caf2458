import { useLingui } from '@lingui/react/macro';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';

import type { QuickEntryMode } from './quickEntryState';
import type { CalendarDate } from '../../domain/dates';
import { useFormatter } from '../../i18n/FormatterProvider';
import { useServices } from '../../services/ServicesContext';
import { Chip, ChipScroller } from '../../ui/Chip';

type QuickEntryChipsProps = {
  leading: ReactNode;
  date: CalendarDate;
  mode: QuickEntryMode;
  onDateChange: (date: CalendarDate) => void;
  onModeChange: (mode: QuickEntryMode) => void;
};

export function QuickEntryChips({
  leading,
  date,
  mode,
  onDateChange,
  onModeChange,
}: QuickEntryChipsProps): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormatter();
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ChipScroller>
        {leading}
        <Chip
          label={formatDate(date)}
          trailingIcon={Calendar}
          onPress={() => setIsPickerOpen(true)}
        />
        <Chip
          label={t`Whole crew`}
          isSelected={mode === 'crew'}
          onPress={() => onModeChange('crew')}
        />
        <Chip
          label={t`One worker`}
          isSelected={mode === 'worker'}
          onPress={() => onModeChange('worker')}
        />
      </ChipScroller>
      {isPickerOpen && (
        <DatePicker
          title={t`Date`}
          value={date}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(selectedDate) => {
            setIsPickerOpen(false);
            onDateChange(selectedDate);
          }}
        />
      )}
    </>
  );
}
