import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ENTRY_ICONS } from './entryIcons';
import type { Shift } from '../../domain/records';
import { useFormatter } from '../../i18n/FormatterProvider';
import { RowCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';
import { Sheet } from '../../ui/sheet/Sheet';

export type ShiftChoice = { title: string; shifts: readonly Shift[] };

export function ShiftChoiceSheet({
  title,
  shifts,
  onClose,
}: ShiftChoice & { onClose: () => void }): ReactNode {
  const { formatHours, formatShiftTimes } = useFormatter();
  const navigation = useNavigation();
  return (
    <Sheet title={title} onClose={onClose}>
      <RowCard>
        {shifts.map((shift) => (
          <ListRow
            key={shift.id}
            leading={<IconTile {...ENTRY_ICONS.shift} />}
            title={formatShiftTimes(shift)}
            subtitle={shift.note}
            value={formatHours(shift.workedMinutes)}
            onPress={() => {
              onClose();
              navigation.navigate('ShiftForm', { shiftId: shift.id });
            }}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
