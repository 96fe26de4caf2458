import { createShiftDraft, type ShiftValues } from './createShiftDraft';
import { deleteShift } from './deleteShift';
import { getShift } from './getShift';
import type { Confirmations } from '../../domain/entries/confirmations';
import type { Shift } from '../../domain/records';
import { insertAttendance } from '../entries/insertAttendance';
import { requireRecord } from '../entries/requireRecord';
import { type DatabaseContext, runTransaction } from '../transaction';

type ShiftInput = ShiftValues & {
  /** The shift to edit; omitted for a new one. */
  shiftId?: string;
  confirmations?: Confirmations;
};

export function saveShift(
  context: DatabaseContext,
  { shiftId, confirmations, ...values }: ShiftInput,
): Promise<Shift> {
  return runTransaction(context, async (context) => {
    const previousEntries = shiftId ? [await deleteShift(context, shiftId)] : [];
    const draft = createShiftDraft(context, values, previousEntries[0]);
    await insertAttendance(context, { shifts: [draft], previousEntries, confirmations });
    return requireRecord(await getShift(context, draft.id));
  });
}
