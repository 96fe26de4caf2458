export function PeriodReviewScreen(): never {
  throw new Error('PeriodReviewScreen is not implemented');
}
