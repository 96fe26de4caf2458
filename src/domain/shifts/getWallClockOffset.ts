import type { Clock } from '../clock';
import { type CalendarDate, getUtcMidnight, MS_PER_DAY, MS_PER_MINUTE } from '../dates';

/**
 * Returns the UTC offset, in minutes, when the wall clock shows `minutes` after midnight on `date`.
 * A time that a clock change skips or repeats takes the offset from before the change.
 */
export function getWallClockOffset(clock: Clock, date: CalendarDate, minutes: number): number {
  const wallTime = getUtcMidnight(date) + minutes * MS_PER_MINUTE;
  const earlierOffset = clock.getUtcOffsetMinutes(wallTime - MS_PER_DAY);
  const laterOffset = clock.getUtcOffsetMinutes(wallTime + MS_PER_DAY);
  const isInEffect = (offset: number): boolean =>
    clock.getUtcOffsetMinutes(wallTime - offset * MS_PER_MINUTE) === offset;
  return [earlierOffset, laterOffset].find(isInEffect) ?? earlierOffset;
}
