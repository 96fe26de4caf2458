import type { NamedWorker } from '../../domain/workers/workerNames';
import type { DatabaseContext } from '../transaction';

/** Returns every worker with their number. Unlike `listWorkers`, it reads no rate history. */
export function listWorkerNames({ database }: DatabaseContext): Promise<NamedWorker[]> {
  return database.selectFrom('worker').select(['id', 'number', 'name']).execute();
}
