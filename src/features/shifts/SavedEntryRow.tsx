import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { ShiftBatchRow } from './shiftBatchDraft';
import type { CalendarDate } from '../../domain/dates';
import { sumBy } from '../../domain/money';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { ABSENCE_KIND_LABELS } from '../../i18n/labels';
import { ListRow } from '../../ui/list/ListRow';
import { ENTRY_ICONS } from '../shared/entryIcons';
import { ShiftChoiceSheet } from '../shared/ShiftChoiceSheet';
import { WorkerAvatar } from '../shared/WorkerAvatar';

type SavedEntryRowProps = Pick<ShiftBatchRow, 'worker'> & { date: CalendarDate };

/** A worker who already has an absence or shifts on `date`. */
export function SavedEntryRow({ worker, date }: SavedEntryRowProps): ReactNode {
  const { t } = useLingui();
  const { formatDate, formatHours, formatShiftTimes } = useFormatter();
  const { navigate } = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { absence, shifts } = worker;
  const workerProps = { leading: <WorkerAvatar worker={worker} />, title: worker.label };

  if (absence) {
    const { kind, groupId } = absence;
    const endDate = formatDate(absence.endDate);
    return (
      <ListRow
        {...workerProps}
        subtitle={absence.endDate > date ? t`Until ${endDate}` : t`Absent`}
        badge={{ label: t(ABSENCE_KIND_LABELS[kind]), tone: ENTRY_ICONS[kind].tone }}
        onPress={() => navigate('AdjustmentForm', { kind: 'absence', absenceGroupId: groupId })}
      />
    );
  }
  const hours = formatHours(sumBy(shifts, ({ workedMinutes }) => workedMinutes));
  return (
    <>
      <ListRow
        {...workerProps}
        subtitle={joinDetails(...shifts.map(formatShiftTimes), hours)}
        badge={{ label: t({ message: 'Logged', context: 'shift' }), tone: 'primary' }}
        onPress={() =>
          shifts.length > 1
            ? setIsSheetOpen(true)
            : navigate('ShiftForm', { shiftId: shifts[0]?.id })
        }
      />
      {isSheetOpen && (
        <ShiftChoiceSheet
          title={worker.label}
          shifts={shifts}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
