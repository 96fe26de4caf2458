/** Reports only between `start` and `stop`. Both are idempotent, and no call waits for a network. */
export type CrashReporter = {
  start: () => void;
  stop: () => void;
  captureError: (error: unknown) => void;
  /** `screenName` is a route name, never a title or a parameter. */
  recordScreen: (screenName: string) => void;
  deleteQueuedReports: () => Promise<void>;
};
