import { type ReactNode, useContext, useState } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { SetFocusedFieldContext } from '../sheet/SheetScrollContent';
import { Text } from '../Text';
import { TextInput } from '../TextInput';
import { SPACING } from '../theme';
import { FieldLayout, type FieldTexts, useFieldStyles } from './FieldLayout';
import { useFieldError } from './useFieldError';
import type { FieldBinding } from './useParsedForm';
import { useReturnKey } from './useReturnKey';

export type TextFieldProps = FieldTexts &
  Pick<
    TextInputProps,
    'placeholder' | 'inputMode' | 'autoCapitalize' | 'autoCorrect' | 'autoFocus' | 'multiline'
  > & {
    field: FieldBinding<string>;
    prefix?: string;
    suffix?: string;
  };

export function TextField({
  field,
  label,
  hint,
  prefix,
  suffix,
  ...inputProps
}: TextFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const { error, onBlur, containerRef } = useFieldError(field);
  const returnKeyProps = useReturnKey(field, inputProps);
  const setFocusedField = useContext(SetFocusedFieldContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldLayout ref={containerRef} label={label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        {prefix !== undefined && <Text color="textMuted">{prefix}</Text>}
        <TextInput
          {...inputProps}
          {...returnKeyProps}
          aria-label={label}
          value={field.value}
          onChangeText={field.setValue}
          onFocus={() => {
            setIsFocused(true);
            setFocusedField?.(containerRef.current);
          }}
          onBlur={() => {
            setIsFocused(false);
            setFocusedField?.(null);
            onBlur();
          }}
          style={inputProps.multiline && styles.multiline}
        />
        {suffix !== undefined && <Text color="textMuted">{suffix}</Text>}
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  multiline: { height: 140, paddingVertical: SPACING.md, verticalAlign: 'top' },
});
