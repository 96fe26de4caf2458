import { useMemo } from 'react';

import { getRequired, indexById } from '../../domain/collections';
import { getWorkerLabels, type NamedWorker } from '../../domain/workers/workerNames';
import { useFormatter } from '../../i18n/FormatterProvider';

/** `label` is the name, with the worker number when two workers share it. */
export type Labeled<Item> = Item & { label: string; sortIndex: number };

type WorkerDirectory<Item> = {
  /** In the locale's alphabetical order. */
  sortedWorkers: Labeled<Item>[];
  getWorker: (workerId: string) => Labeled<Item>;
};

export function useWorkerDirectory<Item extends NamedWorker>(
  workers: readonly Item[] | undefined,
): WorkerDirectory<Item> {
  const { compareText } = useFormatter();
  return useMemo(() => {
    const labels = getWorkerLabels(workers ?? []);
    const sortedWorkers = [...(workers ?? [])]
      .sort((first, second) => compareText(first.name, second.name) || first.number - second.number)
      .map((worker, sortIndex) => ({
        ...worker,
        sortIndex,
        label: getRequired(labels, worker.id),
      }));
    const workersById = indexById(sortedWorkers);
    return { sortedWorkers, getWorker: (workerId) => getRequired(workersById, workerId) };
  }, [workers, compareText]);
}
