import { useLingui } from '@lingui/react/macro';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import Drill from 'lucide-react-native/icons/drill';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import type { RecordCounts } from '../../database/settings/countRecords';
import { useFormatter } from '../../i18n/FormatterProvider';
import { RowCard } from '../../ui/Card';
import { IconTile, type IconTileProps } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';
import { Section } from '../../ui/list/SectionHeader';
import { ENTRY_ICONS } from '../shared/entryIcons';

export function BackupContents({ counts }: { counts: RecordCounts }): ReactNode {
  const { t } = useLingui();
  const { formatDecimal } = useFormatter();
  const rows: (IconTileProps & { title: string; count: number })[] = [
    { icon: Users, tone: 'primary', title: t`Workers`, count: counts.workerCount },
    { ...ENTRY_ICONS.shift, title: t`Shifts`, count: counts.shiftCount },
    { ...ENTRY_ICONS.piecework, title: t`Piecework`, count: counts.pieceEntryCount },
    { ...ENTRY_ICONS.advance, title: t`Adjustments`, count: counts.adjustmentCount },
    { icon: BookOpen, tone: 'primary', title: t`Pay periods`, count: counts.periodCount },
    { icon: Drill, tone: 'warning', title: t`Equipment`, count: counts.equipmentCount },
    { icon: Camera, title: t`Photos`, count: counts.photoCount },
  ];
  return (
    <Section title={t`What the backup holds`}>
      <RowCard>
        {rows.map(({ title, count, ...iconProps }) => (
          <ListRow
            key={title}
            leading={<IconTile {...iconProps} />}
            title={title}
            value={formatDecimal(count, 0)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
