import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import {
  createNumberColumn,
  createSummedColumn,
  createTextColumn,
  getMoneyScale,
  SCALES,
} from './columns';
import { createSheet, type Worksheet } from './createSheet';
import { createWorkerColumns, DATE_COLUMN } from './recordColumns';
import type { NamedPieceEntry, PayrollRecords } from '../../domain/pay/payrollRecords';
import type { Absence, MoneyAdjustment } from '../../domain/records';
import type { ShiftWithOvertime } from '../../domain/shifts/shiftOvertime';
import type { Formatter } from '../../i18n/createFormatter';
import { ABSENCE_KIND_LABELS, ADJUSTMENT_KIND_LABELS, UNIT_LABELS } from '../../i18n/labels';
import { CARRIED_DEBT_LABEL } from '../../i18n/payLabels';
import { sortByDate } from '../sortRows';

type Adjustment = MoneyAdjustment | Absence;

export function createShiftSheet(
  { shifts, workers }: PayrollRecords,
  { i18n }: Formatter,
): Worksheet {
  return createSheet<ShiftWithOvertime>(i18n, {
    name: msg`Shifts`,
    rows: sortByDate(shifts),
    columns: [
      ...createWorkerColumns(workers),
      DATE_COLUMN,
      createNumberColumn(msg`Start`, SCALES.timeOfDay, (shift) => shift.startMinute),
      createNumberColumn(msg`End`, SCALES.timeOfDay, (shift) => shift.endMinute),
      createNumberColumn(msg`Break minutes`, SCALES.integer, (shift) => shift.breakMinutes),
      createSummedColumn(msg`Hours`, SCALES.hours, (shift) => shift.workedMinutes),
      createSummedColumn(msg`Overtime hours`, SCALES.hours, (shift) => shift.overtimeMinutes),
      createTextColumn(msg`Note`, (shift) => shift.note),
    ],
  });
}

export function createPieceworkSheet(
  { pieceEntries, workers }: PayrollRecords,
  { i18n, currency }: Formatter,
): Worksheet {
  const moneyScale = getMoneyScale(currency);
  return createSheet<NamedPieceEntry>(i18n, {
    name: msg`Piecework`,
    rows: sortByDate(pieceEntries),
    columns: [
      ...createWorkerColumns(workers),
      DATE_COLUMN,
      createTextColumn(msg`Work type`, (entry) => entry.workTypeName),
      createTextColumn(msg`Unit`, (entry) => i18n._(UNIT_LABELS[entry.unit])),
      createNumberColumn(msg`Quantity`, SCALES.quantity, (entry) => entry.quantityThousandths),
      createNumberColumn(msg`Unit price`, moneyScale, (entry) => entry.unitPrice),
      createSummedColumn(msg`Amount`, moneyScale, (entry) => entry.amount),
      createTextColumn(msg`Note`, (entry) => entry.note),
    ],
  });
}

function getKindLabel(adjustment: Adjustment): MessageDescriptor {
  if ('dayTenths' in adjustment) {
    return ABSENCE_KIND_LABELS[adjustment.kind];
  }
  return adjustment.sourcePeriodId ? CARRIED_DEBT_LABEL : ADJUSTMENT_KIND_LABELS[adjustment.kind];
}

/** Each kind of amount has its own column, whose total equals that of the payroll summary. */
export function createAdjustmentSheet(
  { adjustments, absences, workers }: PayrollRecords,
  { i18n, currency }: Formatter,
): Worksheet {
  const amountColumns = (['bonus', 'fine', 'advance'] as const).map((kind) =>
    createSummedColumn<Adjustment>(ADJUSTMENT_KIND_LABELS[kind], getMoneyScale(currency), (row) =>
      row.kind === kind ? row.amount : null,
    ),
  );
  return createSheet<Adjustment>(i18n, {
    name: msg`Adjustments`,
    rows: sortByDate([...adjustments, ...absences]),
    columns: [
      ...createWorkerColumns(workers),
      DATE_COLUMN,
      createTextColumn(msg`Kind`, (row) => i18n._(getKindLabel(row))),
      createTextColumn(msg`Reason`, (row) => row.reason),
      ...amountColumns,
      createSummedColumn(msg`Days absent`, SCALES.days, (row) =>
        'dayTenths' in row ? row.dayTenths : null,
      ),
    ],
  });
}
