import { addDays, type CalendarDate } from '../../domain/dates';
import type { Period } from '../../domain/records';
import type { DatabaseContext } from '../transaction';
import { getNearestPeriod } from './getPeriod';

export type PeriodPosition = { period: Period; hasPrevious: boolean; hasNext: boolean };

export async function getPeriodPosition(
  context: DatabaseContext,
  date: CalendarDate,
): Promise<PeriodPosition> {
  const period = await getNearestPeriod(context, date);
  const adjacentPeriods = await context.database
    .selectFrom('period')
    .select('startDate')
    .where(({ or }) =>
      or({ endDate: addDays(period.startDate, -1), startDate: addDays(period.endDate, 1) }),
    )
    .execute();
  return {
    period,
    hasPrevious: adjacentPeriods.some(({ startDate }) => startDate < period.startDate),
    hasNext: adjacentPeriods.some(({ startDate }) => startDate > period.startDate),
  };
}
