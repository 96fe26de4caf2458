import { closePeriod } from './closePeriod';
import { listJournalPeriods, selectChartPeriods } from './listJournalPeriods';
import { insertAdjustment, insertWorker } from '../../../test/support/insertRecords';
import {
  createClosedSalaryFixture,
  createDebtFixture,
  createSalaryFixture,
  resolvePeriodId,
} from '../../../test/support/payrollFixtures';
import { addPayment } from '../payments/addPayment';
import { carryDebts } from '../payments/carryDebts';

describe('listJournalPeriods', () => {
  it('lists open and closed periods, newest first', async () => {
    const { context } = await createDebtFixture();
    await resolvePeriodId(context, '2027-02-01');

    expect(await listJournalPeriods(context)).toMatchObject({
      items: [
        { status: 'open', net: 165_000, workerCount: 1, unpaidWorkerCount: 1 },
        {
          status: 'closed',
          net: -6000,
          earnedAmount: 165_000,
          workerCount: 1,
          unpaidWorkerCount: 0,
        },
      ],
      nextCursor: null,
    });
  });

  it.each([
    [1, 164_999],
    [0, 165_000],
  ])('counts %i unpaid workers after a payment of %i', async (expectedCount, amount) => {
    const { context, key } = await createClosedSalaryFixture();
    await addPayment(context, { ...key, id: 'payment', amount });

    expect((await listJournalPeriods(context)).items[0].unpaidWorkerCount).toBe(expectedCount);
  });

  it("does not offset a debt by another worker's unpaid net", async () => {
    const { context, periodId, key } = await createSalaryFixture();
    const { id: workerId } = await insertWorker(context, { name: 'Emeka Obi' });
    await insertAdjustment(context, { workerId, kind: 'advance', amount: 20_000 });
    await closePeriod(context, periodId);
    await addPayment(context, { ...key, id: 'payment', amount: 1000 });

    expect((await listJournalPeriods(context)).items[0].owedAmount).toBe(20_000);
  });

  it('counts an overpayment as owed, but not a carried debt', async () => {
    const { context, periodId, key } = await createDebtFixture();
    await carryDebts(context, { periodId });
    await addPayment(context, { ...key, id: 'payment', amount: 1000 });

    expect((await listJournalPeriods(context)).items[1].owedAmount).toBe(1000);
  });

  it('ends a page after six open periods and continues from the cursor', async () => {
    const { context } = await createSalaryFixture();
    context.clock.setTime('2027-08-01T12:00:00Z');
    await resolvePeriodId(context, '2027-08-01');
    const { nextCursor } = await listJournalPeriods(context);

    const { items } = await listJournalPeriods(context, { cursor: nextCursor });

    expect(items.map((period) => period.startDate)).toEqual(['2027-02-01', '2027-01-01']);
  });

  it('ends a page after 24 closed periods', async () => {
    const { context } = await createSalaryFixture();
    context.clock.setTime('2029-02-15T12:00:00Z');
    await resolvePeriodId(context, '2029-02-15');
    await context.database.updateTable('period').set({ status: 'closed', closedAt: 1 }).execute();

    expect((await listJournalPeriods(context)).nextCursor).toBe('2027-02-01');
  });
});

describe('selectChartPeriods', () => {
  it('returns the six periods through today, oldest first', async () => {
    const { context } = await createSalaryFixture({ startDate: '2026-12-01' });
    await resolvePeriodId(context, '2026-03-01');
    await resolvePeriodId(context, '2027-03-01');

    const periods = selectChartPeriods((await listJournalPeriods(context)).items, '2027-01-15');

    expect(periods.map((period) => period.earnedAmount)).toEqual([0, 0, 0, 0, 165_000, 165_000]);
  });
});
