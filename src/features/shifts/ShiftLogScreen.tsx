import { useLingui } from '@lingui/react/macro';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactNode, useMemo } from 'react';

import { listShifts } from '../../database/shifts/listShifts';
import type { DatabaseContext } from '../../database/transaction';
import { listWorkerNames } from '../../database/workers/listWorkerNames';
import { groupBy } from '../../domain/collections';
import { sumBy } from '../../domain/money';
import type { Period } from '../../domain/records';
import type { ShiftWithOvertime } from '../../domain/shifts/shiftOvertime';
import type { NamedWorker } from '../../domain/workers/workerNames';
import { useFormatter } from '../../i18n/FormatterProvider';
import type { RouteProps } from '../../routes';
import { GroupedList } from '../../ui/list/GroupedList';
import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/states/EmptyState';
import { ENTRY_ICONS } from '../shared/entryIcons';
import { PeriodStepper } from '../shared/PeriodStepper';
import { QueryFallback } from '../shared/QueryFallback';
import { ShiftRow } from '../shared/ShiftRow';
import { usePeriodQuery } from '../shared/usePeriodQuery';
import { useWorkerDirectory } from '../shared/useWorkerDirectory';
import { WorkerAvatar } from '../shared/WorkerAvatar';

type ShiftLog = { shifts: ShiftWithOvertime[]; workers: NamedWorker[] };

async function loadShiftLog(context: DatabaseContext, period: Period): Promise<ShiftLog> {
  return { shifts: await listShifts(context, period.id), workers: await listWorkerNames(context) };
}

export function ShiftLogScreen({ navigation }: RouteProps<'ShiftLog'>): ReactNode {
  const { t } = useLingui();
  const { formatDate, formatHours, formatShiftTimes } = useFormatter();
  const query = usePeriodQuery(loadShiftLog);
  const { getWorker } = useWorkerDirectory(query.data?.workers);
  const shifts = query.data?.shifts;

  const sections = useMemo(
    () =>
      [...groupBy(shifts ?? [], (shift) => shift.date)].map(([date, dateShifts]) => ({
        key: date,
        header: {
          title: formatDate(date, 'withLongWeekday'),
          value: formatHours(sumBy(dateShifts, (shift) => shift.workedMinutes)),
        },
        items: dateShifts.sort(
          (first, second) =>
            getWorker(first.workerId).sortIndex - getWorker(second.workerId).sortIndex,
        ),
      })),
    [shifts, formatDate, formatHours, getWorker],
  );

  const title = t`Shift log`;
  if (!query.data) {
    return <QueryFallback title={title} query={query} />;
  }

  const date = query.entryDate;
  const batchAction = {
    label: t`Log the day`,
    icon: CheckCheck,
    onPress: () => navigation.navigate('BatchShiftEntry', { date }),
  };
  return (
    <Screen
      title={title}
      layout="fixed"
      headerAction={batchAction}
      addAction={{ label: t`Add shift`, onPress: () => navigation.navigate('ShiftForm', { date }) }}
    >
      <PeriodStepper position={query.data.position} onSelectDate={query.selectDate} />
      <GroupedList
        key={query.data.position.period.id}
        sections={sections}
        getKey={(shift) => shift.id}
        renderItem={(shift) => (
          <ShiftRow
            shift={shift}
            leading={<WorkerAvatar worker={getWorker(shift.workerId)} />}
            title={getWorker(shift.workerId).label}
            subtitle={formatShiftTimes(shift)}
          />
        )}
        emptyState={
          <EmptyState
            {...ENTRY_ICONS.shift}
            title={t`No shifts in this period`}
            message={t`Log the whole crew’s day at once, or add shifts one by one.`}
            action={batchAction}
          />
        }
      />
    </Screen>
  );
}
