import { assertInRange } from '../../domain/numbers/numberRules';
import type { Worker } from '../../domain/records';
import { ValidationError } from '../../domain/ValidationError';
import { WORKER_NUMBER_RULE } from '../../domain/workers/workerRules';
import type { DatabaseContext } from '../transaction';

type NumberedWorker = Pick<Worker, 'id' | 'number' | 'name'>;

export function listWorkerNumbers({ database }: DatabaseContext): Promise<NumberedWorker[]> {
  return database.selectFrom('worker').select(['id', 'number', 'name']).execute();
}

export function assertNumberAvailable(
  number: number,
  otherWorkers: readonly NumberedWorker[],
): void {
  assertInRange(number, WORKER_NUMBER_RULE);
  const conflictingWorker = otherWorkers.find((worker) => worker.number === number);
  if (conflictingWorker) {
    throw new ValidationError({
      code: 'workerNumberTaken',
      number,
      workerName: conflictingWorker.name,
    });
  }
}
