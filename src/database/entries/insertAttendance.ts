import { assignPeriod, deleteEntries, type Draft } from './entryRows';
import { loadWorkersWithRates } from './loadWorkersWithRates';
import { resolveConflicts } from './resolveConflicts';
import type { EntryChanges } from './revertEntryChanges';
import { getRequired, indexById } from '../../domain/collections';
import { addDays, type CalendarDate, getEarlierDate, getLaterDate } from '../../domain/dates';
import { type Attendance, findAttendanceConflicts } from '../../domain/entries/attendanceRules';
import { type ConflictOptions, createConflicts } from '../../domain/entries/conflicts';
import type { Absence, Entry, Shift } from '../../domain/records';
import { measureShift } from '../../domain/shifts/shiftLength';
import { insertRows } from '../insertRows';
import { resolveOpenPeriods } from '../periods/resolveOpenPeriods';
import { type DatabaseContext, runTransaction } from '../transaction';

/** A draft with `workedMinutes` was measured and confirmed earlier, and keeps that length. */
export type ShiftDraft = Omit<Draft<Shift>, 'workedMinutes'> & { workedMinutes?: number };

type AttendanceInput = ConflictOptions & {
  shifts?: readonly ShiftDraft[];
  absences?: readonly Draft<Absence>[];
  /** The entries being edited or restored, already deleted. */
  previousEntries?: readonly Entry[];
};

/** Includes the adjacent dates, whose shifts can overlap a night shift. */
async function loadAttendance(
  { database }: DatabaseContext,
  workerIds: readonly string[],
  dates: readonly CalendarDate[],
): Promise<Attendance> {
  const selectRows = <Row>(table: 'shift' | 'absence'): Promise<Row[]> =>
    database
      .selectFrom(table)
      .selectAll()
      .where('workerId', 'in', workerIds)
      .where('date', '>=', addDays(dates.reduce(getEarlierDate), -1))
      .where('date', '<=', addDays(dates.reduce(getLaterDate), 1))
      .execute() as Promise<Row[]>;
  return {
    shifts: await selectRows<Shift>('shift'),
    absences: await selectRows<Absence>('absence'),
  };
}

function deleteReplacedAbsences(
  context: DatabaseContext,
  { shifts, absences }: Attendance,
): Promise<Absence[]> {
  const absenceIds = absences
    .filter(({ workerId, date }) =>
      shifts.some((shift) => shift.workerId === workerId && shift.date === date),
    )
    .map(({ id }) => id);
  return deleteEntries(context, 'absence', absenceIds);
}

/** The one write path of shifts and absences: forms, batches and Undo all pass its rules. */
export async function insertAttendance(
  context: DatabaseContext,
  { shifts = [], absences = [], previousEntries = [], ...options }: AttendanceInput,
): Promise<EntryChanges> {
  const drafts = [...shifts, ...absences];
  if (drafts.length === 0) {
    return { insertedIds: {} };
  }
  return runTransaction(context, async (context) => {
    const dates = drafts.map(({ date }) => date);
    const periodsByDate = await resolveOpenPeriods(context, dates);
    const workers = await loadWorkersWithRates(
      context,
      drafts.map(({ workerId }) => workerId),
    );
    const workersById = indexById(workers);
    const stored = await loadAttendance(context, [...workersById.keys()], dates);

    const measurements = shifts.map((draft) =>
      draft.workedMinutes === undefined
        ? { draft, ...measureShift(draft, context.clock, options.confirmations) }
        : { draft, workedMinutes: draft.workedMinutes, issues: [] },
    );
    const added = {
      shifts: measurements.map(({ draft, workedMinutes }) =>
        assignPeriod({ ...draft, workedMinutes }, periodsByDate),
      ),
      absences: absences.map((draft) => assignPeriod(draft, periodsByDate)),
    };
    const conflicts = [
      ...measurements.flatMap(({ draft, issues }) =>
        createConflicts(getRequired(workersById, draft.workerId), issues),
      ),
      ...findAttendanceConflicts(workers, { stored, added, previousEntries }),
    ];

    const startDateMoves = await resolveConflicts(context, conflicts, options);
    const replacedAbsences = await deleteReplacedAbsences(context, {
      shifts: added.shifts,
      absences: stored.absences,
    });
    await insertRows(context.database, 'shift', added.shifts);
    await insertRows(context.database, 'absence', added.absences);
    return {
      insertedIds: { shift: shifts.map(({ id }) => id), absence: absences.map(({ id }) => id) },
      replacedAbsences,
      startDateMoves,
    };
  });
}
