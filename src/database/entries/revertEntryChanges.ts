import { type RawBuilder, sql } from 'kysely';

import { deleteEntries, ENTRY_TABLES, type EntryTable } from './entryRows';
import { insertAttendance } from './insertAttendance';
import type { StartDateMove } from './resolveConflicts';
import { getEarlierDate } from '../../domain/dates';
import type { Absence } from '../../domain/records';
import { assertClosedPayUnchanged } from '../payroll/assertClosedPayUnchanged';
import { type DatabaseContext, runTransaction } from '../transaction';

/** Everything that one save of new entries changed. */
export type EntryChanges = {
  insertedIds: Partial<Record<EntryTable, string[]>>;
  replacedAbsences?: Absence[];
  startDateMoves?: StartDateMove[];
};

function selectEarlierEntries(table: EntryTable): RawBuilder<unknown> {
  return sql`select 1 from ${sql.table(table)}
    where workerId = rate.workerId and date < move.value ->> 'fromDate'`;
}

/** Skips a worker whose start date was edited since, or now has to cover other entries. */
async function revertStartDateMoves(
  context: DatabaseContext,
  moves: readonly StartDateMove[],
): Promise<void> {
  await sql`
    update rate set startDate = move.value ->> 'fromDate'
    from json_each(${JSON.stringify(moves)}) as move
    where rate.workerId = move.value ->> 'workerId'
      and rate.startDate = move.value ->> 'toDate'
      and (rate.endDate is null or rate.endDate >= move.value ->> 'fromDate')
      and not exists (${selectEarlierEntries('shift')})
      and not exists (${selectEarlierEntries('pieceEntry')})`.execute(context.database);
  await assertClosedPayUnchanged(context, {
    workerIds: moves.map(({ workerId }) => workerId),
    startDate: moves.map(({ toDate }) => toDate).reduce(getEarlierDate),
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
