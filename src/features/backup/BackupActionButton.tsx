import type { ReactNode } from 'react';

import type { BackupTaskState } from './useBackupTask';
import { describeError } from '../../i18n/errors/describeError';
import { useFormatter } from '../../i18n/FormatterProvider';
import { Banner } from '../../ui/Banner';
import { Button, type ButtonProps } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';

type BackupActionButtonProps = ButtonProps & {
  state: BackupTaskState<unknown>;
  progressLabel: string;
  /** Shown for any error but a ValidationError, which has its own message. */
  failureMessage: string;
};

/** The button that starts a backup task, below the task's progress or failure. */
export function BackupActionButton({
  state,
  progressLabel,
  failureMessage,
  label,
  ...buttonProps
}: BackupActionButtonProps): ReactNode {
  const formatter = useFormatter();
  const isRunning = state.status === 'running';
  return (
    <>
      {state.status === 'failed' && (
        <Banner tone="danger" message={describeError(state.error, formatter, failureMessage)} />
      )}
      {isRunning && <ProgressBar label={progressLabel} fraction={state.fraction} />}
      <Button {...buttonProps} label={isRunning ? progressLabel : label} isBusy={isRunning} />
    </>
  );
}
