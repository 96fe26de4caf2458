import { deleteEntries, ENTRY_TABLES, type EntryTable } from './entryRows';
import { insertAttendance } from './insertAttendance';
import type { StartDateMove } from './resolveConflicts';
import { getRequired } from '../../domain/collections';
import type { Absence } from '../../domain/records';
import { endsBefore } from '../../domain/workers/rateHistory';
import { type DatabaseContext, runTransaction } from '../transaction';
import { editRateHistories } from '../workers/editRateHistories';

/** Everything that one save of new entries changed. */
export type EntryChanges = {
  insertedIds: Partial<Record<EntryTable, string[]>>;
  replacedAbsences?: Absence[];
  startDateMoves?: StartDateMove[];
};

async function revertStartDateMoves(
  context: DatabaseContext,
  moves: readonly StartDateMove[],
): Promise<void> {
  const movesByWorker = new Map(moves.map((move) => [move.workerId, move]));
  await editRateHistories(context, [...movesByWorker.keys()], (rates, workerId) => {
    const { fromDate, toDate } = getRequired(movesByWorker, workerId);
    return rates.map((rate) =>
      rate.startDate === toDate && !endsBefore(rate, fromDate)
        ? { ...rate, startDate: fromDate }
        : rate,
    );
  });
}

/** The Undo of `saveShiftBatch`, `savePieceEntry`, `createAdjustments` and `createAbsences`. */
export function revertEntryChanges(
  context: DatabaseContext,
  { insertedIds, replacedAbsences = [], startDateMoves = [] }: EntryChanges,
): Promise<void> {
  return runTransaction(context, async (context) => {
    for (const table of ENTRY_TABLES) {
      await deleteEntries(context, table, insertedIds[table] ?? []);
    }
    await insertAttendance(context, {
      absences: replacedAbsences,
      previousEntries: replacedAbsences,
    });
    if (startDateMoves.length > 0) {
      await revertStartDateMoves(context, startDateMoves);
    }
  });
}
