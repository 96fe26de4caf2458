import type { PayLine, PayslipRow, PayTotals } from './payLine';
import { type Money, sumBy } from '../money';

type PayComponent = Exclude<keyof PayTotals, 'net'>;

export const ZERO_PAY_TOTALS: Readonly<PayTotals> = {
  base: 0,
  overtime: 0,
  piece: 0,
  bonus: 0,
  fine: 0,
  absenceDeduction: 0,
  advance: 0,
  net: 0,
};

/** In the order of the period table. */
export const PAY_COLUMNS = Object.keys(ZERO_PAY_TOTALS) as readonly (keyof PayTotals)[];

const ROW_COMPONENTS: Record<PayslipRow['kind'], PayComponent> = {
  regularHours: 'base',
  workedDays: 'base',
  salary: 'base',
  overtime: 'overtime',
  piecework: 'piece',
  bonus: 'bonus',
  fine: 'fine',
  absence: 'absenceDeduction',
  advance: 'advance',
  carriedDebt: 'advance',
};

const DEDUCTED_COMPONENTS: readonly PayComponent[] = ['fine', 'absenceDeduction', 'advance'];

export function isDeduction({ kind }: PayslipRow): boolean {
  return DEDUCTED_COMPONENTS.includes(ROW_COMPONENTS[kind]);
}

/** Returns the contribution of `row` to net. */
export function getSignedAmount(row: PayslipRow): Money {
  // Unary minus would turn 0 into -0, which Intl prints with a sign.
  return isDeduction(row) ? 0 - row.amount : row.amount;
}

export function sumPayslipRows(rows: readonly PayslipRow[]): PayTotals {
  const totals = { ...ZERO_PAY_TOTALS, net: sumBy(rows, getSignedAmount) };
  for (const { kind, amount } of rows) {
    totals[ROW_COMPONENTS[kind]] += amount;
  }
  return totals;
}

export function sumPayTotals(lines: readonly PayTotals[]): PayTotals {
  const totals = { ...ZERO_PAY_TOTALS };
  for (const column of PAY_COLUMNS) {
    totals[column] = sumBy(lines, (line) => line[column]);
  }
  return totals;
}

/** Returns pay after fines and absences, before advances. */
export function getEarnedAmount({ net, advance }: Pick<PayTotals, 'net' | 'advance'>): Money {
  return net + advance;
}

/** Leaves out carried debts, for which no cash was handed over. */
export function getCashAdvanceAmount({ rows }: Pick<PayLine, 'rows'>): Money {
  return sumBy(rows, ({ kind, amount }) => (kind === 'advance' ? amount : 0));
}
