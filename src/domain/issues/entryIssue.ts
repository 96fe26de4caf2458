import type { CalendarDate } from '../dates';
import type { Money } from '../money';
import type { AbsenceKind } from '../records';

/** A question for the user. The action succeeds when called again with the answer. */
export type ConfirmationIssue =
  | { code: 'longShift'; workedMinutes: number }
  | { code: 'clockChange'; clockMinutes: number; elapsedMinutes: number }
  | { code: 'beforeEmploymentStart'; date: CalendarDate; startDate: CalendarDate }
  | { code: 'shiftOnAbsenceDate'; date: CalendarDate; kind: AbsenceKind };

/** An issue that concerns one worker, so a batch can report it on that worker's row. */
export type WorkerEntryIssue =
  | ConfirmationIssue
  | { code: 'shiftLengthInvalid' }
  | { code: 'shiftOverlap'; date: CalendarDate; startMinute: number; endMinute: number }
  | { code: 'absenceOnShiftDate'; date: CalendarDate }
  | { code: 'duplicateAbsence'; date: CalendarDate }
  | { code: 'entryForArchivedWorker' }
  | { code: 'notEmployedOnDate'; date: CalendarDate };

export type WorkerConflict = { workerId: string; workerName: string; issue: WorkerEntryIssue };

export type EntryIssue =
  | WorkerEntryIssue
  | { code: 'workerConflicts'; conflicts: [WorkerConflict, ...WorkerConflict[]] }
  | { code: 'recordDeleted' }
  | { code: 'pieceAmountTooLarge'; maximum: Money }
  | { code: 'duplicateWorkTypeName'; name: string; isArchived: boolean }
  | { code: 'workTypeArchived' }
  | { code: 'workTypeHasEntries' }
  | { code: 'workTypeUnitLocked' }
  | { code: 'carriedDebtNotEditable' }
  | { code: 'carriedDebtNotRestorable' };
