import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADII, useColors } from './theme';

type ProgressBarProps = {
  label: string;
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
};

export function ProgressBar({
  label,
  fraction,
  color = 'primary',
  trackColor = 'surfaceVariant',
}: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADII.pill, overflow: 'hidden' },
});
