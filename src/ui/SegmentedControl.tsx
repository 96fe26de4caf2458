import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createThemedStyles, RADII, SPACING } from './theme';
import { Touchable } from './Touchable';
import { useTextWidth } from './useTextWidth';

const MIN_WIDTH_FOR_ONE_LINE = 280;

export type Option<Value> = { value: Value; label: string };

type SegmentedControlProps<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const hasTwoColumns = useTextWidth() < MIN_WIDTH_FOR_ONE_LINE;
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasTwoColumns && styles.halfWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={isSelected ? 'label' : 'message'}
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  halfWidth: { minWidth: '50%' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.field - 3,
  },
  selected: { backgroundColor: colors.selectedSegment, boxShadow: '0 1px 3px #00000024' },
}));
