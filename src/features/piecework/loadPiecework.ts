import { listPieceEntries, type PieceEntryList } from '../../database/piecework/listPieceEntries';
import { listPieceDayTotals, type PieceDayTotal } from '../../database/piecework/pieceTotals';
import type { DatabaseContext } from '../../database/transaction';
import { listWorkerNames } from '../../database/workers/listWorkerNames';
import type { CalendarDate } from '../../domain/dates';
import type { Period } from '../../domain/records';
import type { NamedWorker } from '../../domain/workers/workerNames';

export type PieceworkFilter = { date: CalendarDate | null; limit: number };

export type Piecework = PieceEntryList & {
  /** The filter's `date`, or null if it has no entries, in which case all dates are listed. */
  filterDate: CalendarDate | null;
  /** Covers every date of the period, whatever the filter. */
  dayTotals: PieceDayTotal[];
  workers: NamedWorker[];
};

export async function loadPiecework(
  context: DatabaseContext,
  { id: periodId }: Period,
  { date, limit }: PieceworkFilter,
): Promise<Piecework> {
  const dayTotals = await listPieceDayTotals(context, periodId);
  const filterDate = dayTotals.some((total) => total.date === date) ? date : null;
  return {
    ...(await listPieceEntries(context, { periodId, date: filterDate, limit })),
    filterDate,
    dayTotals,
    workers: await listWorkerNames(context),
  };
}
