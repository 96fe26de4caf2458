import type { AbsenceDay } from '../../domain/absences/expandAbsence';
import { type AbsenceGroup, groupAbsences } from '../../domain/absences/groupAbsences';
import type { DatabaseContext } from '../transaction';

export type EditableAbsenceGroup = AbsenceGroup & {
  /** The rows of `days`. */
  absenceIds: string[];
  /** The days left out of `days` because their period is closed. Edits and deletion keep them. */
  lockedDays: AbsenceDay[];
};

/** Returns the part of the group that lies in open periods, or all of it if none does. */
export async function getAbsenceGroup(
  { database }: DatabaseContext,
  groupId: string,
): Promise<EditableAbsenceGroup | null> {
  const absences = await database
    .selectFrom('absence')
    .innerJoin('period', 'period.id', 'absence.periodId')
    .selectAll('absence')
    .select('period.status')
    .where('groupId', '=', groupId)
    .orderBy('date')
    .execute();
  const openAbsences = absences.filter(({ status }) => status === 'open');
  const selectedAbsences = openAbsences.length > 0 ? openAbsences : absences;
  const [group] = groupAbsences(selectedAbsences);
  if (!group) {
    return null;
  }
  return {
    ...group,
    absenceIds: selectedAbsences.map(({ id }) => id),
    lockedDays: absences
      .filter((absence) => !selectedAbsences.includes(absence))
      .map(({ date, dayTenths }) => ({ date, dayTenths })),
  };
}
