import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, Text, type TextProps } from './Text';
import { TYPOGRAPHY } from './theme';

// An upper bound on the mean glyph width of an amount set in Inter Bold, in em.
const GLYPH_WIDTH_EM = 0.62;

/** A headline figure on one line, which shrinks rather than wrap or truncate. */
export function FittedText({
  children,
  variant = 'display',
  ...props
}: Omit<TextProps, 'style'> & { children: string }): ReactNode {
  const [width, setWidth] = useState(Infinity);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { fontSize, lineHeight } = TYPOGRAPHY[variant];
  const scale = Math.min(1, width / (children.length * GLYPH_WIDTH_EM * fontSize * fontScale));
  return (
    // A hidden screen reports a width of 0.
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}>
      <Text
        {...props}
        variant={variant}
        style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
      >
        {children}
      </Text>
    </View>
  );
}
