import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { type Tone, TONES, useToneColors } from './theme';

export type IconTileProps = { icon: LucideIcon; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'neutral', size = 36 }: IconTileProps): ReactNode {
  const { container } = useToneColors(tone);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: container },
      ]}
    >
      <Icon icon={icon} color={TONES[tone].foreground} size={Math.max(20, size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
