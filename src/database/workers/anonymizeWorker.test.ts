import { anonymizeWorker } from './anonymizeWorker';
import { archiveWorkers } from './archiveWorkers';
import { listWorkers } from './listWorkers';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import {
  insertAbsence,
  insertAdjustment,
  insertPieceEntry,
  insertShift,
  insertWorkType,
  insertWorker,
} from '../../../test/support/insertRecords';
import { closePeriodOn, listStoredPeriods } from '../../../test/support/periodQueries';
import { saveTestEquipment } from '../../../test/support/saveTestEquipment';
import { moveEquipment } from '../equipment/moveEquipment';
import { listSnapshotLines } from '../payroll/payLines';

/** Every text of the archived worker contains "Zawadi". The closed net is 223.75. */
async function insertFormerWorker(context) {
  const text = 'Zawadi';
  const { id: workerId } = await insertWorker(context, { name: text, role: text, phoneNote: text });
  const { id: workTypeId } = await insertWorkType(context);
  await insertShift(context, { workerId, note: text });
  await insertPieceEntry(context, { workerId, workTypeId, note: text });
  await insertAdjustment(context, { workerId, kind: 'bonus', amount: 10_000, reason: text });
  await insertAbsence(context, { workerId, date: '2027-01-14', reason: text });
  const equipmentIds = [await saveTestEquipment(context)];
  await moveEquipment(context, { equipmentIds, responsibleWorkerId: workerId, note: text });
  await moveEquipment(context, { equipmentIds, responsibleWorkerId: null, note: text });
  await archiveWorkers(context, { workerIds: [workerId], endDate: '2027-01-15' });
  await closePeriodOn(context, '2027-01-15');
  return workerId;
}

function readDatabaseFile(context) {
  const [database] = context.device.sqlite.databases.values();
  return Buffer.from(database.export());
}

describe('anonymizeWorker', () => {
  const replacementName = 'Former worker';

  it('leaves none of the worker’s text in the database file', async () => {
    const context = await createTestDatabase();
    const workerId = await insertFormerWorker(context);
    expect(readDatabaseFile(context).includes('Zawadi')).toBe(true);

    await anonymizeWorker(context, { workerId, replacementName });

    expect(readDatabaseFile(context).includes('Zawadi')).toBe(false);
  });

  it('truncates the WAL after the last write', async () => {
    const context = await createTestDatabase();
    const workerId = await insertFormerWorker(context);

    await anonymizeWorker(context, { workerId, replacementName });

    expect(context.device.sqlite.statementLog.at(-1)).toBe('PRAGMA wal_checkpoint(TRUNCATE)');
  });

  it('keeps the amounts of a closed payslip', async () => {
    const context = await createTestDatabase();
    const workerId = await insertFormerWorker(context);

    await anonymizeWorker(context, { workerId, replacementName });

    const periods = await listStoredPeriods(context);
    expect(await listSnapshotLines(context, { periods })).toMatchObject([
      { net: 22_375, rows: [{ amount: 8000 }, { amount: 4375 }, { amount: 10_000 }] },
    ]);
  });

  it('replaces only this worker’s text', async () => {
    const context = await createTestDatabase();
    const otherWorker = await insertWorker(context);
    const shift = await insertShift(context, { workerId: otherWorker.id, note: 'Roof' });
    const workerId = await insertFormerWorker(context);

    await anonymizeWorker(context, { workerId, replacementName });

    expect(await listWorkers(context)).toMatchObject([
      { name: 'Amina Yusuf' },
      { name: 'Former worker' },
    ]);
    expect(await context.database.selectFrom('shift').selectAll().execute()).toContainEqual(shift);
  });

  it('rejects a worker who is not archived', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context);

    await expect(anonymizeWorker(context, { workerId, replacementName })).rejects.toMatchObject({
      issue: { code: 'workerNotArchived' },
    });
  });
});
