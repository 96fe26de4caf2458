import { type CalendarDate, type DateRange, getLaterDate } from '../dates';
import type { WorkerProfile } from './workerProfile';

/** Returns the start of `currentPeriod` and `firstOpenDate`, limited to the employment dates. */
export function suggestRateChangeDates(
  { startDate, endDate }: Pick<WorkerProfile, 'startDate' | 'endDate'>,
  {
    currentPeriod,
    firstOpenDate,
  }: { currentPeriod: DateRange | null; firstOpenDate: CalendarDate },
): CalendarDate[] {
  const dates = [currentPeriod?.startDate ?? firstOpenDate, firstOpenDate]
    .map((date) => getLaterDate(date, startDate))
    .filter((date) => endDate === null || date <= endDate);
  return [...new Set(dates)];
}
