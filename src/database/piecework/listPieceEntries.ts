import { sql } from 'kysely';

import type { PieceEntry, Unit } from '../../domain/records';
import { type EntryFilter, matchEntries } from '../entries/entryFilter';
import type { DatabaseContext } from '../transaction';

export type PieceEntryListItem = PieceEntry & { workTypeName: string; unit: Unit };

export type PieceEntryList = { entries: PieceEntryListItem[]; hasMore: boolean };

export const DEFAULT_ENTRY_LIMIT = 100;

export function selectPieceEntries(
  { database }: DatabaseContext,
  filter: EntryFilter,
  limit?: number,
): Promise<PieceEntryListItem[]> {
  const query = database
    .selectFrom('pieceEntry')
    .innerJoin('workType', 'workType.id', 'pieceEntry.workTypeId')
    .selectAll('pieceEntry')
    .select(['workType.name as workTypeName', 'workType.unit'])
    .where(matchEntries('pieceEntry', filter))
    .orderBy('pieceEntry.date', 'desc')
    .orderBy('pieceEntry.createdAt', 'desc')
    .orderBy(sql`pieceEntry.rowid`, 'desc');
  return (limit === undefined ? query : query.limit(limit)).execute();
}

/** Returns the period's newest `limit` entries, newest first. */
export async function listPieceEntries(
  context: DatabaseContext,
  { periodId, limit = DEFAULT_ENTRY_LIMIT }: { periodId: string; limit?: number },
): Promise<PieceEntryList> {
  const entries = await selectPieceEntries(context, { periodId }, limit + 1);
  return { entries: entries.slice(0, limit), hasMore: entries.length > limit };
}
