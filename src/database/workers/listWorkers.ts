import { listRates } from './listRates';
import { getToday } from '../../domain/clock';
import { getRequired, groupBy } from '../../domain/collections';
import { createWorkerProfile, type WorkerProfile } from '../../domain/workers/workerProfile';
import { type DatabaseContext, runTransaction } from '../transaction';

/** Returns active and archived workers, in the order of their numbers. */
export function listWorkers(context: DatabaseContext): Promise<WorkerProfile[]> {
  return runTransaction(
    context,
    async (context) => {
      const workers = await context.database
        .selectFrom('worker')
        .selectAll()
        .orderBy('number')
        .execute();
      const workerIds = workers.map(({ id }) => id);
      const ratesByWorker = groupBy(await listRates(context, workerIds), (rate) => rate.workerId);
      const today = getToday(context.clock);
      return workers.map((worker) =>
        createWorkerProfile(worker, getRequired(ratesByWorker, worker.id), today),
      );
    },
    'read only',
  );
}
