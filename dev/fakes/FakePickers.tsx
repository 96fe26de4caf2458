import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  addMonths,
  type CalendarDate,
  createDate,
  getDateParts,
  getWeekday,
  listDates,
  MINUTES_PER_HOUR,
} from '../../src/domain/dates';
import { getMonthDayRange } from '../../src/domain/periods/schedule';
import { useFormatter } from '../../src/i18n/FormatterProvider';
import type { PickerProps } from '../../src/services/pickers';
import { Button } from '../../src/ui/Button';
import { useFieldStyles } from '../../src/ui/form/FieldLayout';
import type { Option } from '../../src/ui/SegmentedControl';
import { Sheet } from '../../src/ui/sheet/Sheet';
import { Stepper } from '../../src/ui/Stepper';
import { Text } from '../../src/ui/Text';
import { TextInput } from '../../src/ui/TextInput';
import { RADII, useColors } from '../../src/ui/theme';
import { Touchable } from '../../src/ui/Touchable';

type FakePickerProps<Value> = PickerProps<Value> & {
  inputLabel: string;
  formatValue: (value: Value) => string;
  parseValue: (text: string) => Value | null;
  renderChoices: (value: Value, selectValue: (value: Value) => void) => ReactNode;
};

/** Stands in for the system picker. The value can be tapped, or typed by a test. */
function FakePicker<Value>({
  title,
  value,
  onConfirm,
  onCancel,
  inputLabel,
  formatValue,
  parseValue,
  renderChoices,
}: FakePickerProps<Value>): ReactNode {
  const { t } = useLingui();
  const fieldStyles = useFieldStyles();
  const [text, setText] = useState(formatValue(value));
  const typedValue = parseValue(text);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={t`Done`}
          isDisabled={typedValue === null}
          onPress={() => onConfirm(typedValue ?? value)}
        />
      }
    >
      <View style={fieldStyles.box}>
        <TextInput
          aria-label={inputLabel}
          placeholder={inputLabel}
          value={text}
          onChangeText={setText}
        />
      </View>
      {renderChoices(typedValue ?? value, (choice) => setText(formatValue(choice)))}
    </Sheet>
  );
}

type ChoiceGridProps<Value> = {
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  columnCount: number;
  firstColumnIndex?: number;
};

function ChoiceGrid<Value>({
  options,
  value,
  onSelect,
  columnCount,
  firstColumnIndex = 0,
}: ChoiceGridProps<Value>): ReactNode {
  const colors = useColors();
  const cellPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View style={[styles.grid, { backgroundColor: colors.surface }]}>
      <View style={{ width: `${firstColumnIndex * cellPercent}%` }} />
      {options.map((option) => (
        <Touchable
          key={option.label}
          label={option.label}
          onPress={() => onSelect(option.value)}
          style={[
            styles.cell,
            { width: `${cellPercent}%` },
            option.value === value && { backgroundColor: colors.primary },
          ]}
        >
          <Text color={option.value === value ? 'onPrimary' : 'text'}>{option.label}</Text>
        </Touchable>
      ))}
    </View>
  );
}

function parseDate(text: string): CalendarDate | null {
  return /^\d{4}-\d\d-\d\d$/.test(text) && createDate(getDateParts(text)) === text ? text : null;
}

export function FakeDatePicker(props: PickerProps<CalendarDate>): ReactNode {
  const { formatDate } = useFormatter();
  return (
    <FakePicker
      {...props}
      inputLabel="YYYY-MM-DD"
      formatValue={(date) => date}
      parseValue={parseDate}
      renderChoices={(date, selectDate) => {
        const month = getMonthDayRange([1], date);
        return (
          <>
            <Stepper
              label={formatDate(date, 'withLongWeekday')}
              previous={{ label: 'Previous month', onPress: () => selectDate(addMonths(date, -1)) }}
              next={{ label: 'Next month', onPress: () => selectDate(addMonths(date, 1)) }}
            />
            <ChoiceGrid
              columnCount={7}
              firstColumnIndex={getWeekday(month.startDate)}
              options={listDates(month).map((value, index) => ({
                value,
                label: String(index + 1),
              }))}
              value={date}
              onSelect={selectDate}
            />
          </>
        );
      }}
    />
  );
}

const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

function parseTime(text: string): number | null {
  const [, hours, minutes] = /^([01]?\d|2[0-3]):([0-5]\d)$/.exec(text) ?? [];
  return hours === undefined ? null : Number(hours) * MINUTES_PER_HOUR + Number(minutes);
}

export function FakeTimePicker(props: PickerProps<number>): ReactNode {
  return (
    <FakePicker
      {...props}
      inputLabel="HH:MM"
      formatValue={(time) =>
        `${padTwoDigits(Math.floor(time / MINUTES_PER_HOUR))}:${padTwoDigits(time % MINUTES_PER_HOUR)}`
      }
      parseValue={parseTime}
      renderChoices={(time, selectTime) => {
        const selectedMinute = time % MINUTES_PER_HOUR;
        const hourOptions = Array.from({ length: 24 }, (_, hour) => ({
          value: hour * MINUTES_PER_HOUR + selectedMinute,
          label: padTwoDigits(hour),
        }));
        const minuteOptions = [0, 15, 30, 45].map((minute) => ({
          value: time - selectedMinute + minute,
          label: `:${padTwoDigits(minute)}`,
        }));
        return (
          <>
            <ChoiceGrid columnCount={6} options={hourOptions} value={time} onSelect={selectTime} />
            <ChoiceGrid
              columnCount={4}
              options={minuteOptions}
              value={time}
              onSelect={selectTime}
            />
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 4, borderRadius: RADII.card },
  cell: { minWidth: 0, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.field },
});
