import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from './theme';

type ColumnsProps = {
  /** At the default text size. A column that would be narrower wraps to the next line. */
  minColumnWidth?: number;
  gap?: number;
  children: ReactNode;
};

export function Columns({
  minColumnWidth = 130,
  gap = SPACING.sm,
  children,
}: ColumnsProps): ReactNode {
  const width = minColumnWidth * useWindowDimensions().fontScale;
  return (
    <View style={[styles.row, { gap }]}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { width }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});
