import type { AppStateService } from './appState';
import type { AuthenticationService } from './authentication';
import type { CameraService } from './camera';
import type { CrashReporter } from './crashReporter';
import type { DeviceLocale } from './deviceLocale';
import type { FilePicker, FileService } from './files';
import type { PrintingService } from './printing';
import type { SharingService } from './sharing';
import type { SqliteService } from './sqlite';
import type { Clock } from '../domain/clock';

/** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
export type AppSwitcherCover = { enable: () => Promise<void>; disable: () => Promise<void> };

/** This app's page in the system settings. */
export type SystemSettings = { open: () => Promise<void> };

/** The device's storage, hardware and system state. */
export type DeviceServices = {
  sqlite: SqliteService;
  files: FileService;
  filePicker: FilePicker;
  sharing: SharingService;
  printing: PrintingService;
  camera: CameraService;
  systemSettings: SystemSettings;
  authentication: AuthenticationService;
  appSwitcherCover: AppSwitcherCover;
  crashReporter: CrashReporter;
  clock: Clock;
  generateId: () => string;
  appState: AppStateService;
  getDeviceLocale: () => DeviceLocale;
  appVersion: string;
};
