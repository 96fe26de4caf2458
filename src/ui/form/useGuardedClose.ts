import { useConfirmDiscard } from './useConfirmDiscard';
import type { FormStatus } from './useParsedForm';

/** Returns the function that closes a form's sheet, asking first if it has unsaved changes. */
export function useGuardedClose(form: FormStatus, onClose: () => void): () => Promise<void> {
  const confirmDiscard = useConfirmDiscard();
  return async () => {
    if (!form.isDirty || (await confirmDiscard())) {
      onClose();
    }
  };
}
