import { requireRecord } from './requireRecord';
import { getRequired, groupBy, indexById } from '../../domain/collections';
import type { WorkerWithRates } from '../../domain/entries/workerRules';
import type { DatabaseContext } from '../transaction';

/** Returns each distinct worker of `workerIds`, in that order. */
export async function loadWorkersWithRates(
  { database }: DatabaseContext,
  workerIds: readonly string[],
): Promise<WorkerWithRates[]> {
  const distinctIds = [...new Set(workerIds)];
  const workersById = indexById(
    await database.selectFrom('worker').selectAll().where('id', 'in', distinctIds).execute(),
  );
  const ratesByWorker = groupBy(
    await database.selectFrom('rate').selectAll().where('workerId', 'in', distinctIds).execute(),
    ({ workerId }) => workerId,
  );
  return distinctIds.map((workerId) => ({
    ...requireRecord(workersById.get(workerId)),
    rates: getRequired(ratesByWorker, workerId),
  }));
}
