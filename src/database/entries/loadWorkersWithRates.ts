import { requireRecord } from './requireRecord';
import { getRequired, groupBy, indexById } from '../../domain/collections';
import type { WorkerWithRates } from '../../domain/entries/workerRules';
import type { DatabaseContext } from '../transaction';
import { listRates } from '../workers/listRates';

/** Returns each distinct worker of `workerIds`, in that order. */
export async function loadWorkersWithRates(
  context: DatabaseContext,
  workerIds: readonly string[],
): Promise<WorkerWithRates[]> {
  const distinctIds = [...new Set(workerIds)];
  const workersById = indexById(
    await context.database
      .selectFrom('worker')
      .selectAll()
      .where('id', 'in', distinctIds)
      .execute(),
  );
  const ratesByWorker = groupBy(await listRates(context, distinctIds), ({ workerId }) => workerId);
  return distinctIds.map((workerId) => ({
    ...requireRecord(workersById.get(workerId)),
    rates: getRequired(ratesByWorker, workerId),
  }));
}
