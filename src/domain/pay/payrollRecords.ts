import type { PayrollWorker, PeriodPayroll } from './payroll';
import type { DateRange } from '../dates';
import type { TimeSheet } from '../entries/buildTimeSheet';
import type { Absence, MoneyAdjustment, PieceEntry, Unit } from '../records';
import type { ShiftWithOvertime } from '../shifts/shiftOvertime';

export type NamedPieceEntry = PieceEntry & { workTypeName: string; unit: Unit };

/** The payrolls of the consecutive periods that span `range`, with every entry behind them. */
export type PayrollRecords = {
  range: DateRange;
  payrolls: PeriodPayroll[];
  workers: PayrollWorker[];
  timeSheet: TimeSheet;
  shifts: ShiftWithOvertime[];
  pieceEntries: NamedPieceEntry[];
  adjustments: MoneyAdjustment[];
  absences: Absence[];
};
