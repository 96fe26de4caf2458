import { randomUUID } from 'node:crypto';

import { createTestSqlite } from './createTestSqlite';
import { createFakeAppState } from '../../dev/fakes/createFakeAppState';
import { createFakeClock } from '../../dev/fakes/createFakeClock';

/** The DeviceServices of a new phone. The default time is noon on Friday, 15 January 2027. */
export function createTestDevice({
  now = '2027-01-15T12:00:00Z',
  timeZone = 'UTC',
  languageTags = ['en-US'],
  currency = { symbol: '$', decimals: 2 },
} = {}) {
  return {
    sqlite: createTestSqlite(),
    clock: createFakeClock(now, timeZone),
    generateId: () => randomUUID(),
    appState: createFakeAppState(),
    getDeviceLocale: () => ({ languageTags, currency, uses24HourClock: null }),
  };
}
