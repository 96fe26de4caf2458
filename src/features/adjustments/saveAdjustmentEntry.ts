import { type AbsenceValues, createAbsences } from '../../database/absences/createAbsences';
import { updateAbsenceGroup } from '../../database/absences/updateAbsenceGroup';
import {
  type AdjustmentValues,
  createAdjustments,
  updateAdjustment,
} from '../../database/adjustments/saveAdjustments';
import type { EntryChanges } from '../../database/entries/revertEntryChanges';
import type { DatabaseContext } from '../../database/transaction';

/** An edit has exactly one worker. */
export type WorkerIds = readonly [string, ...string[]];

/** Returns the input of `revertEntryChanges` for new entries, and null for an edit. */
export async function saveAdjustmentEntry(
  context: DatabaseContext,
  { adjustmentId, ...input }: AdjustmentValues & { workerIds: WorkerIds; adjustmentId?: string },
): Promise<EntryChanges | null> {
  if (adjustmentId === undefined) {
    return createAdjustments(context, input);
  }
  await updateAdjustment(context, { ...input, adjustmentId, workerId: input.workerIds[0] });
  return null;
}

/** Returns the input of `revertEntryChanges` for new entries, and null for an edit. */
export async function saveAbsenceEntry(
  context: DatabaseContext,
  { groupId, ...input }: AbsenceValues & { workerIds: WorkerIds; groupId?: string },
): Promise<EntryChanges | null> {
  if (groupId === undefined) {
    return createAbsences(context, input);
  }
  await updateAbsenceGroup(context, { ...input, groupId, workerId: input.workerIds[0] });
  return null;
}
