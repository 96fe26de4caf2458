import type { MessageDescriptor } from '@lingui/core';
import type { CellObject } from 'write-excel-file/universal-single-thread';

import {
  type CalendarDate,
  getUtcMidnight,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  TENTHS_PER_DAY,
} from '../../domain/dates';
import { type Currency, sumBy } from '../../domain/money';
import { THOUSANDTHS_PER_UNIT } from '../../domain/piecework/pieceAmount';

/** Converts a stored integer to a cell: `value / divisor`, displayed with the Excel `format`. */
type NumberScale = { divisor: number; format: string; unit?: string };

export type Column<Row> = {
  header: MessageDescriptor | { date: CalendarDate };
  /** Follows the header in parentheses. */
  unit?: string;
  headerAlign: 'left' | 'right';
  getCell: (row: Row) => CellObject | null;
  getTotal?: (rows: readonly Row[]) => CellObject;
};

export const SCALES = {
  integer: { divisor: 1, format: '0' },
  // Hours are not rounded, so that their sum equals the sum of the minutes.
  hours: { divisor: MINUTES_PER_HOUR, format: '#,##0.00' },
  timeOfDay: { divisor: MINUTES_PER_DAY, format: 'hh:mm' },
  days: { divisor: TENTHS_PER_DAY, format: '0.0' },
  quantity: { divisor: THOUSANDTHS_PER_UNIT, format: '#,##0.0##' },
} satisfies Record<string, NumberScale>;

export const DATE_FORMAT = 'yyyy-mm-dd';

export function getMoneyScale({ symbol, decimals }: Currency): NumberScale {
  return { divisor: 10 ** decimals, format: `#,##${(0).toFixed(decimals)}`, unit: symbol };
}

export function createDateCell(date: CalendarDate): CellObject {
  return { type: Date, value: new Date(getUtcMidnight(date)), format: DATE_FORMAT };
}

export function createNumberCell(value: number, { divisor, format }: NumberScale): CellObject {
  return { type: Number, value: value / divisor, format };
}

export function createTextColumn<Row>(
  header: MessageDescriptor,
  getText: (row: Row) => string | null,
): Column<Row> {
  return {
    header,
    headerAlign: 'left',
    getCell(row) {
      const value = getText(row);
      // The "@" format keeps "00417" or "=1+1" as text even after the cell is edited.
      return value ? { type: String, value, format: '@' } : null;
    },
  };
}

export function createDateColumn<Row>(
  header: MessageDescriptor,
  getDate: (row: Row) => CalendarDate,
): Column<Row> {
  return {
    header,
    headerAlign: 'left',
    getCell: (row) => ({ ...createDateCell(getDate(row)), align: 'left' }),
  };
}

export function createNumberColumn<Row>(
  header: MessageDescriptor,
  scale: NumberScale,
  getValue: (row: Row) => number | null,
): Column<Row> {
  return {
    header,
    unit: scale.unit,
    headerAlign: 'right',
    getCell(row) {
      const value = getValue(row);
      return value === null ? null : createNumberCell(value, scale);
    },
  };
}

/** A number column with a cell in the total row. */
export function createSummedColumn<Row>(
  header: MessageDescriptor,
  scale: NumberScale,
  getValue: (row: Row) => number | null,
): Column<Row> {
  const sumValues = (rows: readonly Row[]): number => sumBy(rows, (row) => getValue(row) ?? 0);
  return {
    ...createNumberColumn(header, scale, getValue),
    getTotal: (rows) => createNumberCell(sumValues(rows), scale),
  };
}
