import type { Equipment, EquipmentStatus } from '../records';
import { filterBySearch } from '../text';
import { hasUnknownLocation, isSameLocation } from './locations';

export type EquipmentListItem = Equipment & { responsibleWorkerName: string | null };

/** An omitted field matches every item. */
export type EquipmentFilter = {
  query?: string;
  /** Null matches the items that nobody is responsible for. */
  workerId?: string | null;
  location?: string;
  status?: EquipmentStatus;
  onlyUnknownLocation?: boolean;
};

/** Returns whether `filter` restricts anything besides `query`. */
export function hasFieldFilter(filter: EquipmentFilter): boolean {
  const { workerId, location, status, onlyUnknownLocation = false } = filter;
  return onlyUnknownLocation || [workerId, location, status].some((value) => value !== undefined);
}

export function filterEquipment(
  items: readonly EquipmentListItem[],
  { query = '', workerId, location, status, onlyUnknownLocation }: EquipmentFilter,
): readonly EquipmentListItem[] {
  const matchingItems = items.filter(
    (item) =>
      (workerId === undefined || item.responsibleWorkerId === workerId) &&
      (status === undefined || item.status === status) &&
      (!onlyUnknownLocation || hasUnknownLocation(item)) &&
      (location === undefined || isSameLocation(item.location, location)),
  );
  return filterBySearch(matchingItems, query, (item) => [
    item.name,
    item.code,
    item.serial,
    item.location,
    item.responsibleWorkerName,
  ]);
}
