import { match } from 'ts-pattern';

import { findRateOn } from './findRateOn';
import type { PayInput } from './payInput';
import type { PayslipRow } from './payLine';
import { TENTHS_PER_DAY } from '../dates';
import { type Money, multiplyAndRound } from '../money';
import { type AbsenceKind, ADJUSTMENT_KINDS, type MoneyAdjustmentKind } from '../records';

function isDeductible(kind: AbsenceKind): boolean {
  return match(kind)
    .with('unexcused', 'leave', () => true)
    .with('sick', () => false)
    .exhaustive();
}

/** Returns one row per salary. Together the rows never exceed `basePay`. */
function createAbsenceRows({ period, rates, absences }: PayInput, basePay: Money): PayslipRow[] {
  const dayTenthsByRate = new Map<Money, number>();
  for (const { date, kind, dayTenths } of absences) {
    const rate = findRateOn(rates, date);
    if (rate?.payType === 'monthly' && isDeductible(kind)) {
      dayTenthsByRate.set(rate.baseRate, (dayTenthsByRate.get(rate.baseRate) ?? 0) + dayTenths);
    }
  }
  const { workdaysPerMonth } = period;
  const rows: PayslipRow[] = [];
  let remainingBasePay = basePay;
  for (const [rate, dayTenths] of dayTenthsByRate) {
    const fullAmount = multiplyAndRound([dayTenths, rate], workdaysPerMonth * TENTHS_PER_DAY);
    const amount = Math.min(fullAmount, remainingBasePay);
    const isCapped = amount < fullAmount;
    rows.push({ kind: 'absence', dayTenths, rate, workdaysPerMonth, isCapped, amount });
    remainingBasePay -= amount;
  }
  return rows;
}

function createMoneyRows({ adjustments }: PayInput, kind: MoneyAdjustmentKind): PayslipRow[] {
  return adjustments
    .filter((adjustment) => adjustment.kind === kind)
    .map(({ date, reason, amount, sourcePeriodId }) =>
      sourcePeriodId ? { kind: 'carriedDebt', date, amount } : { kind, date, reason, amount },
    );
}

/** Returns bonuses, fines, absences and advances, in that order. */
export function createAdjustmentRows(input: PayInput, basePay: Money): PayslipRow[] {
  return ADJUSTMENT_KINDS.flatMap((kind) =>
    match(kind)
      .with('bonus', 'fine', 'advance', (moneyKind) => createMoneyRows(input, moneyKind))
      .with('absence', () => createAbsenceRows(input, basePay))
      .exhaustive(),
  );
}
