import type { ComponentType } from 'react';

import type { CameraViewProps } from './cameraView';
import type { ShowDialog } from './dialogs';
import type { PickerProps } from './pickers';
import type { CalendarDate } from '../domain/dates';

export type HapticKind = 'success' | 'error' | 'selection';

/** The system's dialogs, pickers, camera view, splash screen and touch feedback. */
export type InterfaceServices = {
  showDialog: ShowDialog;
  DatePicker: ComponentType<PickerProps<CalendarDate>>;
  /** The value counts minutes from midnight. */
  TimePicker: ComponentType<PickerProps<number>>;
  CameraView: ComponentType<CameraViewProps>;
  /** Returns the function that cancels the timer. */
  startTimer: (delayMs: number, callback: () => void) => () => void;
  playHaptic: (kind: HapticKind) => void;
  /** Idempotent. */
  hideSplashScreen: () => void;
};
