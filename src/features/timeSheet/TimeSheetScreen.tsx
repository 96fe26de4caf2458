export function TimeSheetScreen(): never {
  throw new Error('TimeSheetScreen is not implemented');
}
