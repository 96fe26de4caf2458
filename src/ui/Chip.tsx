import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import type { Action } from './TextButton';
import { createThemedStyles, GUTTER, RADII, SPACING } from './theme';
import { Touchable } from './Touchable';

type ChipProps = Action & { isSelected?: boolean; trailingIcon?: LucideIcon };

export function Chip({ label, onPress, isSelected = false, trailingIcon }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="message" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
      </View>
    </Touchable>
  );
}

/** Choices in a form: all stay visible. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

/** Filters above a list: one line that scrolls under the gutter. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 38,
    marginVertical: 3,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER, marginVertical: -3 },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: GUTTER },
}));
