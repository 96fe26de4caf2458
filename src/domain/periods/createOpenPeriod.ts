import type { DateRange } from '../dates';
import type { Period } from '../records';
import { getPayRules, type PayRules, type PeriodSchedule } from '../settings';
import { getSalaryMonthStartDay } from './schedule';

export function createOpenPeriod(
  id: string,
  { startDate, endDate }: DateRange,
  settings: PeriodSchedule & PayRules,
): Period {
  return {
    ...getPayRules(settings),
    id,
    startDate,
    endDate,
    status: 'open',
    closedAt: null,
    salaryMonthStartDay: getSalaryMonthStartDay(settings),
  };
}
