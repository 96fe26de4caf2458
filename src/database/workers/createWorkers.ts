import { replaceRateHistories } from './editRateHistories';
import type { Rate, Worker } from '../../domain/records';
import type { RateChange } from '../../domain/workers/rateEdits';
import {
  parseRateTerms,
  parseWorkerDetails,
  type WorkerDetailsInput,
} from '../../domain/workers/workerRules';
import { insertRows } from '../insertRows';
import { getSettings } from '../settings/getSettings';
import { type DatabaseContext, runTransaction } from '../transaction';
import { listWorkerNames } from './listWorkerNames';
import {
  assertNumberAvailable,
  createWorkerNumberGenerator,
} from '../../domain/workers/workerNumbers';

/** Without `number`, the worker gets the next unused one. */
type NewWorker = WorkerDetailsInput & RateChange & { number?: number };

/** Creates all of `input.workers` or none, and returns them in the same order. */
export function createWorkers(
  context: DatabaseContext,
  input: { workers: readonly NewWorker[] },
): Promise<Worker[]> {
  return runTransaction(context, async (context) => {
    const { currency } = await getSettings(context);
    const numberedWorkers = await listWorkerNames(context);
    const generateNumber = createWorkerNumberGenerator(
      [...numberedWorkers, ...input.workers].flatMap(({ number }) => number ?? []),
    );
    const workers: Worker[] = [];
    const rates: Rate[] = [];
    for (const newWorker of input.workers) {
      const worker: Worker = {
        ...parseWorkerDetails(newWorker),
        id: context.generateId(),
        number: newWorker.number ?? generateNumber(),
        archivedAt: null,
        anonymizedAt: null,
        createdAt: context.clock.getTime(),
      };
      assertNumberAvailable(worker.number, numberedWorkers);
      numberedWorkers.push(worker);
      workers.push(worker);
      rates.push({
        ...parseRateTerms(newWorker, currency),
        id: context.generateId(),
        workerId: worker.id,
        startDate: newWorker.startDate,
        endDate: null,
      });
    }
    await insertRows(context.database, 'worker', workers);
    await replaceRateHistories(context, rates);
    return workers;
  });
}
