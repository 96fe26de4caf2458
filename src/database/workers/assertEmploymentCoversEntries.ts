import type { CalendarDate } from '../../domain/dates';
import { ValidationError } from '../../domain/ValidationError';
import type { DatabaseContext } from '../transaction';

/** Throws if a shift or piece entry dated `startDate` or later has no rate row on its date. */
export async function assertEmploymentCoversEntries(
  { database }: DatabaseContext,
  { workerIds, startDate }: { workerIds: readonly string[]; startDate: CalendarDate },
): Promise<void> {
  for (const table of ['shift', 'pieceEntry'] as const) {
    const uncoveredEntry = await database
      .selectFrom(database.dynamic.table(table).as('entry'))
      .innerJoin('worker', 'worker.id', 'entry.workerId')
      .select(['entry.workerId', 'worker.name as workerName', 'entry.date'])
      .where('entry.workerId', 'in', workerIds)
      .where('entry.date', '>=', startDate)
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('rate')
              .select('rate.id')
              .whereRef('rate.workerId', '=', 'entry.workerId')
              .whereRef('rate.startDate', '<=', 'entry.date')
              .whereRef(({ fn }) => fn.coalesce('rate.endDate', 'entry.date'), '>=', 'entry.date'),
          ),
        ),
      )
      .orderBy('entry.date', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (uncoveredEntry) {
      throw new ValidationError({ code: 'employmentExcludesEntry', ...uncoveredEntry });
    }
  }
}
