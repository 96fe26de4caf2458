import { msg } from '@lingui/core/macro';

import { formatMark, formatShortHours } from './cellText';
import { DayCell } from './DayCell';
import { DayHeader } from './DayHeader';
import type { CalendarDate } from '../../domain/dates';
import type { TimeSheetCell, TimeSheetRow } from '../../domain/entries/buildTimeSheet';
import type { NamedWorker } from '../../domain/workers/workerNames';
import type { Formatter } from '../../i18n/createFormatter';
import { estimateTextWidth } from '../../ui/estimateTextWidth';
import type { TableColumn } from '../../ui/table/tableModel';
import { FigureText } from '../../ui/table/TableText';
import { createWorkerColumn } from '../shared/createWorkerColumn';
import type { Labeled } from '../shared/useWorkerDirectory';

export type WorkerRow = Labeled<TimeSheetRow & NamedWorker>;

type ColumnOptions = {
  dates: readonly CalendarDate[];
  rows: readonly WorkerRow[];
  formatter: Formatter;
  onPressWorker: (row: WorkerRow) => void;
  onPressCell: (row: WorkerRow, cell: TimeSheetCell) => void;
};

function estimateHoursWidth(
  items: readonly { workedMinutes: number }[],
  formatter: Formatter,
): number {
  const distinctMinutes = [...new Set(items.map(({ workedMinutes }) => workedMinutes))];
  const texts = distinctMinutes.map((minutes) => formatShortHours(minutes, formatter));
  return estimateTextWidth(texts, 'label');
}

function createDayColumns({
  dates,
  rows,
  formatter,
  onPressCell,
}: ColumnOptions): TableColumn<WorkerRow>[] {
  const cells = rows.flatMap((row) => row.cells);
  const marks = cells.flatMap((cell) => formatMark(cell, formatter) ?? []);
  const weekdays = dates.map((date) => formatter.formatDate(date, 'weekday'));
  const textWidth = Math.max(
    estimateHoursWidth(cells, formatter),
    estimateTextWidth([...new Set(marks)], 'label'),
    estimateTextWidth(weekdays, 'badge'),
  );
  return dates.map((date, dateIndex) => ({
    id: date,
    header: () => <DayHeader date={date} />,
    cell({ row: { original: row } }) {
      const cell = row.cells[dateIndex];
      return (
        cell && (
          <DayCell
            cell={cell}
            workerLabel={row.label}
            isWorkerArchived={row.isArchived}
            onPress={() => onPressCell(row, cell)}
          />
        )
      );
    },
    meta: { textWidth },
  }));
}

function createTotalColumn({ rows, formatter }: ColumnOptions): TableColumn<WorkerRow> {
  const { i18n, formatHours } = formatter;
  const header = i18n._(msg`Total`);
  return {
    id: 'total',
    accessorFn: ({ workedMinutes }) => workedMinutes,
    header,
    cell({ row }) {
      const { label: name, workedMinutes } = row.original;
      const hours = formatHours(workedMinutes);
      return (
        <FigureText aria-label={i18n._(msg`${name} worked ${hours} in total`)}>
          {formatShortHours(workedMinutes, formatter)}
        </FigureText>
      );
    },
    meta: {
      textWidth: Math.max(
        estimateHoursWidth(rows, formatter),
        estimateTextWidth([header], 'badge'),
      ),
    },
  };
}

/** The id of each day's column is its date. */
export function createTimeSheetColumns(options: ColumnOptions): TableColumn<WorkerRow>[] {
  return [
    createWorkerColumn(options.rows, options.formatter, options.onPressWorker),
    ...createDayColumns(options),
    createTotalColumn(options),
  ];
}
