import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, TYPOGRAPHY, useColors } from './theme';

export const MAX_FONT_SCALE = 2;

export type TextProps = NativeTextProps & {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: 'center' | 'end';
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        align && styles[align],
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  // React Native mirrors 'right' in a right-to-left layout.
  end: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
