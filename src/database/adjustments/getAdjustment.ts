import type { MoneyAdjustment } from '../../domain/records';
import { findEntry } from '../entries/entryRows';
import type { DatabaseContext } from '../transaction';

export function getAdjustment(
  context: DatabaseContext,
  adjustmentId: string,
): Promise<MoneyAdjustment | null> {
  return findEntry(context, 'adjustment', adjustmentId);
}
