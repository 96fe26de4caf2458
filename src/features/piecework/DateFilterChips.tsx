import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import type { CalendarDate } from '../../domain/dates';
import { useFormatter } from '../../i18n/FormatterProvider';
import { Chip, ChipScroller } from '../../ui/Chip';

type DateFilterChipsProps = {
  dates: readonly CalendarDate[];
  /** Null selects all dates. */
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
};

export function DateFilterChips({ dates, value, onChange }: DateFilterChipsProps): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormatter();
  return (
    <ChipScroller>
      <Chip label={t`All`} isSelected={value === null} onPress={() => onChange(null)} />
      {dates.map((date) => (
        <Chip
          key={date}
          label={formatDate(date)}
          isSelected={date === value}
          onPress={() => onChange(date)}
        />
      ))}
    </ChipScroller>
  );
}
