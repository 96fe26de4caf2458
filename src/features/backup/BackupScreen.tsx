import { useLingui } from '@lingui/react/macro';
import { usePreventRemove } from '@react-navigation/native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Info from 'lucide-react-native/icons/info';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import { BackupActionButton } from './BackupActionButton';
import { BackupContents } from './BackupContents';
import { useBackupTask } from './useBackupTask';
import { countRecords } from '../../database/settings/countRecords';
import { useServices } from '../../services/ServicesContext';
import { exportBackup } from '../../storage/backup/exportBackup';
import { Banner } from '../../ui/Banner';
import { InfoCard } from '../../ui/InfoCard';
import { Screen } from '../../ui/screen/Screen';
import { QueryFallback } from '../shared/QueryFallback';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';
import { useLastExportLabel } from '../shared/useLastExportLabel';

export function BackupScreen(): ReactNode {
  const { t } = useLingui();
  const services = useServices();
  const lastExportLabel = useLastExportLabel();
  const query = useDatabaseQuery(countRecords);
  const exportFile = useDatabaseMutation(exportBackup);
  const { state, runTask } = useBackupTask((onProgress) => exportFile(services, onProgress));
  // Until the archive is written, its snapshot transaction blocks every other screen's queries.
  usePreventRemove(state.status === 'running' && state.fraction < 1, () => {});

  if (!query.data) {
    return <QueryFallback title={t`Backup`} query={query} />;
  }
  return (
    <Screen
      title={t`Backup`}
      footer={
        <>
          {state.status === 'completed' && (
            <Banner
              tone="info"
              icon={Info}
              message={t`Check that the file arrived where you sent it. If you canceled, export it again.`}
            />
          )}
          <BackupActionButton
            state={state}
            label={t`Export backup`}
            progressLabel={t`Creating the backup…`}
            failureMessage={t`Could not export the backup. Free up some storage on this phone and try again.`}
            icon={Upload}
            onPress={runTask}
          />
        </>
      }
    >
      <InfoCard
        icon={FileArchive}
        tone="primary"
        title={lastExportLabel}
        paragraphs={[
          t`One file with all records, photos and pay settings. It has no password, so keep it somewhere private, away from this phone.`,
        ]}
      />
      <BackupContents counts={query.data} />
    </Screen>
  );
}
