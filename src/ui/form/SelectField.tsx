import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import { FieldLayout, type FieldTexts } from './FieldLayout';
import { SelectBox, type SelectBoxProps } from './SelectBox';
import { useFieldError } from './useFieldError';
import type { FieldBinding } from './useParsedForm';

type SelectFieldProps<Value> = FieldTexts &
  Pick<SelectBoxProps, 'text' | 'placeholder' | 'icon'> & {
    field: FieldBinding<Value>;
    renderPicker: (closePicker: () => void) => ReactNode;
  };

export function SelectField<Value>({
  field,
  label,
  hint,
  icon = ChevronDown,
  renderPicker,
  ...boxProps
}: SelectFieldProps<Value>): ReactNode {
  const { error, containerRef } = useFieldError(field);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldLayout ref={containerRef} label={label} hint={hint} error={error}>
      <SelectBox
        {...boxProps}
        label={label}
        icon={icon}
        isInvalid={error !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderPicker(() => setIsOpen(false))}
    </FieldLayout>
  );
}
