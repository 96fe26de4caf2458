const TOAST_TIMEOUT_MS = 5000;

/** Keeps toasts visible for the rest of the test file, so a slow machine cannot miss an Undo. */
export function disableToastTimeout() {
  const setRealTimeout = globalThis.setTimeout;
  // Not jest.spyOn: Testing Library takes a mocked setTimeout for legacy fake timers.
  globalThis.setTimeout = (callback, delayMs, ...parameters) =>
    setRealTimeout(delayMs === TOAST_TIMEOUT_MS ? () => {} : callback, delayMs, ...parameters);
}
