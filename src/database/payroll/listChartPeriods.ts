import { type PeriodSummary, summarizePeriods } from './summarizePeriods';
import { getToday } from '../../domain/clock';
import { type DatabaseContext, runTransaction } from '../transaction';

export const CHART_PERIOD_COUNT = 6;

/** Returns the periods of the earnings chart, oldest first, ending with the current one. */
export function listChartPeriods(context: DatabaseContext): Promise<PeriodSummary[]> {
  return runTransaction(
    context,
    async (context) => {
      const periods = await context.database
        .selectFrom('period')
        .selectAll()
        .where('startDate', '<=', getToday(context.clock))
        .orderBy('startDate', 'desc')
        .limit(CHART_PERIOD_COUNT)
        .execute();
      return summarizePeriods(context, periods.reverse());
    },
    'read only',
  );
}
