import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SHIFT_DELETION } from './entryDeletions';
import { useUndoableDelete } from './useUndoableDelete';
import type { ShiftWithOvertime } from '../../domain/shifts/shiftOvertime';
import { useFormatter } from '../../i18n/FormatterProvider';
import { DeletableRow } from '../../ui/list/DeletableRow';
import type { ListRowProps } from '../../ui/list/ListRow';

type ShiftRowProps = Pick<ListRowProps, 'leading' | 'title' | 'subtitle'> & {
  shift: ShiftWithOvertime;
};

export function ShiftRow({ shift, ...rowProps }: ShiftRowProps): ReactNode {
  const { t } = useLingui();
  const { formatHours } = useFormatter();
  const navigation = useNavigation();
  const deleteShift = useUndoableDelete(SHIFT_DELETION);
  const overtimeHours = formatHours(shift.overtimeMinutes);
  return (
    <DeletableRow
      {...rowProps}
      detail={shift.note}
      value={formatHours(shift.workedMinutes)}
      valueCaption={shift.overtimeMinutes > 0 ? t`${overtimeHours} overtime` : null}
      onPress={() => navigation.navigate('ShiftForm', { shiftId: shift.id })}
      onDelete={() => deleteShift(shift.id)}
    />
  );
}
