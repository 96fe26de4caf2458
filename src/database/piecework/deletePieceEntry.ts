import { insertPieceEntry } from './insertPieceEntry';
import type { PieceEntry } from '../../domain/records';
import { deleteEntry } from '../entries/entryRows';
import { requireRecord } from '../entries/requireRecord';
import { type DatabaseContext, runTransaction } from '../transaction';
import { getWorkType } from '../workTypes/listWorkTypes';

/** Returns the input of `restorePieceEntry`. */
export function deletePieceEntry(
  context: DatabaseContext,
  pieceEntryId: string,
): Promise<PieceEntry> {
  return deleteEntry(context, 'pieceEntry', pieceEntryId);
}

export function restorePieceEntry(context: DatabaseContext, entry: PieceEntry): Promise<void> {
  return runTransaction(context, async (context) => {
    requireRecord(await getWorkType(context, entry.workTypeId));
    await insertPieceEntry(context, entry, { previousEntries: [entry] });
  });
}
