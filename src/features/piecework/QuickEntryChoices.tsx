import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FixedChoiceCard } from './FixedChoiceCard';
import { QuickEntryChips } from './QuickEntryChips';
import type { QuickEntryAction, QuickEntryMode, Selection } from './quickEntryState';
import { useIsCompact } from './useIsCompact';
import { WorkerGrid } from './WorkerGrid';
import { WorkTypeGrid } from './WorkTypeGrid';
import { WorkTypePicker } from './WorkTypePicker';
import type { Worker, WorkType } from '../../domain/records';
import { listSelectableWorkers } from '../../domain/workers/selectableWorkers';
import { SearchField } from '../../ui/SearchField';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { ClosedDateBanner } from '../shared/ClosedPeriodBanner';
import { useToday } from '../shared/TodayProvider';
import type { Labeled } from '../shared/useWorkerDirectory';
import { WorkerPicker } from '../shared/WorkerPicker';

type QuickEntryChoicesProps = {
  selection: Selection;
  workers: readonly Labeled<Worker>[];
  workTypes: readonly WorkType[];
  dispatch: (action: QuickEntryAction) => void;
  /** Null while the search is closed. */
  searchText: string | null;
  onSearchTextChange: (searchText: string | null) => void;
  /** The mode whose fixed choice is being picked; null while no picker is open. */
  pickerMode: QuickEntryMode | null;
  onPickerModeChange: (mode: QuickEntryMode | null) => void;
};

/** Everything above the keypad. Memoized, so that a typed digit does not render the grid. */
export const QuickEntryChoices = memo(function QuickEntryChoices({
  selection,
  workers,
  workTypes,
  dispatch,
  searchText,
  onSearchTextChange,
  pickerMode,
  onPickerModeChange,
}: QuickEntryChoicesProps): ReactNode {
  const { t } = useLingui();
  const today = useToday();
  const isCompact = useIsCompact();
  const activeWorkers = listSelectableWorkers(workers);
  const isWorkTypeFixed = selection.mode === 'fixedWorkType';
  const date = selection.date ?? today;

  function updateSelection(changes: Partial<Selection>): void {
    dispatch({ type: 'select', changes });
    onSearchTextChange(null);
    Keyboard.dismiss();
  }

  function switchMode(mode: QuickEntryMode): void {
    const fixedChoice = mode === 'fixedWorkType' ? selection.workType : selection.workerId;
    if (fixedChoice) {
      updateSelection({ ...selection, mode });
    } else {
      onPickerModeChange(mode);
    }
  }

  const card = (
    <FixedChoiceCard
      worker={isWorkTypeFixed ? undefined : workers.find(({ id }) => id === selection.workerId)}
      workType={selection.workType}
      date={date}
      onPress={() => onPickerModeChange(selection.mode)}
    />
  );
  const gridProps = {
    selection,
    date,
    searchText,
    header: searchText === null && (
      <>
        <QuickEntryChips
          leading={isCompact && card}
          date={date}
          mode={selection.mode}
          onDateChange={(date) => dispatch({ type: 'setDate', date: date === today ? null : date })}
          onModeChange={switchMode}
        />
        <ClosedDateBanner date={date} />
      </>
    ),
    onClearSearch: () => onSearchTextChange(''),
    onSelect: updateSelection,
  };
  return (
    <View style={styles.container}>
      {searchText === null && !isCompact && card}
      {searchText !== null && (
        <SearchField
          label={isWorkTypeFixed ? t`Name or worker number` : t`Search work types`}
          value={searchText}
          onChange={onSearchTextChange}
          autoFocus
        />
      )}
      {isWorkTypeFixed ? (
        <WorkerGrid {...gridProps} workers={activeWorkers} />
      ) : (
        <WorkTypeGrid key={selection.workerId} {...gridProps} />
      )}
      {pickerMode === 'fixedWorkType' && (
        <WorkTypePicker
          workTypes={workTypes}
          selectedId={selection.workType?.id}
          onSelect={(workType) => updateSelection({ mode: 'fixedWorkType', workType })}
          onClose={() => onPickerModeChange(null)}
        />
      )}
      {pickerMode === 'fixedWorker' && (
        <WorkerPicker
          title={t`Choose a worker`}
          workers={activeWorkers}
          selectedId={selection.workerId}
          onSelect={(workerId) => updateSelection({ mode: 'fixedWorker', workerId })}
          onClose={() => onPickerModeChange(null)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: 2 * MIN_TOUCH_SIZE, gap: SPACING.xs },
});
