import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useContext, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { BottomPaddingContext } from '../screen/BottomPaddingContext';
import { createThemedStyles, GUTTER, RADII, SPACING } from '../theme';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

export type ListSection<Item> = {
  key: string;
  header?: SectionHeaderProps;
  items: readonly Item[];
};

type ListCell<Item> =
  | { type: 'header'; key: string; header: SectionHeaderProps }
  | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean };

type GroupedListProps<Item> = {
  sections: readonly ListSection<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  emptyState?: ReactElement;
  onEndReached?: () => void;
  /** The list scrolls to the item with this key whenever the key or its index changes. */
  scrollTargetKey?: string;
};

function flattenSections<Item>(sections: readonly ListSection<Item>[]): ListCell<Item>[] {
  const cells: ListCell<Item>[] = [];
  for (const { key, header, items } of sections) {
    if (header && items.length > 0) {
      cells.push({ type: 'header', key, header });
    }
    items.forEach((item, index) =>
      cells.push({ type: 'item', item, isFirst: index === 0, isLast: index === items.length - 1 }),
    );
  }
  return cells;
}

/** A virtualized list that draws each section as a card. Rows are recycled: keep no state in them. */
export function GroupedList<Item>({
  sections,
  getKey,
  renderItem,
  header,
  emptyState,
  onEndReached,
  scrollTargetKey,
}: GroupedListProps<Item>): ReactNode {
  const styles = useStyles();
  const paddingBottom = useContext(BottomPaddingContext);
  const cells = useMemo(() => flattenSections(sections), [sections]);
  const listRef = useRef<FlashListRef<ListCell<Item>>>(null);
  const scrollTargetIndex =
    scrollTargetKey === undefined
      ? -1
      : cells.findIndex((cell) => cell.type === 'item' && getKey(cell.item) === scrollTargetKey);

  useEffect(() => {
    if (scrollTargetIndex >= 0) {
      void listRef.current?.scrollToIndex({ index: scrollTargetIndex, viewPosition: 0.3 });
    }
  }, [scrollTargetIndex]);

  return (
    <View style={styles.list}>
      <FlashList
        ref={listRef}
        data={cells}
        keyExtractor={(cell) => (cell.type === 'header' ? `header:${cell.key}` : getKey(cell.item))}
        getItemType={(cell) => cell.type}
        renderItem={({ item: cell }) =>
          cell.type === 'header' ? (
            <SectionHeader {...cell.header} />
          ) : (
            <View
              style={[
                styles.item,
                cell.isFirst ? styles.first : styles.divided,
                cell.isLast && styles.last,
              ]}
            >
              {renderItem(cell.item)}
            </View>
          )
        }
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={emptyState}
        onEndReached={onEndReached}
        // When enabled, a row inserted at the top stays scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The list spans the gutter so that its scroll indicator sits at the screen's edge.
  list: { flex: 1, marginHorizontal: -GUTTER },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  item: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopStartRadius: RADII.card, borderTopEndRadius: RADII.card },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  last: {
    borderBottomStartRadius: RADII.card,
    borderBottomEndRadius: RADII.card,
    marginBottom: SPACING.md,
  },
}));
