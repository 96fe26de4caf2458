import {
  addDays,
  type CalendarDate,
  containsDate,
  type DateRange,
  getEarlierDate,
  getLaterDate,
} from '../dates';
import type { Period } from '../records';
import { getPayRules, type PayRules, type PeriodSchedule } from '../settings';
import { createOpenPeriod } from './createOpenPeriod';
import { getScheduledRange, splitRange } from './schedule';

export type RegroupLimits = {
  /** The end of the last closed or paid period; nothing up to it moves. */
  fixedEndDate: CalendarDate | null;
  /** Dates that must lie in some period afterwards. Never empty. */
  requiredDates: readonly CalendarDate[];
};

/** Returns at least one range. Only the first can be short, and only after a fixed period. */
export function getRegroupedRanges(
  schedule: PeriodSchedule,
  { fixedEndDate, requiredDates }: RegroupLimits,
): DateRange[] {
  const startDate = fixedEndDate
    ? addDays(fixedEndDate, 1)
    : getScheduledRange(schedule, requiredDates.reduce(getEarlierDate)).startDate;
  const { endDate } = getScheduledRange(schedule, requiredDates.reduce(getLaterDate, startDate));
  return splitRange(schedule, { startDate, endDate });
}

/** Inherits the pay rules in force on `range.endDate`, and the id if the dates are unchanged. */
export function createRegroupedPeriod(
  range: DateRange,
  replacedPeriods: readonly Period[],
  { settings, newPeriodId }: { settings: PeriodSchedule & PayRules; newPeriodId: string },
): Period {
  const source = replacedPeriods.find((period) => containsDate(period, range.endDate));
  const isUnchanged = source?.startDate === range.startDate && source.endDate === range.endDate;
  return createOpenPeriod(isUnchanged ? source.id : newPeriodId, range, {
    ...settings,
    ...getPayRules(source ?? settings),
  });
}
