import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TableLayout } from './tableLayout';
import { createThemedStyles } from '../theme';

/** Draws the lines between the pinned columns and the scrolled ones over its parent. */
export function ColumnDividers({ layout }: { layout: TableLayout }): ReactNode {
  const styles = useStyles();
  return (
    <>
      {layout.nameWidth > 0 && <View style={[styles.divider, { start: layout.nameWidth - 1 }]} />}
      {layout.totalWidth > 0 && <View style={[styles.divider, { end: layout.totalWidth - 1 }]} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.border },
}));
