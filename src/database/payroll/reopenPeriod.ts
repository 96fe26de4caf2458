import type { MoneyAdjustment } from '../../domain/records';
import { deleteCarriedDebts } from '../payments/deleteCarriedDebts';
import { type DatabaseContext, runTransaction } from '../transaction';

/** Deletes the snapshot and the advances that carried this period's debts. Payments remain. */
export function reopenPeriod(
  context: DatabaseContext,
  periodId: string,
): Promise<{ removedAdvances: MoneyAdjustment[] }> {
  return runTransaction(context, async (context) => {
    const removedAdvances = await deleteCarriedDebts(context, { periodId });
    await context.database.deleteFrom('payLine').where('periodId', '=', periodId).execute();
    await context.database
      .updateTable('period')
      .set({ status: 'open', closedAt: null })
      .where('id', '=', periodId)
      .execute();
    return { removedAdvances };
  });
}
