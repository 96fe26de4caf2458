import type { Rate } from '../../domain/records';
import type { DatabaseContext } from '../transaction';

/** Returns every rate row of `workerIds`, earliest first. */
export function listRates(
  { database }: DatabaseContext,
  workerIds: readonly string[],
): Promise<Rate[]> {
  return database
    .selectFrom('rate')
    .selectAll()
    .where('workerId', 'in', workerIds)
    .orderBy('startDate')
    .execute();
}
