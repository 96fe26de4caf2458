import type { MessageDescriptor } from '@lingui/core';
import { useLingui } from '@lingui/react/macro';

import { useDatabaseMutation } from './useDatabaseMutation';
import { useFeedback } from './useFeedback';
import type { DatabaseContext } from '../../database/transaction';

type Deletion<Input, Deleted> = {
  deleteRecord: (context: DatabaseContext, input: Input) => Promise<Deleted>;
  restoreRecord: (context: DatabaseContext, deleted: NoInfer<Deleted>) => Promise<unknown>;
  message: MessageDescriptor;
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
