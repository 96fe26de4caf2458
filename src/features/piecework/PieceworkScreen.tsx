import { useLingui } from '@lingui/react/macro';
import Calculator from 'lucide-react-native/icons/calculator';
import Tags from 'lucide-react-native/icons/tags';
import { type ReactNode, useMemo, useState } from 'react';

import {
  DEFAULT_ENTRY_LIMIT,
  listPieceEntries,
  type PieceEntryList,
  type PieceEntryListItem,
} from '../../database/piecework/listPieceEntries';
import { listPieceDayTotals, type PieceDayTotal } from '../../database/piecework/pieceTotals';
import type { DatabaseContext } from '../../database/transaction';
import { listWorkerNames } from '../../database/workers/listWorkerNames';
import { groupBy } from '../../domain/collections';
import type { Period } from '../../domain/records';
import type { NamedWorker } from '../../domain/workers/workerNames';
import type { Formatter } from '../../i18n/createFormatter';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import type { RouteProps } from '../../routes';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Columns';
import { GroupedList, type ListSection } from '../../ui/list/GroupedList';
import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/states/EmptyState';
import { useTextWidth } from '../../ui/useTextWidth';
import { ENTRY_ICONS } from '../shared/entryIcons';
import { PeriodStepper } from '../shared/PeriodStepper';
import { PieceEntryRow } from '../shared/PieceEntryRow';
import { QueryFallback } from '../shared/QueryFallback';
import { usePeriodQuery } from '../shared/usePeriodQuery';
import { useWorkerDirectory } from '../shared/useWorkerDirectory';
import { WorkerAvatar } from '../shared/WorkerAvatar';

// In a narrower row, the name and the arithmetic fit side by side only without the avatar.
const MIN_WIDTH_FOR_AVATARS = 360;

type Piecework = PieceEntryList & { dayTotals: PieceDayTotal[]; workers: NamedWorker[] };

async function loadPiecework(
  context: DatabaseContext,
  period: Period,
  limit: number,
): Promise<Piecework> {
  return {
    ...(await listPieceEntries(context, { periodId: period.id, limit })),
    dayTotals: await listPieceDayTotals(context, period.id),
    workers: await listWorkerNames(context),
  };
}

function createSections(
  { entries, dayTotals }: Piecework,
  { compareText, formatDate, formatMoney, formatQuantity }: Formatter,
): ListSection<PieceEntryListItem>[] {
  const entriesByDate = groupBy(entries, ({ date }) => date);
  return dayTotals.map(({ date, amount, workTypes }) => {
    const quantityTotals = workTypes.map(
      ({ workTypeName, quantityThousandths, unit }) =>
        `${workTypeName}: ${formatQuantity(quantityThousandths, unit)}`,
    );
    return {
      key: date,
      header: {
        title: formatDate(date, 'withLongWeekday'),
        value: formatMoney(amount),
        caption: joinDetails(...quantityTotals.sort(compareText)),
      },
      items: entriesByDate.get(date) ?? [],
    };
  });
}

export function PieceworkScreen({ navigation }: RouteProps<'Piecework'>): ReactNode {
  const { t } = useLingui();
  const formatter = useFormatter();
  const hasAvatars = useTextWidth() >= MIN_WIDTH_FOR_AVATARS;
  const [entryLimit, setEntryLimit] = useState(DEFAULT_ENTRY_LIMIT);
  const query = usePeriodQuery(loadPiecework, undefined, entryLimit);
  const { data, entryDate: date } = query;
  const { getWorker } = useWorkerDirectory(data?.workers);
  const sections = useMemo(() => (data ? createSections(data, formatter) : []), [data, formatter]);

  const title = t`Piecework`;
  if (!data) {
    return <QueryFallback title={title} query={query} />;
  }
  return (
    <Screen
      title={title}
      layout="fixed"
      addAction={{
        label: t`Add entry`,
        onPress: () => navigation.navigate('PieceEntryForm', { date }),
      }}
    >
      <PeriodStepper
        position={data.position}
        onSelectDate={(selectedDate) => {
          setEntryLimit(DEFAULT_ENTRY_LIMIT);
          query.selectDate(selectedDate);
        }}
      />
      <GroupedList
        key={data.position.period.id}
        header={
          <Columns>
            <Button
              label={t`Tally`}
              icon={Calculator}
              isCompact
              onPress={() => navigation.navigate('QuickPieceEntry', { date })}
            />
            <Button
              label={t`Work types`}
              icon={Tags}
              isCompact
              variant="secondary"
              onPress={() => navigation.navigate('WorkTypes')}
            />
          </Columns>
        }
        sections={sections}
        getKey={(entry) => entry.id}
        renderItem={(entry) => (
          <PieceEntryRow
            entry={entry}
            leading={hasAvatars && <WorkerAvatar worker={getWorker(entry.workerId)} />}
            title={getWorker(entry.workerId).label}
            subtitle={entry.workTypeName}
          />
        )}
        // Each read starts at the newest entry, so doubling keeps the total work linear.
        onEndReached={() => data.hasMore && setEntryLimit(2 * data.entries.length)}
        emptyState={
          <EmptyState
            {...ENTRY_ICONS.piecework}
            title={t`No piecework in this period`}
            message={t`Count the whole crew’s work in Tally, or add entries one by one.`}
          />
        }
      />
    </Screen>
  );
}
