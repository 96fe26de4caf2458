import type { PieceEntry } from '../../domain/records';
import { findEntry } from '../entries/entryRows';
import type { DatabaseContext } from '../transaction';

export function getPieceEntry(
  context: DatabaseContext,
  pieceEntryId: string,
): Promise<PieceEntry | null> {
  return findEntry(context, 'pieceEntry', pieceEntryId);
}
