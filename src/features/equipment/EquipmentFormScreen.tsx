export function EquipmentFormScreen(): never {
  throw new Error('EquipmentFormScreen is not implemented');
}
