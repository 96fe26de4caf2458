import type { AbsenceDay } from './expandAbsence';
import type { DateRange } from '../dates';
import type { Absence } from '../records';

/** The dates of one absence, as the user entered it. `dayTenths` is the total of `days`. */
export type AbsenceGroup = Omit<Absence, 'id' | 'periodId' | 'date'> &
  DateRange & { days: AbsenceDay[] };

/** `absences` must be in date order; the groups are then in order of `startDate`. */
export function groupAbsences(absences: readonly Absence[]): AbsenceGroup[] {
  const groups = new Map<string, AbsenceGroup>();
  for (const { groupId, workerId, kind, reason, createdAt, date, dayTenths } of absences) {
    const group = groups.get(groupId);
    groups.set(groupId, {
      groupId,
      workerId,
      kind,
      reason,
      createdAt,
      startDate: group?.startDate ?? date,
      endDate: date,
      dayTenths: (group?.dayTenths ?? 0) + dayTenths,
      days: [...(group?.days ?? []), { date, dayTenths }],
    });
  }
  return [...groups.values()];
}
