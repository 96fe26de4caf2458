export function AdjustmentsScreen(): never {
  throw new Error('AdjustmentsScreen is not implemented');
}
