import type { Shift } from '../../domain/records';
import { deleteEntry } from '../entries/entryRows';
import { insertAttendance } from '../entries/insertAttendance';
import type { DatabaseContext } from '../transaction';

/** Returns the input of `restoreShift`. */
export function deleteShift(context: DatabaseContext, shiftId: string): Promise<Shift> {
  return deleteEntry(context, 'shift', shiftId);
}

export async function restoreShift(context: DatabaseContext, shift: Shift): Promise<void> {
  await insertAttendance(context, { shifts: [shift], previousEntries: [shift] });
}
