import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppSwitcherCover } from '../services/deviceServices';

const MAX_BLUR_INTENSITY = 1;

// The blur exists only on iOS. On Android, FLAG_SECURE blanks the preview.
export const appSwitcherCover: AppSwitcherCover =
  Platform.OS === 'ios'
    ? {
        enable: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
        disable: () => disableAppSwitcherProtectionAsync(),
      }
    : { enable: () => preventScreenCaptureAsync(), disable: () => allowScreenCaptureAsync() };
