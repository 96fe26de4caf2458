import { calculatePayLine } from './calculatePayLine';
import type { PayInput } from './payInput';
import type { CalendarDate } from '../dates';
import type { Money } from '../money';
import type { Worker } from '../records';

export type PayWarning =
  | { kind: 'negativeNet'; net: Money }
  | { kind: 'nothingLogged' }
  | { kind: 'zeroRate'; rateId: string }
  | { kind: 'zeroPrice'; pieceEntryId: string; date: CalendarDate }
  | { kind: 'longShift'; shiftId: string; date: CalendarDate; workedMinutes: number };

/** Returns the warnings about a worker's period as a whole, not those about single entries. */
export function findLineWarnings(
  input: PayInput,
  { archivedAt }: Pick<Worker, 'archivedAt'>,
): PayWarning[] {
  const { rates, shifts, piecework, absences } = input;
  const warnings: PayWarning[] = [];
  const { net } = calculatePayLine(input);
  if (net < 0) {
    warnings.push({ kind: 'negativeNet', net });
  }
  if (archivedAt === null && shifts.length + piecework.length + absences.length === 0) {
    warnings.push({ kind: 'nothingLogged' });
  }
  const zeroRate = rates.find(({ payType, baseRate }) => payType !== 'piece' && baseRate === 0);
  if (zeroRate) {
    warnings.push({ kind: 'zeroRate', rateId: zeroRate.id });
  }
  return warnings;
}
