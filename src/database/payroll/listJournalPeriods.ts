import { type PeriodCursor, type PeriodPage, slicePeriodPage } from './periodPage';
import { type PeriodSummary, summarizePeriods } from './summarizePeriods';
import { getToday } from '../../domain/clock';
import type { CalendarDate } from '../../domain/dates';
import type { Period } from '../../domain/records';
import { type DatabaseContext, runTransaction } from '../transaction';

export const CHART_PERIOD_COUNT = 6;
const MAX_PAGE_SIZE = 24;
// An open period is calculated from its entries, and some owners never close one.
const MAX_OPEN_PERIODS_PER_PAGE = CHART_PERIOD_COUNT;

function getPageSize(periods: readonly Period[]): number {
  const excessPeriod = periods.filter(({ status }) => status === 'open')[MAX_OPEN_PERIODS_PER_PAGE];
  return excessPeriod ? periods.indexOf(excessPeriod) : MAX_PAGE_SIZE;
}

/** Returns one page of periods. The first also holds all future ones, which have few entries. */
export function listJournalPeriods(
  context: DatabaseContext,
  { cursor }: PeriodCursor = {},
): Promise<PeriodPage<PeriodSummary>> {
  return runTransaction(
    context,
    async (context) => {
      const today = getToday(context.clock);
      const query = context.database.selectFrom('period').selectAll().orderBy('startDate', 'desc');
      const futurePeriods = cursor ? [] : await query.where('startDate', '>', today).execute();
      const periods = await query
        .where('startDate', '<=', cursor ?? today)
        .limit(MAX_PAGE_SIZE + 1)
        .execute();
      const { items, nextCursor } = slicePeriodPage(periods, getPageSize(periods));
      return { items: await summarizePeriods(context, [...futurePeriods, ...items]), nextCursor };
    },
    'read only',
  );
}

/** Selects the chart's periods from the first page: oldest first, ending with the current one. */
export function selectChartPeriods(
  periods: readonly PeriodSummary[],
  today: CalendarDate,
): PeriodSummary[] {
  return periods
    .filter(({ startDate }) => startDate <= today)
    .slice(0, CHART_PERIOD_COUNT)
    .reverse();
}
