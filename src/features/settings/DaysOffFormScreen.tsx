export function DaysOffFormScreen(): never {
  throw new Error('DaysOffFormScreen is not implemented');
}
