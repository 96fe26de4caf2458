import { useLingui } from '@lingui/react/macro';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';

import type { QuickEntryMode } from './quickEntryState';
import type { CalendarDate } from '../../domain/dates';
import { useFormatter } from '../../i18n/FormatterProvider';
import { Chip, ChipScroller } from '../../ui/Chip';
import { useDatePicker } from '../shared/useDatePicker';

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
  const { openPicker, picker } = useDatePicker({
    title: t`Date`,
    value: date,
    onSelect: onDateChange,
  });
  return (
    <>
      <ChipScroller>
        {leading}
        <Chip label={formatDate(date)} trailingIcon={Calendar} onPress={openPicker} />
        <Chip
          label={t`Whole crew`}
          isSelected={mode === 'fixedWorkType'}
          onPress={() => onModeChange('fixedWorkType')}
        />
        <Chip
          label={t`One worker`}
          isSelected={mode === 'fixedWorker'}
          onPress={() => onModeChange('fixedWorker')}
        />
      </ChipScroller>
      {picker}
    </>
  );
}
