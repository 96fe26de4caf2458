import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { type ColorName, CONTROL_HEIGHT, RADII, SPACING, useColors } from './theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryContainer' },
  accent: { foreground: 'onAccent', background: 'accent' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  /** Truncates a long label, so that the button's height never changes. */
  isSingleLine?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact,
  isSingleLine,
  isDisabled,
  isBusy,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, !isCompact && styles.regular, { backgroundColor: colors[background] }]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} />}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={foreground}
        align="center"
        numberOfLines={isSingleLine ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  regular: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
