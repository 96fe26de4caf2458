import type { ComponentType } from 'react';

import { createFakeDialogs } from './createFakeDialogs';
import { createFakeTimers, type FakeTimers } from './createFakeTimers';
import { FakeCameraView } from './FakeCameraView';
import { FakeDatePicker, FakeTimePicker } from './FakePickers';
import type { HapticKind, InterfaceServices } from '../../src/services/interfaceServices';

export type FakeInterface = InterfaceServices &
  FakeTimers & {
    DialogHost: ComponentType;
    playedHaptics: HapticKind[];
    splashScreen: { isVisible: boolean };
  };

export function createFakeInterface(): FakeInterface {
  const playedHaptics: HapticKind[] = [];
  const splashScreen = { isVisible: true };
  return {
    ...createFakeDialogs(),
    ...createFakeTimers(),
    DatePicker: FakeDatePicker,
    TimePicker: FakeTimePicker,
    CameraView: FakeCameraView,
    playedHaptics,
    playHaptic: (kind) => playedHaptics.push(kind),
    splashScreen,
    hideSplashScreen() {
      splashScreen.isVisible = false;
    },
  };
}
