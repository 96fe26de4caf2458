export function PeriodScheduleFormScreen(): never {
  throw new Error('PeriodScheduleFormScreen is not implemented');
}
