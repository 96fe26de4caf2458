/** A local calendar date as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

/** Both ends are inclusive. */
export type DateRange = { startDate: CalendarDate; endDate: CalendarDate };

/** `month` is 1 to 12. */
type DateParts = { year: number; month: number; day: number };

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;
export const TENTHS_PER_DAY = 10;

/** Returns the epoch milliseconds of UTC midnight on `date`. */
export function getUtcMidnight(date: CalendarDate): number {
  const { year, month, day } = getDateParts(date);
  return Date.UTC(year, month - 1, day);
}

export function getUtcDate(epochMs: number): CalendarDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function getDateParts(date: CalendarDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** A `month` outside 1 to 12 carries into the year; `day` is clamped to the month's last day. */
export function createDate({ year, month, day }: DateParts): CalendarDate {
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return getUtcDate(Date.UTC(year, month - 1, Math.min(day, lastDay)));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getUtcDate(getUtcMidnight(date) + dayCount * MS_PER_DAY);
}

export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const parts = getDateParts(date);
  return createDate({ ...parts, month: parts.month + monthCount });
}

/** Returns `toDate - fromDate` in days. */
export function getDayDifference(fromDate: CalendarDate, toDate: CalendarDate): number {
  return (getUtcMidnight(toDate) - getUtcMidnight(fromDate)) / MS_PER_DAY;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(getUtcMidnight(date)).getUTCDay();
}

export function countDays({ startDate, endDate }: DateRange): number {
  return getDayDifference(startDate, endDate) + 1;
}

export function listDates(range: DateRange): CalendarDate[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.startDate, index));
}

export function containsDate({ startDate, endDate }: DateRange, date: CalendarDate): boolean {
  return startDate <= date && date <= endDate;
}

export function getEarlierDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first < second ? first : second;
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

export function clampDate(date: CalendarDate, { startDate, endDate }: DateRange): CalendarDate {
  return getLaterDate(startDate, getEarlierDate(endDate, date));
}
