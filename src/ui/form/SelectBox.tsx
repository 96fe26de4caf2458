import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { SPACING } from '../theme';
import { Touchable } from '../Touchable';
import { useFieldStyles } from './FieldLayout';

export type SelectBoxProps = {
  label: string;
  /** The chosen value as text; null shows `placeholder`. */
  text: string | null;
  placeholder?: string;
  icon?: LucideIcon;
  isInvalid?: boolean;
  onPress: () => void;
};

/** The box of a field whose value is chosen in a picker. */
export function SelectBox({
  label,
  text,
  placeholder = '',
  icon,
  isInvalid,
  onPress,
}: SelectBoxProps): ReactNode {
  const fieldStyles = useFieldStyles();
  return (
    <Touchable
      label={`${label}, ${text ?? placeholder}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[fieldStyles.box, isInvalid && fieldStyles.invalidBox]}
    >
      <Text color={text === null ? 'textMuted' : 'text'} style={styles.text}>
        {text ?? placeholder}
      </Text>
      {icon && <Icon icon={icon} size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: SPACING.sm } });
