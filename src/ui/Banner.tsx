import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { RADII, SPACING, type Tone, TONES, useToneColors } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

type BannerProps = { message: string; tone: Tone; icon?: LucideIcon; onPress?: () => void };

export function Banner({ message, tone, icon = CircleAlert, onPress }: BannerProps): ReactNode {
  useAnnouncement(tone === 'danger' ? message : undefined);
  const style = [styles.banner, { backgroundColor: useToneColors(tone).container }];
  const color = TONES[tone].foreground;
  const content = (
    <View style={styles.content}>
      <Icon icon={icon} color={color} />
      <Text variant="message" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
  if (!onPress) {
    return (
      <View accessible role={tone === 'danger' ? 'alert' : undefined} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={message} onPress={onPress} style={style}>
      {content}
      <Icon icon={ChevronRight} color={color} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.button,
  },
  content: { flex: 1, flexDirection: 'row', gap: 10 },
  message: { flex: 1 },
});
