import { type Cell, flexRender, type RowData, useTable } from '@tanstack/react-table';
import { type ReactNode, useContext, useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type BodyRow, TableBody } from './TableBody';
import { TableHeader } from './TableHeader';
import { calculateTableLayout } from './tableLayout';
import { type Features, TABLE_FEATURES, type TableColumn } from './tableModel';
import { useColumnWindow } from './useColumnWindow';
import { useRowWindow } from './useRowWindow';
import { BottomPaddingContext } from '../screen/BottomPaddingContext';
import { MAX_FONT_SCALE } from '../Text';
import type { Action } from '../TextButton';
import { GUTTER, MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY } from '../theme';

type DataTableProps<Item extends RowData> = {
  /** Memoized, in the order that applies while no column is sorted. */
  items: Item[];
  /** Memoized. The first holds the name and the last the total; both are pinned. */
  columns: TableColumn<Item>[];
  getKey: (item: Item) => string;
  /** Makes each row one button. Without it, the cells supply their own controls. */
  getRowAction?: (item: Item) => Action;
  /** The most lines of text in any cell. */
  lineCount?: number;
  /** Adds a last row made of the columns' footers. */
  hasTotalsRow?: boolean;
  /** The table opens scrolled to this column. */
  initialColumnId?: string;
  /** Scrolls with the table, as does `footer`. */
  header?: ReactNode;
  footer?: ReactNode;
};

const MIN_CELL_HEIGHT = 50;
const STICKY_HEADER_INDICES = [1];

function getCellHeight(lineCount: number, fontScale: number): number {
  const textHeight = Math.ceil(lineCount * TYPOGRAPHY.label.lineHeight * fontScale);
  return Math.max(MIN_CELL_HEIGHT, textHeight + SPACING.sm);
}

/** Memoizes its content, so that scrolling renders only the cells that come into view. */
function BodyCell<Item extends RowData>({ cell }: { cell?: Cell<Features, Item> }): ReactNode {
  return useMemo(() => cell && flexRender(cell.column.columnDef.cell, cell.getContext()), [cell]);
}

/** Fills a Screen with the 'fixed' layout, and mounts only the cells near the viewport. */
export function DataTable<Item extends RowData>({
  items,
  columns,
  getKey,
  getRowAction,
  lineCount = 1,
  hasTotalsRow,
  initialColumnId,
  header,
  footer,
}: DataTableProps<Item>): ReactNode {
  const table = useTable({ features: TABLE_FEATURES, data: items, columns, getRowId: getKey });
  const paddingBottom = useContext(BottomPaddingContext);
  const dimensions = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const fontScale = Math.min(dimensions.fontScale, MAX_FONT_SCALE);
  const tableWidth = dimensions.width - 2 * (GUTTER + Math.max(insets.left, insets.right));
  const layout = useMemo(() => {
    const textWidths = columns.map(({ meta }) => meta.textWidth);
    return calculateTableLayout({ tableWidth, fontScale, textWidths });
  }, [columns, tableWidth, fontScale]);

  const nameLineHeight = layout.nameWidth === 0 ? MIN_TOUCH_SIZE : 0;
  const rowHeight = nameLineHeight + getCellHeight(lineCount, fontScale);
  const { startIndex, endIndex, onScroll, onHeaderLayout } = useRowWindow(rowHeight);
  const initialColumnIndex = columns.findIndex(({ id }) => id === initialColumnId);
  const columnWindow = useColumnWindow(layout, initialColumnIndex);

  const headers = table.getFlatHeaders();
  const { rows } = table.getRowModel();
  const mountedRows = rows.slice(startIndex, endIndex).map((row, position): BodyRow => ({
    key: row.id,
    index: startIndex + position,
    renderCell: (columnIndex) => <BodyCell cell={row.getAllCells().at(columnIndex)} />,
    action: getRowAction?.(row.original),
  }));

  function renderTotal(columnIndex: number): ReactNode {
    const total = headers.at(columnIndex);
    return total && flexRender(total.column.columnDef.footer, total.getContext());
  }
  const totalsRows = hasTotalsRow
    ? [{ key: 'totals', index: rows.length, renderCell: renderTotal }]
    : [];

  return (
    <ScrollView
      testID="table-rows"
      stickyHeaderIndices={STICKY_HEADER_INDICES}
      onScroll={onScroll}
      scrollEventThrottle={1}
      style={styles.scrollView}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    >
      <View onLayout={onHeaderLayout} style={!!header && styles.header}>
        {header}
      </View>
      <View>
        <TableHeader
          headers={headers}
          layout={layout}
          columnWindow={columnWindow}
          height={getCellHeight(2, fontScale)}
        />
      </View>
      <TableBody
        mountedRows={[...mountedRows, ...totalsRows]}
        rowCount={rows.length + totalsRows.length}
        rowHeight={rowHeight}
        nameLineHeight={nameLineHeight}
        layout={layout}
        columnWindow={columnWindow}
      />
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Spans the gutter so that the scroll indicator sits at the screen's edge.
  scrollView: { marginHorizontal: -GUTTER },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
