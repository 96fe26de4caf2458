import type { CarryOver } from './carryDebts';
import { deleteCarriedDebts } from './deleteCarriedDebts';
import { indexById } from '../../domain/collections';
import { insertRows } from '../insertRows';
import { type DatabaseContext, runTransaction } from '../transaction';

/** Reverts one call of `carryDebts`: an advance that it increased returns to its previous amount. */
export function revertCarryOver(
  context: DatabaseContext,
  { periodId, advances, previousAdvances }: CarryOver,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const workerIds = advances.map(({ workerId }) => workerId);
    const deletedById = indexById(await deleteCarriedDebts(context, { periodId, workerIds }));
    const restoredAdvances = previousAdvances.filter(({ id }) => deletedById.has(id));
    await insertRows(context.database, 'adjustment', restoredAdvances);
  });
}
