import { sql } from 'kysely';

import { getRequired, indexById } from '../../domain/collections';
import type { DatabaseContext } from '../transaction';
import { listWorkTypes, type WorkTypeListItem } from '../workTypes/listWorkTypes';

const RECENT_ENTRY_LIMIT = 200;

/** Returns the active work types: the worker's most recent first, then those of anyone. */
export async function listRecentWorkTypes(
  context: DatabaseContext,
  workerId: string | null,
): Promise<WorkTypeListItem[]> {
  const workTypesById = indexById(await listWorkTypes(context));
  const recentEntries = await context.database
    .selectFrom('pieceEntry')
    .select('workTypeId')
    .where('workerId', '=', workerId)
    .orderBy('date', 'desc')
    .orderBy(sql`rowid`, 'desc')
    .limit(RECENT_ENTRY_LIMIT)
    .execute();
  const recentIds = recentEntries.map(({ workTypeId }) => workTypeId);
  return [...new Set([...recentIds, ...workTypesById.keys()])]
    .map((workTypeId) => getRequired(workTypesById, workTypeId))
    .filter(({ archivedAt }) => archivedAt === null);
}
