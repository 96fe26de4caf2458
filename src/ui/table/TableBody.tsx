import { type ReactNode, useState } from 'react';
import { Animated, type StyleProp, View, type ViewStyle } from 'react-native';

import { ColumnDividers } from './ColumnDividers';
import type { ColumnLayout, TableLayout } from './tableLayout';
import type { ColumnWindow } from './useColumnWindow';
import type { Action } from '../TextButton';
import { createThemedStyles, RADII } from '../theme';
import { Touchable } from '../Touchable';

export type BodyRow = {
  key: string;
  index: number;
  /** A negative `columnIndex` counts from the last column. */
  renderCell: (columnIndex: number) => ReactNode;
  action?: Action;
};

type TableBodyProps = {
  mountedRows: readonly BodyRow[];
  rowCount: number;
  rowHeight: number;
  /** The part of `rowHeight` that a name on its own line takes; otherwise 0. */
  nameLineHeight: number;
  layout: TableLayout;
  columnWindow: ColumnWindow;
};

type Pane = { columns: readonly Omit<ColumnLayout, 'offset'>[]; style: StyleProp<ViewStyle> };

/** The pinned columns lie outside the horizontal scroll view, so nothing has to move them back. */
export function TableBody({
  mountedRows,
  rowCount,
  rowHeight,
  nameLineHeight,
  layout,
  columnWindow: { mountedColumns, scrollViewProps },
}: TableBodyProps): ReactNode {
  const styles = useStyles();
  // A row is drawn in up to three panes, which show its press feedback together.
  const [pressedKey, setPressedKey] = useState<string | null>(null);
  const { nameWidth, totalWidth, viewportWidth, contentWidth } = layout;
  const figureStyle = { marginTop: nameLineHeight, height: rowHeight - nameLineHeight };

  function renderPane({ columns, style }: Pane): ReactNode {
    const isNamePane = columns[0]?.index === 0;
    return mountedRows.map(({ key, index, renderCell, action }) => {
      const hasDivider = index > 0 && (isNamePane || nameLineHeight === 0);
      const rowStyle = [
        styles.row,
        hasDivider && styles.divided,
        style,
        { top: index * rowHeight },
      ];
      const cells = columns.map(({ index: columnIndex, width }) => (
        <View key={columnIndex} style={[styles.cell, { width }]}>
          {renderCell(columnIndex)}
        </View>
      ));
      return action ? (
        // The name's label covers the whole row, so a screen reader stops on a row once.
        <Touchable
          key={key}
          {...action}
          {...(!isNamePane && { label: '', 'aria-hidden': true, tabIndex: -1 })}
          isPressed={key === pressedKey}
          onPressIn={() => setPressedKey(key)}
          onPressOut={() => setPressedKey(null)}
          style={rowStyle}
        >
          {cells}
        </Touchable>
      ) : (
        <View key={key} style={rowStyle}>
          {cells}
        </View>
      );
    });
  }

  return (
    <View style={[styles.body, { height: rowCount * rowHeight }]}>
      <View style={styles.names}>
        {renderPane({
          columns: [{ index: 0, width: nameWidth || viewportWidth + totalWidth }],
          style: nameLineHeight ? [styles.nameLine, { height: nameLineHeight }] : figureStyle,
        })}
      </View>
      <Animated.ScrollView
        {...scrollViewProps}
        testID="table-columns"
        horizontal
        bounces={false}
        style={{ marginStart: nameWidth }}
      >
        <View style={{ width: contentWidth }}>
          {renderPane({
            columns: mountedColumns,
            style: [figureStyle, { start: mountedColumns[0]?.offset }],
          })}
        </View>
      </Animated.ScrollView>
      {totalWidth > 0 && (
        <View style={{ width: totalWidth }}>
          {renderPane({ columns: [{ index: -1, width: totalWidth }], style: figureStyle })}
        </View>
      )}
      <ColumnDividers layout={layout} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderBottomStartRadius: RADII.card,
    borderBottomEndRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  names: { position: 'absolute', inset: 0, zIndex: 1, pointerEvents: 'box-none' },
  nameLine: { backgroundColor: colors.surface },
  row: { position: 'absolute', flexDirection: 'row' },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { justifyContent: 'center' },
}));
