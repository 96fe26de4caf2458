import { addPayment } from './addPayment';
import { deletePayments } from './deletePayments';
import { payWorkersInFull } from './payWorkersInFull';
import { restorePayments } from './restorePayments';
import { insertWorker } from '../../../test/support/insertRecords';
import {
  createClosedSalaryFixture,
  createDebtFixture,
  createSalaryFixture,
  getPayrollLine,
} from '../../../test/support/payrollFixtures';

describe('payWorkersInFull', () => {
  it('pays one worker in an open period', async () => {
    const { context, periodId, workerId } = await createSalaryFixture();
    await insertWorker(context, { payType: 'monthly' });

    const payments = await payWorkersInFull(context, { periodId, workerIds: [workerId] });

    expect(payments).toMatchObject([{ workerId, amount: 165_000 }]);
  });

  it('pays everyone what is still due', async () => {
    const { context, periodId, key } = await createSalaryFixture();
    await insertWorker(context, { payType: 'monthly', baseRate: 90_000 });
    await addPayment(context, { ...key, id: 'payment', amount: 65_000 });

    const payments = await payWorkersInFull(context, { periodId });

    expect(payments.map(({ amount }) => amount)).toEqual([100_000, 90_000]);
  });

  it('writes once when called twice', async () => {
    const { context, periodId, key } = await createClosedSalaryFixture();

    await Promise.all([
      payWorkersInFull(context, { periodId }),
      payWorkersInFull(context, { periodId }),
    ]);

    expect((await getPayrollLine(context, key)).payments).toHaveLength(1);
  });

  it('pays nothing to a worker who owes', async () => {
    const { context, periodId } = await createDebtFixture();

    expect(await payWorkersInFull(context, { periodId })).toEqual([]);
  });
});

describe('addPayment', () => {
  it('lists a backdated payment first', async () => {
    const { context, key } = await createClosedSalaryFixture();
    await addPayment(context, { ...key, id: 'today', amount: 100 });

    await addPayment(context, { ...key, id: 'backdated', amount: 100, date: '2027-01-12' });

    const { payments } = await getPayrollLine(context, key);
    expect(payments.map(({ date }) => date)).toEqual(['2027-01-12', '2027-01-15']);
  });

  it.each([
    ['2027-01-16', 'paymentInFuture'],
    ['2025-01-15', 'dateTooEarly'],
  ])('rejects the date %s as %s', async (date, code) => {
    const { context, key } = await createSalaryFixture();

    await expect(
      addPayment(context, { ...key, id: 'payment', amount: 100, date }),
    ).rejects.toMatchObject({ issue: { code } });
  });

  it('shows an overpayment as owed and leaves net unchanged', async () => {
    const { context, key } = await createClosedSalaryFixture();

    await addPayment(context, { ...key, id: 'payment', amount: 170_000 });

    expect(await getPayrollLine(context, key)).toMatchObject({ net: 165_000, owedAmount: 5000 });
  });

  it('writes once for a repeated id', async () => {
    const { context, key } = await createClosedSalaryFixture();
    const input = { ...key, id: 'payment', amount: 50_000 };

    await Promise.all([addPayment(context, input), addPayment(context, input)]);

    expect((await getPayrollLine(context, key)).unpaidAmount).toBe(115_000);
  });

  it.each([
    [0, 'zeroNumber'],
    [1_000_000_000_001, 'numberTooLarge'],
  ])('rejects an amount of %i', async (amount, code) => {
    const { context, key } = await createSalaryFixture();

    await expect(addPayment(context, { ...key, id: 'payment', amount })).rejects.toMatchObject({
      issue: { code },
    });
  });
});

describe('deletePayments', () => {
  it('makes a closed line unpaid again', async () => {
    const { context, periodId, key } = await createClosedSalaryFixture();
    const [payment] = await payWorkersInFull(context, { periodId });

    await deletePayments(context, [payment.id]);

    expect((await getPayrollLine(context, key)).unpaidAmount).toBe(165_000);
  });
});

describe('restorePayments', () => {
  it('restores the original id and date', async () => {
    const { context, key } = await createClosedSalaryFixture();
    await addPayment(context, { ...key, id: 'payment', amount: 100 });
    context.clock.setTime('2027-01-20T12:00:00Z');

    await restorePayments(context, await deletePayments(context, ['payment']));

    expect((await getPayrollLine(context, key)).payments).toMatchObject([
      { id: 'payment', amount: 100, date: '2027-01-15' },
    ]);
  });

  it('rejects the payment of a deleted worker', async () => {
    const { context, key } = await createSalaryFixture();
    await addPayment(context, { ...key, id: 'payment', amount: 100 });
    const payments = await deletePayments(context, ['payment']);
    await context.database.deleteFrom('worker').execute();

    await expect(restorePayments(context, payments)).rejects.toMatchObject({
      issue: { code: 'paymentNotRestorable' },
    });
  });
});
