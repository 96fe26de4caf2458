import { useLingui } from '@lingui/react/macro';
import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Keypad } from './Keypad';
import { QuantityDisplay } from './QuantityDisplay';
import { QuickEntryButton } from './QuickEntryButton';
import { QuickEntryChoices } from './QuickEntryChoices';
import type { QuickEntryMode, Selection, Submission } from './quickEntryState';
import { QuickEntryStatus } from './QuickEntryStatus';
import { useQuickEntry } from './useQuickEntry';
import type { Worker, WorkType } from '../../domain/records';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { useConfirmDiscard } from '../../ui/form/useConfirmDiscard';
import { Screen } from '../../ui/screen/Screen';
import { useSetToast } from '../../ui/toast/ToastProvider';
import { useWorkerDirectory } from '../shared/useWorkerDirectory';

export type QuickPieceEntryData = {
  /** Archived workers too: one can be archived from a screen opened above this one. */
  workers: Worker[];
  workTypes: WorkType[];
  initialSelection: Selection;
};

export function QuickPieceEntry({
  title,
  workers,
  workTypes,
  initialSelection,
}: QuickPieceEntryData & { title: string }): ReactNode {
  const { t } = useLingui();
  const { formatQuantity } = useFormatter();
  const navigation = useNavigation();
  const setToast = useSetToast();
  const confirmDiscard = useConfirmDiscard();
  const { sortedWorkers, getWorker } = useWorkerDirectory(workers);
  const [searchText, setSearchText] = useState<string | null>(null);
  const [pickerMode, setPickerMode] = useState<QuickEntryMode | null>(null);
  const quickEntry = useQuickEntry(initialSelection, describeSubmission);
  const { state, dispatch } = quickEntry;
  const { selection, quantityText } = state.draft;
  const worker = selection.workerId ? getWorker(selection.workerId) : null;

  function describeSubmission({
    draft,
    workerId,
    workType,
    quantityThousandths,
  }: Submission): string {
    const quantity = formatQuantity(quantityThousandths, workType.unit);
    const workerName = getWorker(workerId).label;
    return joinDetails(
      t`${quantity} for ${workerName}`,
      draft.selection.mode === 'fixedWorker' && workType.name,
    );
  }

  function openMissingChoice(): void {
    if (selection.mode === 'fixedWorkType' && !selection.workType) {
      setPickerMode('fixedWorkType');
    } else {
      setSearchText('');
    }
  }

  // A toast left by the previous screen would cover the bottom row of keys.
  useFocusEffect(useCallback(() => setToast(null), [setToast]));

  const hasUnsavedInput = quantityText !== '' || state.pendingCount + state.failures.length > 0;
  usePreventRemove(hasUnsavedInput || searchText !== null, async ({ data }) => {
    if (searchText !== null) {
      setSearchText(null);
    } else if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <Screen
      title={title}
      isForm
      layout="fixed"
      headerAction={
        searchText === null
          ? { label: t`Search`, icon: Search, onPress: () => setSearchText('') }
          : undefined
      }
      footer={
        searchText === null && (
          <QuickEntryButton
            quickEntry={quickEntry}
            workerName={worker?.label}
            onMissingChoice={openMissingChoice}
          />
        )
      }
    >
      <View style={styles.content}>
        <QuickEntryChoices
          selection={selection}
          workers={sortedWorkers}
          workTypes={workTypes}
          dispatch={dispatch}
          searchText={searchText}
          onSearchTextChange={setSearchText}
          pickerMode={pickerMode}
          onPickerModeChange={setPickerMode}
        />
        {searchText === null && (
          <>
            <QuickEntryStatus quickEntry={quickEntry} describeSubmission={describeSubmission} />
            <QuantityDisplay quantityText={quantityText} workType={selection.workType} />
            <Keypad
              onAppend={(key) => dispatch({ type: 'appendKey', key })}
              onDelete={() => dispatch({ type: 'deleteKey' })}
            />
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
