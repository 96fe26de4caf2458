import type { EntryFilter } from './entryFilter';
import { type CalendarDate, getDayDifference } from '../../domain/dates';
import type { NamedPieceEntry } from '../../domain/pay/payrollRecords';
import type { ShiftWithOvertime } from '../../domain/shifts/shiftOvertime';
import { type AbsenceListItem, selectAbsenceGroups } from '../absences/listAbsenceGroups';
import { type AdjustmentListItem, selectAdjustments } from '../adjustments/listAdjustments';
import { selectPieceEntries } from '../piecework/listPieceEntries';
import { selectShifts } from '../shifts/listShifts';
import { type DatabaseContext, runTransaction } from '../transaction';

/** An absence's `id` and `date` are its `groupId` and `startDate`. */
export type WorkerEntry =
  | ({ type: 'shift' } & ShiftWithOvertime)
  | ({ type: 'pieceEntry' } & NamedPieceEntry)
  | ({ type: 'adjustment' } & AdjustmentListItem)
  | ({ type: 'absence'; id: string; date: CalendarDate } & AbsenceListItem);

async function readEntries(context: DatabaseContext, filter: EntryFilter): Promise<WorkerEntry[]> {
  const shifts = await selectShifts(context, filter);
  const pieceEntries = await selectPieceEntries(context, filter);
  const adjustments = await selectAdjustments(context, filter);
  const absenceGroups = await selectAbsenceGroups(context, filter);
  return [
    ...shifts.map((shift) => ({ ...shift, type: 'shift' as const })),
    ...pieceEntries.map((entry) => ({ ...entry, type: 'pieceEntry' as const })),
    ...adjustments.map((adjustment) => ({ ...adjustment, type: 'adjustment' as const })),
    ...absenceGroups.map((group) => ({
      ...group,
      type: 'absence' as const,
      id: group.groupId,
      date: group.startDate,
    })),
  ];
}

/** Returns one worker's entries of every type in a period, newest first. */
export async function listWorkerEntries(
  context: DatabaseContext,
  filter: Required<EntryFilter>,
): Promise<WorkerEntry[]> {
  const entries = await runTransaction(
    context,
    (context) => readEntries(context, filter),
    'read only',
  );
  return entries.sort(
    (first, second) =>
      getDayDifference(first.date, second.date) || second.createdAt - first.createdAt,
  );
}
