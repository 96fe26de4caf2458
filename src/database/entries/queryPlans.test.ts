import { CompiledQuery } from 'kysely';

import { listWorkerEntries } from './listWorkerEntries';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import {
  insertPieceEntry,
  insertWorker,
  insertWorkType,
} from '../../../test/support/insertRecords';
import { getLastWorkType } from '../piecework/getLastWorkType';
import { listPieceEntries } from '../piecework/listPieceEntries';
import { listPieceDayTotals, listPieceTotalsByWorker } from '../piecework/pieceTotals';
import { savePieceEntry } from '../piecework/savePieceEntry';
import { getShiftBatchDefaults } from '../shifts/getShiftBatchDefaults';
import { saveShift } from '../shifts/saveShift';
import { getTimeSheet } from '../timeSheet/getTimeSheet';

const OPERATIONS = {
  listWorkerEntries,
  listPieceEntries,
  listPieceTotalsByWorker,
  savePieceEntry,
  saveShift: (context, entry) =>
    saveShift(context, { ...entry, startMinute: 480, endMinute: 960, breakMinutes: 0 }),
  getShiftBatchDefaults: (context, { date }) => getShiftBatchDefaults(context, date),
  getLastWorkType: (context, { workerId }) => getLastWorkType(context, workerId),
  listPieceDayTotals: (context, { periodId }) => listPieceDayTotals(context, periodId),
  getTimeSheet: (context, { periodId }) => getTimeSheet(context, periodId),
};

async function explainStatements({ database }, statements) {
  const steps = [];
  for (const statement of statements) {
    const { rows } = await database.executeQuery(
      CompiledQuery.raw(`explain query plan ${statement}`),
    );
    steps.push(...rows.map(({ detail }) => detail));
  }
  return steps.join('\n');
}

it.each(Object.keys(OPERATIONS))('%s scans no entry table', async (name) => {
  const context = await createTestDatabase();
  const { id: workerId } = await insertWorker(context);
  const { id: workTypeId } = await insertWorkType(context);
  const entry = await insertPieceEntry(context, { workerId, workTypeId });
  const { statementLog } = context.device.sqlite;
  statementLog.length = 0;

  await OPERATIONS[name](context, entry);

  const queryPlan = await explainStatements(context, [...statementLog]);
  expect(queryPlan).toMatch(/SEARCH (shift|pieceEntry)/);
  expect(queryPlan).not.toMatch(/SCAN (shift|pieceEntry|lastEntry|adjustment|absence|member)/);
});
