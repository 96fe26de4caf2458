import type { AppStateService } from './appState';
import type { DeviceLocale } from './deviceLocale';
import type { SqliteService } from './sqlite';
import type { Clock } from '../domain/clock';

/** The device's storage, hardware and system state. */
export type DeviceServices = {
  sqlite: SqliteService;
  clock: Clock;
  generateId: () => string;
  appState: AppStateService;
  getDeviceLocale: () => DeviceLocale;
};
