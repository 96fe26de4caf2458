import { getEquipment } from './getEquipment';
import { listEquipment } from './listEquipment';
import { moveEquipment, revertEquipmentMove } from './moveEquipment';
import { countStatements } from '../../../test/support/countStatements';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertWorker } from '../../../test/support/insertRecords';
import { saveTestEquipment } from '../../../test/support/saveTestEquipment';
import { insertRows } from '../insertRows';

describe('moveEquipment', () => {
  it('records one move for a handover that is submitted twice', async () => {
    const context = await createTestDatabase();
    const amina = await insertWorker(context);
    const bohdan = await insertWorker(context, { name: 'Bohdan Koval' });
    const equipmentId = await saveTestEquipment(context, { responsibleWorkerId: amina.id });
    const input = {
      equipmentIds: [equipmentId],
      location: 'Warehouse',
      responsibleWorkerId: bohdan.id,
      note: 'With case',
    };

    await Promise.all([moveEquipment(context, input), moveEquipment(context, input)]);

    expect(await getEquipment(context, { equipmentId })).toMatchObject({
      location: 'Warehouse',
      responsibleWorkerId: bohdan.id,
      moves: [
        {
          fromLocation: 'Site 1',
          toLocation: 'Warehouse',
          fromWorkerId: amina.id,
          toWorkerId: bohdan.id,
          note: 'With case',
        },
      ],
    });
  });

  it('keeps each item’s own value of an omitted field', async () => {
    const context = await createTestDatabase();
    const { id: responsibleWorkerId } = await insertWorker(context);
    const equipmentIds = [
      await saveTestEquipment(context, { responsibleWorkerId }),
      await saveTestEquipment(context, { code: 'T-015', status: 'repair' }),
    ];

    await moveEquipment(context, { equipmentIds, location: '007' });

    expect(await listEquipment(context)).toMatchObject([
      { location: '007', responsibleWorkerId, status: 'in_use' },
      { location: '007', responsibleWorkerId: null, status: 'repair' },
    ]);
  });

  it('clears the location and the responsible worker', async () => {
    const context = await createTestDatabase();
    const { id: responsibleWorkerId } = await insertWorker(context);
    const equipmentIds = [await saveTestEquipment(context, { responsibleWorkerId })];

    await moveEquipment(context, { equipmentIds, location: ' ', responsibleWorkerId: null });

    expect(await listEquipment(context)).toMatchObject([
      { location: '', responsibleWorkerId: null },
    ]);
  });

  it('reuses a location’s spelling and writes no move for an item already there', async () => {
    const context = await createTestDatabase();
    const equipmentIds = [
      await saveTestEquipment(context),
      await saveTestEquipment(context, { code: 'T-015', location: 'Warehouse' }),
    ];

    const { moveIds } = await moveEquipment(context, { equipmentIds, location: 'WAREHOUSE' });

    expect(moveIds).toHaveLength(1);
    expect(await listEquipment(context)).toMatchObject([
      { location: 'Warehouse' },
      { location: 'Warehouse' },
    ]);
  });

  it('writes no move for a status change alone', async () => {
    const context = await createTestDatabase();
    const equipmentId = await saveTestEquipment(context);

    await moveEquipment(context, { equipmentIds: [equipmentId], status: 'lost' });

    expect(await getEquipment(context, { equipmentId })).toMatchObject({
      status: 'lost',
      moves: [],
    });
  });

  it('keeps the note of a status change in the history', async () => {
    const context = await createTestDatabase();
    const equipmentId = await saveTestEquipment(context);

    await moveEquipment(context, { equipmentIds: [equipmentId], status: 'lost', note: 'Stolen' });

    expect(await getEquipment(context, { equipmentId })).toMatchObject({
      moves: [{ note: 'Stolen' }],
    });
  });

  it('rejects a handover to an archived worker', async () => {
    const context = await createTestDatabase();
    const { id: responsibleWorkerId } = await insertWorker(context, { archivedAt: 1 });
    const equipmentIds = [await saveTestEquipment(context)];

    await expect(
      moveEquipment(context, { equipmentIds, responsibleWorkerId }),
    ).rejects.toMatchObject({
      issue: { code: 'responsibleWorkerArchived', workerName: 'Amina Yusuf' },
    });
  });

  it('runs as many statements for 2,000 items as for one', async () => {
    const context = await createTestDatabase();
    const ids = Array.from({ length: 2001 }, (_, index) => `item-${index}`);
    const item = { name: 'Drill', location: 'Site 1', status: 'in_use', createdAt: 1 };
    await insertRows(
      context.database,
      'equipment',
      ids.map((id) => ({ ...item, id, code: id, codeKey: id })),
    );
    const countBatchStatements = (equipmentIds) =>
      countStatements(context, () => moveEquipment(context, { equipmentIds, location: 'Site 2' }));

    expect(await countBatchStatements(ids.slice(1))).toBe(
      await countBatchStatements(ids.slice(0, 1)),
    );
  });
});

describe('revertEquipmentMove', () => {
  it('restores the item and its earlier history', async () => {
    const context = await createTestDatabase();
    const { id: responsibleWorkerId } = await insertWorker(context);
    const equipmentId = await saveTestEquipment(context);
    await moveEquipment(context, { equipmentIds: [equipmentId], location: 'Site 2' });
    const item = await getEquipment(context, { equipmentId });
    const result = await moveEquipment(context, {
      equipmentIds: [equipmentId],
      location: 'Service shop',
      responsibleWorkerId,
      status: 'repair',
    });

    await revertEquipmentMove(context, result);

    expect(await getEquipment(context, { equipmentId })).toEqual(item);
  });
});
