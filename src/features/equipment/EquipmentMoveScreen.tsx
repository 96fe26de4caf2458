export function EquipmentMoveScreen(): never {
  throw new Error('EquipmentMoveScreen is not implemented');
}
