import { getToday } from '../../domain/clock';
import { getEarlierDate } from '../../domain/dates';
import { ValidationError } from '../../domain/ValidationError';
import type { RateDifference } from '../../domain/workers/rateHistory';
import { ensurePeriods } from '../periods/ensurePeriods';
import { getNearestPeriod } from '../periods/getPeriod';
import type { DatabaseContext } from '../transaction';

/**
 * A salary accrues without entries, so nothing else would create its earlier periods. Other pay
 * types may start years before the first period; a salary that inherits such a start date is
 * rejected, because it would add pay for time that was settled outside the app.
 */
export async function ensureSalaryPeriods(
  context: DatabaseContext,
  differences: readonly RateDifference[],
): Promise<void> {
  const salaryDifferences = differences.filter(({ rate }) => rate?.payType === 'monthly');
  if (salaryDifferences.length === 0) {
    return;
  }
  const today = getToday(context.clock);
  const earliestDate = salaryDifferences
    .map(({ startDate }) => startDate)
    .reduce(getEarlierDate, today);
  const { startDate: periodStartDate } = await getNearestPeriod(context, earliestDate);
  for (const { startDate, previousRate } of salaryDifferences) {
    if (startDate < periodStartDate && startDate === previousRate?.startDate) {
      throw new ValidationError({ code: 'salaryBeforeFirstPeriod', startDate, periodStartDate });
    }
  }
  await ensurePeriods(context, { startDate: earliestDate, endDate: today });
}
