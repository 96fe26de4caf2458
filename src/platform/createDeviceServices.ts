import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import { appState } from './appState';
import { appSwitcherCover } from './appSwitcherCover';
import { authentication } from './authentication';
import { camera } from './camera';
import { clock } from './clock';
import { createCrashReporter } from './createCrashReporter';
import { filePicker } from './filePicker';
import { files } from './files';
import { getDeviceLocale } from './getDeviceLocale';
import { printing } from './printing';
import { sharing } from './sharing';
import { sqlite } from './sqlite';
import type { DeviceServices } from '../services/deviceServices';

export function createDeviceServices(): DeviceServices {
  return {
    sqlite,
    files,
    filePicker,
    sharing,
    printing,
    camera,
    systemSettings: { open: () => Linking.openSettings() },
    authentication,
    appSwitcherCover,
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN, files),
    clock,
    generateId: randomUUID,
    appState,
    getDeviceLocale,
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
