import { startTimer } from '../../src/platform/startTimer';
import type { SqliteService } from '../../src/services/sqlite';
import { createPreviewDevice, type PreviewDevice } from '../createPreviewDevice';
import { createFakeAppState, type FakeAppState } from '../fakes/createFakeAppState';
import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeInterface, type FakeInterface } from '../fakes/createFakeInterface';

type TrackedSqlite = { sqlite: SqliteService; waitUntilDatabasesClosed: () => Promise<unknown> };

export type PreviewServices = PreviewDevice &
  FakeInterface &
  TrackedSqlite & { appState: FakeAppState; setDeviceLanguage: (languageTag: string) => void };

function trackConnections(sqlite: SqliteService): TrackedSqlite {
  const closePromises: Promise<void>[] = [];
  return {
    waitUntilDatabasesClosed: () => Promise.all(closePromises),
    sqlite: {
      ...sqlite,
      async openDatabase(name) {
        const connection = await sqlite.openDatabase(name);
        const { promise, resolve } = Promise.withResolvers<void>();
        closePromises.push(promise);
        return { ...connection, close: () => connection.close().finally(resolve) };
      },
    },
  };
}

/** With `fixedTime`, an ISO timestamp, neither the clock nor the timers advance. */
export function createPreviewServices(fixedTime?: string): PreviewServices {
  const device = createPreviewDevice();
  const fakeInterface = createFakeInterface();
  const appState = createFakeAppState();
  device.appState.subscribe(appState.emit);
  let deviceLocale = device.getDeviceLocale();

  device.sharing.subscribeToText(async (message) => {
    const choice = await fakeInterface.showDialog({
      title: 'Share sheet',
      message,
      actions: [{ label: 'Copy', value: 'copy' }],
      cancelLabel: 'Dismiss',
    });
    if (choice === 'copy') {
      await navigator.clipboard.writeText(message);
    }
  });

  return {
    ...device,
    ...fakeInterface,
    ...trackConnections(device.sqlite),
    appState,
    clock: fixedTime ? createFakeClock(fixedTime) : device.clock,
    startTimer: fixedTime ? fakeInterface.startTimer : startTimer,
    getDeviceLocale: () => deviceLocale,
    setDeviceLanguage(languageTag) {
      deviceLocale = { ...deviceLocale, languageTags: [languageTag], uses24HourClock: null };
      appState.emit('active');
    },
  };
}
