import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CELL_PADDING } from './tableLayout';
import { Text, type TextProps } from '../Text';

/** Truncates in the middle, which keeps the number that distinguishes equal names. */
export function NameText(props: TextProps): ReactNode {
  return (
    <View style={styles.name}>
      <Text variant="captionStrong" numberOfLines={1} ellipsizeMode="middle" {...props} />
    </View>
  );
}

export function FigureText(props: TextProps): ReactNode {
  return (
    <View style={styles.figure}>
      <Text variant="label" align="end" isTabular {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  name: { paddingStart: CELL_PADDING.outer },
  figure: { paddingEnd: CELL_PADDING.outer },
});
