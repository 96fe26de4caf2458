export function BatchShiftEntryScreen(): never {
  throw new Error('BatchShiftEntryScreen is not implemented');
}
