import { deleteWorkers, restoreWorkers } from './deleteWorkers';
import { getWorker } from './getWorker';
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
import { closePeriodOn } from '../../../test/support/periodQueries';
import { saveTestEquipment } from '../../../test/support/saveTestEquipment';

const RECORD_FACTORIES = {
  'a shift': (context, workerId) => insertShift(context, { workerId }),
  'a piece entry': async (context, workerId) =>
    insertPieceEntry(context, { workerId, workTypeId: (await insertWorkType(context)).id }),
  'a fine': (context, workerId) => insertAdjustment(context, { workerId, kind: 'fine', amount: 1 }),
  'an absence': (context, workerId) => insertAbsence(context, { workerId }),
  'a closed payslip': (context) => closePeriodOn(context, '2027-01-15'),
  equipment: (context, workerId) => saveTestEquipment(context, { responsibleWorkerId: workerId }),
  'a past handover': async (context, workerId) => {
    const equipmentId = await saveTestEquipment(context, { responsibleWorkerId: workerId });
    await saveTestEquipment(context, { equipmentId, responsibleWorkerId: null });
  },
};

describe('deleteWorkers', () => {
  it('deletes a worker without records while another worker has some', async () => {
    const context = await createTestDatabase();
    await insertShift(context, { workerId: (await insertWorker(context)).id });
    const { id: workerId } = await insertWorker(context);

    await deleteWorkers(context, { workerIds: [workerId] });

    expect(await getWorker(context, { workerId })).toBeNull();
  });

  it.each(Object.entries(RECORD_FACTORIES))('rejects a worker with %s', async (_, createRecord) => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context, { payType: 'monthly' });
    await createRecord(context, workerId);

    await expect(deleteWorkers(context, { workerIds: [workerId] })).rejects.toMatchObject({
      issue: { code: 'workerHasRecords', workerId },
    });
    expect(await getWorker(context, { workerId })).toMatchObject({ hasRecords: true });
  });
});

describe('restoreWorkers', () => {
  it('restores the workers with their rates', async () => {
    const context = await createTestDatabase();
    await insertWorker(context);
    await insertWorker(context, { name: 'Bohdan Koval', payType: 'daily' });
    const workers = await listWorkers(context);
    const deleted = await deleteWorkers(context, { workerIds: workers.map(({ id }) => id) });

    await restoreWorkers(context, deleted);

    expect(await listWorkers(context)).toEqual(workers);
  });

  it('assigns a new number when the old one was reused', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context);
    const deleted = await deleteWorkers(context, { workerIds: [workerId] });
    await insertWorker(context, { number: 1 });

    await restoreWorkers(context, deleted);

    expect(await getWorker(context, { workerId })).toMatchObject({ number: 2 });
  });
});
