import { requireWorkers } from './requireWorkers';
import { ValidationError } from '../../domain/ValidationError';
import type { DatabaseContext } from '../transaction';

/** Throws if one of `workerIds` has been deleted or anonymized. */
export async function assertWorkersEditable(
  context: DatabaseContext,
  workerIds: readonly string[],
): Promise<void> {
  const workers = await requireWorkers(context, workerIds);
  if (workers.some(({ anonymizedAt }) => anonymizedAt !== null)) {
    throw new ValidationError({ code: 'workerAnonymized' });
  }
}
