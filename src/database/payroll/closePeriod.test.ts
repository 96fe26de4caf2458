import { closePeriod } from './closePeriod';
import { getPeriodPayroll } from './getPeriodPayroll';
import { insertAbsence, insertAdjustment, insertShift } from '../../../test/support/insertRecords';
import {
  createClosedSalaryFixture,
  createSalaryFixture,
  getPayrollLine,
} from '../../../test/support/payrollFixtures';

describe('closePeriod', () => {
  it('stores the lines exactly as they were calculated', async () => {
    const { context, periodId, workerId, key } = await createSalaryFixture();
    await insertShift(context, { workerId });
    await insertAbsence(context, { workerId, date: '2027-01-12' });
    await insertAdjustment(context, { workerId, kind: 'fine', amount: 2000, reason: 'Late' });
    const expectedLine = await getPayrollLine(context, key);

    await closePeriod(context, periodId);

    expect(await getPayrollLine(context, key)).toEqual(expectedLine);
  });

  it('makes later reads use the snapshot', async () => {
    const { context, key } = await createClosedSalaryFixture();

    await context.database.updateTable('rate').set({ baseRate: 1 }).execute();

    expect((await getPayrollLine(context, key)).net).toBe(165_000);
  });

  it('keeps the first close when called twice', async () => {
    const { context, periodId } = await createClosedSalaryFixture();
    context.clock.setTime('2027-01-16T12:00:00Z');

    await closePeriod(context, periodId);

    expect((await getPeriodPayroll(context, periodId)).period).toMatchObject({
      status: 'closed',
      closedAt: Date.parse('2027-01-15T12:00:00Z'),
    });
  });
});
