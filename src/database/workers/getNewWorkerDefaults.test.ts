import { getNewWorkerDefaults } from './getNewWorkerDefaults';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertWorker } from '../../../test/support/insertRecords';
import { closePeriodOn } from '../../../test/support/periodQueries';
import { previewSalary } from '../../domain/workers/previewSalary';
import { ensurePeriods } from '../periods/ensurePeriods';

describe('getNewWorkerDefaults', () => {
  it('starts with the current period while no period is closed', async () => {
    const context = await createTestDatabase();
    await insertWorker(context);

    expect(await getNewWorkerDefaults(context)).toMatchObject({
      number: 2,
      startDate: '2027-01-01',
    });
  });

  it('starts today once an earlier period is closed', async () => {
    const context = await createTestDatabase();
    await ensurePeriods(context, { startDate: '2026-12-01', endDate: '2026-12-31' });
    await closePeriodOn(context, '2026-12-01');

    expect(await getNewWorkerDefaults(context)).toMatchObject({ startDate: '2027-01-15' });
  });

  it('starts after a current period that was closed early', async () => {
    const context = await createTestDatabase();
    await closePeriodOn(context, '2027-01-15');

    expect(await getNewWorkerDefaults(context)).toMatchObject({
      startDate: '2027-02-01',
      currentPeriod: null,
    });
  });

  it.each([
    ['2027-01-01', 310_000],
    ['2027-01-11', 210_000],
    ['2027-02-01', 0],
  ])('previews a salary of 3,100.00 from %s as %i', async (startDate, expectedAmount) => {
    const { currentPeriod } = await getNewWorkerDefaults(await createTestDatabase());

    expect(previewSalary(currentPeriod, { baseRate: 310_000, startDate })).toBe(expectedAmount);
  });
});
