import type { Header, RowData } from '@tanstack/react-table';
import { type ReactNode, useMemo } from 'react';
import { Animated, View } from 'react-native';

import { ColumnDividers } from './ColumnDividers';
import { HeaderCell } from './HeaderCell';
import { ScrollHints } from './ScrollHints';
import type { TableLayout } from './tableLayout';
import type { Features } from './tableModel';
import type { ColumnWindow } from './useColumnWindow';
import { createThemedStyles, RADII } from '../theme';

type TableHeaderProps<Item extends RowData> = {
  headers: readonly Header<Features, Item>[];
  layout: TableLayout;
  columnWindow: ColumnWindow;
  height: number;
};

export function TableHeader<Item extends RowData>({
  headers,
  layout,
  columnWindow: { mountedColumns, scrollX },
  height,
}: TableHeaderProps<Item>): ReactNode {
  const styles = useStyles();
  const translateX = useMemo(() => Animated.multiply(scrollX, -1), [scrollX]);
  const contentStyle = {
    width: layout.contentWidth,
    paddingStart: mountedColumns[0]?.offset,
    transform: [{ translateX }],
  };

  function renderCell(index: number, width: number): ReactNode {
    const header = headers.at(index);
    return header && width > 0 && <HeaderCell key={header.id} header={header} width={width} />;
  }

  return (
    <View style={styles.backdrop}>
      <View style={[styles.header, { height }]}>
        {renderCell(0, layout.nameWidth)}
        <View style={styles.viewport}>
          <Animated.View style={[styles.content, contentStyle]}>
            {mountedColumns.map(({ index, width }) => renderCell(index, width))}
          </Animated.View>
        </View>
        {renderCell(-1, layout.totalWidth)}
        <ColumnDividers layout={layout} />
        <ScrollHints layout={layout} scrollX={scrollX} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Hides the rows that scroll behind the rounded corners.
  backdrop: { backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    borderTopStartRadius: RADII.card,
    borderTopEndRadius: RADII.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, flexDirection: 'row' },
}));
