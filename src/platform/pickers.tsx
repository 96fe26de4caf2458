import { useLingui } from '@lingui/react/macro';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useContext, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { type CalendarDate, createDate, getDateParts, MINUTES_PER_HOUR } from '../domain/dates';
import { useFormatter } from '../i18n/FormatterProvider';
import type { PickerProps } from '../services/pickers';
import { Button } from '../ui/Button';
import { LockOverlayContext } from '../ui/sheet/LockOverlayContext';
import { Sheet } from '../ui/sheet/Sheet';
import { useColors } from '../ui/theme';

type NativePickerProps = PickerProps<Date> & { mode: 'date' | 'time' };

function AndroidPicker({ mode, value, onConfirm, onCancel }: NativePickerProps): ReactNode {
  const { uses24HourClock } = useFormatter();
  const { isLocked } = useContext(LockOverlayContext);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: uses24HourClock,
      onValueChange: (_, date) => onConfirm(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => {
    // The dialog is a separate window, which would stay above the lock screen.
    if (!isLocked) {
      openDialog();
      return () => void DateTimePickerAndroid.dismiss(mode);
    }
  }, [isLocked, mode]);
  return null;
}

function IosPicker({ mode, title, value, onConfirm, onCancel }: NativePickerProps): ReactNode {
  const { t } = useLingui();
  const { locale } = useFormatter();
  const colors = useColors();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t`Done`} onPress={() => onConfirm(selectedValue)} />}
    >
      <DateTimePicker
        testID="nativePicker"
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        onValueChange={(_, date) => setSelectedValue(date)}
        // Without an explicit locale, the picker follows the device's 24-hour preference.
        locale={mode === 'time' && locale.uses24HourClock !== null ? undefined : locale.tag}
        accentColor={colors.primary}
        style={styles.picker}
      />
    </Sheet>
  );
}

const NativePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

export function DatePicker({ value, onConfirm, ...props }: PickerProps<CalendarDate>): ReactNode {
  const { year, month, day } = getDateParts(value);
  return (
    <NativePicker
      {...props}
      mode="date"
      // Noon, since a clock change can skip midnight.
      value={new Date(year, month - 1, day, 12)}
      onConfirm={(date) =>
        onConfirm(
          createDate({ year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() }),
        )
      }
    />
  );
}

export function TimePicker({ value, onConfirm, ...props }: PickerProps<number>): ReactNode {
  return (
    <NativePicker
      {...props}
      mode="time"
      // A fixed date without a clock change, on which every time of day exists.
      value={new Date(2025, 5, 15, 0, value)}
      onConfirm={(date) => onConfirm(date.getHours() * MINUTES_PER_HOUR + date.getMinutes())}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
