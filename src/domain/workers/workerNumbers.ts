import type { NamedWorker } from './workerNames';
import { assertInRange, type NumberRule } from '../numbers/numberRules';
import { ValidationError } from '../ValidationError';

export const WORKER_NUMBER_RULE: NumberRule = { decimals: 0, minimum: 1, maximum: 99_999 };

export function assertNumberAvailable(number: number, otherWorkers: readonly NamedWorker[]): void {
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

/** Each call of the result returns the next unused number after the highest, wrapping to 1. */
export function createWorkerNumberGenerator(usedNumbers: readonly number[]): () => number {
  const takenNumbers = new Set(usedNumbers);
  let number = usedNumbers.reduce((highest, used) => Math.max(highest, used), 0);
  return () => {
    if (takenNumbers.size >= WORKER_NUMBER_RULE.maximum) {
      throw new RangeError(`all ${WORKER_NUMBER_RULE.maximum} worker numbers are in use`);
    }
    do {
      number = (number % WORKER_NUMBER_RULE.maximum) + 1;
    } while (takenNumbers.has(number));
    takenNumbers.add(number);
    return number;
  };
}
