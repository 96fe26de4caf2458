import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useSetToast } from '../../ui/toast/ToastProvider';

type UnlockPromptOptions = { isLocked: boolean; onUnlock: () => void };

export type UnlockPrompt = { isPending: boolean; hasFailed: boolean; requestUnlock: () => void };

/** Prompts each time `isLocked` becomes true, and on each call of `requestUnlock`. */
export function useUnlockPrompt({ isLocked, onUnlock }: UnlockPromptOptions): UnlockPrompt {
  const { t } = useLingui();
  const { authentication } = useServices();
  const setToast = useSetToast();
  const {
    mutate: requestUnlock,
    data: lastResult,
    isError,
    isPending,
  } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: () =>
      authentication.authenticate({
        promptMessage: t`Unlock Payroll Tracking`,
        cancelLabel: t`Cancel`,
      }),
    onSuccess(result) {
      if (result === 'noPasscode') {
        setToast({
          message: t`App lock cannot work until this phone has a passcode.`,
          isError: true,
        });
      }
      if (result === 'success' || result === 'noPasscode') {
        onUnlock();
      }
    },
  });

  useEffect(() => {
    if (isLocked) {
      requestUnlock();
    }
  }, [isLocked, requestUnlock]);

  return { isPending, hasFailed: isError || lastResult === 'failed', requestUnlock };
}
