import { useMemo } from 'react';

import { useWorkerDirectory } from './useWorkerDirectory';
import type { EquipmentListItem } from '../../domain/equipment/filterEquipment';
import type { Equipment } from '../../domain/records';
import type { NamedWorker } from '../../domain/workers/workerNames';
import { useFormatter } from '../../i18n/FormatterProvider';

/** Sorts `items` by name and code, and labels each responsible worker, who must be in `workers`. */
export function useEquipmentListItems(
  items: readonly Equipment[] | undefined,
  workers: readonly NamedWorker[] | undefined,
): EquipmentListItem[] {
  const { compareText } = useFormatter();
  const { getWorker } = useWorkerDirectory(workers);
  return useMemo(
    () =>
      (items ?? [])
        .map((item) => ({
          ...item,
          responsibleWorkerName:
            item.responsibleWorkerId && getWorker(item.responsibleWorkerId).label,
        }))
        .sort(
          (first, second) =>
            compareText(first.name, second.name) || compareText(first.code, second.code),
        ),
    [items, getWorker, compareText],
  );
}
