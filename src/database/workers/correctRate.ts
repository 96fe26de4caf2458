import { editRateHistories } from './editRateHistories';
import type { Rate } from '../../domain/records';
import {
  applyRateCorrection,
  type RateCorrection,
  removeRate,
} from '../../domain/workers/rateEdits';
import { parseRateTerms } from '../../domain/workers/workerRules';
import { getSettings } from '../settings/getSettings';
import { type DatabaseContext, runTransaction } from '../transaction';

/** Returns the previous history, which `replaceRateHistories` restores. */
export function correctRate(
  context: DatabaseContext,
  input: RateCorrection & { workerId: string },
): Promise<Rate[]> {
  return runTransaction(context, async (context) => {
    const { currency } = await getSettings(context);
    const correction = { ...input, ...parseRateTerms(input, currency) };
    return editRateHistories(context, [input.workerId], (rates) =>
      applyRateCorrection(rates, correction),
    );
  });
}

/** Returns the previous history, which `replaceRateHistories` restores. */
export function deleteRate(
  context: DatabaseContext,
  { workerId, rateId }: { workerId: string; rateId: string },
): Promise<Rate[]> {
  return editRateHistories(context, [workerId], (rates) => removeRate(rates, rateId));
}
