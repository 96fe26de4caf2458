import { getRequired, groupBy } from '../../domain/collections';
import type { WorkerWithRates } from '../../domain/entries/employmentRules';
import type { DatabaseContext } from '../transaction';
import { listRates } from '../workers/listRates';
import { requireWorkers } from '../workers/requireWorkers';

/** Returns each distinct worker of `workerIds`, in that order. */
export async function loadWorkersWithRates(
  context: DatabaseContext,
  workerIds: readonly string[],
): Promise<WorkerWithRates[]> {
  const distinctIds = [...new Set(workerIds)];
  const workers = await requireWorkers(context, distinctIds);
  const ratesByWorker = groupBy(await listRates(context, distinctIds), ({ workerId }) => workerId);
  return workers.map((worker) => ({ ...worker, rates: getRequired(ratesByWorker, worker.id) }));
}
