import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from './theme';

export type TouchableProps = Omit<PressableProps, 'style' | 'children'> & {
  label: string;
  /** Shows press feedback while another part of the same control is pressed. */
  isPressed?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: a role, a label, a 44 pt target and press feedback. */
export function Touchable({
  label,
  isPressed,
  style,
  disabled,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || isPressed) && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
