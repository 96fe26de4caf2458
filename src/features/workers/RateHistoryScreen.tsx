export function RateHistoryScreen(): never {
  throw new Error('RateHistoryScreen is not implemented');
}
