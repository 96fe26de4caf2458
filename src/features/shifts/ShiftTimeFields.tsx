import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { ShiftTimes } from '../../domain/records';
import { DEFAULT_SHIFT_TIMES } from '../../domain/shifts/shiftLength';
import { Banner } from '../../ui/Banner';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Columns } from '../../ui/Columns';
import { FieldLayout } from '../../ui/form/FieldLayout';
import { TextField } from '../../ui/form/TextField';
import { TimeInput } from '../../ui/form/TimeInput';
import { useFieldError } from '../../ui/form/useFieldError';
import type { ParsedForm } from '../../ui/form/useParsedForm';

type ShiftSpan = Omit<ShiftTimes, 'breakMinutes'>;
type ShiftTimeValues = { span: ShiftSpan; breakMinutes: string };

const BREAK_PRESETS = ['0', '30', '60'];

export function getShiftTimeValues(times: ShiftTimes | null): ShiftTimeValues {
  const { startMinute, endMinute, breakMinutes } = times ?? DEFAULT_SHIFT_TIMES;
  return { span: { startMinute, endMinute }, breakMinutes: String(breakMinutes) };
}

type ShiftTimeFieldsProps = { fields: ParsedForm<ShiftTimeValues>['fields']; onEdit?: () => void };

export function ShiftTimeFields({
  fields: { span, breakMinutes },
  onEdit,
}: ShiftTimeFieldsProps): ReactNode {
  const { t } = useLingui();
  const { error, containerRef } = useFieldError(span);
  const [isTypingBreak, setIsTypingBreak] = useState(false);
  const isOtherBreak = isTypingBreak || !BREAK_PRESETS.includes(breakMinutes.value);

  function updateSpan(change: Partial<ShiftSpan>): void {
    span.setValue({ ...span.value, ...change });
    onEdit?.();
  }

  function updateBreak(text: string, source: 'preset' | 'keyboard'): void {
    setIsTypingBreak(source === 'keyboard');
    breakMinutes.setValue(text);
    onEdit?.();
  }

  return (
    <>
      <View ref={containerRef} collapsable={false}>
        <Columns>
          <TimeInput
            label={t`Start`}
            value={span.value.startMinute}
            isInvalid={error !== undefined}
            onChange={(startMinute) => updateSpan({ startMinute })}
          />
          <TimeInput
            label={t`End`}
            value={span.value.endMinute}
            isInvalid={error !== undefined}
            onChange={(endMinute) => updateSpan({ endMinute })}
          />
        </Columns>
      </View>
      {error !== undefined && <Banner tone="danger" message={error} />}
      <FieldLayout label={t`Break`}>
        <ChipGroup>
          {BREAK_PRESETS.map((minutes) => (
            <Chip
              key={minutes}
              label={minutes === '0' ? t({ message: 'None', context: 'break' }) : t`${minutes} min`}
              isSelected={!isOtherBreak && breakMinutes.value === minutes}
              onPress={() => updateBreak(minutes, 'preset')}
            />
          ))}
          <Chip
            label={t({ message: 'Other', context: 'break' })}
            isSelected={isOtherBreak}
            onPress={() => !isOtherBreak && updateBreak('', 'keyboard')}
          />
        </ChipGroup>
      </FieldLayout>
      {isOtherBreak && (
        <TextField
          field={{ ...breakMinutes, setValue: (text) => updateBreak(text, 'keyboard') }}
          label={t`Break in minutes`}
          inputMode="numeric"
          autoFocus={isTypingBreak}
        />
      )}
    </>
  );
}
