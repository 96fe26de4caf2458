import { type Confirmations, isConfirmationIssue, isConfirmed } from './confirmations';
import type { WorkerConflict, WorkerEntryIssue } from '../issues/entryIssue';
import type { Worker } from '../records';
import { ValidationError } from '../ValidationError';

export type ConflictOptions = {
  confirmations?: Confirmations;
  /** Throws every conflict as one `workerConflicts` issue, instead of the first issue alone. */
  isBatch?: boolean;
};

export function createConflicts(
  worker: Pick<Worker, 'id' | 'name'>,
  issues: readonly (WorkerEntryIssue | undefined)[],
): WorkerConflict[] {
  return issues
    .filter((issue) => issue !== undefined)
    .map((issue) => ({ workerId: worker.id, workerName: worker.name, issue }));
}

/** Rejections come before questions, so the user never confirms a save that fails anyway. */
export function assertConflictsConfirmed(
  conflicts: readonly WorkerConflict[],
  { confirmations = {}, isBatch = false }: ConflictOptions,
): void {
  const unconfirmedConflicts = conflicts.filter(({ issue }) => !isConfirmed(issue, confirmations));
  const [firstConflict, ...otherConflicts] = [
    ...unconfirmedConflicts.filter(({ issue }) => !isConfirmationIssue(issue)),
    ...unconfirmedConflicts.filter(({ issue }) => isConfirmationIssue(issue)),
  ];
  if (firstConflict) {
    throw new ValidationError(
      isBatch
        ? { code: 'workerConflicts', conflicts: [firstConflict, ...otherConflicts] }
        : firstConflict.issue,
    );
  }
}
