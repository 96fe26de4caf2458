import { useLingui } from '@lingui/react/macro';
import { flexRender, type Header, type RowData } from '@tanstack/react-table';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CELL_PADDING } from './tableLayout';
import type { Features } from './tableModel';
import { FigureText, NameText } from './TableText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type HeaderCellProps<Item extends RowData> = { header: Header<Features, Item>; width: number };

/** A header that is a string sorts its column on press, so that column needs an accessor. */
export function HeaderCell<Item extends RowData>({
  header,
  width,
}: HeaderCellProps<Item>): ReactNode {
  const { t } = useLingui();
  const { column } = header;
  const title = column.columnDef.header;
  if (typeof title !== 'string') {
    return <View style={{ width }}>{flexRender(title, header.getContext())}</View>;
  }

  const isName = header.index === 0;
  const TitleText = isName ? NameText : FigureText;
  const direction = column.getIsSorted();
  const sortLabels = { asc: t`Sort by ${title}, ascending`, desc: t`Sort by ${title}, descending` };
  return (
    <Touchable
      label={direction ? sortLabels[direction] : t`Sort by ${title}`}
      onPress={() => column.toggleSorting()}
      style={[styles.cell, { width }]}
    >
      <TitleText variant="badge" color={direction ? 'primary' : 'textMuted'} isTabular={false}>
        {title}
      </TitleText>
      {direction && (
        <View style={[styles.arrow, isName ? styles.startArrow : styles.endArrow]}>
          <Icon icon={direction === 'asc' ? ArrowUp : ArrowDown} color="primary" size={13} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'center' },
  arrow: { position: 'absolute', bottom: 2 },
  startArrow: { start: CELL_PADDING.outer },
  endArrow: { end: CELL_PADDING.outer },
});
