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
