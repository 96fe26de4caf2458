import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { ADJUSTMENT_TEXTS } from './adjustmentTexts';
import { AbsenceTotals, AmountTotals } from './AdjustmentTotals';
import { KindSegments } from './KindSegments';
import { type AbsenceListItem, listAbsenceGroups } from '../../database/absences/listAbsenceGroups';
import { listAdjustments } from '../../database/adjustments/listAdjustments';
import type { DatabaseContext } from '../../database/transaction';
import { listWorkerNames } from '../../database/workers/listWorkerNames';
import { getDayDifference } from '../../domain/dates';
import type { MoneyAdjustment, Period } from '../../domain/records';
import type { NamedWorker } from '../../domain/workers/workerNames';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { ABSENCE_KIND_LABELS } from '../../i18n/labels';
import type { RouteProps } from '../../routes';
import { GroupedList } from '../../ui/list/GroupedList';
import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/states/EmptyState';
import { AbsenceRow } from '../shared/AbsenceRow';
import { AdjustmentRow } from '../shared/AdjustmentRow';
import { ENTRY_ICONS } from '../shared/entryIcons';
import { PeriodStepper } from '../shared/PeriodStepper';
import { QueryFallback } from '../shared/QueryFallback';
import { usePeriodQuery } from '../shared/usePeriodQuery';
import { useWorkerDirectory } from '../shared/useWorkerDirectory';
import { WorkerAvatar } from '../shared/WorkerAvatar';

type PeriodAdjustments = {
  adjustments: MoneyAdjustment[];
  absences: AbsenceListItem[];
  workers: NamedWorker[];
};

type ListItem = MoneyAdjustment | AbsenceListItem;

async function loadAdjustments(
  context: DatabaseContext,
  period: Period,
): Promise<PeriodAdjustments> {
  return {
    adjustments: await listAdjustments(context, period.id),
    absences: await listAbsenceGroups(context, period.id),
    workers: await listWorkerNames(context),
  };
}

export function AdjustmentsScreen({ navigation, route }: RouteProps<'Adjustments'>): ReactNode {
  const { t } = useLingui();
  const { formatDate, formatDateRange } = useFormatter();
  const query = usePeriodQuery(loadAdjustments);
  const { getWorker } = useWorkerDirectory(query.data?.workers);

  const title = t`Adjustments`;
  if (!query.data) {
    return <QueryFallback title={title} query={query} />;
  }

  function renderItem(item: ListItem): ReactNode {
    const worker = getWorker(item.workerId);
    const workerProps = { leading: <WorkerAvatar worker={worker} />, title: worker.label };
    return 'groupId' in item ? (
      <AbsenceRow
        {...workerProps}
        absence={item}
        subtitle={joinDetails(t(ABSENCE_KIND_LABELS[item.kind]), formatDateRange(item))}
      />
    ) : (
      <AdjustmentRow
        {...workerProps}
        adjustment={item}
        subtitle={formatDate(item.date, 'withWeekday')}
      />
    );
  }

  function compareAdjustments(first: MoneyAdjustment, second: MoneyAdjustment): number {
    return (
      getDayDifference(first.date, second.date) ||
      getWorker(first.workerId).sortIndex - getWorker(second.workerId).sortIndex
    );
  }

  const kind = route.params?.kind ?? 'bonus';
  const texts = ADJUSTMENT_TEXTS[kind];
  const { absences, position } = query.data;
  const adjustments = query.data.adjustments
    .filter((adjustment) => adjustment.kind === kind)
    .sort(compareAdjustments);
  const items: ListItem[] = kind === 'absence' ? absences : adjustments;
  const totals =
    kind === 'absence' ? (
      <AbsenceTotals absences={absences} />
    ) : (
      <AmountTotals kind={kind} adjustments={adjustments} />
    );
  const addAction = {
    label: t(texts.add),
    icon: Plus,
    onPress: () => navigation.navigate('AdjustmentForm', { kind, date: query.entryDate }),
  };
  return (
    <Screen title={title} layout="fixed" addAction={items.length > 0 ? addAction : undefined}>
      <KindSegments value={kind} onChange={(kind) => navigation.setParams({ kind })} />
      <PeriodStepper position={position} onSelectDate={query.selectDate} />
      <GroupedList
        key={`${position.period.id}:${kind}`}
        header={items.length > 0 && totals}
        sections={[{ key: kind, items }]}
        getKey={(item) => ('groupId' in item ? item.groupId : item.id)}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            {...ENTRY_ICONS[kind === 'absence' ? 'unexcused' : kind]}
            title={t(texts.emptyTitle)}
            message={t(texts.emptyMessage)}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
