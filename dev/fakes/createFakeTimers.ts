import type { InterfaceServices } from '../../src/services/interfaceServices';

export type FakeTimers = Pick<InterfaceServices, 'startTimer'> & {
  advanceTimers: (elapsedMs: number) => void;
};

/** These timers fire only when advanced, so a slow machine cannot miss a toast. */
export function createFakeTimers(): FakeTimers {
  const timers = new Set<{ remainingMs: number; callback: () => void }>();
  return {
    startTimer(delayMs, callback) {
      const timer = { remainingMs: delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advanceTimers(elapsedMs) {
      for (const timer of [...timers]) {
        timer.remainingMs -= elapsedMs;
        if (timer.remainingMs <= 0) {
          timers.delete(timer);
          timer.callback();
        }
      }
    },
  };
}
