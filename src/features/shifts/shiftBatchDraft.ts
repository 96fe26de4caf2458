import type { ShiftBatchWorker } from '../../database/shifts/getShiftBatchDefaults';
import type { ShiftBatchInput } from '../../database/shifts/saveShiftBatch';
import type { AbsenceKind, ShiftTimes } from '../../domain/records';
import { hasSameTimes } from '../../domain/shifts/shiftLength';
import type { Labeled } from '../shared/useWorkerDirectory';

/** What Save writes for a worker. */
type EntryChoice = 'shift' | 'none' | AbsenceKind;

/** With `times: 'crew'`, the worker also follows later changes of the crew's times. */
export type WorkerEdit = { choice?: EntryChoice; times?: ShiftTimes | 'crew' };

/** Holds only the user's edits, so they survive a reload or a change of date. */
export type ShiftBatchDraft = {
  crewTimes: ShiftTimes | null;
  workerEdits: Record<string, WorkerEdit>;
};

export type ShiftBatchRow = {
  worker: Labeled<ShiftBatchWorker>;
  choice: EntryChoice;
  times: ShiftTimes;
  /** True when `times` differ from the crew's. */
  hasOwnTimes: boolean;
};

export type ShiftBatch = Pick<ShiftBatchInput, 'shifts' | 'absences'> & {
  crewTimes: ShiftTimes;
  rows: ShiftBatchRow[];
};

export function hasSavedEntry({ shifts, absence }: ShiftBatchWorker): boolean {
  return shifts.length > 0 || absence !== null;
}

export function isAbsenceChoice(choice: EntryChoice): choice is AbsenceKind {
  return choice !== 'shift' && choice !== 'none';
}

/** Returns the workers who start selected: the previous crew, or everyone if there is none. */
function findPresetWorkerIds(workers: readonly ShiftBatchWorker[]): Set<string> {
  const previousCrew = workers.filter(({ wasInPreviousCrew }) => wasInPreviousCrew);
  const crew = previousCrew.length > 0 ? previousCrew : workers;
  const pendingWorkers = crew.filter((worker) => !hasSavedEntry(worker));
  const loggedCount = crew.filter(({ shifts }) => shifts.length > 0).length;
  // Once half of the crew is logged, the others were most likely left out on purpose.
  return new Set(loggedCount < pendingWorkers.length ? pendingWorkers.map(({ id }) => id) : []);
}

/** Applies `draft` to the presets. `commonTimes` are the previous crew's. */
export function buildShiftBatch(
  workers: readonly Labeled<ShiftBatchWorker>[],
  commonTimes: ShiftTimes,
  draft: ShiftBatchDraft,
): ShiftBatch {
  const presetWorkerIds = findPresetWorkerIds(workers);
  const crewTimes = draft.crewTimes ?? commonTimes;

  function getPreset({ id, lastTimes }: ShiftBatchWorker): Required<WorkerEdit> {
    return {
      choice: presetWorkerIds.has(id) ? 'shift' : 'none',
      times: lastTimes && !hasSameTimes(lastTimes, commonTimes) ? lastTimes : 'crew',
    };
  }

  const rows = workers.map((worker): ShiftBatchRow => {
    const { choice, times } = { ...getPreset(worker), ...draft.workerEdits[worker.id] };
    return {
      worker,
      choice: hasSavedEntry(worker) ? 'none' : choice,
      times: times === 'crew' ? crewTimes : times,
      hasOwnTimes: times !== 'crew' && !hasSameTimes(times, crewTimes),
    };
  });
  return {
    crewTimes,
    rows,
    shifts: rows.flatMap(({ worker, choice, times }) =>
      choice === 'shift' ? [{ workerId: worker.id, ...times }] : [],
    ),
    absences: rows.flatMap(({ worker, choice }) =>
      isAbsenceChoice(choice) ? [{ workerId: worker.id, kind: choice }] : [],
    ),
  };
}

export function applyWorkerEdit(
  draft: ShiftBatchDraft,
  workerIds: readonly string[],
  edit: WorkerEdit,
): ShiftBatchDraft {
  const workerEdits = { ...draft.workerEdits };
  for (const workerId of workerIds) {
    workerEdits[workerId] = { ...workerEdits[workerId], ...edit };
  }
  return { ...draft, workerEdits };
}
