import { getAbsenceGroup } from './getAbsenceGroup';
import type { AbsenceGroup } from '../../domain/absences/groupAbsences';
import type { Absence } from '../../domain/records';
import { deleteEntries } from '../entries/entryRows';
import { insertAttendance } from '../entries/insertAttendance';
import { requireRecord } from '../entries/requireRecord';
import { resolveOpenPeriods } from '../periods/resolveOpenPeriods';
import { type DatabaseContext, runTransaction } from '../transaction';

/**
 * Deletes the group's days in all open periods and returns the input of `restoreAbsenceGroup`.
 * `startDate` is that of the part on screen: deleting a closed period's part is rejected.
 */
export function deleteAbsenceGroup(
  context: DatabaseContext,
  { groupId, startDate }: Pick<AbsenceGroup, 'groupId' | 'startDate'>,
): Promise<Absence[]> {
  return runTransaction(context, async (context) => {
    await resolveOpenPeriods(context, [startDate]);
    const { absenceIds } = requireRecord(await getAbsenceGroup(context, groupId));
    return deleteEntries(context, 'absence', absenceIds);
  });
}

export async function restoreAbsenceGroup(
  context: DatabaseContext,
  absences: readonly Absence[],
): Promise<void> {
  await insertAttendance(context, { absences, previousEntries: absences });
}
