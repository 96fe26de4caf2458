import { type RefObject, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';

import {
  type ColumnLayout,
  getEndAlignedOffset,
  listSnapOffsets,
  type TableLayout,
} from './tableLayout';

const OVERSCAN_VIEWPORTS = 0.75;

export type ColumnWindow = {
  mountedColumns: ColumnLayout[];
  /** Updated on the UI thread, so the header follows the cells while JavaScript is busy. */
  scrollX: Animated.Value;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
};

/** Tracks the horizontal scroll position, which starts with column `initialIndex` last in view. */
export function useColumnWindow(layout: TableLayout, initialIndex: number): ColumnWindow {
  const { scrolledColumns, viewportWidth } = layout;
  const ref = useRef<ScrollView>(null);
  // A column index, unlike an offset, stays valid when an edit changes the widths.
  const [anchorIndex, setAnchorIndex] = useState<number | undefined>(initialIndex);
  const anchorColumn = scrolledColumns.find(({ index }) => index === anchorIndex);
  const anchorOffset = anchorColumn ? getEndAlignedOffset(layout, anchorColumn) : 0;
  const [contentOffset] = useState({ x: anchorOffset, y: 0 });
  const [scrollX] = useState(() => new Animated.Value(anchorOffset));

  const onScroll = useMemo(
    () =>
      Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener({ nativeEvent }) {
          const nearestColumn = layout.scrolledColumns.find(
            (column) =>
              getEndAlignedOffset(layout, column) + column.width / 2 > nativeEvent.contentOffset.x,
          );
          setAnchorIndex((nearestColumn ?? layout.scrolledColumns.at(-1))?.index);
        },
      }),
    [layout, scrollX],
  );

  const scrollToAnchor = (): void => ref.current?.scrollTo({ x: anchorOffset, animated: false });
  // Runs before a pending scroll event can report an offset that belongs to the previous widths.
  const restoreAnchor = useEffectEvent(scrollToAnchor);
  useLayoutEffect(() => {
    restoreAnchor();
  }, [layout.contentWidth, viewportWidth]);

  const overscanWidth = viewportWidth * OVERSCAN_VIEWPORTS;
  return {
    mountedColumns: scrolledColumns.filter(
      ({ offset, width }) =>
        offset + width > anchorOffset - overscanWidth &&
        offset < anchorOffset + viewportWidth + overscanWidth,
    ),
    scrollX,
    scrollViewProps: {
      ref,
      contentOffset,
      onScroll,
      scrollEventThrottle: 1,
      snapToOffsets: listSnapOffsets(layout),
      decelerationRate: 'fast',
      onContentSizeChange: scrollToAnchor,
    },
  };
}
