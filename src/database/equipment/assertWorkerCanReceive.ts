import { ValidationError } from '../../domain/ValidationError';
import type { DatabaseContext } from '../transaction';

/** An archived worker may keep the items that they are responsible for, but receives no others. */
export async function assertWorkerCanReceive(
  { database }: DatabaseContext,
  workerId: string,
): Promise<void> {
  const { name, archivedAt } = await database
    .selectFrom('worker')
    .select(['name', 'archivedAt'])
    .where('id', '=', workerId)
    .executeTakeFirstOrThrow();
  if (archivedAt !== null) {
    throw new ValidationError({ code: 'responsibleWorkerArchived', workerName: name });
  }
}
