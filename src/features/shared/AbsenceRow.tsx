import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ABSENCE_DELETION } from './entryDeletions';
import { useUndoableDelete } from './useUndoableDelete';
import type { AbsenceListItem } from '../../database/absences/listAbsenceGroups';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { DeletableRow } from '../../ui/list/DeletableRow';
import type { ListRowProps } from '../../ui/list/ListRow';

type AbsenceRowProps = Pick<ListRowProps, 'leading' | 'title' | 'subtitle'> & {
  absence: AbsenceListItem;
};

/** Appends the reason to `subtitle`. The value counts only the days of the listed period. */
export function AbsenceRow({
  absence: { groupId, startDate, dayTenths, groupDayTenths, reason },
  subtitle,
  ...rowProps
}: AbsenceRowProps): ReactNode {
  const { t } = useLingui();
  const { formatDays } = useFormatter();
  const navigation = useNavigation();
  const deleteAbsence = useUndoableDelete(ABSENCE_DELETION);
  const totalDays = formatDays(groupDayTenths);
  return (
    <DeletableRow
      {...rowProps}
      subtitle={joinDetails(subtitle, reason)}
      value={formatDays(dayTenths)}
      valueCaption={groupDayTenths > dayTenths ? t`${totalDays} in total` : null}
      onPress={() =>
        navigation.navigate('AdjustmentForm', { kind: 'absence', absenceGroupId: groupId })
      }
      onDelete={() => deleteAbsence({ groupId, startDate })}
    />
  );
}
