import { replaceRateHistories } from './editRateHistories';
import { findWorkerWithRecords } from './findWorkerWithRecords';
import { listRates } from './listRates';
import type { Rate, Worker } from '../../domain/records';
import { ValidationError } from '../../domain/ValidationError';
import { insertRows } from '../insertRows';
import { type DatabaseContext, runTransaction } from '../transaction';
import { listWorkerNames } from './listWorkerNames';
import { createWorkerNumberGenerator } from '../../domain/workers/workerNumbers';

type DeletedWorkers = { workers: Worker[]; rates: Rate[] };

/** Deletes all of `workerIds`, or throws `workerHasRecords` and deletes none. */
export function deleteWorkers(
  context: DatabaseContext,
  { workerIds }: { workerIds: readonly string[] },
): Promise<DeletedWorkers> {
  return runTransaction(context, async (context) => {
    const workerWithRecords = await findWorkerWithRecords(context, workerIds);
    if (workerWithRecords) {
      throw new ValidationError({
        code: 'workerHasRecords',
        workerId: workerWithRecords.id,
        workerName: workerWithRecords.name,
      });
    }
    const rates = await listRates(context, workerIds);
    const workers = await context.database
      .deleteFrom('worker')
      .where('id', 'in', workerIds)
      .returningAll()
      .execute();
    return { workers, rates };
  });
}

/** A worker whose number was reused in the meantime gets a new one. */
export function restoreWorkers(
  context: DatabaseContext,
  { workers, rates }: DeletedWorkers,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const usedNumbers = (await listWorkerNames(context)).map(({ number }) => number);
    const generateNumber = createWorkerNumberGenerator([
      ...usedNumbers,
      ...workers.map(({ number }) => number),
    ]);
    const restoredWorkers = workers.map((worker) =>
      usedNumbers.includes(worker.number) ? { ...worker, number: generateNumber() } : worker,
    );
    await insertRows(context.database, 'worker', restoredWorkers);
    await replaceRateHistories(context, rates);
  });
}
