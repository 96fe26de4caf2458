import { sql } from 'kysely';

import type { PieceEntry, Unit } from '../../domain/records';
import {
  type EntryFilter,
  matchEntries,
  WORKER_COLUMNS,
  type WorkerColumns,
} from '../entries/entryFilter';
import type { DatabaseContext } from '../transaction';

export type PieceEntryListItem = PieceEntry & WorkerColumns & { workTypeName: string; unit: Unit };

/** `nextOffset` is null on the last page. */
export type PieceEntryPage = { entries: PieceEntryListItem[]; nextOffset: number | null };

const DEFAULT_PAGE_SIZE = 100;

export function selectPieceEntries(
  { database }: DatabaseContext,
  filter: EntryFilter,
  page?: { offset: number; limit: number },
): Promise<PieceEntryListItem[]> {
  const query = database
    .selectFrom('pieceEntry')
    .innerJoin('worker', 'worker.id', 'pieceEntry.workerId')
    .innerJoin('workType', 'workType.id', 'pieceEntry.workTypeId')
    .selectAll('pieceEntry')
    .select([...WORKER_COLUMNS, 'workType.name as workTypeName', 'workType.unit'])
    .where(matchEntries('pieceEntry', filter))
    .orderBy('pieceEntry.date', 'desc')
    .orderBy('pieceEntry.createdAt', 'desc')
    .orderBy(sql`pieceEntry.rowid`, 'desc');
  return (page ? query.limit(page.limit).offset(page.offset) : query).execute();
}

/** Returns one page of the period's entries, newest first. */
export async function listPieceEntries(
  context: DatabaseContext,
  {
    periodId,
    offset = 0,
    limit = DEFAULT_PAGE_SIZE,
  }: { periodId: string; offset?: number; limit?: number },
): Promise<PieceEntryPage> {
  const entries = await selectPieceEntries(context, { periodId }, { offset, limit: limit + 1 });
  return {
    entries: entries.slice(0, limit),
    nextOffset: entries.length > limit ? offset + limit : null,
  };
}
