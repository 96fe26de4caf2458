import { getPayslip } from './getPayslip';
import { getPeriodPayroll } from './getPeriodPayroll';
import { countStatements } from '../../../test/support/countStatements';
import {
  insertAbsence,
  insertAdjustment,
  insertPieceEntry,
  insertShift,
  insertWorker,
  insertWorkType,
} from '../../../test/support/insertRecords';
import { createSalaryFixture, getPayrollLine } from '../../../test/support/payrollFixtures';
import { payWorkersInFull } from '../payments/payWorkersInFull';

describe('getPeriodPayroll', () => {
  it('nets the stored adjustments and absences', async () => {
    const { context, periodId, workerId } = await createSalaryFixture({ baseRate: 220_000 });
    await insertAbsence(context, { workerId });
    await insertAdjustment(context, { workerId, kind: 'bonus', amount: 10_000 });
    await insertAdjustment(context, { workerId, kind: 'fine', amount: 5000 });
    await insertAdjustment(context, { workerId, kind: 'advance', amount: 50_000 });

    expect((await getPeriodPayroll(context, periodId)).totals.net).toBe(165_000);
  });

  it('merges piece entries from before and after today into one row', async () => {
    const { context, periodId, workerId } = await createSalaryFixture({ payType: 'piece' });
    const { id: workTypeId } = await insertWorkType(context);
    for (const date of ['2027-01-10', '2027-01-11', '2027-01-20', '2027-02-01']) {
      await insertPieceEntry(context, { workerId, workTypeId, date, quantityThousandths: 1150 });
    }

    const { lines } = await getPeriodPayroll(context, periodId);

    expect(lines[0].rows).toMatchObject([
      { workTypeName: 'Brick laying', quantityThousandths: 3450, entryCount: 3, amount: 1209 },
    ]);
  });

  it("does not subtract one worker's debt from the amount to pay", async () => {
    const { context, periodId } = await createSalaryFixture({ baseRate: 100_000 });
    const debtor = await insertWorker(context);
    await insertAdjustment(context, { workerId: debtor.id, kind: 'advance', amount: 20_000 });

    const { totals } = await getPeriodPayroll(context, periodId);

    expect(totals).toMatchObject({ net: 80_000, unpaidAmount: 100_000, owedAmount: 20_000 });
  });

  it('includes a former worker only if they have an entry', async () => {
    const { context, periodId } = await createSalaryFixture();
    const employment = { startDate: '2026-12-01', endDate: '2026-12-31' };
    await insertWorker(context, employment);
    const { id: workerId } = await insertWorker(context, employment);
    await insertAdjustment(context, { workerId, kind: 'bonus', amount: 100 });

    const { lines } = await getPeriodPayroll(context, periodId);

    expect(lines.map((line) => line.worker.number)).toEqual([1, 3]);
  });

  it('shows a payment as owed after the employment moved out of the period', async () => {
    const { context, periodId } = await createSalaryFixture();
    await payWorkersInFull(context, { periodId });
    await context.database.updateTable('rate').set({ startDate: '2027-02-01' }).execute();

    const { lines } = await getPeriodPayroll(context, periodId);

    expect(lines).toMatchObject([{ net: 0, owedAmount: 165_000 }]);
  });

  it('leaves out the phone note', async () => {
    const { context, periodId, workerId } = await createSalaryFixture({ phoneNote: '555-0100' });

    const { lines } = await getPeriodPayroll(context, periodId);

    expect(lines[0].worker).toEqual({ id: workerId, number: 1, name: 'Amina Yusuf', role: null });
  });

  it('runs as many statements for 20 workers as for one', async () => {
    const { context, periodId } = await createSalaryFixture();
    const readPayroll = () => getPeriodPayroll(context, periodId);
    const expectedCount = await countStatements(context, readPayroll);
    for (let index = 1; index < 20; index += 1) {
      await insertShift(context, { workerId: (await insertWorker(context)).id });
    }

    expect(await countStatements(context, readPayroll)).toBe(expectedCount);
  });
});

describe('getPayslip', () => {
  it("holds one worker's entries and payments in one period", async () => {
    const { context, periodId } = await createSalaryFixture();
    const { id: workerId } = await insertWorker(context);
    await insertShift(context, { workerId, end: '19:00', breakMinutes: 60 });
    await insertShift(context, { workerId, date: '2027-02-01' });
    await payWorkersInFull(context, { periodId });

    expect(await getPayrollLine(context, { periodId, workerId })).toMatchObject({
      base: 8000,
      overtime: 3000,
      payments: [{ amount: 11_000, date: '2027-01-15' }],
    });
  });

  it('returns null before the worker joined', async () => {
    const { context, key } = await createSalaryFixture({ startDate: '2027-02-01' });

    expect(await getPayslip(context, key)).toBeNull();
  });
});
