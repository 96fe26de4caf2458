import { useNavigation } from '@react-navigation/native';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import { useSettings } from './SettingsProvider';
import { useLastExportLabel } from './useLastExportLabel';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';

/** Links to the Backup screen, and shows the date of the last export. */
export function BackupRow({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  const { lastBackupAt } = useSettings();
  return (
    <ListRow
      leading={<IconTile icon={Upload} tone="primary" />}
      title={title}
      subtitle={useLastExportLabel()}
      subtitleColor={lastBackupAt === null ? 'warning' : undefined}
      hasChevron
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
