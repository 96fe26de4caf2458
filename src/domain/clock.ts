import { type CalendarDate, getUtcDate, MS_PER_MINUTE } from './dates';

/** An instant as epoch milliseconds. */
export type Timestamp = number;

export type Clock = {
  getTime: () => Timestamp;
  /** Returns the device time zone's offset at `timestamp`: 60 for UTC+1. */
  getUtcOffsetMinutes: (timestamp: Timestamp) => number;
};

export function getLocalDate(clock: Clock, timestamp: Timestamp): CalendarDate {
  return getUtcDate(timestamp + clock.getUtcOffsetMinutes(timestamp) * MS_PER_MINUTE);
}

export function getToday(clock: Clock): CalendarDate {
  return getLocalDate(clock, clock.getTime());
}
