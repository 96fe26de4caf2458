import { type PeriodCursor, type PeriodPage, slicePeriodPage } from './periodPage';
import { type PeriodSummary, summarizePeriods } from './summarizePeriods';
import type { Period } from '../../domain/records';
import { type DatabaseContext, runTransaction } from '../transaction';

const MAX_PAGE_SIZE = 24;
// An open period is calculated from its entries, and some owners never close one.
const MAX_OPEN_PERIODS_PER_PAGE = 6;

function getPageSize(periods: readonly Period[]): number {
  const excessPeriod = periods.filter(({ status }) => status === 'open')[MAX_OPEN_PERIODS_PER_PAGE];
  return excessPeriod ? periods.indexOf(excessPeriod) : MAX_PAGE_SIZE;
}

/** Returns one page of all periods, future ones included. */
export function listJournalPeriods(
  context: DatabaseContext,
  { cursor }: PeriodCursor = {},
): Promise<PeriodPage<PeriodSummary>> {
  return runTransaction(
    context,
    async (context) => {
      const query = context.database
        .selectFrom('period')
        .selectAll()
        .orderBy('startDate', 'desc')
        .limit(MAX_PAGE_SIZE + 1);
      const periods = await (cursor ? query.where('startDate', '<=', cursor) : query).execute();
      const { items, nextCursor } = slicePeriodPage(periods, getPageSize(periods));
      return { items: await summarizePeriods(context, items), nextCursor };
    },
    'read only',
  );
}
