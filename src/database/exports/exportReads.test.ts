import { getPayrollRecords } from './getPayrollRecords';
import { listPayrollYears } from './listPayrollYears';
import { countStatements } from '../../../test/support/countStatements';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertShift, insertWorker } from '../../../test/support/insertRecords';
import { createSalaryFixture, resolvePeriodId } from '../../../test/support/payrollFixtures';
import { changePeriodSchedule } from '../periods/changePeriodSchedule';

describe('listPayrollYears', () => {
  it('leaves out periods that have not started', async () => {
    const context = await createTestDatabase();
    await resolvePeriodId(context, '2027-08-10');

    expect(await listPayrollYears(context)).toEqual([
      { year: 2027, startDate: '2027-01-01', endDate: '2027-01-31' },
    ]);
  });

  it('assigns a period that spans two years to the later one', async () => {
    const context = await createTestDatabase();
    await changePeriodSchedule(context, {
      periodType: 'weekly',
      periodStartDay: 1,
      periodAnchorDate: '2027-01-11',
    });
    await resolvePeriodId(context, '2026-12-22');

    expect(await listPayrollYears(context)).toEqual([
      { year: 2027, startDate: '2026-12-28', endDate: '2027-01-17' },
      { year: 2026, startDate: '2026-12-21', endDate: '2026-12-27' },
    ]);
  });
});

describe('getPayrollRecords', () => {
  it('returns the entries of every period in the range and of no other', async () => {
    const { context, workerId } = await createSalaryFixture({ startDate: '2026-10-01' });
    for (const date of ['2026-10-31', '2026-11-01', '2026-12-31', '2027-01-01']) {
      await insertShift(context, { workerId, date });
    }

    const range = { startDate: '2026-11-01', endDate: '2026-12-31' };
    const { shifts } = await getPayrollRecords(context, range);

    expect(shifts.map(({ date }) => date)).toEqual(['2026-11-01', '2026-12-31']);
  });

  it('runs no more statements for more workers', async () => {
    const { context } = await createSalaryFixture();
    const readRecords = () =>
      getPayrollRecords(context, { startDate: '2027-01-01', endDate: '2027-01-31' });
    const initialCount = await countStatements(context, readRecords);
    await insertShift(context, { workerId: (await insertWorker(context)).id });

    expect(await countStatements(context, readRecords)).toBe(initialCount);
  });
});
