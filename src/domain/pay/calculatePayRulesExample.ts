import { calculatePayLine } from './calculatePayLine';
import { getOvertimeMinutes } from './overtime';
import { createPreviewInput, type PayInput } from './payInput';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, TENTHS_PER_DAY } from '../dates';
import type { Money } from '../money';
import { createOpenPeriod } from '../periods/createOpenPeriod';
import type { PayType } from '../records';
import type { PayRules } from '../settings';

// In minor units these are plausible with any currency decimals: $10.00, ¥1,000, KD 1.000.
export const EXAMPLE_HOURLY_RATE: Money = 1000;
export const EXAMPLE_SALARY: Money = 220_000;

const EXAMPLE_MONTH = { startDate: '2027-01-01', endDate: '2027-01-31' };
const DEFAULT_WORKED_MINUTES = 10 * MINUTES_PER_HOUR;
const FALLBACK_OVERTIME_MINUTES = 2 * MINUTES_PER_HOUR;

type PayRulesExample = {
  workedMinutes: number;
  overtimeMinutes: number;
  dayPay: Money;
  absenceDeduction: Money;
};

function createExampleInput(rules: PayRules, payType: PayType, baseRate: Money): PayInput {
  const period = createOpenPeriod('', EXAMPLE_MONTH, {
    ...rules,
    periodType: 'monthly',
    periodStartDay: 1,
    periodAnchorDate: EXAMPLE_MONTH.startDate,
  });
  return createPreviewInput(period, { payType, baseRate, ...EXAMPLE_MONTH });
}

/** Applies `rules` to an hourly worker's long day and to a salaried worker's day of absence. */
export function calculatePayRulesExample(rules: PayRules): PayRulesExample {
  const date = EXAMPLE_MONTH.startDate;
  const workedMinutes =
    rules.overtimeAfterMinutes < DEFAULT_WORKED_MINUTES
      ? DEFAULT_WORKED_MINUTES
      : Math.min(rules.overtimeAfterMinutes + FALLBACK_OVERTIME_MINUTES, MINUTES_PER_DAY);
  const { net: dayPay } = calculatePayLine({
    ...createExampleInput(rules, 'hourly', EXAMPLE_HOURLY_RATE),
    shifts: [{ date, workedMinutes }],
  });
  const { absenceDeduction } = calculatePayLine({
    ...createExampleInput(rules, 'monthly', EXAMPLE_SALARY),
    absences: [{ date, kind: 'unexcused', dayTenths: TENTHS_PER_DAY }],
  });
  const overtimeMinutes = getOvertimeMinutes(workedMinutes, 'hourly', rules);
  return { workedMinutes, overtimeMinutes, dayPay, absenceDeduction };
}
