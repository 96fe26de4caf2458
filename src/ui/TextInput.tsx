import type { ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from './Text';
import { MIN_TOUCH_SIZE, TYPOGRAPHY, useColors } from './theme';

/** A borderless input in the app's type. Its container draws the box and the focus state. */
export function TextInput({
  style,
  ...props
}: TextInputProps & { ref?: Ref<NativeTextInput> }): ReactNode {
  const colors = useColors();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
