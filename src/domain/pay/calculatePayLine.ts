import { createAdjustmentRows } from './adjustmentRows';
import type { PayInput } from './payInput';
import type { PayLine } from './payLine';
import { sumPayslipRows } from './payTotals';
import { createPieceworkRows } from './pieceworkRows';
import { createTimeRows } from './timeRows';
import { type CalendarDate, getEarlierDate } from '../dates';
import { sumBy } from '../money';

function truncateInput(input: PayInput, throughDate: CalendarDate): PayInput {
  const isCounted = ({ date }: { date: CalendarDate }): boolean => date <= throughDate;
  return {
    ...input,
    period: { ...input.period, endDate: getEarlierDate(input.period.endDate, throughDate) },
    shifts: input.shifts.filter(isCounted),
    piecework: input.piecework.filter(isCounted),
    adjustments: input.adjustments.filter(isCounted),
    absences: input.absences.filter(isCounted),
  };
}

/** The only pay calculation. With `throughDate`, later entries and salary days are left out. */
export function calculatePayLine(periodInput: PayInput, throughDate?: CalendarDate): PayLine {
  const input = throughDate ? truncateInput(periodInput, throughDate) : periodInput;
  const timeRows = createTimeRows(input);
  const rows = [
    ...timeRows,
    ...createPieceworkRows(input.piecework),
    ...createAdjustmentRows(input, sumPayslipRows(timeRows).base),
  ];
  return {
    ...sumPayslipRows(rows),
    workerId: input.workerId,
    workedMinutes: sumBy(input.shifts, (shift) => shift.workedMinutes),
    rows,
  };
}
