import type { Shift } from '../../domain/records';
import { findEntry } from '../entries/entryRows';
import type { DatabaseContext } from '../transaction';

export function getShift(context: DatabaseContext, shiftId: string): Promise<Shift | null> {
  return findEntry(context, 'shift', shiftId);
}

export async function getLastShift(
  { database }: DatabaseContext,
  workerId: string,
): Promise<Shift | null> {
  const shift = await database
    .selectFrom('shift')
    .selectAll()
    .where('workerId', '=', workerId)
    .orderBy('date', 'desc')
    .orderBy('startMinute', 'desc')
    .limit(1)
    .executeTakeFirst();
  return shift ?? null;
}
