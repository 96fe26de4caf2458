import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import type { Action } from './TextButton';
import type { ColorName } from './theme';
import { Touchable } from './Touchable';

export type IconAction = Action & { icon: LucideIcon };

type IconButtonProps = IconAction & { color?: ColorName; size?: number; isDisabled?: boolean };

export function IconButton({
  label,
  onPress,
  icon,
  color = 'primary',
  size = 24,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={() => onPress()} disabled={isDisabled} style={styles.button}>
      <Icon icon={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
