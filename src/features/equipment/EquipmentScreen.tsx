export function EquipmentScreen(): never {
  throw new Error('EquipmentScreen is not implemented');
}
