export function AdjustmentFormScreen(): never {
  throw new Error('AdjustmentFormScreen is not implemented');
}
