import type { CalendarDate } from '../domain/dates';
import type { PayrollLine } from '../domain/pay/payroll';
import type { Formatter } from '../i18n/createFormatter';

/** The sort is stable, so equal names stay in worker number order. */
export function sortLinesByName(
  lines: readonly PayrollLine[],
  { compareText }: Formatter,
): PayrollLine[] {
  return [...lines].sort((first, second) => compareText(first.worker.name, second.worker.name));
}

/** Returns the oldest row first. */
export function sortByDate<Row extends { date: CalendarDate }>(rows: readonly Row[]): Row[] {
  return [...rows].sort(
    (first, second) => Number(first.date > second.date) - Number(first.date < second.date),
  );
}
