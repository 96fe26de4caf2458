import { correctRate, deleteRate } from './correctRate';
import { getWorker } from './getWorker';
import { updateWorker } from './updateWorker';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertWorker } from '../../../test/support/insertRecords';
import { listBasePay } from '../../../test/support/periodQueries';

const SALARY = { payType: 'monthly', baseRate: 310_000 };

/** The only period is January 2027. */
async function createHourlyFixture(hireDate) {
  const context = await createTestDatabase();
  const { id: workerId } = await insertWorker(context, { startDate: hireDate });
  const worker = await getWorker(context, { workerId });
  const startSalary = (startDate) =>
    updateWorker(context, { ...worker, workerId, rateChange: { ...SALARY, startDate } });
  return { context, workerId, rateId: worker.rate.id, startSalary };
}

describe.each(['2019-03-01', '2026-06-01'])('an hourly worker hired on %s', (hireDate) => {
  const expectedError = { issue: { code: 'salaryBeforeFirstPeriod', startDate: hireDate } };

  it('is paid every day of a salary from an entered date before the first period', async () => {
    const { context, workerId, startSalary } = await createHourlyFixture(hireDate);

    await startSalary('2026-12-22');

    expect(await listBasePay(context, workerId)).toEqual([100_000, 310_000]);
  });

  it('gets no salary back to the hire date by a corrected pay type', async () => {
    const { context, workerId, rateId } = await createHourlyFixture(hireDate);

    await expect(
      correctRate(context, { ...SALARY, workerId, rateId, startDate: hireDate }),
    ).rejects.toMatchObject(expectedError);
  });

  it('gets no salary back to the hire date by deletion of the hourly rate', async () => {
    const { context, workerId, rateId, startSalary } = await createHourlyFixture(hireDate);
    await startSalary('2027-01-15');

    await expect(deleteRate(context, { workerId, rateId })).rejects.toMatchObject(expectedError);
  });
});

describe('an hourly worker hired on the first day of the first period', () => {
  it('is paid a salary from that day after the pay type is corrected', async () => {
    const { context, workerId, rateId } = await createHourlyFixture('2027-01-01');

    await correctRate(context, { ...SALARY, workerId, rateId, startDate: '2027-01-01' });

    expect(await listBasePay(context, workerId)).toEqual([310_000]);
  });
});
