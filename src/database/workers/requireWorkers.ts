import { indexById } from '../../domain/collections';
import type { Worker } from '../../domain/records';
import { requireRecord } from '../entries/requireRecord';
import type { DatabaseContext } from '../transaction';

/** Returns the workers in the order of `workerIds`. Throws `recordDeleted` if one is missing. */
export async function requireWorkers(
  { database }: DatabaseContext,
  workerIds: readonly string[],
): Promise<Worker[]> {
  const workersById = indexById(
    await database.selectFrom('worker').selectAll().where('id', 'in', workerIds).execute(),
  );
  return workerIds.map((workerId) => requireRecord(workersById.get(workerId)));
}
