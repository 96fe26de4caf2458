import { sql } from 'kysely';

import type { WorkType } from '../../domain/records';
import type { DatabaseContext } from '../transaction';

export type WorkTypeListItem = WorkType & { hasEntries: boolean };

/** Returns every work type, archived ones too: the most recently used first, unused ones last. */
export async function listWorkTypes({ database }: DatabaseContext): Promise<WorkTypeListItem[]> {
  // An index ends with rowid, so this order reads one index row per work type.
  const isLastEntry = sql<boolean>`lastEntry.rowid = (
    select rowid from pieceEntry where workTypeId = workType.id
    order by date desc, rowid desc limit 1)`;
  const rows = await database
    .selectFrom('workType')
    .leftJoin('pieceEntry as lastEntry', (join) => join.on(isLastEntry))
    .selectAll('workType')
    .select('lastEntry.id as lastEntryId')
    .orderBy('lastEntry.date', 'desc')
    .orderBy(sql`lastEntry.rowid`, 'desc')
    .execute();
  return rows.map(({ lastEntryId, ...workType }) => ({
    ...workType,
    hasEntries: lastEntryId !== null,
  }));
}

export async function getWorkType(
  context: DatabaseContext,
  workTypeId: string,
): Promise<WorkTypeListItem | null> {
  return (await listWorkTypes(context)).find(({ id }) => id === workTypeId) ?? null;
}
