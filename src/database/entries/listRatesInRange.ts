import type { DateRange } from '../../domain/dates';
import type { Rate } from '../../domain/records';
import type { DatabaseContext } from '../transaction';

/** Returns the rates that overlap the range, earliest first; without `workerIds`, anyone's. */
export function listRatesInRange(
  { database }: DatabaseContext,
  { startDate, endDate }: DateRange,
  workerIds?: readonly string[],
): Promise<Rate[]> {
  const query = database
    .selectFrom('rate')
    .selectAll()
    .where('startDate', '<=', endDate)
    .where((builder) => builder('endDate', 'is', null).or('endDate', '>=', startDate))
    .orderBy('startDate');
  return (workerIds ? query.where('workerId', 'in', workerIds) : query).execute();
}
