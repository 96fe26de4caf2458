import { deleteAdjustment } from './deleteAdjustment';
import { insertAdjustments } from './insertAdjustments';
import { assertInRange, getAmountRule } from '../../domain/numbers/numberRules';
import type { MoneyAdjustment } from '../../domain/records';
import { MAX_NOTE_LENGTH, parseOptionalText } from '../../domain/textRules';
import { ValidationError } from '../../domain/ValidationError';
import { getEntryIdentity } from '../entries/entryRows';
import type { EntryChanges } from '../entries/revertEntryChanges';
import { getSettings } from '../settings/getSettings';
import { type DatabaseContext, runTransaction } from '../transaction';

export type AdjustmentValues = Pick<MoneyAdjustment, 'date' | 'kind' | 'amount'> & {
  reason?: string | null;
};

async function parseValues(
  context: DatabaseContext,
  { date, kind, amount, reason }: AdjustmentValues,
): Promise<Required<AdjustmentValues> & { sourcePeriodId: null }> {
  const { currency } = await getSettings(context);
  assertInRange(amount, getAmountRule(currency));
  return {
    date,
    kind,
    amount,
    reason: parseOptionalText(reason, MAX_NOTE_LENGTH),
    sourcePeriodId: null,
  };
}

/**
 * Gives each worker the same bonus, fine or advance. With several workers, conflicts arrive as
 * `workerConflicts`. Returns the input of `revertEntryChanges`.
 */
export function createAdjustments(
  context: DatabaseContext,
  input: AdjustmentValues & { workerIds: readonly string[] },
): Promise<EntryChanges> {
  return runTransaction(context, async (context) => {
    const values = await parseValues(context, input);
    const drafts = [...new Set(input.workerIds)].map((workerId) => ({
      ...getEntryIdentity(context),
      ...values,
      workerId,
    }));
    await insertAdjustments(context, drafts);
    return { insertedIds: { adjustment: drafts.map(({ id }) => id) } };
  });
}

export function updateAdjustment(
  context: DatabaseContext,
  input: AdjustmentValues & { adjustmentId: string; workerId: string },
): Promise<void> {
  return runTransaction(context, async (context) => {
    const previousAdjustment = await deleteAdjustment(context, input.adjustmentId);
    if (previousAdjustment.sourcePeriodId !== null) {
      throw new ValidationError({ code: 'carriedDebtNotEditable' });
    }
    const draft = {
      ...getEntryIdentity(context, previousAdjustment),
      ...(await parseValues(context, input)),
      workerId: input.workerId,
    };
    await insertAdjustments(context, [draft], [previousAdjustment]);
  });
}
