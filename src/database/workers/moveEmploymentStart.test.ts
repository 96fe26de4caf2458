import { moveEmploymentStart } from './moveEmploymentStart';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertRate, insertWorker } from '../../../test/support/insertRecords';
import { listRateRows } from '../../../test/support/listRateRows';

const LATER_RATE = { payType: 'hourly', baseRate: 1200, startDate: '2027-01-20' };

describe('moveEmploymentStart', () => {
  it('moves the start date back', async () => {
    const context = await createTestDatabase();
    const { id } = await insertWorker(context, { startDate: '2027-01-11' });

    await moveEmploymentStart(context, { workerIds: [id], startDate: '2027-01-04' });

    expect(await listRateRows(context, id)).toEqual([['2027-01-04', null, 1000]]);
  });

  it('moves the rehire date when startDate lies between two employments', async () => {
    const context = await createTestDatabase();
    const { id } = await insertWorker(context, { endDate: '2027-01-05' });
    await insertRate(context, { ...LATER_RATE, workerId: id });

    await moveEmploymentStart(context, { workerIds: [id], startDate: '2027-01-12' });

    expect(await listRateRows(context, id)).toEqual([
      ['2027-01-01', '2027-01-05', 1000],
      ['2027-01-12', null, 1200],
    ]);
  });

  it('leaves a worker who is employed on startDate unchanged', async () => {
    const context = await createTestDatabase();
    const { id } = await insertWorker(context, { endDate: '2027-01-19' });
    await insertRate(context, { ...LATER_RATE, workerId: id });

    await moveEmploymentStart(context, { workerIds: [id], startDate: '2027-01-12' });

    expect(await listRateRows(context, id)).toEqual([
      ['2027-01-01', '2027-01-19', 1000],
      ['2027-01-20', null, 1200],
    ]);
  });
});
