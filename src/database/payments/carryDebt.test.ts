import { addPayment } from './addPayment';
import { carryDebt } from './carryDebt';
import { deleteCarriedDebts } from './deleteCarriedDebts';
import { deletePayments } from './deletePayments';
import {
  createClosedSalaryFixture,
  createDebtFixture,
  createSalaryFixture,
  getPayrollLine,
  resolvePeriodId,
} from '../../../test/support/payrollFixtures';
import { closePeriod } from '../payroll/closePeriod';

describe('carryDebt', () => {
  it("adds a linked advance on the next period's first day", async () => {
    const { context, periodId, key } = await createDebtFixture();

    expect(await carryDebt(context, key)).toMatchObject({
      kind: 'advance',
      date: '2027-02-01',
      amount: 6000,
      sourcePeriodId: periodId,
    });
  });

  it('settles the line once when called twice', async () => {
    const { context, key } = await createDebtFixture();

    await Promise.all([carryDebt(context, key), carryDebt(context, key)]);

    expect(await getPayrollLine(context, key)).toMatchObject({
      net: -6000,
      carriedAmount: 6000,
      owedAmount: 0,
    });
  });

  it('adds a later overpayment to the same advance', async () => {
    const { context, key } = await createDebtFixture();
    const { id } = await carryDebt(context, key);
    await addPayment(context, { ...key, id: 'payment', amount: 1000 });

    expect(await carryDebt(context, key)).toMatchObject({ id, amount: 7000 });
  });

  it('returns null for a line that owes nothing', async () => {
    const { context, key } = await createClosedSalaryFixture();

    expect(await carryDebt(context, key)).toBeNull();
  });

  it('rejects a debt in an open period', async () => {
    const { context, key } = await createSalaryFixture();
    await addPayment(context, { ...key, id: 'payment', amount: 170_000 });

    await expect(carryDebt(context, key)).rejects.toMatchObject({
      issue: { code: 'debtPeriodOpen' },
    });
  });

  it('rejects a debt whose next period is closed', async () => {
    const { context, key } = await createDebtFixture();
    await closePeriod(context, await resolvePeriodId(context, '2027-02-01'));

    await expect(carryDebt(context, key)).rejects.toMatchObject({
      issue: { code: 'nextPeriodClosed', startDate: '2027-02-01' },
    });
  });

  it('blocks deleting the overpayment that it carried', async () => {
    const { context, key } = await createClosedSalaryFixture();
    await addPayment(context, { ...key, id: 'payment', amount: 170_000 });
    await carryDebt(context, key);

    await expect(deletePayments(context, ['payment'])).rejects.toMatchObject({
      issue: { code: 'overpaymentCarried' },
    });
  });

  it('allows deleting a payment made afterwards', async () => {
    const { context, key } = await createDebtFixture();
    await carryDebt(context, key);
    await addPayment(context, { ...key, id: 'payment', amount: 1000 });

    expect(await deletePayments(context, ['payment'])).toHaveLength(1);
  });
});

describe('deleteCarriedDebts', () => {
  it('deletes nothing for a period that no longer exists', async () => {
    const { context, key } = await createDebtFixture();
    await carryDebt(context, key);

    expect(await deleteCarriedDebts(context, { periodId: 'regrouped' })).toEqual([]);
  });

  it('makes the line owe again', async () => {
    const { context, periodId, workerId, key } = await createDebtFixture();
    await carryDebt(context, key);

    await deleteCarriedDebts(context, { periodId, workerIds: [workerId] });

    expect((await getPayrollLine(context, key)).owedAmount).toBe(6000);
  });
});
