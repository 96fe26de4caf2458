import { useLingui } from '@lingui/react/macro';

import { useConfirm } from '../useConfirm';

/** Returns the function that asks whether unsaved input may be discarded. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useLingui();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t`Discard changes?`,
      message: t`What you entered has not been saved.`,
      confirmLabel: t`Discard`,
      cancelLabel: t`Keep editing`,
      isDestructive: true,
    });
}
