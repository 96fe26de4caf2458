import type { Timestamp } from '../../domain/clock';
import { MS_PER_MINUTE } from '../../domain/dates';

const LOCK_TIMEOUT_MS = 5 * MS_PER_MINUTE;
// Network time synchronization can move the wall clock back by a few seconds.
const CLOCK_SKEW_TOLERANCE_MS = 10_000;

/** The user can change `wallTime`; `monotonicTime` cannot be set, but pauses in deep sleep. */
export type ClockReading = { wallTime: Timestamp; monotonicTime: number };

/** Also true if the wall clock was set back, since the elapsed time is then unknown. */
export function hasLockTimeoutExpired(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallTime - start.wallTime;
  const monotonicElapsedMs = end.monotonicTime - start.monotonicTime;
  return (
    Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS ||
    wallElapsedMs < monotonicElapsedMs - CLOCK_SKEW_TOLERANCE_MS
  );
}
