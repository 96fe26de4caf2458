import { msg } from '@lingui/core/macro';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { type BackupTaskState, useBackupTask } from './useBackupTask';
import { useServices } from '../../services/ServicesContext';
import { applyRestore } from '../../storage/backup/applyRestore';
import { discardStagedRestore } from '../../storage/backup/discardStagedRestore';
import { type BackupSummary, inspectBackup } from '../../storage/backup/inspectBackup';
import { useDataReplacement } from '../shared/useDataReplacement';

type Restore = {
  /** Completes with null when the user cancels the file picker. */
  inspection: BackupTaskState<BackupSummary | null>;
  chooseFile: () => Promise<void>;
  isRestoring: boolean;
  restoreBackup: () => Promise<void>;
};

/** Owns the staged copy of a backup: it is either restored, or discarded when the screen closes. */
export function useRestore(): Restore {
  const services = useServices();
  const { state, runTask } = useBackupTask((onProgress) => inspectBackup(services, onProgress));
  const { isReplacing, replaceData } = useDataReplacement({
    operation: applyRestore,
    successMessage: msg`Backup restored`,
    failureMessage: msg`Could not restore the backup`,
  });
  const hasRestoreStartedRef = useRef(false);
  usePreventRemove(state.status === 'running', () => {});

  useEffect(
    () => () => {
      // openStorage needs the staged files to complete a committed restore that was interrupted.
      if (!hasRestoreStartedRef.current) {
        discardStagedRestore(services).catch(services.crashReporter.captureError);
      }
    },
    [services],
  );

  return {
    inspection: state,
    chooseFile: runTask,
    isRestoring: isReplacing,
    restoreBackup() {
      hasRestoreStartedRef.current = true;
      return replaceData();
    },
  };
}
