import { hide as hideSplashScreen } from 'expo-splash-screen';

import { CameraView } from './CameraView';
import { DatePicker, TimePicker } from './pickers';
import { playHaptic } from './playHaptic';
import { showDialog } from './showDialog';
import { startTimer } from './startTimer';
import type { InterfaceServices } from '../services/interfaceServices';

export const interfaceServices: InterfaceServices = {
  showDialog,
  DatePicker,
  TimePicker,
  CameraView,
  playHaptic,
  hideSplashScreen,
  startTimer,
};
