import type { PayslipRow } from './payLine';
import { getSignedAmount, isDeduction } from './payTotals';
import { type Money, sumBy } from '../money';

/** `total` is signed: the totals of both sections add up to net. */
export type PayslipSection = { rows: PayslipRow[]; total: Money };

function createSection(rows: PayslipRow[]): PayslipSection {
  return { rows, total: sumBy(rows, getSignedAmount) };
}

export function splitPayslipRows(
  rows: readonly PayslipRow[],
): Record<'earnings' | 'deductions', PayslipSection> {
  return {
    earnings: createSection(rows.filter((row) => !isDeduction(row))),
    deductions: createSection(rows.filter(isDeduction)),
  };
}
