import type { ComponentType } from 'react';

import { createFakeDialogs } from './createFakeDialogs';
import { FakeCameraView } from './FakeCameraView';
import { FakeDatePicker, FakeTimePicker } from './FakePickers';
import type { HapticKind, InterfaceServices } from '../../src/services/interfaceServices';

export type FakeInterface = InterfaceServices & {
  DialogHost: ComponentType;
  playedHaptics: HapticKind[];
};

export function createFakeInterface(): FakeInterface {
  const playedHaptics: HapticKind[] = [];
  return {
    ...createFakeDialogs(),
    DatePicker: FakeDatePicker,
    TimePicker: FakeTimePicker,
    CameraView: FakeCameraView,
    playedHaptics,
    playHaptic: (kind) => playedHaptics.push(kind),
  };
}
