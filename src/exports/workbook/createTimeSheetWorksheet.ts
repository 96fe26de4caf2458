import { msg } from '@lingui/core/macro';
import type { CellObject } from 'write-excel-file/universal-single-thread';

import { type Column, createNumberCell, createSummedColumn, SCALES } from './columns';
import { createSheet, type Worksheet } from './createSheet';
import { createWorkerColumns } from './recordColumns';
import { TENTHS_PER_DAY } from '../../domain/dates';
import type { TimeSheetCell, TimeSheetRow } from '../../domain/entries/buildTimeSheet';
import { sumBy } from '../../domain/money';
import type { PayrollRecords } from '../../domain/pay/payrollRecords';
import type { Formatter } from '../../i18n/createFormatter';
import { ABSENCE_MARKS, PIECEWORK_MARK } from '../../i18n/labels';

function createDayCell(
  cell: TimeSheetCell | undefined,
  { i18n, formatDecimal }: Formatter,
): CellObject | null {
  if (cell?.absence) {
    const { kind, dayTenths } = cell.absence;
    const mark = i18n._(ABSENCE_MARKS[kind]);
    return {
      value: dayTenths < TENTHS_PER_DAY ? `${mark} ${formatDecimal(dayTenths, 1)}` : mark,
      align: 'right',
    };
  }
  if (cell?.hasOnlyPiecework) {
    return { value: i18n._(PIECEWORK_MARK), align: 'right' };
  }
  return cell?.workedMinutes ? createNumberCell(cell.workedMinutes, SCALES.hours) : null;
}

/** The totals precede the dates, of which a year has hundreds. */
export function createTimeSheetWorksheet(
  { timeSheet, workers }: PayrollRecords,
  formatter: Formatter,
): Worksheet {
  const dayColumns = timeSheet.dates.map((date, dateIndex): Column<TimeSheetRow> => ({
    header: { date },
    headerAlign: 'right',
    getCell: ({ cells }) => createDayCell(cells[dateIndex], formatter),
    getTotal: (rows) =>
      createNumberCell(
        sumBy(rows, ({ cells }) => cells[dateIndex]?.workedMinutes ?? 0),
        SCALES.hours,
      ),
  }));
  return createSheet<TimeSheetRow>(formatter.i18n, {
    name: msg`Time sheet`,
    rows: [...timeSheet.rows].sort((first, second) =>
      formatter.compareText(first.workerName, second.workerName),
    ),
    columns: [
      ...createWorkerColumns(workers),
      createSummedColumn(msg`Hours`, SCALES.hours, (row) => row.workedMinutes),
      createSummedColumn(msg`Overtime hours`, SCALES.hours, (row) => row.overtimeMinutes),
      createSummedColumn(msg`Days absent`, SCALES.days, (row) => row.absenceDayTenths),
      ...dayColumns,
    ],
  });
}
