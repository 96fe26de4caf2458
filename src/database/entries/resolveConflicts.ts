import { groupBy } from '../../domain/collections';
import type { CalendarDate } from '../../domain/dates';
import { assertConflictsConfirmed, type ConflictOptions } from '../../domain/entries/conflicts';
import type { WorkerConflict } from '../../domain/issues/entryIssue';
import type { DatabaseContext } from '../transaction';
import { moveEmploymentStart } from '../workers/moveEmploymentStart';

export type StartDateMove = { workerId: string; fromDate: CalendarDate; toDate: CalendarDate };

/** Throws unless every conflict is confirmed, then moves the start dates that were confirmed. */
export async function resolveConflicts(
  context: DatabaseContext,
  conflicts: readonly WorkerConflict[],
  options: ConflictOptions,
): Promise<StartDateMove[]> {
  assertConflictsConfirmed(conflicts, options);
  const moves = conflicts.flatMap(({ workerId, issue }) =>
    issue.code === 'beforeEmploymentStart'
      ? [{ workerId, fromDate: issue.startDate, toDate: issue.date }]
      : [],
  );
  for (const [startDate, dateMoves] of groupBy(moves, ({ toDate }) => toDate)) {
    const workerIds = [...new Set(dateMoves.map(({ workerId }) => workerId))];
    await moveEmploymentStart(context, { workerIds, startDate });
  }
  return moves;
}
