import { useLingui } from '@lingui/react/macro';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';

import { BackupActionButton } from './BackupActionButton';
import { RestorePreview } from './RestorePreview';
import { useRestore } from './useRestore';
import { hasRecords } from '../../database/settings/countRecords';
import { Screen } from '../../ui/screen/Screen';
import { BusyState } from '../../ui/states/BusyState';
import { EmptyState } from '../../ui/states/EmptyState';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

export function RestoreScreen(): ReactNode {
  const { t } = useLingui();
  const { inspection, chooseFile, isRestoring, restoreBackup } = useRestore();
  // An unreadable database must not prevent a restore, but may still contain records.
  const replacesRecords = useDatabaseQuery(hasRecords).data ?? true;
  const title = t`Restore a backup`;

  if (isRestoring) {
    return (
      <Screen title={null}>
        <BusyState label={t`Restoring the backup…`} />
      </Screen>
    );
  }
  if (inspection.status === 'completed' && inspection.result) {
    return (
      <RestorePreview
        title={title}
        summary={inspection.result}
        replacesRecords={replacesRecords}
        onChooseFile={chooseFile}
        onRestore={restoreBackup}
      />
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <BackupActionButton
          state={inspection}
          label={t`Choose a file`}
          progressLabel={t`Checking the file…`}
          failureMessage={t`Could not read the file. Check that it has downloaded and that this phone has free storage.`}
          icon={FolderOpen}
          onPress={chooseFile}
        />
      }
    >
      <EmptyState
        icon={Download}
        title={t`Bring back your records`}
        message={t`Choose the .zip file that the app exported. You will see what it holds before anything changes.`}
      />
    </Screen>
  );
}
