import { useLingui } from '@lingui/react/macro';
import { useCallback, useRef, useState } from 'react';

import {
  type FailedSubmission,
  type QuickEntryAction,
  type QuickEntryState,
  reduceQuickEntry,
  type SavedSubmission,
  type Selection,
  type Submission,
} from './quickEntryState';
import { revertEntryChanges } from '../../database/entries/revertEntryChanges';
import { listReferenceQuantities } from '../../database/piecework/listReferenceQuantities';
import { savePieceEntry } from '../../database/piecework/savePieceEntry';
import { tryParse } from '../../domain/parsing';
import { isQuantityOutlier } from '../../domain/piecework/isQuantityOutlier';
import { parseKeypadQuantity } from '../../domain/piecework/keypadInput';
import { useServices } from '../../services/ServicesContext';
import { useConfirm } from '../../ui/useConfirm';
import { useDatabaseContext } from '../shared/StorageContext';
import { useToday } from '../shared/TodayProvider';
import { useConfirmedSave } from '../shared/useConfirmedSave';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useFeedback } from '../shared/useFeedback';

type SubmitResult = 'queued' | 'missingChoice' | 'invalidQuantity';

export type QuickEntry = {
  state: QuickEntryState;
  dispatch: (action: QuickEntryAction) => void;
  /** Queues the draft if it is complete, and frees the keypad for the next entry at once. */
  submitDraft: () => SubmitResult;
  retrySave: (failure: FailedSubmission) => void;
  undoSave: (saved: SavedSubmission) => void;
};

export function useQuickEntry(
  initialSelection: Selection,
  describeSubmission: (submission: Submission) => string,
): QuickEntry {
  const { t } = useLingui();
  const today = useToday();
  const context = useDatabaseContext();
  const { playHaptic } = useServices();
  const { runAction } = useFeedback();
  const confirm = useConfirm();
  const save = useDatabaseMutation(savePieceEntry);
  const revert = useDatabaseMutation(revertEntryChanges);
  const saveWithConfirmations = useConfirmedSave();
  const [state, setState] = useState<QuickEntryState>({
    draft: { selection: initialSelection, quantityText: '' },
    pendingCount: 0,
    failures: [],
    lastSaved: null,
  });
  // Handlers read the ref, since several presses can arrive before the next render.
  const stateRef = useRef(state);
  const queueRef = useRef(Promise.resolve());

  const dispatch = useCallback((action: QuickEntryAction) => {
    stateRef.current = reduceQuickEntry(stateRef.current, action);
    setState(stateRef.current);
  }, []);

  async function confirmQuantity(submission: Submission): Promise<boolean> {
    const { date, workType, quantityThousandths } = submission;
    const otherQuantities = await listReferenceQuantities(context, {
      date,
      workTypeId: workType.id,
    });
    return (
      !isQuantityOutlier(quantityThousandths, otherQuantities) ||
      confirm({
        title: describeSubmission(submission),
        message: t`This is far more than recent entries. Is that right?`,
        confirmLabel: t`Save anyway`,
      })
    );
  }

  async function saveSubmission(submission: Submission): Promise<void> {
    if (!(await confirmQuantity(submission))) {
      dispatch({ type: 'failSave', failure: { submission, error: null } });
      return;
    }
    const { workerId, workType, date, quantityThousandths } = submission;
    const { changes } = await saveWithConfirmations((confirmations) =>
      save({ workerId, workTypeId: workType.id, date, quantityThousandths, confirmations }),
    );
    playHaptic('success');
    dispatch({ type: 'completeSave', saved: changes && { submission, changes } });
  }

  function enqueueSave(submission: Submission): void {
    dispatch({ type: 'startSave', submission });
    queueRef.current = queueRef.current
      .then(() => saveSubmission(submission))
      .catch((error: unknown) => {
        playHaptic('error');
        dispatch({ type: 'failSave', failure: { submission, error } });
      });
  }

  return {
    state,
    dispatch,
    submitDraft() {
      const { draft } = stateRef.current;
      const { workerId, workType, date } = draft.selection;
      const quantityThousandths = tryParse(() => parseKeypadQuantity(draft.quantityText));
      if (workerId && workType && quantityThousandths) {
        enqueueSave({ draft, workerId, workType, date: date ?? today, quantityThousandths });
        return 'queued';
      }
      if (draft.quantityText !== '') {
        playHaptic('error');
      }
      return workerId && workType ? 'invalidQuantity' : 'missingChoice';
    },
    retrySave(failure) {
      if (stateRef.current.failures.includes(failure)) {
        enqueueSave(failure.submission);
      }
    },
    undoSave: (saved) =>
      runAction(async () => {
        await revert(saved.changes);
        playHaptic('success');
        dispatch({ type: 'completeUndo', saved });
      }),
  };
}
