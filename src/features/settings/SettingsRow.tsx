import type { ReactNode } from 'react';

import { IconTile, type IconTileProps } from '../../ui/IconTile';
import { ListRow, type ListRowProps } from '../../ui/list/ListRow';

/** A row that opens a setting. Its subtitle is the current value. */
export function SettingsRow({
  icon,
  tone,
  ...rowProps
}: ListRowProps & Omit<IconTileProps, 'size'>): ReactNode {
  return <ListRow {...rowProps} leading={<IconTile icon={icon} tone={tone} />} hasChevron />;
}
