import type { DatabaseContext } from '../../database/transaction';
import {
  getNewWorkerDefaults,
  type NewWorkerDefaults,
} from '../../database/workers/getNewWorkerDefaults';
import { getWorker } from '../../database/workers/getWorker';
import type { WorkerProfile } from '../../domain/workers/workerProfile';

export type WorkerFormData = {
  /** Null for a new worker. */
  worker: WorkerProfile | null;
  defaults: NewWorkerDefaults;
};

/** Returns null if `workerId` is given and that worker has been deleted. */
export async function loadWorkerForm(
  context: DatabaseContext,
  { workerId }: { workerId?: string },
): Promise<WorkerFormData | null> {
  const worker = workerId ? await getWorker(context, { workerId }) : null;
  return workerId && !worker ? null : { worker, defaults: await getNewWorkerDefaults(context) };
}
