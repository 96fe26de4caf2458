import { useRef, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import type { ProgressListener } from '../../storage/backup/progress';

export type BackupTaskState<Result> =
  | { status: 'idle' }
  | { status: 'running'; fraction: number }
  | { status: 'failed'; error: unknown }
  | { status: 'completed'; result: Result };

/** Tracks the writing or reading of a backup file. `runTask` ignores a double tap. */
export function useBackupTask<Result>(task: (onProgress: ProgressListener) => Promise<Result>): {
  state: BackupTaskState<Result>;
  runTask: () => Promise<void>;
} {
  const { playHaptic } = useServices();
  const [state, setState] = useState<BackupTaskState<Result>>({ status: 'idle' });
  const isRunningRef = useRef(false);

  async function runTask(): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState({ status: 'running', fraction: 0 });
    try {
      const result = await task((fraction) => setState({ status: 'running', fraction }));
      setState({ status: 'completed', result });
    } catch (error) {
      playHaptic('error');
      setState({ status: 'failed', error });
    }
    isRunningRef.current = false;
  }

  return { state, runTask };
}
