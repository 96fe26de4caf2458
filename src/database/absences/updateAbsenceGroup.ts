import { createAbsenceDrafts } from './createAbsenceDrafts';
import type { AbsenceValues } from './createAbsences';
import { type EditableAbsenceGroup, getAbsenceGroup } from './getAbsenceGroup';
import { expandAbsence } from '../../domain/absences/expandAbsence';
import { normalizeOptionalText } from '../../domain/text';
import { deleteEntries } from '../entries/entryRows';
import { insertAttendance } from '../entries/insertAttendance';
import { requireRecord } from '../entries/requireRecord';
import { resolveOpenPeriods } from '../periods/resolveOpenPeriods';
import { getSettings } from '../settings/getSettings';
import { type DatabaseContext, runTransaction } from '../transaction';

type AbsenceGroupInput = AbsenceValues & { groupId: string; workerId: string };

function isUnchanged(group: EditableAbsenceGroup, input: AbsenceGroupInput): boolean {
  return (
    group.workerId === input.workerId &&
    group.startDate === input.startDate &&
    group.dayTenths === input.dayTenths &&
    group.kind === input.kind &&
    group.reason === normalizeOptionalText(input.reason)
  );
}

/** Replaces the part of the group that `getAbsenceGroup` returns. */
export function updateAbsenceGroup(
  context: DatabaseContext,
  input: AbsenceGroupInput,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const group = requireRecord(await getAbsenceGroup(context, input.groupId));
    await resolveOpenPeriods(context, [group.startDate]);
    if (isUnchanged(group, input)) {
      return;
    }
    const { daysOff } = await getSettings(context);
    const absences = createAbsenceDrafts(context, {
      ...input,
      // A group has one worker, kind and reason, so edited days leave the locked days' group.
      groupId: group.lockedDays.length > 0 ? context.generateId() : group.groupId,
      days: expandAbsence(input, { daysOff, previousDays: group.days }),
    });
    const previousEntries = await deleteEntries(context, 'absence', group.absenceIds);
    await insertAttendance(context, {
      absences,
      previousEntries,
      confirmations: input.confirmations,
    });
  });
}
