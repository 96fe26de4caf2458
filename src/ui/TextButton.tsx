import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import type { ColorName } from './theme';
import { Touchable } from './Touchable';

export type Action = { label: string; onPress: () => void };

export function TextButton({
  label,
  onPress,
  color = 'primary',
}: Action & { color?: ColorName }): ReactNode {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <Text variant="label" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'center', maxWidth: '100%' } });
