import { createAbsenceDrafts } from './createAbsenceDrafts';
import { expandAbsence } from '../../domain/absences/expandAbsence';
import type { CalendarDate } from '../../domain/dates';
import type { Confirmations } from '../../domain/entries/confirmations';
import type { AbsenceKind } from '../../domain/records';
import { insertAttendance } from '../entries/insertAttendance';
import type { EntryChanges } from '../entries/revertEntryChanges';
import { getSettings } from '../settings/getSettings';
import { type DatabaseContext, runTransaction } from '../transaction';

export type AbsenceValues = {
  startDate: CalendarDate;
  dayTenths: number;
  kind: AbsenceKind;
  reason?: string | null;
  confirmations?: Confirmations;
};

/**
 * Creates one group per worker. With several workers, conflicts arrive as `workerConflicts`.
 * Returns the input of `revertEntryChanges`.
 */
export function createAbsences(
  context: DatabaseContext,
  input: AbsenceValues & { workerIds: readonly string[] },
): Promise<EntryChanges> {
  const { workerIds, kind, reason, confirmations } = input;
  return runTransaction(context, async (context) => {
    const days = expandAbsence(input, await getSettings(context));
    return insertAttendance(context, {
      absences: workerIds.flatMap((workerId) =>
        createAbsenceDrafts(context, { workerId, kind, reason, days }),
      ),
      confirmations,
      isBatch: workerIds.length > 1,
    });
  });
}
