import { msg } from '@lingui/core/macro';

import {
  deleteAbsenceGroup,
  restoreAbsenceGroup,
} from '../../database/absences/deleteAbsenceGroup';
import { deleteAdjustment, restoreAdjustment } from '../../database/adjustments/deleteAdjustment';
import { deletePieceEntry, restorePieceEntry } from '../../database/piecework/deletePieceEntry';
import { deleteShift, restoreShift } from '../../database/shifts/deleteShift';

export const SHIFT_DELETION = {
  deleteRecord: deleteShift,
  restoreRecord: restoreShift,
  message: msg`Shift deleted`,
};
export const PIECE_ENTRY_DELETION = {
  deleteRecord: deletePieceEntry,
  restoreRecord: restorePieceEntry,
  message: msg`Entry deleted`,
};
export const ADJUSTMENT_DELETION = {
  deleteRecord: deleteAdjustment,
  restoreRecord: restoreAdjustment,
  message: msg`Entry deleted`,
};
export const ABSENCE_DELETION = {
  deleteRecord: deleteAbsenceGroup,
  restoreRecord: restoreAbsenceGroup,
  message: msg`Absence deleted`,
};
