import { match } from 'ts-pattern';

import {
  addDays,
  addMonths,
  type CalendarDate,
  createDate,
  type DateRange,
  getDateParts,
  getDayDifference,
  getEarlierDate,
  getLaterDate,
} from '../dates';
import type { PeriodSchedule } from '../settings';
import { ValidationError } from '../ValidationError';

function getFixedLengthRange(
  anchorDate: CalendarDate,
  dayCount: number,
  date: CalendarDate,
): DateRange {
  const rangeIndex = Math.floor(getDayDifference(anchorDate, date) / dayCount);
  const startDate = addDays(anchorDate, rangeIndex * dayCount);
  return { startDate, endDate: addDays(startDate, dayCount - 1) };
}

/** Returns the range around `date` when a new range starts on each of `startDays` every month. */
export function getMonthDayRange(startDays: readonly number[], date: CalendarDate): DateRange {
  const { year, month } = getDateParts(date);
  const startDates = [-1, 0, 1].flatMap((offset) =>
    startDays.map((day) => createDate({ year, month: month + offset, day })),
  );
  const nextStartDate = startDates.filter((startDate) => startDate > date).reduce(getEarlierDate);
  return {
    startDate: startDates.filter((startDate) => startDate <= date).reduce(getLaterDate),
    endDate: addDays(nextStartDate, -1),
  };
}

export function getScheduledRange(schedule: PeriodSchedule, date: CalendarDate): DateRange {
  const { periodAnchorDate, periodStartDay: startDay } = schedule;
  return match(schedule.periodType)
    .with('weekly', () => getFixedLengthRange(periodAnchorDate, 7, date))
    .with('biweekly', () => getFixedLengthRange(periodAnchorDate, 14, date))
    .with('semiMonthly', () =>
      getMonthDayRange([startDay, startDay > 15 ? startDay - 15 : startDay + 15], date),
    )
    .with('monthly', () => getMonthDayRange([startDay], date))
    .exhaustive();
}

/** Splits `range` at the schedule's boundaries. The first and last results may be short. */
export function splitRange(schedule: PeriodSchedule, range: DateRange): DateRange[] {
  const ranges: DateRange[] = [];
  let startDate = range.startDate;
  while (startDate <= range.endDate) {
    const endDate = getEarlierDate(getScheduledRange(schedule, startDate).endDate, range.endDate);
    ranges.push({ startDate, endDate });
    startDate = addDays(endDate, 1);
  }
  return ranges;
}

/** Returns the ranges that extend `coveredRange`, without gaps, until it contains `requiredRange`. */
export function getMissingRanges(
  schedule: PeriodSchedule,
  coveredRange: DateRange | null,
  requiredRange: DateRange,
): DateRange[] {
  const { startDate } = getScheduledRange(schedule, requiredRange.startDate);
  const { endDate } = getScheduledRange(schedule, requiredRange.endDate);
  if (!coveredRange) {
    return splitRange(schedule, { startDate, endDate });
  }
  const earlierRanges =
    requiredRange.startDate < coveredRange.startDate
      ? splitRange(schedule, { startDate, endDate: addDays(coveredRange.startDate, -1) })
      : [];
  const laterRanges =
    requiredRange.endDate > coveredRange.endDate
      ? splitRange(schedule, { startDate: addDays(coveredRange.endDate, 1), endDate })
      : [];
  return [...earlierRanges, ...laterRanges];
}

/** Weekly schedules prorate by calendar month; the others by their own monthly cycle. */
export function getSalaryMonthStartDay({ periodType, periodStartDay }: PeriodSchedule): number {
  return periodType === 'monthly' || periodType === 'semiMonthly' ? periodStartDay : 1;
}

export function assertNotTooLate(date: CalendarDate, today: CalendarDate): void {
  if (date > addMonths(today, 12)) {
    throw new ValidationError({ code: 'dateTooLate', date });
  }
}

export function isTooEarly(date: CalendarDate, firstPeriodStartDate: CalendarDate): boolean {
  return date < addMonths(firstPeriodStartDate, -12);
}

export function assertPlausibleDate(
  date: CalendarDate,
  { today, firstPeriodStartDate }: { today: CalendarDate; firstPeriodStartDate: CalendarDate },
): void {
  assertNotTooLate(date, today);
  if (isTooEarly(date, firstPeriodStartDate)) {
    throw new ValidationError({ code: 'dateTooEarly', date });
  }
}
