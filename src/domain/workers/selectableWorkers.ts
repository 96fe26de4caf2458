import type { Worker } from '../records';

/** Returns the active workers, and the worker with `selectedId` even if archived. */
export function listSelectableWorkers<Item extends Worker>(
  workers: readonly Item[],
  selectedId: string | null = null,
): Item[] {
  return workers.filter(({ id, archivedAt }) => archivedAt === null || id === selectedId);
}

export function hasSelectableWorker({
  workers,
  workerId,
}: {
  workers: readonly Worker[];
  workerId: string | null;
}): boolean {
  return listSelectableWorkers(workers, workerId).length > 0;
}

/** Returns the worker that a new entry starts with: the only active one, if there is just one. */
export function findOnlyActiveWorkerId(workers: readonly Worker[]): string | null {
  const [firstWorker, secondWorker] = listSelectableWorkers(workers);
  return firstWorker && !secondWorker ? firstWorker.id : null;
}
