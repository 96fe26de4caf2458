import { sql } from 'kysely';

import type { CalendarDate } from '../../domain/dates';
import type { NamedPieceEntry } from '../../domain/pay/payrollRecords';
import { type EntryFilter, matchEntries } from '../entries/entryFilter';
import type { DatabaseContext } from '../transaction';

export type PieceEntryList = { entries: NamedPieceEntry[]; hasMore: boolean };

/** A null or omitted `date` matches every date. */
type ListOptions = { date?: CalendarDate | null; limit?: number };

export const DEFAULT_ENTRY_LIMIT = 100;

export function selectPieceEntries(
  { database }: DatabaseContext,
  filter: EntryFilter,
  { date, limit }: ListOptions = {},
): Promise<NamedPieceEntry[]> {
  const query = database
    .selectFrom('pieceEntry')
    .innerJoin('workType', 'workType.id', 'pieceEntry.workTypeId')
    .selectAll('pieceEntry')
    .select(['workType.name as workTypeName', 'workType.unit'])
    .where(matchEntries('pieceEntry', filter))
    .orderBy('pieceEntry.date', 'desc')
    .orderBy('pieceEntry.createdAt', 'desc')
    .orderBy(sql`pieceEntry.rowid`, 'desc');
  const dateQuery = date ? query.where('pieceEntry.date', '=', date) : query;
  return (limit === undefined ? dateQuery : dateQuery.limit(limit)).execute();
}

/** Returns the period's newest `limit` entries, newest first. */
export async function listPieceEntries(
  context: DatabaseContext,
  { periodId, date, limit = DEFAULT_ENTRY_LIMIT }: ListOptions & { periodId: string },
): Promise<PieceEntryList> {
  const entries = await selectPieceEntries(context, { periodId }, { date, limit: limit + 1 });
  return { entries: entries.slice(0, limit), hasMore: entries.length > limit };
}
