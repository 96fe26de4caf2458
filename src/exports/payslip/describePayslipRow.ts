import { msg, plural } from '@lingui/core/macro';
import { match } from 'ts-pattern';

import { MINUTES_PER_HOUR, TENTHS_PER_DAY } from '../../domain/dates';
import { multiplyAndRound } from '../../domain/money';
import type { PayslipRow } from '../../domain/pay/payLine';
import { getSignedAmount } from '../../domain/pay/payTotals';
import { THOUSANDTHS_PER_UNIT } from '../../domain/piecework/pieceAmount';
import type { Formatter } from '../../i18n/createFormatter';
import { joinDetails } from '../../i18n/joinDetails';
import { ADJUSTMENT_KIND_LABELS } from '../../i18n/labels';
import { CARRIED_DEBT_LABEL, PAY_COLUMN_LABELS } from '../../i18n/payLabels';

/** `detail` is the arithmetic behind `amount`, or the date and reason of an adjustment. */
export type RowDescription = { title: string; detail: string; amount: string };

type RowOfKind<Kind> = Extract<PayslipRow, { kind: Kind }>;

/** Returns "168 h 40 min" where hours with two decimals would not multiply out to the amount. */
function formatExactDuration(totalMinutes: number, { i18n, formatHours }: Formatter): string {
  if ((totalMinutes * 100) % MINUTES_PER_HOUR === 0) {
    return formatHours(totalMinutes);
  }
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return i18n._(msg`${hours} h ${minutes} min`);
}

function describeSalary(row: RowOfKind<'salary'>, formatter: Formatter): string {
  const { i18n, formatDateRange, formatDays, formatMoney } = formatter;
  return joinDetails(
    formatDateRange(row),
    row.dayCount === row.monthDayCount
      ? i18n._(msg`Full month`)
      : `${formatDays(row.dayCount * TENTHS_PER_DAY)} × ${formatMoney(row.rate)} ÷ ${row.monthDayCount}`,
  );
}

function describePiecework(row: RowOfKind<'piecework'>, formatter: Formatter): string {
  const { i18n, formatMoney, formatQuantity } = formatter;
  const { quantityThousandths, unit, unitPrice, entryCount, amount } = row;
  return joinDetails(
    `${formatQuantity(quantityThousandths, unit)} × ${formatMoney(unitPrice)}`,
    multiplyAndRound([quantityThousandths, unitPrice], THOUSANDTHS_PER_UNIT) !== amount &&
      i18n._(
        msg`${plural(entryCount, { one: 'Sum of # rounded entry', other: 'Sum of # rounded entries' })}`,
      ),
  );
}

function describeAbsence(row: RowOfKind<'absence'>, formatter: Formatter): string {
  const { i18n, formatDays, formatMoney } = formatter;
  return joinDetails(
    `${formatDays(row.dayTenths)} × ${formatMoney(row.rate)} ÷ ${row.workdaysPerMonth}`,
    row.isCapped && i18n._(msg`Limited to base pay`),
  );
}

export function describePayslipRow(row: PayslipRow, formatter: Formatter): RowDescription {
  const { i18n, formatDate, formatDays, formatDecimal, formatMoney } = formatter;
  const describeHours = ({ minutes, rate }: RowOfKind<'regularHours' | 'overtime'>): string =>
    `${formatExactDuration(minutes, formatter)} × ${formatMoney(rate)}`;
  const texts = match(row)
    .with({ kind: 'regularHours' }, (row) => ({
      title: i18n._(msg`Regular hours`),
      detail: describeHours(row),
    }))
    .with({ kind: 'overtime' }, (row) => ({
      title: i18n._(PAY_COLUMN_LABELS.overtime),
      detail: `${describeHours(row)} × ${formatDecimal(row.multiplierHundredths, 2)}`,
    }))
    .with({ kind: 'workedDays' }, ({ dayCount, rate }) => ({
      title: i18n._(msg`Days worked`),
      detail: `${formatDays(dayCount * TENTHS_PER_DAY)} × ${formatMoney(rate)}`,
    }))
    .with({ kind: 'salary' }, (row) => ({
      title: i18n._(msg`Salary`),
      detail: describeSalary(row, formatter),
    }))
    .with({ kind: 'piecework' }, (row) => ({
      title: row.workTypeName,
      detail: describePiecework(row, formatter),
    }))
    .with({ kind: 'absence' }, (row) => ({
      title: i18n._(ADJUSTMENT_KIND_LABELS.absence),
      detail: describeAbsence(row, formatter),
    }))
    .with({ kind: 'carriedDebt' }, ({ date }) => ({
      title: i18n._(CARRIED_DEBT_LABEL),
      detail: formatDate(date),
    }))
    .with({ kind: 'bonus' }, { kind: 'fine' }, { kind: 'advance' }, ({ kind, date, reason }) => ({
      title: i18n._(ADJUSTMENT_KIND_LABELS[kind]),
      detail: joinDetails(formatDate(date), reason),
    }))
    .exhaustive();
  return { ...texts, amount: formatMoney(getSignedAmount(row)) };
}
