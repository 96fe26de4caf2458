export function EquipmentDetailScreen(): never {
  throw new Error('EquipmentDetailScreen is not implemented');
}
