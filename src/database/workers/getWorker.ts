import { findWorkerWithRecords } from './findWorkerWithRecords';
import { listRates } from './listRates';
import { getToday } from '../../domain/clock';
import { createWorkerProfile, type WorkerProfile } from '../../domain/workers/workerProfile';
import { type DatabaseContext, runTransaction } from '../transaction';

/** A worker with `hasRecords` can be archived but not deleted. */
export type WorkerDetail = WorkerProfile & { hasRecords: boolean };

export function getWorker(
  context: DatabaseContext,
  { workerId }: { workerId: string },
): Promise<WorkerDetail | null> {
  return runTransaction(
    context,
    async (context) => {
      const worker = await context.database
        .selectFrom('worker')
        .selectAll()
        .where('id', '=', workerId)
        .executeTakeFirst();
      if (!worker) {
        return null;
      }
      const rates = await listRates(context, [workerId]);
      return {
        ...createWorkerProfile(worker, rates, getToday(context.clock)),
        hasRecords: (await findWorkerWithRecords(context, [workerId])) !== null,
      };
    },
    'read only',
  );
}
