export function RateFormScreen(): never {
  throw new Error('RateFormScreen is not implemented');
}
