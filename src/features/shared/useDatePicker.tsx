import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import type { CalendarDate } from '../../domain/dates';
import { useServices } from '../../services/ServicesContext';

type DatePickerOptions = {
  title: string;
  value: CalendarDate;
  onSelect: (date: CalendarDate) => void;
};

/** For a control other than DateField. The caller renders `picker`. */
export function useDatePicker({ title, value, onSelect }: DatePickerOptions): {
  openPicker: () => void;
  picker: ReactNode;
} {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return {
    openPicker() {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    picker: isOpen && (
      <DatePicker
        title={title}
        value={value}
        onCancel={() => setIsOpen(false)}
        onConfirm={(date) => {
          setIsOpen(false);
          onSelect(date);
        }}
      />
    ),
  };
}
