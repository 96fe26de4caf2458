import type { CalendarDate } from '../dates';
import type { Rate } from '../records';

/** `rates` is one worker's history. Returns undefined when the worker is not employed on `date`. */
export function findRateOn<Row extends Pick<Rate, 'startDate' | 'endDate'>>(
  rates: readonly Row[],
  date: CalendarDate,
): Row | undefined {
  return rates.find(
    ({ startDate, endDate }) => startDate <= date && (endDate === null || date <= endDate),
  );
}
