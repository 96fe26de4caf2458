import type { Currency } from '../money';
import { assertInRange, getPriceRule, type NumberRule } from '../numbers/numberRules';
import type { Worker } from '../records';
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  parseOptionalText,
  parseRequiredText,
} from '../textRules';
import type { RateTerms } from './rateHistory';

export const WORKER_NUMBER_RULE: NumberRule = { decimals: 0, minimum: 1, maximum: 99_999 };

export type WorkerDetailsInput = { name: string; role?: string | null; phoneNote?: string | null };

export const WORKER_DETAIL_PARSERS = {
  name: (text: string): string => parseRequiredText(text, MAX_NAME_LENGTH),
  role: (text?: string | null): string | null => parseOptionalText(text, MAX_NAME_LENGTH),
  phoneNote: (text?: string | null): string | null => parseOptionalText(text, MAX_NOTE_LENGTH),
};

export function parseWorkerDetails(
  input: WorkerDetailsInput,
): Pick<Worker, 'name' | 'role' | 'phoneNote'> {
  return {
    name: WORKER_DETAIL_PARSERS.name(input.name),
    role: WORKER_DETAIL_PARSERS.role(input.role),
    phoneNote: WORKER_DETAIL_PARSERS.phoneNote(input.phoneNote),
  };
}

/** A piece-only worker has no base rate, whatever the form's hidden field still holds. */
export function parseRateTerms({ payType, baseRate }: RateTerms, currency: Currency): RateTerms {
  if (payType === 'piece') {
    return { payType, baseRate: 0 };
  }
  assertInRange(baseRate, getPriceRule(currency));
  return { payType, baseRate };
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
