import { CameraView } from './CameraView';
import { DatePicker, TimePicker } from './pickers';
import { playHaptic } from './playHaptic';
import { showDialog } from './showDialog';
import type { InterfaceServices } from '../services/interfaceServices';

export const interfaceServices: InterfaceServices = {
  showDialog,
  DatePicker,
  TimePicker,
  CameraView,
  playHaptic,
};
