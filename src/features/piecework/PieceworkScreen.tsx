import { useLingui } from '@lingui/react/macro';
import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { type ReactNode, useMemo, useState } from 'react';

import { DateFilterChips } from './DateFilterChips';
import { loadPiecework, type Piecework, type PieceworkFilter } from './loadPiecework';
import { DEFAULT_ENTRY_LIMIT } from '../../database/piecework/listPieceEntries';
import { groupBy } from '../../domain/collections';
import type { NamedPieceEntry } from '../../domain/pay/payrollRecords';
import type { Formatter } from '../../i18n/createFormatter';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import type { RouteProps } from '../../routes';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Columns';
import { GroupedList, type ListSection } from '../../ui/list/GroupedList';
import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/states/EmptyState';
import { ENTRY_ICONS } from '../shared/entryIcons';
import { PeriodStepper } from '../shared/PeriodStepper';
import { PieceEntryRow } from '../shared/PieceEntryRow';
import { QueryFallback } from '../shared/QueryFallback';
import { usePeriodQuery } from '../shared/usePeriodQuery';
import { useWorkerDirectory } from '../shared/useWorkerDirectory';
import { WorkerAvatar } from '../shared/WorkerAvatar';

const DEFAULT_FILTER: PieceworkFilter = { date: null, limit: DEFAULT_ENTRY_LIMIT };

function createSections(
  { entries, dayTotals }: Piecework,
  { compareText, formatDate, formatMoney, formatQuantity }: Formatter,
): ListSection<NamedPieceEntry>[] {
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
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const query = usePeriodQuery(loadPiecework, undefined, filter);
  const { data, entryDate } = query;
  const { getWorker } = useWorkerDirectory(data?.workers);
  const sections = useMemo(() => (data ? createSections(data, formatter) : []), [data, formatter]);

  function openQuickEntry(): void {
    // A date filter would hide the entries that are about to be added.
    setFilter(DEFAULT_FILTER);
    navigation.navigate('QuickPieceEntry', { date: entryDate });
  }

  const title = t`Piecework`;
  if (!data) {
    return <QueryFallback title={title} query={query} />;
  }
  const dates = data.dayTotals.map(({ date }) => date);
  const addAction = {
    label: t`Add entry`,
    onPress: () => navigation.navigate('PieceEntryForm', { date: data.filterDate ?? entryDate }),
  };
  return (
    <Screen title={title} layout="fixed" addAction={addAction}>
      <PeriodStepper
        position={data.position}
        onSelectDate={(selectedDate) => {
          setFilter(DEFAULT_FILTER);
          query.selectDate(selectedDate);
        }}
      />
      <GroupedList
        key={data.position.period.id}
        header={
          <>
            <Columns>
              <Button label={t`Tally`} icon={Calculator} isCompact onPress={openQuickEntry} />
              <Button
                label={t`Work types`}
                icon={Tags}
                isCompact
                variant="secondary"
                onPress={() => navigation.navigate('WorkTypes')}
              />
            </Columns>
            {dates.length > 1 && (
              <DateFilterChips
                dates={dates}
                value={data.filterDate}
                onChange={(date) => setFilter({ ...DEFAULT_FILTER, date })}
              />
            )}
          </>
        }
        sections={sections}
        getKey={(entry) => entry.id}
        renderItem={(entry) => (
          <PieceEntryRow
            entry={entry}
            leading={<WorkerAvatar worker={getWorker(entry.workerId)} />}
            title={getWorker(entry.workerId).label}
            subtitle={entry.workTypeName}
          />
        )}
        // Each read starts at the newest entry, so doubling keeps the total work linear.
        onEndReached={() =>
          data.hasMore && setFilter({ ...filter, limit: 2 * data.entries.length })
        }
        emptyState={
          <EmptyState
            {...ENTRY_ICONS.piecework}
            title={t`No piecework in this period`}
            message={t`Count the whole crew’s work in Tally, or add entries one by one.`}
            action={{ ...addAction, icon: Plus }}
          />
        }
      />
    </Screen>
  );
}
