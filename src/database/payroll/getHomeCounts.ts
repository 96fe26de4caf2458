import { getToday } from '../../domain/clock';
import type { DatabaseContext } from '../transaction';

export type HomeCounts = {
  /** Archived workers count. */
  hasWorkers: boolean;
  activeWorkerCount: number;
  /** Active workers whose pay type today is 'piece'. */
  pieceWorkerCount: number;
  /** Workers with a shift, piece entry or absence today. */
  loggedWorkerCount: number;
  /** Bonuses, fines and advances in the period. */
  adjustmentCount: number;
  /** An absence of several dates counts once. */
  absenceCount: number;
  /** Leaves out periods that have not started. */
  openPeriodCount: number;
};

export async function getHomeCounts(
  { database, clock }: DatabaseContext,
  periodId: string,
): Promise<HomeCounts> {
  const today = getToday(clock);
  const rowCount = database.fn.countAll<number>().as('rowCount');
  const loggedWorkers = (['shift', 'pieceEntry', 'absence'] as const)
    .map((table) =>
      database
        .selectFrom(table)
        .select('workerId')
        .where('periodId', '=', periodId)
        .where('date', '=', today),
    )
    .reduce((union, query) => union.union(query));
  const { hasWorkers, ...counts } = await database
    .selectNoFrom(({ exists, selectFrom }) => [
      exists(selectFrom('worker').select('id')).as('hasWorkers'),
      selectFrom('worker').select(rowCount).where('archivedAt', 'is', null).as('activeWorkerCount'),
      selectFrom('worker')
        .innerJoin('rate', 'rate.workerId', 'worker.id')
        .select(rowCount)
        .where('archivedAt', 'is', null)
        .where('payType', '=', 'piece')
        .where('startDate', '<=', today)
        .where((builder) => builder('endDate', 'is', null).or('endDate', '>=', today))
        .as('pieceWorkerCount'),
      selectFrom(loggedWorkers.as('loggedWorker')).select(rowCount).as('loggedWorkerCount'),
      selectFrom('adjustment')
        .select(rowCount)
        .where('periodId', '=', periodId)
        .as('adjustmentCount'),
      selectFrom('absence')
        .select(({ fn }) => fn.count<number>('groupId').distinct().as('groupCount'))
        .where('periodId', '=', periodId)
        .as('absenceCount'),
      selectFrom('period')
        .select(rowCount)
        .where('status', '=', 'open')
        .where('startDate', '<=', today)
        .as('openPeriodCount'),
    ])
    .$castTo<Record<keyof HomeCounts, number>>()
    .executeTakeFirstOrThrow();
  return { ...counts, hasWorkers: hasWorkers === 1 };
}
