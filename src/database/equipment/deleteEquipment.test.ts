import { deleteEquipment, restoreEquipment } from './deleteEquipment';
import { getEquipment } from './getEquipment';
import { moveEquipment } from './moveEquipment';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { saveTestEquipment } from '../../../test/support/saveTestEquipment';

describe('deleteEquipment', () => {
  it('removes the item', async () => {
    const context = await createTestDatabase();
    const equipmentId = await saveTestEquipment(context);

    await deleteEquipment(context, { equipmentId });

    expect(await getEquipment(context, { equipmentId })).toBeNull();
  });
});

describe('restoreEquipment', () => {
  it('restores the item with its history in order', async () => {
    const context = await createTestDatabase();
    const equipmentId = await saveTestEquipment(context);
    await moveEquipment(context, { equipmentIds: [equipmentId], location: 'Site 2' });
    await moveEquipment(context, { equipmentIds: [equipmentId], location: 'Site 3' });
    const item = await getEquipment(context, { equipmentId });

    await restoreEquipment(context, await deleteEquipment(context, { equipmentId }));

    expect(await getEquipment(context, { equipmentId })).toEqual(item);
  });

  it('rejects an item whose code was reused', async () => {
    const context = await createTestDatabase();
    const deleted = await deleteEquipment(context, {
      equipmentId: await saveTestEquipment(context),
    });
    await saveTestEquipment(context, { name: 'Drill' });

    await expect(restoreEquipment(context, deleted)).rejects.toMatchObject({
      issue: { code: 'equipmentCodeTaken', equipmentName: 'Drill' },
    });
  });
});
