import { randomUUID } from 'node:crypto';

import { createTestSqlite } from './createTestSqlite';
import { createFakeAppState } from '../../dev/fakes/createFakeAppState';
import { createFakeAppSwitcherCover } from '../../dev/fakes/createFakeAppSwitcherCover';
import { createFakeAuthentication } from '../../dev/fakes/createFakeAuthentication';
import { createFakeCamera } from '../../dev/fakes/createFakeCamera';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeCrashReporter } from '../../dev/fakes/createFakeCrashReporter';
import { createFakeFilePicker } from '../../dev/fakes/createFakeFilePicker';
import { createFakeFiles } from '../../dev/fakes/createFakeFiles';
import { createFakePrinting } from '../../dev/fakes/createFakePrinting';
import { createFakeSharing } from '../../dev/fakes/createFakeSharing';
import { createFakeSystemSettings } from '../../dev/fakes/createFakeSystemSettings';
import { createFaultInjector } from '../../dev/fakes/createFaultInjector';

/** The DeviceServices of a new phone. The default time is noon on Friday, 15 January 2027. */
export function createTestDevice({
  now = '2027-01-15T12:00:00Z',
  timeZone = 'UTC',
  languageTags = ['en-US'],
  currency = { symbol: '$', decimals: 2 },
} = {}) {
  const faults = createFaultInjector();
  const files = createFakeFiles(faults);
  return {
    faults,
    sqlite: createTestSqlite(faults),
    files,
    filePicker: createFakeFilePicker(faults, files),
    sharing: createFakeSharing(faults, files),
    printing: createFakePrinting(faults, files),
    camera: createFakeCamera(faults, files),
    systemSettings: createFakeSystemSettings(faults),
    authentication: createFakeAuthentication(faults),
    appSwitcherCover: createFakeAppSwitcherCover(faults),
    crashReporter: createFakeCrashReporter(faults),
    clock: createFakeClock(now, timeZone),
    generateId: () => randomUUID(),
    appState: createFakeAppState(),
    getDeviceLocale: () => ({ languageTags, currency, uses24HourClock: null }),
    appVersion: '1.0.0',
  };
}
