import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useColors } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> & {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is the switch's touch target. A disabled row keeps its text readable. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      aria-disabled={isDisabled}
      onPress={() => !isDisabled && onChange(!value)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={value}
            disabled={isDisabled}
            trackColor={{ false: colors.outline, true: colors.primary }}
            thumbColor={value ? colors.onPrimary : colors.onSummaryCard}
          />
        </View>
      }
    />
  );
}
