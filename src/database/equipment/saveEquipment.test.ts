import { getEquipment } from './getEquipment';
import { listEquipment } from './listEquipment';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertWorker } from '../../../test/support/insertRecords';
import { saveTestEquipment } from '../../../test/support/saveTestEquipment';
import { archiveWorkers } from '../workers/archiveWorkers';

describe('saveEquipment', () => {
  it('stores a new item without a move', async () => {
    const context = await createTestDatabase();

    const equipmentId = await saveTestEquipment(context, {
      serial: ' 00417 ',
      photoFileName: 'photo.jpg',
    });

    expect(await getEquipment(context, { equipmentId })).toMatchObject({
      serial: '00417',
      photoFileName: 'photo.jpg',
      moves: [],
    });
  });

  it.each([
    ['DR-01', 'dr-01 '],
    ['ДР-01', 'др-01'],
    ['\u00c9-1', 'e\u0301-1'],
  ])('treats the codes %j and %j as equal', async (storedCode, code) => {
    const context = await createTestDatabase();
    await saveTestEquipment(context, { code: storedCode });

    await expect(saveTestEquipment(context, { code })).rejects.toMatchObject({
      issue: { code: 'equipmentCodeTaken', equipmentName: 'Rotary hammer' },
    });
  });

  it('writes one move when both the location and the worker change', async () => {
    const context = await createTestDatabase();
    const { id: responsibleWorkerId } = await insertWorker(context);
    const equipmentId = await saveTestEquipment(context);

    await saveTestEquipment(context, { equipmentId, location: 'Site 2', responsibleWorkerId });

    expect(await getEquipment(context, { equipmentId })).toMatchObject({
      moves: [{ fromLocation: 'Site 1', toLocation: 'Site 2', toWorkerId: responsibleWorkerId }],
    });
  });

  it.each([{}, { name: 'Drill' }, { status: 'repair' }, { location: 'SITE 1' }])(
    'saves the edit %j without a move',
    async (changes) => {
      const context = await createTestDatabase();
      const equipmentId = await saveTestEquipment(context);

      await saveTestEquipment(context, { equipmentId, ...changes });

      expect(await getEquipment(context, { equipmentId })).toMatchObject({
        ...changes,
        moves: [],
      });
    },
  );

  it('reuses the spelling of another item’s location', async () => {
    const context = await createTestDatabase();
    await saveTestEquipment(context, { location: 'Склад' });

    const equipmentId = await saveTestEquipment(context, { code: 'T-015', location: 'склад ' });

    expect(await getEquipment(context, { equipmentId })).toMatchObject({ location: 'Склад' });
  });

  it('rejects an archived responsible worker', async () => {
    const context = await createTestDatabase();
    const { id: responsibleWorkerId } = await insertWorker(context, { archivedAt: 1 });

    await expect(saveTestEquipment(context, { responsibleWorkerId })).rejects.toMatchObject({
      issue: { code: 'responsibleWorkerArchived' },
    });
  });

  it('edits an item whose responsible worker has since been archived', async () => {
    const context = await createTestDatabase();
    const { id: responsibleWorkerId } = await insertWorker(context);
    const equipmentId = await saveTestEquipment(context, { responsibleWorkerId });
    await archiveWorkers(context, { workerIds: [responsibleWorkerId], endDate: '2027-01-15' });

    await saveTestEquipment(context, { equipmentId, responsibleWorkerId, status: 'lost' });

    expect(await listEquipment(context)).toMatchObject([{ responsibleWorkerId, status: 'lost' }]);
  });

  it('rejects an edit of a deleted item', async () => {
    const context = await createTestDatabase();

    await expect(saveTestEquipment(context, { equipmentId: 'deleted' })).rejects.toMatchObject({
      issue: { code: 'recordDeleted' },
    });
  });
});
