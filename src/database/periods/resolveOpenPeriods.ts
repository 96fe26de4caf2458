import { type CalendarDate, containsDate, getEarlierDate, getLaterDate } from '../../domain/dates';
import type { Period } from '../../domain/records';
import { ValidationError } from '../../domain/ValidationError';
import type { DatabaseContext } from '../transaction';
import { ensurePeriods } from './ensurePeriods';

/**
 * Maps each of `dates` to its period, creating missing periods, and throws `periodClosed` if one
 * is closed. Call it inside the write transaction, with both the old and the new date of an edit.
 */
export async function resolveOpenPeriods(
  context: DatabaseContext,
  dates: readonly CalendarDate[],
): Promise<Map<CalendarDate, Period>> {
  const periodsByDate = new Map<CalendarDate, Period>();
  if (dates.length === 0) {
    return periodsByDate;
  }
  const range = { startDate: dates.reduce(getEarlierDate), endDate: dates.reduce(getLaterDate) };
  await ensurePeriods(context, range);
  const periods = await context.database
    .selectFrom('period')
    .selectAll()
    .where('endDate', '>=', range.startDate)
    .where('startDate', '<=', range.endDate)
    .orderBy('endDate')
    .execute();
  for (const period of periods) {
    for (const date of dates.filter((date) => containsDate(period, date))) {
      if (period.status === 'closed') {
        throw new ValidationError({ code: 'periodClosed', periodId: period.id, date });
      }
      periodsByDate.set(date, period);
    }
  }
  return periodsByDate;
}
