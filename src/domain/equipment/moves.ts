import type { Timestamp } from '../clock';
import type { Equipment, EquipmentMove } from '../records';
import { isSameLocation } from './locations';

export type Assignment = Pick<Equipment, 'location' | 'responsibleWorkerId' | 'status'>;

/** A change of status alone, or of a location's spelling, is not a handover. */
export function isHandover(before: Assignment, after: Assignment): boolean {
  return (
    before.responsibleWorkerId !== after.responsibleWorkerId ||
    !isSameLocation(before.location, after.location)
  );
}

/** A field that `changes` omits keeps the value that it has in `item`. */
export function applyChanges(item: Assignment, changes: Partial<Assignment>): Assignment {
  const {
    location = item.location,
    responsibleWorkerId = item.responsibleWorkerId,
    status = item.status,
  } = changes;
  return { location, responsibleWorkerId, status };
}

export function isChangedBy(item: Assignment, changes: Partial<Assignment>): boolean {
  const target = applyChanges(item, changes);
  return item.status !== target.status || isHandover(item, target);
}

/** Returns the values that all `items` share. A field in which they differ is undefined. */
export function getCommonAssignment(items: readonly Assignment[]): Partial<Assignment> {
  function getCommonValue<Key extends keyof Assignment>(key: Key): Assignment[Key] | undefined {
    const value = items[0]?.[key];
    return items.every((item) => item[key] === value) ? value : undefined;
  }
  return {
    location: getCommonValue('location'),
    responsibleWorkerId: getCommonValue('responsibleWorkerId'),
    status: getCommonValue('status'),
  };
}

export function createMove(
  item: Assignment & { id: string },
  target: Assignment,
  details: Pick<EquipmentMove, 'id' | 'movedAt' | 'note'>,
): EquipmentMove {
  return {
    ...details,
    equipmentId: item.id,
    fromLocation: item.location,
    toLocation: target.location,
    fromWorkerId: item.responsibleWorkerId,
    toWorkerId: target.responsibleWorkerId,
  };
}

/** `moves` is newest first. Returns null when nobody is responsible for `item`. */
export function getResponsibleSince(
  item: Equipment,
  moves: readonly EquipmentMove[],
): Timestamp | null {
  if (item.responsibleWorkerId === null) {
    return null;
  }
  return moves.find((move) => move.fromWorkerId !== move.toWorkerId)?.movedAt ?? item.createdAt;
}
