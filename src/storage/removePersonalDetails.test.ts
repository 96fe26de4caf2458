import { exportBackup } from './backup/exportBackup';
import { removePersonalDetails } from './removePersonalDetails';
import { createTestDatabase } from '../../test/support/createTestDatabase';
import { insertWorker } from '../../test/support/insertRecords';

describe('removePersonalDetails', () => {
  it('deletes the cached copy of an earlier export', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context, { archivedAt: 1, endDate: '2027-01-10' });
    await exportBackup(context, context.device);

    await removePersonalDetails(context, context.device, {
      workerId,
      replacementName: 'Former worker 1',
    });

    expect([...context.device.files.contents.keys()]).toEqual([]);
  });
});
