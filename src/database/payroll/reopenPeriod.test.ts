import { closePeriod } from './closePeriod';
import { reopenPeriod } from './reopenPeriod';
import { insertAdjustment, insertShift } from '../../../test/support/insertRecords';
import {
  createClosedSalaryFixture,
  createDebtFixture,
  createSalaryFixture,
  getPayrollLine,
} from '../../../test/support/payrollFixtures';
import { carryDebts } from '../payments/carryDebts';
import { payWorkersInFull } from '../payments/payWorkersInFull';

describe('reopenPeriod', () => {
  it('keeps payments, so a correction shows the difference as unpaid', async () => {
    const { context, periodId, workerId, key } = await createClosedSalaryFixture();
    await payWorkersInFull(context, { periodId });

    await reopenPeriod(context, periodId);
    await insertAdjustment(context, { workerId, kind: 'bonus', amount: 10_000 });

    expect(await getPayrollLine(context, key)).toMatchObject({
      net: 175_000,
      paidAmount: 165_000,
      unpaidAmount: 10_000,
    });
  });

  it('gives the same amounts on the next close although the settings changed', async () => {
    const { context, periodId, workerId, key } = await createSalaryFixture({
      payType: 'hourly',
      baseRate: 1000,
    });
    await insertShift(context, { workerId, end: '18:00' });
    await closePeriod(context, periodId);
    await context.database.updateTable('settings').set({ overtimeAfterMinutes: 60 }).execute();

    await reopenPeriod(context, periodId);
    await closePeriod(context, periodId);

    expect((await getPayrollLine(context, key)).net).toBe(11_000);
  });

  it('removes and returns the carried advances', async () => {
    const { context, periodId, workerId, key } = await createDebtFixture();
    await carryDebts(context, { periodId });

    const { removedAdvances } = await reopenPeriod(context, periodId);

    expect(removedAdvances).toMatchObject([{ workerId, amount: 6000 }]);
    expect((await getPayrollLine(context, key)).owedAmount).toBe(6000);
  });

  it("is rejected while a carried advance's own period is closed", async () => {
    const { context, periodId, key } = await createDebtFixture();
    await closePeriod(context, (await carryDebts(context, { periodId })).advances[0].periodId);

    await expect(reopenPeriod(context, periodId)).rejects.toMatchObject({
      issue: { code: 'carriedDebtLocked', startDate: '2027-02-01' },
    });
    expect((await getPayrollLine(context, key)).carriedAmount).toBe(6000);
  });
});
