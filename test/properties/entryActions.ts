import { createAbsences } from '../../src/database/absences/createAbsences';
import {
  deleteAbsenceGroup,
  restoreAbsenceGroup,
} from '../../src/database/absences/deleteAbsenceGroup';
import { updateAbsenceGroup } from '../../src/database/absences/updateAbsenceGroup';
import {
  deleteAdjustment,
  restoreAdjustment,
} from '../../src/database/adjustments/deleteAdjustment';
import {
  createAdjustments,
  updateAdjustment,
} from '../../src/database/adjustments/saveAdjustments';
import { revertEntryChanges } from '../../src/database/entries/revertEntryChanges';
import { deletePieceEntry, restorePieceEntry } from '../../src/database/piecework/deletePieceEntry';
import { savePieceEntry } from '../../src/database/piecework/savePieceEntry';
import { deleteShift, restoreShift } from '../../src/database/shifts/deleteShift';
import { saveShift } from '../../src/database/shifts/saveShift';
import { saveShiftBatch } from '../../src/database/shifts/saveShiftBatch';

const confirmations = { longShift: true, beforeEmploymentStart: true, shiftOnAbsenceDate: true };

function createShiftInput({ workerId, date, startMinute, endMinute }) {
  return { workerId, date, startMinute, endMinute, breakMinutes: 0, confirmations };
}

function createPieceInput({ workerId, date, amount, tables }) {
  const workTypeId = tables.workType[0].id;
  return { workerId, workTypeId, date, quantityThousandths: amount, confirmations };
}

function createAdjustmentInput({ workerId, workerIds, date, amount, adjustmentKind }) {
  return { workerId, workerIds, date, amount, kind: adjustmentKind };
}

function createAbsenceInput({ workerId, date, dayCount, absenceKind }) {
  const days = { startDate: date, dayTenths: dayCount * 2 };
  return { ...days, workerId, workerIds: [workerId], kind: absenceKind, confirmations };
}

export const ENTRY_ACTIONS = {
  addShift: { run: (context, step) => saveShift(context, createShiftInput(step)) },
  addShiftBatch: {
    weight: 2,
    run: (context, step) =>
      saveShiftBatch(context, {
        date: step.date,
        shifts: step.workerIds.map((workerId) => createShiftInput({ ...step, workerId })),
        absences: [],
        confirmations,
      }),
    undo: revertEntryChanges,
  },
  editShift: {
    listTargets: ({ tables }) => tables.shift,
    run: (context, step, { id }) => saveShift(context, { ...createShiftInput(step), shiftId: id }),
  },
  deleteShift: {
    listTargets: ({ tables }) => tables.shift,
    run: (context, _, { id }) => deleteShift(context, id),
    undo: restoreShift,
  },
  addPieceEntry: {
    weight: 2,
    run: (context, step) => savePieceEntry(context, createPieceInput(step)),
    undo: (context, { changes }) => revertEntryChanges(context, changes),
  },
  editPieceEntry: {
    listTargets: ({ tables }) => tables.pieceEntry,
    run: (context, step, { id }) =>
      savePieceEntry(context, { ...createPieceInput(step), pieceEntryId: id }),
  },
  deletePieceEntry: {
    listTargets: ({ tables }) => tables.pieceEntry,
    run: (context, _, { id }) => deletePieceEntry(context, id),
    undo: restorePieceEntry,
  },
  addAdjustments: {
    weight: 3,
    run: (context, step) => createAdjustments(context, createAdjustmentInput(step)),
    undo: revertEntryChanges,
  },
  editAdjustment: {
    listTargets: ({ tables }) => tables.adjustment,
    run: (context, step, { id }) =>
      updateAdjustment(context, { ...createAdjustmentInput(step), adjustmentId: id }),
  },
  deleteAdjustment: {
    listTargets: ({ tables }) => tables.adjustment,
    run: (context, _, { id }) => deleteAdjustment(context, id),
    undo: restoreAdjustment,
  },
  addAbsence: {
    weight: 2,
    run: (context, step) => createAbsences(context, createAbsenceInput(step)),
    undo: revertEntryChanges,
  },
  editAbsence: {
    listTargets: ({ tables }) => tables.absence,
    run: (context, step, { groupId }) =>
      updateAbsenceGroup(context, { ...createAbsenceInput(step), groupId }),
  },
  deleteAbsence: {
    listTargets: ({ tables }) => tables.absence,
    run: (context, _, { groupId, date }) =>
      deleteAbsenceGroup(context, { groupId, startDate: date }),
    undo: restoreAbsenceGroup,
  },
};
