import { requireWorkers } from './requireWorkers';
import { getRequired } from '../../domain/collections';
import { ValidationError } from '../../domain/ValidationError';
import { getLastRate, type RateHistory } from '../../domain/workers/rateHistory';
import type { DatabaseContext } from '../transaction';

/** A worker's history must have an end date if and only if the worker is archived. */
export async function assertRatesRestorable(
  context: DatabaseContext,
  ratesByWorker: ReadonlyMap<string, RateHistory>,
): Promise<void> {
  for (const { id, archivedAt } of await requireWorkers(context, [...ratesByWorker.keys()])) {
    const isArchived = archivedAt !== null;
    const hasEndDate = getLastRate(getRequired(ratesByWorker, id)).endDate !== null;
    if (isArchived !== hasEndDate) {
      throw new ValidationError({ code: 'ratesNotRestorable' });
    }
  }
}
