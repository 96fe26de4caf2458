import { listWorkerEntries } from './listWorkerEntries';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import {
  insertAbsence,
  insertAdjustment,
  insertPieceEntry,
  insertShift,
  insertWorker,
  insertWorkType,
} from '../../../test/support/insertRecords';

describe('listWorkerEntries', () => {
  it('lists every type of entry, newest first', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context);
    const { id: workTypeId } = await insertWorkType(context);
    const { periodId, groupId } = await insertAbsence(context, { workerId, date: '2027-01-07' });
    await insertAbsence(context, { workerId, groupId, date: '2027-01-08' });
    await insertShift(context, { workerId, date: '2027-01-14', end: '18:00' });
    await insertPieceEntry(context, { workerId, workTypeId, date: '2027-01-01' });
    await insertAdjustment(context, { workerId, kind: 'advance', amount: 300, date: '2027-01-31' });

    expect(await listWorkerEntries(context, { workerId, periodId })).toMatchObject([
      { type: 'adjustment', amount: 300 },
      { type: 'shift', overtimeMinutes: 120 },
      { type: 'absence', date: '2027-01-07', dayTenths: 20 },
      { type: 'pieceEntry', workTypeName: 'Brick laying' },
    ]);
  });

  it('omits other workers and periods', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context);
    const { periodId } = await insertShift(context, { workerId: (await insertWorker(context)).id });
    await insertShift(context, { workerId, date: '2027-02-01' });

    expect(await listWorkerEntries(context, { workerId, periodId })).toEqual([]);
  });
});
