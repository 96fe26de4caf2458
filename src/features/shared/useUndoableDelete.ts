import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { useDatabaseMutation } from './useDatabaseMutation';
import { useFeedback } from './useFeedback';
import {
  deleteAbsenceGroup,
  restoreAbsenceGroup,
} from '../../database/absences/deleteAbsenceGroup';
import { deleteAdjustment, restoreAdjustment } from '../../database/adjustments/deleteAdjustment';
import { deletePieceEntry, restorePieceEntry } from '../../database/piecework/deletePieceEntry';
import { deleteShift, restoreShift } from '../../database/shifts/deleteShift';
import type { DatabaseContext } from '../../database/transaction';

export type Deletion<Input, Deleted> = {
  deleteRecord: (context: DatabaseContext, input: Input) => Promise<Deleted>;
  restoreRecord: (context: DatabaseContext, deleted: NoInfer<Deleted>) => Promise<unknown>;
  message: MessageDescriptor;
};

export const SHIFT_DELETION = {
  deleteRecord: deleteShift,
  restoreRecord: restoreShift,
  message: msg`Shift deleted`,
};
export const PIECE_ENTRY_DELETION = {
  deleteRecord: deletePieceEntry,
  restoreRecord: restorePieceEntry,
  message: msg`Entry deleted`,
};
export const ADJUSTMENT_DELETION = {
  deleteRecord: deleteAdjustment,
  restoreRecord: restoreAdjustment,
  message: msg`Entry deleted`,
};
export const ABSENCE_DELETION = {
  deleteRecord: deleteAbsenceGroup,
  restoreRecord: restoreAbsenceGroup,
  message: msg`Absence deleted`,
};

/** Returns the function that deletes a record and offers Undo, or shows why it cannot. */
export function useUndoableDelete<Input, Deleted>(
  deletion: Deletion<Input, Deleted>,
): (input: Input, onDeleted?: () => void) => void {
  const { t } = useLingui();
  const { runAction, showSuccess } = useFeedback();
  const deleteRecord = useDatabaseMutation(deletion.deleteRecord);
  const restoreRecord = useDatabaseMutation(deletion.restoreRecord);
  return (input, onDeleted) =>
    runAction(async () => {
      const deleted = await deleteRecord(input);
      showSuccess(t(deletion.message), () => restoreRecord(deleted));
      onDeleted?.();
    });
}
