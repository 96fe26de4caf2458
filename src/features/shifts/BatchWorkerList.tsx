import { useLingui } from '@lingui/react/macro';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, type ReactNode, useState } from 'react';

import { BatchWorkerRow } from './BatchWorkerRow';
import { BatchWorkerSheet } from './BatchWorkerSheet';
import { CrewTimeFields } from './CrewTimeFields';
import { SavedEntryRow } from './SavedEntryRow';
import { hasSavedEntry } from './shiftBatchDraft';
import type { ShiftBatchForm } from './useShiftBatchForm';
import { getRequired, groupBy } from '../../domain/collections';
import { type CalendarDate, getDayDifference } from '../../domain/dates';
import { searchWorkers } from '../../domain/workers/workerNames';
import { useFormatter } from '../../i18n/FormatterProvider';
import { GroupedList } from '../../ui/list/GroupedList';
import { EmptyState } from '../../ui/states/EmptyState';
import { NoMatchState } from '../../ui/states/NoMatchState';
import type { Action } from '../../ui/TextButton';
import { NoWorkersState } from '../shared/NoWorkersState';
import { useToday } from '../shared/TodayProvider';

const DAYS_PER_WEEK = 7;

type BatchWorkerListProps = { form: ShiftBatchForm; previousDate: CalendarDate | null };

export function BatchWorkerList({ form, previousDate }: BatchWorkerListProps): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [openWorkerId, setOpenWorkerId] = useState<string | null>(null);
  const { rows, date, searchText, conflicts, editWorkers } = form;

  const rowsByWorker = new Map(rows.map((row) => [row.worker.id, row]));
  const conflictsByWorker = groupBy(conflicts, ({ workerId }) => workerId);
  const openRow = openWorkerId === null ? undefined : rowsByWorker.get(openWorkerId);
  const isSearching = searchText.trim() !== '';
  const workers = rows.map(({ worker }) => worker);
  const listedRows = searchWorkers(workers, searchText).map(({ id }) =>
    getRequired(rowsByWorker, id),
  );

  function getTitle(): string {
    const isPreviousCrew = rows.every(
      ({ worker, choice }) =>
        hasSavedEntry(worker) || worker.wasInPreviousCrew === (choice === 'shift'),
    );
    if (previousDate === null || !isPreviousCrew || form.shifts.length === 0) {
      return t`Who worked?`;
    }
    const isRecent = getDayDifference(previousDate, date) < DAYS_PER_WEEK;
    const day = formatDate(previousDate, isRecent ? 'longWeekday' : 'short');
    return t`Same crew as ${day}`;
  }

  function getSelectAllAction(): Action | undefined {
    const selectableRows = listedRows.filter(({ worker }) => !hasSavedEntry(worker));
    if (selectableRows.length < 2) {
      return undefined;
    }
    // A worker who was just marked absent stays absent.
    const listWorkerIds = (choice: 'shift' | 'none'): string[] =>
      selectableRows.filter((row) => row.choice === choice).map(({ worker }) => worker.id);
    const unselectedIds = listWorkerIds('none');
    return unselectedIds.length > 0
      ? { label: t`Select all`, onPress: () => editWorkers(unselectedIds, { choice: 'shift' }) }
      : {
          label: t`Select none`,
          onPress: () => editWorkers(listWorkerIds('shift'), { choice: 'none' }),
        };
  }

  function renderEmptyState(): ReactElement {
    if (isSearching) {
      return <NoMatchState query={searchText} onClear={() => form.setSearchText('')} />;
    }
    return date === today ? (
      <NoWorkersState />
    ) : (
      <EmptyState
        icon={Users}
        title={t`No workers on this date`}
        message={t`Workers appear here from their start date.`}
        action={{ label: t`Go to today`, onPress: () => form.selectDate(today) }}
      />
    );
  }

  const header = { title: getTitle(), action: getSelectAllAction() };
  return (
    <>
      <GroupedList
        header={rows.length > 0 && !isSearching && <CrewTimeFields form={form} />}
        sections={[{ key: 'workers', header, items: listedRows }]}
        getKey={({ worker }) => worker.id}
        scrollTargetKey={form.formError === null ? undefined : conflicts[0]?.workerId}
        renderItem={(row) =>
          hasSavedEntry(row.worker) ? (
            <SavedEntryRow worker={row.worker} date={date} />
          ) : (
            <BatchWorkerRow
              {...row}
              issue={conflictsByWorker.get(row.worker.id)?.[0]?.issue}
              onEdit={editWorkers}
              onOpen={setOpenWorkerId}
            />
          )
        }
        emptyState={renderEmptyState()}
      />
      {openRow && (
        <BatchWorkerSheet
          row={openRow}
          crewTimes={form.crewTimes}
          onEdit={(edit) => editWorkers([openRow.worker.id], edit)}
          onClose={() => setOpenWorkerId(null)}
        />
      )}
    </>
  );
}
