import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { RADII, SPACING, type Tone, TONES, useToneColors } from './theme';

export type BadgeProps = { label: string; tone?: Tone };

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactNode {
  const { container } = useToneColors(tone);
  return (
    <View style={[styles.badge, { backgroundColor: container }]}>
      <Text variant="badge" color={TONES[tone].foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADII.pill },
});
