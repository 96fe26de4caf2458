import { ValidationError } from '../../domain/ValidationError';
import { requireRecord } from '../entries/requireRecord';
import type { DatabaseContext } from '../transaction';

/** An archived worker may keep the items that they are responsible for, but receives no others. */
export async function assertWorkerCanReceive(
  { database }: DatabaseContext,
  workerId: string,
): Promise<void> {
  const { name, archivedAt } = requireRecord(
    await database
      .selectFrom('worker')
      .select(['name', 'archivedAt'])
      .where('id', '=', workerId)
      .executeTakeFirst(),
  );
  if (archivedAt !== null) {
    throw new ValidationError({ code: 'responsibleWorkerArchived', workerName: name });
  }
}
