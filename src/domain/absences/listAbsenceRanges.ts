import type { AbsenceDay } from './expandAbsence';
import { addDays, type DateRange } from '../dates';

/** `dayTenths` applies to each date of the range. */
type AbsenceRange = DateRange & { dayTenths: number };

/** Merges consecutive dates with equal `dayTenths`. `days` must be in date order. */
export function listAbsenceRanges(days: readonly AbsenceDay[]): AbsenceRange[] {
  const ranges: AbsenceRange[] = [];
  for (const { date, dayTenths } of days) {
    const lastRange = ranges.at(-1);
    if (lastRange?.dayTenths === dayTenths && addDays(lastRange.endDate, 1) === date) {
      lastRange.endDate = date;
    } else {
      ranges.push({ startDate: date, endDate: date, dayTenths });
    }
  }
  return ranges;
}
