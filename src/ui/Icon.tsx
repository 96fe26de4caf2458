import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, useColors } from './theme';

type IconProps = { icon: LucideIcon; color?: ColorName; size?: number };

/** Decorative: the control around it has the label. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
