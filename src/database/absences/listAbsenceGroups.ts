import { type AbsenceGroup, groupAbsences } from '../../domain/absences/groupAbsences';
import { getRequired } from '../../domain/collections';
import {
  type EntryFilter,
  matchEntries,
  WORKER_COLUMNS,
  type WorkerColumns,
} from '../entries/entryFilter';
import type { DatabaseContext } from '../transaction';

export type AbsenceListItem = AbsenceGroup &
  WorkerColumns & {
    /** The group's total over all periods; above `dayTenths` when it continues in another. */
    groupDayTenths: number;
  };

export async function selectAbsenceGroups(
  { database }: DatabaseContext,
  filter: EntryFilter,
): Promise<AbsenceListItem[]> {
  const absences = await database
    .selectFrom('absence')
    .innerJoin('worker', 'worker.id', 'absence.workerId')
    .selectAll('absence')
    .select(WORKER_COLUMNS)
    .select(({ selectFrom }) =>
      selectFrom('absence as member')
        .select(({ fn }) => fn.sum<number>('member.dayTenths').as('dayTenths'))
        .whereRef('member.groupId', '=', 'absence.groupId')
        .$asScalar()
        .$notNull()
        .as('groupDayTenths'),
    )
    .where(matchEntries('absence', filter))
    .orderBy('absence.date')
    .orderBy('worker.number', 'desc')
    .execute();
  const absencesByGroup = new Map(absences.map((absence) => [absence.groupId, absence]));
  return groupAbsences(absences)
    .reverse()
    .map((group) => {
      const { workerName, workerNumber, groupDayTenths } = getRequired(
        absencesByGroup,
        group.groupId,
      );
      return { ...group, workerName, workerNumber, groupDayTenths };
    });
}

/** Returns each group's part within the period, latest start first. */
export function listAbsenceGroups(
  context: DatabaseContext,
  periodId: string,
): Promise<AbsenceListItem[]> {
  return selectAbsenceGroups(context, { periodId });
}
