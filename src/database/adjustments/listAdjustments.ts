import type { MoneyAdjustment } from '../../domain/records';
import {
  type EntryFilter,
  matchEntries,
  WORKER_COLUMNS,
  type WorkerColumns,
} from '../entries/entryFilter';
import type { DatabaseContext } from '../transaction';

export type AdjustmentListItem = MoneyAdjustment & WorkerColumns;

export function selectAdjustments(
  { database }: DatabaseContext,
  filter: EntryFilter,
): Promise<AdjustmentListItem[]> {
  return database
    .selectFrom('adjustment')
    .innerJoin('worker', 'worker.id', 'adjustment.workerId')
    .selectAll('adjustment')
    .select(WORKER_COLUMNS)
    .where(matchEntries('adjustment', filter))
    .orderBy('adjustment.date', 'desc')
    .orderBy('adjustment.createdAt', 'desc')
    .orderBy('worker.number')
    .execute();
}

/** Returns the period's bonuses, fines and advances, newest first. */
export function listAdjustments(
  context: DatabaseContext,
  periodId: string,
): Promise<AdjustmentListItem[]> {
  return selectAdjustments(context, { periodId });
}
