import { useLingui } from '@lingui/react/macro';
import { useRef } from 'react';

import { ValidationError } from '../../domain/ValidationError';
import { describeError } from '../../i18n/errors/describeError';
import { useFormatter } from '../../i18n/FormatterProvider';
import { useServices } from '../../services/ServicesContext';
import { useSetToast } from '../../ui/toast/ToastProvider';

type Operation = () => Promise<unknown>;

type Feedback = {
  /**
   * Runs an action outside a form. Ignores a double tap, and shows a failure as a toast.
   * `failureMessage` replaces the storage error text for an action that is not a save.
   */
  runAction: (operation: Operation, failureMessage?: string) => Promise<void>;
  /** Shows a toast, with Undo if `undo` is given, and plays a light haptic. */
  showSuccess: (message: string, undo?: Operation) => void;
};

export function useFeedback(): Feedback {
  const { t } = useLingui();
  const formatter = useFormatter();
  const { playHaptic } = useServices();
  const setToast = useSetToast();
  const isRunningRef = useRef(false);

  async function runAction(operation: Operation, failureMessage?: string): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await operation();
    } catch (error) {
      const canRetry = !(error instanceof ValidationError);
      const retryAction = { label: t`Retry`, onPress: () => runAction(operation, failureMessage) };
      playHaptic('error');
      setToast({
        message: describeError(error, formatter, failureMessage),
        isError: true,
        action: canRetry ? retryAction : undefined,
      });
    } finally {
      isRunningRef.current = false;
    }
  }

  function showSuccess(message: string, undo?: Operation): void {
    playHaptic('success');
    setToast({ message, action: undo && { label: t`Undo`, onPress: () => runAction(undo) } });
  }

  return { runAction, showSuccess };
}
