import { msg } from '@lingui/core/macro';

import { createSummedColumn, createTextColumn, getMoneyScale, SCALES } from './columns';
import { createSheet, type Worksheet } from './createSheet';
import { createWorkerColumns, DATE_COLUMN, PERIOD_COLUMNS } from './recordColumns';
import type { PayrollLine } from '../../domain/pay/payroll';
import type { PayrollRecords } from '../../domain/pay/payrollRecords';
import { PAY_COLUMNS } from '../../domain/pay/payTotals';
import type { Payment, Period } from '../../domain/records';
import type { Formatter } from '../../i18n/createFormatter';
import { BALANCE_LABELS, PAY_COLUMN_LABELS, PERIOD_STATUS_LABELS } from '../../i18n/payLabels';
import { sortByDate, sortLinesByName } from '../sortRows';

const AMOUNT_LABELS = { ...PAY_COLUMN_LABELS, ...BALANCE_LABELS };
const AMOUNT_FIELDS = [
  ...PAY_COLUMNS,
  'paidAmount',
  'unpaidAmount',
  'owedAmount',
  'carriedAmount',
] as const;

export function createSummarySheet(
  { payrolls, workers }: PayrollRecords,
  formatter: Formatter,
): Worksheet {
  const { i18n, currency } = formatter;
  const moneyScale = getMoneyScale(currency);
  return createSheet<PayrollLine & { period: Period }>(i18n, {
    name: msg`Payroll`,
    rows: payrolls.flatMap(({ period, lines }) =>
      sortLinesByName(lines, formatter).map((line) => ({ ...line, period })),
    ),
    columns: [
      ...createWorkerColumns(workers),
      createTextColumn(msg`Role`, (line) => line.worker.role),
      ...PERIOD_COLUMNS,
      createTextColumn(msg`Status`, ({ period }) => i18n._(PERIOD_STATUS_LABELS[period.status])),
      createSummedColumn(msg`Hours`, SCALES.hours, (line) => line.workedMinutes),
      ...AMOUNT_FIELDS.map((field) =>
        createSummedColumn<PayrollLine>(AMOUNT_LABELS[field], moneyScale, (line) => line[field]),
      ),
    ],
  });
}

export function createPaymentSheet(
  { payrolls, workers }: PayrollRecords,
  { i18n, currency }: Formatter,
): Worksheet {
  const payments = payrolls.flatMap(({ period, lines }) =>
    lines.flatMap((line) => line.payments).map((payment) => ({ ...payment, period })),
  );
  return createSheet<Payment & { period: Period }>(i18n, {
    name: msg`Payments`,
    rows: sortByDate(payments),
    columns: [
      ...createWorkerColumns(workers),
      DATE_COLUMN,
      ...PERIOD_COLUMNS,
      createSummedColumn(msg`Amount`, getMoneyScale(currency), ({ amount }) => amount),
    ],
  });
}
