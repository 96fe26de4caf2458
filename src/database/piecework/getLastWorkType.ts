import { sql } from 'kysely';

import type { WorkType } from '../../domain/records';
import type { DatabaseContext } from '../transaction';
import { listWorkTypes } from '../workTypes/listWorkTypes';

/** Returns the active work type that the worker used last or, failing that, that anyone did. */
export async function getLastWorkType(
  context: DatabaseContext,
  workerId: string | null,
): Promise<WorkType | null> {
  const workTypes = (await listWorkTypes(context)).filter(
    ({ archivedAt, hasEntries }) => archivedAt === null && hasEntries,
  );
  const lastEntry = await context.database
    .selectFrom('pieceEntry')
    .select('workTypeId')
    .where('workerId', '=', workerId)
    .orderBy('date', 'desc')
    .orderBy(sql`rowid`, 'desc')
    .limit(1)
    .executeTakeFirst();
  return workTypes.find(({ id }) => id === lastEntry?.workTypeId) ?? workTypes[0] ?? null;
}
