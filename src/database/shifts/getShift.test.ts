import { getLastShift } from './getShift';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertShift, insertWorker } from '../../../test/support/insertRecords';

describe('getLastShift', () => {
  it('returns the latest shift of that worker', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context);
    await insertShift(context, { workerId, date: '2027-01-12' });
    await insertShift(context, { workerId, date: '2027-01-11' });
    await insertShift(context, { workerId: (await insertWorker(context)).id, date: '2027-01-13' });

    expect((await getLastShift(context, workerId)).date).toBe('2027-01-12');
  });
});
