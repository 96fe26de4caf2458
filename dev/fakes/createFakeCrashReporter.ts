import type { FaultInjector } from './createFaultInjector';
import type { CrashReporter } from '../../src/services/crashReporter';

type FakeCrashReporter = CrashReporter & {
  isStarted: boolean;
  queuedErrors: unknown[];
  screenNames: string[];
};

export function createFakeCrashReporter(faults: FaultInjector): FakeCrashReporter {
  const reporter: FakeCrashReporter = {
    isStarted: false,
    queuedErrors: [],
    screenNames: [],
    start() {
      reporter.isStarted = true;
    },
    stop() {
      reporter.isStarted = false;
    },
    captureError(error) {
      if (reporter.isStarted) {
        reporter.queuedErrors.push(error);
      }
    },
    recordScreen(screenName) {
      if (reporter.isStarted) {
        reporter.screenNames.push(screenName);
      }
    },
    async deleteQueuedReports() {
      faults.checkOperation('crashReporter.deleteQueuedReports');
      reporter.queuedErrors = [];
    },
  };
  return reporter;
}
