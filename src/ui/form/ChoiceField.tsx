import type { ReactNode } from 'react';

import { Chip, ChipGroup } from '../Chip';
import type { Option } from '../SegmentedControl';
import { FieldLayout, type FieldTexts } from './FieldLayout';
import { useFieldError } from './useFieldError';
import type { FieldBinding } from './useParsedForm';

type ChoiceFieldProps<Value> = FieldTexts & {
  field: FieldBinding<Value>;
  options: readonly Option<NoInfer<Value>>[];
};

export function ChoiceField<Value>({
  field,
  label,
  hint,
  options,
}: ChoiceFieldProps<Value>): ReactNode {
  const { error, containerRef } = useFieldError(field);
  return (
    <FieldLayout ref={containerRef} label={label} hint={hint} error={error}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.setValue(option.value)}
          />
        ))}
      </ChipGroup>
    </FieldLayout>
  );
}
