import { listWorkerPayslips } from './listWorkerPayslips';
import { insertAdjustment } from '../../../test/support/insertRecords';
import { createDebtFixture, createSalaryFixture } from '../../../test/support/payrollFixtures';
import { ensureCurrentPeriod } from '../periods/ensurePeriods';

function setToday(context, date) {
  context.clock.setTime(`${date}T12:00:00Z`);
  return ensureCurrentPeriod(context);
}

describe('listWorkerPayslips', () => {
  it('lists open and closed payslips, newest first', async () => {
    const { context, workerId } = await createDebtFixture();
    await setToday(context, '2027-02-15');

    const { items } = await listWorkerPayslips(context, { workerId });

    expect(items.map(({ line }) => line.net)).toEqual([165_000, -6000]);
  });

  it('skips the periods after employment unless they hold an entry', async () => {
    const { context, workerId } = await createSalaryFixture({ endDate: '2027-01-10' });
    await insertAdjustment(context, { workerId, date: '2027-04-02', kind: 'bonus', amount: 100 });
    await setToday(context, '2030-01-15');

    const { items } = await listWorkerPayslips(context, { workerId });

    expect(items.map(({ period }) => period.startDate)).toEqual(['2027-04-01', '2027-01-01']);
  });

  it('continues from the cursor after 12 payslips', async () => {
    const { context, workerId } = await createSalaryFixture();
    await setToday(context, '2028-01-15');
    const { nextCursor } = await listWorkerPayslips(context, { workerId });

    expect(await listWorkerPayslips(context, { workerId, cursor: nextCursor })).toMatchObject({
      items: [{ period: { startDate: '2027-01-01' } }],
      nextCursor: null,
    });
  });
});
