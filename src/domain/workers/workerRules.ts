import type { Currency } from '../money';
import { assertInRange, getPriceRule } from '../numbers/numberRules';
import type { Worker } from '../records';
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  parseOptionalText,
  parseRequiredText,
} from '../textRules';
import type { RateTerms } from './rateHistory';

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
