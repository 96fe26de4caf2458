import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, Text } from './Text';
import { RADII, type Tone, TONES, useToneColors } from './theme';

export function Avatar({ initials, tone }: { initials: string; tone: Tone }): ReactNode {
  const { container } = useToneColors(tone);
  const size = 26 + 14 * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: container }]}
    >
      <Text variant="label" color={TONES[tone].foreground} numberOfLines={1}>
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
