import { useLingui } from '@lingui/react/macro';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import {
  applyWorkerEdit,
  buildShiftBatch,
  type ShiftBatch,
  type ShiftBatchDraft,
  type WorkerEdit,
} from './shiftBatchDraft';
import { revertEntryChanges } from '../../database/entries/revertEntryChanges';
import {
  getShiftBatchDefaults,
  type ShiftBatchDefaults,
} from '../../database/shifts/getShiftBatchDefaults';
import { saveShiftBatch } from '../../database/shifts/saveShiftBatch';
import type { CalendarDate } from '../../domain/dates';
import type { WorkerConflict } from '../../domain/issues/entryIssue';
import type { ShiftTimes } from '../../domain/records';
import { DEFAULT_SHIFT_TIMES } from '../../domain/shifts/shiftLength';
import { findIssue } from '../../domain/ValidationError';
import type { FormStatus } from '../../ui/form/useParsedForm';
import { useScreenForm } from '../../ui/form/useScreenForm';
import { useConfirmedSave } from '../shared/useConfirmedSave';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { type DatabaseQuery, useDatabaseQuery } from '../shared/useDatabaseQuery';
import { useFeedback } from '../shared/useFeedback';
import { useWorkerDirectory } from '../shared/useWorkerDirectory';

export type ShiftBatchForm = FormStatus &
  ShiftBatch & {
    query: DatabaseQuery<ShiftBatchDefaults>;
    date: CalendarDate;
    searchText: string;
    /** From the last rejected save, without the workers that were edited since. */
    conflicts: readonly WorkerConflict[];
    selectDate: (date: CalendarDate) => void;
    setSearchText: (text: string) => void;
    setCrewTimes: (times: ShiftTimes) => void;
    /** Has a stable identity, so that memoized rows skip rendering. */
    editWorkers: (workerIds: readonly string[], edit: WorkerEdit) => void;
  };

const EMPTY_DRAFT: ShiftBatchDraft = { crewTimes: null, workerEdits: {} };

export function useShiftBatchForm(initialDate: CalendarDate): ShiftBatchForm {
  const { t } = useLingui();
  const { showSuccess } = useFeedback();
  const save = useDatabaseMutation(saveShiftBatch);
  const revertChanges = useDatabaseMutation(revertEntryChanges);
  const saveWithConfirmations = useConfirmedSave();
  // Not a form value: leaving after only viewing another date must not ask to discard.
  const [date, setDate] = useState(initialDate);
  const [searchText, setSearchText] = useState('');
  const [conflicts, setConflicts] = useState<readonly WorkerConflict[]>([]);
  const query = useDatabaseQuery(getShiftBatchDefaults, date);
  const { sortedWorkers } = useWorkerDirectory(query.data?.workers);

  const { fields, values, close, ...status } = useScreenForm({
    defaultValues: { draft: EMPTY_DRAFT },
    parsers: {},
    onSubmit: saveBatch,
  });
  const commonTimes = query.data?.commonTimes ?? DEFAULT_SHIFT_TIMES;
  const batch = buildShiftBatch(sortedWorkers, commonTimes, values.draft);

  async function saveBatch(): Promise<void> {
    const { shifts, absences } = batch;
    setConflicts([]);
    try {
      const changes = await saveWithConfirmations((confirmations) =>
        save({ date, shifts, absences, confirmations }),
      );
      showSuccess(t`Day saved`, () => revertChanges(changes));
      close();
    } catch (error) {
      setConflicts(findIssue(error, 'workerConflicts')?.conflicts ?? []);
      // The search could hide a conflicting row.
      setSearchText('');
      throw error;
    }
  }

  const draftFieldRef = useRef(fields.draft);
  useLayoutEffect(() => {
    draftFieldRef.current = fields.draft;
  });
  const editWorkers = useCallback((workerIds: readonly string[], edit: WorkerEdit) => {
    const { value, setValue } = draftFieldRef.current;
    setValue(applyWorkerEdit(value, workerIds, edit));
    setConflicts((conflicts) => conflicts.filter(({ workerId }) => !workerIds.includes(workerId)));
  }, []);

  function setDraftAndClearErrors(draft: ShiftBatchDraft): void {
    fields.draft.setValue(draft);
    setConflicts([]);
  }

  return {
    ...status,
    ...batch,
    query,
    date,
    searchText,
    conflicts,
    setSearchText,
    editWorkers,
    setCrewTimes: (crewTimes) => setDraftAndClearErrors({ ...values.draft, crewTimes }),
    selectDate(nextDate) {
      setDate(nextDate);
      setDraftAndClearErrors(values.draft);
    },
  };
}
