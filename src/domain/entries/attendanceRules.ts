import { createConflicts } from './conflicts';
import {
  findArchivedWorkerIssue,
  findEmploymentIssue,
  findStartDateIssue,
  type WorkerWithRates,
} from './employmentRules';
import { groupBy } from '../collections';
import { getEarlierDate } from '../dates';
import type { WorkerConflict, WorkerEntryIssue } from '../issues/entryIssue';
import type { Absence, Entry, Rate, Shift } from '../records';
import { findOverlappingShift } from '../shifts/findOverlappingShift';

export type Attendance = { shifts: readonly Shift[]; absences: readonly Absence[] };

type AttendanceChange = {
  /** What is stored around the added dates, without `previousEntries`. */
  stored: Attendance;
  added: Attendance;
  /** The entries that `added` edits or restores. */
  previousEntries: readonly Entry[];
};

function findShiftIssues(
  rates: readonly Rate[],
  { stored, added }: AttendanceChange,
): (WorkerEntryIssue | undefined)[] {
  return added.shifts.flatMap((shift, index) => {
    const other = findOverlappingShift(shift, [...stored.shifts, ...added.shifts.slice(0, index)]);
    const absence = stored.absences.find(({ date }) => date === shift.date);
    return [
      findEmploymentIssue(rates, shift.date),
      other && {
        code: 'shiftOverlap',
        date: other.date,
        startMinute: other.startMinute,
        endMinute: other.endMinute,
      },
      absence && { code: 'shiftOnAbsenceDate', date: absence.date, kind: absence.kind },
    ];
  });
}

function findAbsenceDateIssue({ stored, added }: AttendanceChange): WorkerEntryIssue | undefined {
  const shiftDates = new Set([...stored.shifts, ...added.shifts].map(({ date }) => date));
  const absenceDates = new Set(stored.absences.map(({ date }) => date));
  for (const { date } of added.absences) {
    if (shiftDates.has(date)) {
      return { code: 'absenceOnShiftDate', date };
    }
    if (absenceDates.has(date)) {
      return { code: 'duplicateAbsence', date };
    }
    absenceDates.add(date);
  }
  return undefined;
}

/** An absence may lie outside employment, where it deducts nothing, so only new dates ask. */
function findAbsenceStartIssue(
  worker: WorkerWithRates,
  { added, previousEntries }: AttendanceChange,
): WorkerEntryIssue | undefined {
  const previousDates = new Set(
    previousEntries.filter(({ workerId }) => workerId === worker.id).map(({ date }) => date),
  );
  const newDates = added.absences
    .map(({ date }) => date)
    .filter((date) => !previousDates.has(date));
  return newDates.length > 0
    ? findStartDateIssue(worker.rates, newDates.reduce(getEarlierDate))
    : undefined;
}

function createWorkerLookup({ shifts, absences }: Attendance): (workerId: string) => Attendance {
  const shiftsByWorker = groupBy(shifts, ({ workerId }) => workerId);
  const absencesByWorker = groupBy(absences, ({ workerId }) => workerId);
  return (workerId) => ({
    shifts: shiftsByWorker.get(workerId) ?? [],
    absences: absencesByWorker.get(workerId) ?? [],
  });
}

/** Checks added shifts and absences against employment, stored attendance and each other. */
export function findAttendanceConflicts(
  workers: readonly WorkerWithRates[],
  { stored, added, previousEntries }: AttendanceChange,
): WorkerConflict[] {
  const getStored = createWorkerLookup(stored);
  const getAdded = createWorkerLookup(added);
  return workers.flatMap((worker) => {
    const change = { stored: getStored(worker.id), added: getAdded(worker.id), previousEntries };
    return createConflicts(worker, [
      findArchivedWorkerIssue(worker, previousEntries),
      ...findShiftIssues(worker.rates, change),
      findAbsenceDateIssue(change),
      findAbsenceStartIssue(worker, change),
    ]);
  });
}
