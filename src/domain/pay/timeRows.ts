import { match } from 'ts-pattern';

import { findRateOn } from './findRateOn';
import { getOvertimeMinutes } from './overtime';
import type { PayInput } from './payInput';
import type { PayslipRow } from './payLine';
import { groupBy } from '../collections';
import {
  addDays,
  type CalendarDate,
  countDays,
  getEarlierDate,
  getLaterDate,
  MINUTES_PER_HOUR,
} from '../dates';
import { type Money, multiplyAndRound, sumBy } from '../money';
import { getMonthDayRange } from '../periods/schedule';
import type { Period, Rate } from '../records';

/** Returns the worked minutes of each date that has a shift and lies within `rates`. */
function listDailyMinutes(shifts: PayInput['shifts'], rates: readonly Rate[]): number[] {
  const minutesByDate = new Map<CalendarDate, number>();
  for (const { date, workedMinutes } of shifts) {
    if (findRateOn(rates, date)) {
      minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + workedMinutes);
    }
  }
  return [...minutesByDate.values()];
}

function createHourlyRows(dailyMinutes: number[], rate: Money, period: Period): PayslipRow[] {
  const overtimeMinutes = sumBy(dailyMinutes, (minutes) =>
    getOvertimeMinutes(minutes, 'hourly', period),
  );
  const regularMinutes = sumBy(dailyMinutes, (minutes) => minutes) - overtimeMinutes;
  const multiplierHundredths = period.overtimeMultiplierHundredths;
  const rows = [
    {
      kind: 'regularHours',
      minutes: regularMinutes,
      rate,
      amount: multiplyAndRound([regularMinutes, rate], MINUTES_PER_HOUR),
    },
    {
      kind: 'overtime',
      minutes: overtimeMinutes,
      rate,
      multiplierHundredths,
      amount: multiplyAndRound(
        [overtimeMinutes, rate, multiplierHundredths],
        MINUTES_PER_HOUR * 100,
      ),
    },
  ] satisfies PayslipRow[];
  return rows.filter(({ minutes }) => minutes > 0);
}

function createDailyRows(dayCount: number, rate: Money): PayslipRow[] {
  const amount = multiplyAndRound([dayCount, rate], 1);
  return dayCount > 0 ? [{ kind: 'workedDays', dayCount, rate, amount }] : [];
}

/** Returns one row for each salary month that both `rate` and `period` overlap. */
function createSalaryRows(rate: Rate, period: Period): PayslipRow[] {
  const rows: PayslipRow[] = [];
  const lastDate = getEarlierDate(rate.endDate ?? period.endDate, period.endDate);
  let startDate = getLaterDate(rate.startDate, period.startDate);
  while (startDate <= lastDate) {
    const month = getMonthDayRange([period.salaryMonthStartDay], startDate);
    const endDate = getEarlierDate(month.endDate, lastDate);
    const dayCount = countDays({ startDate, endDate });
    const monthDayCount = countDays(month);
    rows.push({
      kind: 'salary',
      startDate,
      endDate,
      dayCount,
      monthDayCount,
      rate: rate.baseRate,
      amount: multiplyAndRound([rate.baseRate, dayCount], monthDayCount),
    });
    startDate = addDays(endDate, 1);
  }
  return rows;
}

/** Returns the rows of base pay and overtime. */
export function createTimeRows({ period, rates, shifts }: PayInput): PayslipRow[] {
  // A worker rehired on the same terms has two Rate records; their hours are rounded together.
  const rateGroups = groupBy(rates, ({ payType, baseRate }) => `${payType}:${baseRate}`);
  return [...rateGroups.values()].flatMap((equalRates) => {
    const { payType, baseRate } = equalRates[0] as Rate;
    return match(payType)
      .with('hourly', () =>
        createHourlyRows(listDailyMinutes(shifts, equalRates), baseRate, period),
      )
      .with('daily', () => createDailyRows(listDailyMinutes(shifts, equalRates).length, baseRate))
      .with('monthly', () => equalRates.flatMap((rate) => createSalaryRows(rate, period)))
      .with('piece', () => [])
      .exhaustive();
  });
}
