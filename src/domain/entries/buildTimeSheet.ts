import { groupBy } from '../collections';
import { type CalendarDate, type DateRange, listDates } from '../dates';
import { sumBy } from '../money';
import { findRateOn } from '../pay/findRateOn';
import type { Absence, PieceEntry, Rate, Worker } from '../records';
import type { ShiftWithOvertime } from '../shifts/shiftOvertime';

export type TimeSheetCell = {
  date: CalendarDate;
  isEmployed: boolean;
  workedMinutes: number;
  hasOvertime: boolean;
  /** The date has piece entries, and neither a shift nor an absence. */
  hasOnlyPiecework: boolean;
  shifts: ShiftWithOvertime[];
  absence: Pick<Absence, 'groupId' | 'kind' | 'dayTenths'> | null;
};

export type TimeSheetRow = {
  workerId: string;
  workerName: string;
  workerNumber: number;
  isArchived: boolean;
  /** One for each of the time sheet's `dates`. */
  cells: TimeSheetCell[];
  workedMinutes: number;
  overtimeMinutes: number;
  absenceDayTenths: number;
};

export type TimeSheet = { dates: CalendarDate[]; rows: TimeSheetRow[] };

type TimeSheetRecords = {
  rates: readonly Rate[];
  shifts: readonly ShiftWithOvertime[];
  absences: readonly Absence[];
  pieceEntries: readonly Pick<PieceEntry, 'workerId' | 'date'>[];
};

function buildCells(
  dates: readonly CalendarDate[],
  { rates, shifts, absences, pieceEntries }: TimeSheetRecords,
): TimeSheetCell[] {
  const shiftsByDate = groupBy(shifts, ({ date }) => date);
  const absencesByDate = new Map(
    absences.map(({ date, groupId, kind, dayTenths }) => [date, { groupId, kind, dayTenths }]),
  );
  const pieceworkDates = new Set(pieceEntries.map(({ date }) => date));
  return dates.map((date) => {
    const dateShifts = shiftsByDate.get(date) ?? [];
    const absence = absencesByDate.get(date) ?? null;
    return {
      date,
      isEmployed: findRateOn(rates, date) !== undefined,
      workedMinutes: sumBy(dateShifts, ({ workedMinutes }) => workedMinutes),
      hasOvertime: dateShifts.some(({ overtimeMinutes }) => overtimeMinutes > 0),
      hasOnlyPiecework: pieceworkDates.has(date) && dateShifts.length === 0 && !absence,
      shifts: dateShifts,
      absence,
    };
  });
}

export function buildTimeSheet(
  range: DateRange,
  workers: readonly Worker[],
  records: TimeSheetRecords,
): TimeSheet {
  const dates = listDates(range);
  const ratesByWorker = groupBy(records.rates, ({ workerId }) => workerId);
  const shiftsByWorker = groupBy(records.shifts, ({ workerId }) => workerId);
  const absencesByWorker = groupBy(records.absences, ({ workerId }) => workerId);
  const pieceEntriesByWorker = groupBy(records.pieceEntries, ({ workerId }) => workerId);
  const rows = workers.map((worker) => {
    const rates = ratesByWorker.get(worker.id) ?? [];
    const shifts = shiftsByWorker.get(worker.id) ?? [];
    const absences = absencesByWorker.get(worker.id) ?? [];
    const pieceEntries = pieceEntriesByWorker.get(worker.id) ?? [];
    return {
      workerId: worker.id,
      workerName: worker.name,
      workerNumber: worker.number,
      isArchived: worker.archivedAt !== null,
      cells: buildCells(dates, { rates, shifts, absences, pieceEntries }),
      workedMinutes: sumBy(shifts, ({ workedMinutes }) => workedMinutes),
      overtimeMinutes: sumBy(shifts, ({ overtimeMinutes }) => overtimeMinutes),
      absenceDayTenths: sumBy(absences, ({ dayTenths }) => dayTenths),
    };
  });
  return { dates, rows };
}
