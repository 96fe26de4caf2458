import type { ComponentType } from 'react';

import type { ShowDialog } from './dialogs';
import type { PickerProps } from './pickers';
import type { CalendarDate } from '../domain/dates';

export type HapticKind = 'success' | 'error' | 'selection';

/** The system's dialogs, pickers and touch feedback. */
export type InterfaceServices = {
  showDialog: ShowDialog;
  DatePicker: ComponentType<PickerProps<CalendarDate>>;
  /** The value counts minutes from midnight. */
  TimePicker: ComponentType<PickerProps<number>>;
  playHaptic: (kind: HapticKind) => void;
};
