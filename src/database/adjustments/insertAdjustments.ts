import { assertConflictsConfirmed, createConflicts } from '../../domain/entries/conflicts';
import { findArchivedWorkerIssue } from '../../domain/entries/employmentRules';
import type { MoneyAdjustment } from '../../domain/records';
import { assignPeriod, type Draft } from '../entries/entryRows';
import { loadWorkersWithRates } from '../entries/loadWorkersWithRates';
import { insertRows } from '../insertRows';
import { resolveOpenPeriods } from '../periods/resolveOpenPeriods';
import type { DatabaseContext } from '../transaction';

/**
 * Employment need not cover the date: an advance can precede the first working day, and moving the
 * start date to it would add salary. Call inside a transaction.
 */
export async function insertAdjustments(
  context: DatabaseContext,
  drafts: readonly Draft<MoneyAdjustment>[],
  previousEntries: readonly MoneyAdjustment[] = [],
): Promise<void> {
  const periodsByDate = await resolveOpenPeriods(
    context,
    drafts.map(({ date }) => date),
  );
  const workers = await loadWorkersWithRates(
    context,
    drafts.map(({ workerId }) => workerId),
  );
  const conflicts = workers.flatMap((worker) =>
    createConflicts(worker, [findArchivedWorkerIssue(worker, previousEntries)]),
  );
  assertConflictsConfirmed(conflicts, { isBatch: workers.length > 1 });
  const adjustments = drafts.map((draft) => assignPeriod(draft, periodsByDate));
  await insertRows(context.database, 'adjustment', adjustments);
}
