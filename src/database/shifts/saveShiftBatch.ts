import { createShiftDraft } from './createShiftDraft';
import { type CalendarDate, TENTHS_PER_DAY } from '../../domain/dates';
import type { Confirmations } from '../../domain/entries/confirmations';
import type { AbsenceKind, ShiftTimes } from '../../domain/records';
import { createAbsenceDrafts } from '../absences/createAbsenceDrafts';
import { insertAttendance } from '../entries/insertAttendance';
import type { EntryChanges } from '../entries/revertEntryChanges';
import type { DatabaseContext } from '../transaction';

export type ShiftBatchInput = {
  date: CalendarDate;
  shifts: readonly (ShiftTimes & { workerId: string })[];
  absences: readonly { workerId: string; kind: AbsenceKind }[];
  /** Each answer applies to every worker for whom its question was reported. */
  confirmations?: Confirmations;
};

/**
 * Saves everything or, throwing `workerConflicts`, nothing. Returns the input of
 * `revertEntryChanges`.
 */
export async function saveShiftBatch(
  context: DatabaseContext,
  { date, shifts, absences, confirmations }: ShiftBatchInput,
): Promise<EntryChanges> {
  const days = [{ date, dayTenths: TENTHS_PER_DAY }];
  return insertAttendance(context, {
    shifts: shifts.map((shift) => createShiftDraft(context, { ...shift, date })),
    absences: absences.flatMap((absence) => createAbsenceDrafts(context, { ...absence, days })),
    confirmations,
    isBatch: true,
  });
}
