import { deleteWorkType, restoreWorkType } from './deleteWorkType';
import { getWorkType, listWorkTypes } from './listWorkTypes';
import { saveWorkType } from './saveWorkType';
import { setWorkTypeArchived } from './setWorkTypeArchived';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertPieceEntry, insertWorker } from '../../../test/support/insertRecords';
import { listColumn } from '../../../test/support/listColumn';

const VALUES = { name: 'Brick laying', unit: 'm2', unitPrice: 350 };

let context;
let workTypeId;

async function insertEntry(values) {
  const { id: workerId } = await insertWorker(context);
  await insertPieceEntry(context, { workerId, workTypeId, ...values });
}

beforeEach(async () => {
  context = await createTestDatabase();
  workTypeId = (await saveWorkType(context, VALUES)).id;
});

describe('saveWorkType', () => {
  it('rejects a name that differs only in case and spacing', async () => {
    await expect(
      saveWorkType(context, { ...VALUES, name: ' brick  LAYING' }),
    ).rejects.toMatchObject({
      issue: { code: 'duplicateWorkTypeName', name: 'Brick laying', isArchived: false },
    });
  });

  it('rejects a blank name', async () => {
    await expect(saveWorkType(context, { ...VALUES, name: ' ' })).rejects.toThrow('required');
  });

  it('changes the unit while there are no entries', async () => {
    await saveWorkType(context, { ...VALUES, workTypeId, unit: 'pcs' });

    expect(await listColumn(context, 'workType', 'unit')).toEqual(['pcs']);
  });

  it('keeps the unit once there are entries', async () => {
    await insertEntry();

    await expect(saveWorkType(context, { ...VALUES, workTypeId, unit: 'pcs' })).rejects.toThrow(
      'workTypeUnitLocked',
    );
  });

  it('does not reprice past entries', async () => {
    await insertEntry();

    await saveWorkType(context, { ...VALUES, workTypeId, unitPrice: 900 });

    expect(await listColumn(context, 'pieceEntry', 'amount')).toEqual([4375]);
  });
});

describe('setWorkTypeArchived', () => {
  it('reactivates an archived work type', async () => {
    await setWorkTypeArchived(context, { workTypeId, isArchived: true });

    await setWorkTypeArchived(context, { workTypeId, isArchived: false });

    expect((await getWorkType(context, workTypeId)).archivedAt).toBeNull();
  });
});

describe('deleteWorkType', () => {
  it('is rejected when there are entries', async () => {
    await insertEntry();

    await expect(deleteWorkType(context, workTypeId)).rejects.toThrow('workTypeHasEntries');
  });

  it('can be undone', async () => {
    await restoreWorkType(context, await deleteWorkType(context, workTypeId));

    expect(await getWorkType(context, workTypeId)).toMatchObject(VALUES);
  });

  it('cannot be undone after the name was reused', async () => {
    const workType = await deleteWorkType(context, workTypeId);
    await saveWorkType(context, VALUES);

    await expect(restoreWorkType(context, workType)).rejects.toThrow('duplicateWorkTypeName');
  });
});

describe('listWorkTypes', () => {
  it('lists the most recently used first and unused ones last', async () => {
    await saveWorkType(context, { ...VALUES, name: 'Painting' });
    const tiling = await saveWorkType(context, { ...VALUES, name: 'Tiling' });
    await insertEntry({ workTypeId: tiling.id, date: '2027-01-14' });
    await insertEntry({ date: '2027-01-13' });

    expect(await listWorkTypes(context)).toMatchObject([
      { name: 'Tiling', hasEntries: true },
      { name: 'Brick laying', hasEntries: true },
      { name: 'Painting', hasEntries: false },
    ]);
  });
});
