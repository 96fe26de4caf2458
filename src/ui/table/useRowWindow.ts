import { useState } from 'react';
import { type ScrollViewProps, useWindowDimensions, type ViewProps } from 'react-native';

const OVERSCAN_ROW_COUNT = 4;

type RowWindow = {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  onScroll: ScrollViewProps['onScroll'];
  /** For the content that scrolls above the table. */
  onHeaderLayout: ViewProps['onLayout'];
};

/** Tracks which rows of equal height are near the screen. */
export function useRowWindow(rowHeight: number): RowWindow {
  const { height } = useWindowDimensions();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [scrollY, setScrollY] = useState(0);
  const topIndex = Math.floor((scrollY - headerHeight) / rowHeight);
  return {
    startIndex: Math.max(0, topIndex - OVERSCAN_ROW_COUNT),
    endIndex: Math.max(0, topIndex + Math.ceil(height / rowHeight)) + OVERSCAN_ROW_COUNT,
    // Rounding limits renders to one for each row scrolled.
    onScroll: ({ nativeEvent }) =>
      setScrollY(Math.round(nativeEvent.contentOffset.y / rowHeight) * rowHeight),
    onHeaderLayout: ({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height),
  };
}
