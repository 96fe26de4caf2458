import { useLingui } from '@lingui/react/macro';
import Download from 'lucide-react-native/icons/download';
import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactNode } from 'react';

import { BackupContents } from './BackupContents';
import { getLocalDate } from '../../domain/clock';
import { useFormatter } from '../../i18n/FormatterProvider';
import { useServices } from '../../services/ServicesContext';
import type { BackupSummary } from '../../storage/backup/inspectBackup';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { TextButton } from '../../ui/TextButton';
import { BackupRow } from '../shared/BackupRow';
import { useConfirmRestore } from '../shared/useConfirmRestore';
import { useFeedback } from '../shared/useFeedback';

type RestorePreviewProps = {
  title: string;
  summary: BackupSummary;
  /** False on an empty install, where the restore needs no confirmation. */
  replacesRecords: boolean;
  onChooseFile: () => void;
  onRestore: () => Promise<void>;
};

export function RestorePreview({
  title,
  summary,
  replacesRecords,
  onChooseFile,
  onRestore,
}: RestorePreviewProps): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormatter();
  const { clock } = useServices();
  const { runAction } = useFeedback();
  const confirmRestore = useConfirmRestore();
  const date = formatDate(getLocalDate(clock, summary.createdAt), 'withYear');

  async function restoreIfConfirmed(): Promise<void> {
    if (!replacesRecords || (await confirmRestore(summary))) {
      await onRestore();
    }
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t`Restore this backup`}
          icon={Download}
          onPress={() => runAction(restoreIfConfirmed)}
        />
      }
    >
      <RowCard>
        <ListRow
          leading={<IconTile icon={FileArchive} tone="primary" />}
          title={t`Backup from ${date}`}
          subtitle={summary.businessName}
        />
      </RowCard>
      {replacesRecords && (
        <>
          <Banner
            tone="warning"
            message={t`Restoring replaces all records and photos now on this phone.`}
          />
          <RowCard>
            <BackupRow title={t`Export a backup first`} />
          </RowCard>
        </>
      )}
      <BackupContents counts={summary} />
      <TextButton label={t`Choose another file`} onPress={onChooseFile} />
    </Screen>
  );
}
