import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { CellObject, FileContent, Sheet } from 'write-excel-file/universal-single-thread';

import { type Column, createDateCell, DATE_FORMAT } from './columns';

export type Worksheet = Sheet<FileContent> & { sheet: string };

type Table<Row> = {
  name: MessageDescriptor;
  columns: readonly Column<Row>[];
  rows: readonly Row[];
};

type CellRow = (CellObject | null)[];

// Widths are in characters. The padding leaves room for the header's filter button.
const COLUMN_PADDING = 5;
const MAX_COLUMN_WIDTH = 40;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** 0 → "A", 26 → "AA" */
function getColumnName(columnIndex: number): string {
  const prefixIndex = Math.floor(columnIndex / ALPHABET.length) - 1;
  const letter = ALPHABET.charAt(columnIndex % ALPHABET.length);
  return prefixIndex < 0 ? letter : getColumnName(prefixIndex) + letter;
}

function estimateTextLength({ value = '' }: CellObject): number {
  if (typeof value === 'number') {
    // One group separator follows every three digits.
    return Math.ceil((value.toFixed(2).length * 4) / 3);
  }
  return value instanceof Date ? DATE_FORMAT.length : String(value).length;
}

function getColumnWidth(cellRows: readonly CellRow[], columnIndex: number): number {
  const textLength = cellRows.reduce(
    (maximum, cells) => Math.max(maximum, estimateTextLength(cells[columnIndex] ?? {})),
    0,
  );
  return Math.min(MAX_COLUMN_WIDTH, textLength + COLUMN_PADDING);
}

function createHeaderCell<Row>(i18n: I18n, { header, unit, headerAlign }: Column<Row>): CellObject {
  // The indent keeps right-aligned text clear of the filter button.
  const indent = headerAlign === 'right' ? 2 : 0;
  const style = {
    fontWeight: 'bold',
    align: headerAlign,
    indent,
    backgroundColor: '#DFF2E9',
  } as const;
  if ('date' in header) {
    return { ...createDateCell(header.date), ...style };
  }
  return { value: unit ? `${i18n._(header)} (${unit})` : i18n._(header), ...style };
}

/** SUBTOTAL follows the filter. The stored value serves viewers that evaluate no formulas. */
function createTotalRow<Row>(i18n: I18n, { columns, rows }: Table<Row>): CellRow {
  return columns.map(({ getTotal }, columnIndex) => {
    const style = { fontWeight: 'bold', topBorderStyle: 'thin' } as const;
    if (!getTotal) {
      return columnIndex === 0 ? { value: i18n._(msg`Total`), ...style } : style;
    }
    const name = getColumnName(columnIndex);
    return {
      ...getTotal(rows),
      formula: `SUBTOTAL(9,${name}2:${name}${rows.length + 1})`,
      ...style,
    };
  });
}

/** Lays out one table with a frozen header row and first column, a filter and a total row. */
export function createSheet<Row>(i18n: I18n, table: Table<Row>): Worksheet {
  const { name, columns, rows } = table;
  const hasTotals = rows.length > 0 && columns.some(({ getTotal }) => getTotal);
  const cellRows = [
    columns.map((column) => createHeaderCell(i18n, column)),
    ...rows.map((row) => columns.map(({ getCell }) => getCell(row))),
    ...(hasTotals ? [createTotalRow(i18n, table)] : []),
  ];
  return {
    sheet: i18n._(name),
    data: cellRows,
    columns: columns.map((_, columnIndex) => ({ width: getColumnWidth(cellRows, columnIndex) })),
    orientation: 'landscape',
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: rows.length + 1, column: columns.length },
    },
  };
}
