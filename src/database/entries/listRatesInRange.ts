import type { DateRange } from '../../domain/dates';
import type { Rate } from '../../domain/records';
import type { DatabaseContext } from '../transaction';

/** Returns the rates that apply on at least one date of the range; without `workerId`, anyone's. */
export function listRatesInRange(
  { database }: DatabaseContext,
  { startDate, endDate, workerId }: DateRange & { workerId?: string },
): Promise<Rate[]> {
  const query = database
    .selectFrom('rate')
    .selectAll()
    .where('startDate', '<=', endDate)
    .where((builder) => builder('endDate', 'is', null).or('endDate', '>=', startDate));
  return (workerId === undefined ? query : query.where('workerId', '=', workerId)).execute();
}
