import { getEquipment } from './getEquipment';
import { getEquipmentSummary } from './getEquipmentSummary';
import { listWorkerEquipment } from './listEquipment';
import { listLocations } from './listLocations';
import { moveEquipment } from './moveEquipment';
import { suggestNextCode } from './suggestNextCode';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertWorker } from '../../../test/support/insertRecords';
import { saveTestEquipment } from '../../../test/support/saveTestEquipment';

describe('getEquipment', () => {
  it('dates the first worker’s responsibility from the local date of creation', async () => {
    const context = await createTestDatabase({ timeZone: 'Pacific/Auckland' });
    const { id: responsibleWorkerId } = await insertWorker(context);
    const equipmentId = await saveTestEquipment(context, { responsibleWorkerId });

    expect(await getEquipment(context, { equipmentId })).toMatchObject({
      responsibleSince: '2027-01-16',
    });
  });

  it('dates responsibility from the handover, not from a later change of location', async () => {
    const context = await createTestDatabase();
    const { id: responsibleWorkerId } = await insertWorker(context);
    const equipmentId = await saveTestEquipment(context);
    context.clock.setTime('2027-01-18T12:00:00Z');
    await moveEquipment(context, { equipmentIds: [equipmentId], responsibleWorkerId });
    context.clock.setTime('2027-01-20T12:00:00Z');
    await moveEquipment(context, { equipmentIds: [equipmentId], location: 'Site 2' });

    expect(await getEquipment(context, { equipmentId })).toMatchObject({
      responsibleSince: '2027-01-18',
      moves: [{ date: '2027-01-20' }, { date: '2027-01-18' }],
    });
  });
});

describe('listWorkerEquipment', () => {
  it('returns the items of the given workers, except written-off ones', async () => {
    const context = await createTestDatabase();
    const { id: responsibleWorkerId } = await insertWorker(context);
    await saveTestEquipment(context, { code: 'T-1', responsibleWorkerId });
    await saveTestEquipment(context, { code: 'T-2', responsibleWorkerId, status: 'written_off' });
    await saveTestEquipment(context, { code: 'T-3' });

    expect(await listWorkerEquipment(context, { workerIds: [responsibleWorkerId] })).toMatchObject([
      { code: 'T-1', responsibleWorkerId },
    ]);
  });
});

describe('listLocations', () => {
  it('counts the items at each location and ends with a recently emptied one', async () => {
    const context = await createTestDatabase();
    await saveTestEquipment(context, { code: 'T-1', location: '' });
    await saveTestEquipment(context, { code: 'T-2', location: 'Site 1' });
    const equipmentIds = [await saveTestEquipment(context, { location: 'Depot' })];
    await moveEquipment(context, { equipmentIds, location: 'Site 1' });

    expect(await listLocations(context)).toEqual([
      { location: 'Site 1', itemCount: 2 },
      { location: 'Depot', itemCount: 0 },
    ]);
  });
});

describe('suggestNextCode', () => {
  it('continues the code of the newest item', async () => {
    const context = await createTestDatabase();
    await saveTestEquipment(context, { code: 'M-090' });
    await saveTestEquipment(context, { code: 'T-014' });

    expect(await suggestNextCode(context)).toBe('T-015');
  });
});

describe('getEquipmentSummary', () => {
  it('counts lost items and blank locations, except written-off items, and names two', async () => {
    const context = await createTestDatabase();
    await saveTestEquipment(context, { code: 'T-1', location: '', status: 'written_off' });
    await saveTestEquipment(context, { code: 'T-2', name: 'Laser level', status: 'lost' });
    await saveTestEquipment(context, { code: 'T-3', name: 'Angle grinder', location: '' });
    await saveTestEquipment(context, { code: 'T-4', location: '' });
    await saveTestEquipment(context, { code: 'T-5' });

    expect(await getEquipmentSummary(context)).toEqual({
      itemCount: 5,
      unknownLocationCount: 3,
      unknownLocationNames: ['Laser level', 'Angle grinder'],
    });
  });
});
