import type { Confirmations } from '../../domain/entries/confirmations';
import { createConflicts } from '../../domain/entries/conflicts';
import { findArchivedWorkerIssue, findEmploymentIssue } from '../../domain/entries/employmentRules';
import type { PieceEntry } from '../../domain/records';
import { assignPeriod, type Draft } from '../entries/entryRows';
import { loadWorkersWithRates } from '../entries/loadWorkersWithRates';
import { resolveConflicts } from '../entries/resolveConflicts';
import type { EntryChanges } from '../entries/revertEntryChanges';
import { insertRows } from '../insertRows';
import { resolveOpenPeriods } from '../periods/resolveOpenPeriods';
import type { DatabaseContext } from '../transaction';

/** Applies the period and worker rules. Call inside a transaction. */
export async function insertPieceEntry(
  context: DatabaseContext,
  draft: Draft<PieceEntry>,
  {
    previousEntries,
    confirmations,
  }: { previousEntries: readonly PieceEntry[]; confirmations?: Confirmations },
): Promise<EntryChanges> {
  const periodsByDate = await resolveOpenPeriods(context, [draft.date]);
  const workers = await loadWorkersWithRates(context, [draft.workerId]);
  const conflicts = workers.flatMap((worker) =>
    createConflicts(worker, [
      findArchivedWorkerIssue(worker, previousEntries),
      findEmploymentIssue(worker.rates, draft.date),
    ]),
  );
  const startDateMoves = await resolveConflicts(context, conflicts, { confirmations });
  await insertRows(context.database, 'pieceEntry', [assignPeriod(draft, periodsByDate)]);
  return { insertedIds: { pieceEntry: [draft.id] }, startDateMoves };
}
