import { insertAdjustments } from './insertAdjustments';
import type { MoneyAdjustment } from '../../domain/records';
import { ValidationError } from '../../domain/ValidationError';
import { deleteEntry } from '../entries/entryRows';
import { type DatabaseContext, runTransaction } from '../transaction';

/** Returns the input of `restoreAdjustment`. */
export function deleteAdjustment(
  context: DatabaseContext,
  adjustmentId: string,
): Promise<MoneyAdjustment> {
  return deleteEntry(context, 'adjustment', adjustmentId);
}

/** The source period must have stayed closed, and the debt must not have been carried again. */
async function assertDebtRestorable(
  { database }: DatabaseContext,
  { sourcePeriodId, workerId, createdAt }: MoneyAdjustment,
): Promise<void> {
  const unchangedPeriod = await database
    .selectFrom('period')
    .select('id')
    .where('id', '=', sourcePeriodId)
    .where('closedAt', '<=', createdAt)
    .executeTakeFirst();
  const otherAdvance = await database
    .selectFrom('adjustment')
    .select('id')
    .where('sourcePeriodId', '=', sourcePeriodId)
    .where('workerId', '=', workerId)
    .executeTakeFirst();
  if (!unchangedPeriod || otherAdvance) {
    throw new ValidationError({ code: 'carriedDebtNotRestorable' });
  }
}

export function restoreAdjustment(
  context: DatabaseContext,
  adjustment: MoneyAdjustment,
): Promise<void> {
  return runTransaction(context, async (context) => {
    if (adjustment.sourcePeriodId !== null) {
      await assertDebtRestorable(context, adjustment);
    }
    await insertAdjustments(context, [adjustment], [adjustment]);
  });
}
