export function PeriodDetailScreen(): never {
  throw new Error('PeriodDetailScreen is not implemented');
}
