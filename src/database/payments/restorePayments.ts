import { insertPayments } from './insertPayments';
import type { Payment } from '../../domain/records';
import { ValidationError } from '../../domain/ValidationError';
import { type DatabaseContext, runTransaction } from '../transaction';

/** Once its payments are deleted, a worker can be deleted and a period can be regrouped. */
async function assertReferencesExist(
  { database }: DatabaseContext,
  table: 'period' | 'worker',
  payments: readonly Payment[],
): Promise<void> {
  const ids = [...new Set(payments.map((payment) => payment[`${table}Id`]))];
  const rows = await database.selectFrom(table).select('id').where('id', 'in', ids).execute();
  if (rows.length < ids.length) {
    throw new ValidationError({ code: 'paymentNotRestorable' });
  }
}

/** Reverts `deletePayments`, keeping the original ids and dates. */
export function restorePayments(
  context: DatabaseContext,
  payments: readonly Payment[],
): Promise<void> {
  return runTransaction(context, async (context) => {
    await assertReferencesExist(context, 'period', payments);
    await assertReferencesExist(context, 'worker', payments);
    await insertPayments(context, payments);
  });
}
