import type * as SentryModule from '@sentry/react-native';

import { sanitizeCrashReport } from './sanitizeCrashReport';
import type { CrashReporter } from '../services/crashReporter';
import type { FilePath, FileService } from '../services/files';

// The default offline queues of Sentry's Android and iOS SDKs.
const QUEUE_DIRECTORIES: FilePath[] = ['cache/sentry', 'cache/io.sentry'];

const PRIVACY_OPTIONS: SentryModule.ReactNativeOptions = {
  // The native SDK serves only as the offline queue: its own events would bypass beforeSend.
  enableNative: true,
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableAppHangTracking: false,
  enableWatchdogTerminationTracking: false,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  sendClientReports: false,
  sendDefaultPii: false,
  // This integration records console output, which the native SDK would write to disk.
  integrations: (defaults) => defaults.filter(({ name }) => name !== 'Breadcrumbs'),
};

function loadSentry(): typeof SentryModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- No SDK code runs before opt-in.
  return require('@sentry/react-native') as typeof SentryModule;
}

/** Without a `dsn`, the reporter never starts. */
export function createCrashReporter(dsn: string | undefined, files: FileService): CrashReporter {
  let isStarted = false;
  let lastOperation: Promise<unknown> = Promise.resolve();

  // Serializes SDK calls, so that a pending close cannot shut down a later init.
  function enqueueOperation(operation: (sentry: typeof SentryModule) => unknown): void {
    // A failure to report must never affect the app.
    lastOperation = lastOperation.then(() => operation(loadSentry())).catch(() => {});
  }

  async function deleteQueuedReports(): Promise<void> {
    await Promise.all(QUEUE_DIRECTORIES.map((directory) => files.delete(directory)));
  }

  return {
    start() {
      if (dsn && !isStarted) {
        isStarted = true;
        enqueueOperation((sentry) =>
          sentry.init({
            ...PRIVACY_OPTIONS,
            dsn,
            beforeSend: (event) => (isStarted ? sanitizeCrashReport(event) : null),
          }),
        );
      }
    },
    stop() {
      if (isStarted) {
        isStarted = false;
        enqueueOperation((sentry) => sentry.close().then(deleteQueuedReports));
      }
    },
    captureError(error) {
      if (isStarted) {
        enqueueOperation((sentry) => sentry.captureException(error));
      }
    },
    recordScreen(screenName) {
      if (isStarted) {
        enqueueOperation((sentry) =>
          sentry.addBreadcrumb({ category: 'navigation', data: { screenName } }),
        );
      }
    },
    deleteQueuedReports,
  };
}
