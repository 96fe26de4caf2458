import { indexById } from '../../domain/collections';
import { ValidationError } from '../../domain/ValidationError';
import { requireRecord } from '../entries/requireRecord';
import type { DatabaseContext } from '../transaction';

/** Throws if one of `workerIds` has been deleted or anonymized. */
export async function assertWorkersEditable(
  { database }: DatabaseContext,
  workerIds: readonly string[],
): Promise<void> {
  const workersById = indexById(
    await database
      .selectFrom('worker')
      .select(['id', 'anonymizedAt'])
      .where('id', 'in', workerIds)
      .execute(),
  );
  if (workerIds.some((id) => requireRecord(workersById.get(id)).anonymizedAt !== null)) {
    throw new ValidationError({ code: 'workerAnonymized' });
  }
}
