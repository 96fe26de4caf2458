import { addPayment } from './addPayment';
import { carryDebts } from './carryDebts';
import { deleteCarriedDebts } from './deleteCarriedDebts';
import { deletePayments } from './deletePayments';
import { revertCarryOver } from './revertCarryOver';
import { insertAdjustment, insertWorker } from '../../../test/support/insertRecords';
import {
  createClosedSalaryFixture,
  createDebtFixture,
  createSalaryFixture,
  getPayrollLine,
  resolvePeriodId,
} from '../../../test/support/payrollFixtures';
import { closePeriod } from '../payroll/closePeriod';
import { getPeriodPayroll } from '../payroll/getPeriodPayroll';
import { reopenPeriod } from '../payroll/reopenPeriod';

/** January is closed with one unpaid worker, followed by `debtorCount` workers who owe 10.00. */
async function createDebtorsFixture(debtorCount) {
  const { context, periodId } = await createSalaryFixture();
  const debtorIds = [];
  for (let number = 1; number <= debtorCount; number++) {
    const { id: workerId } = await insertWorker(context, { name: `Picker ${number}` });
    await insertAdjustment(context, { workerId, kind: 'advance', amount: 1000 });
    debtorIds.push(workerId);
  }
  await closePeriod(context, periodId);
  return { context, periodId, debtorIds };
}

async function listCarriedAmounts(context, periodId) {
  return (await getPeriodPayroll(context, periodId)).lines.map((line) => line.carriedAmount);
}

describe('carryDebts', () => {
  it('carries every debt of the period', async () => {
    const { context, periodId } = await createDebtorsFixture(2);

    await carryDebts(context, { periodId });

    expect(await listCarriedAmounts(context, periodId)).toEqual([0, 1000, 1000]);
  });

  it('carries only the debts of workerIds', async () => {
    const { context, periodId, debtorIds } = await createDebtorsFixture(2);

    await carryDebts(context, { periodId, workerIds: [debtorIds[1]] });

    expect(await listCarriedAmounts(context, periodId)).toEqual([0, 0, 1000]);
  });

  it('runs as many statements for 79 debts as for one', async () => {
    async function countCarryStatements(debtorCount) {
      const { context, periodId } = await createDebtorsFixture(debtorCount);
      const { statementLog } = context.device.sqlite;
      statementLog.length = 0;
      await carryDebts(context, { periodId });
      return statementLog.length;
    }

    expect(await countCarryStatements(79)).toBe(await countCarryStatements(1));
  });

  it("adds a linked advance on the next period's first day", async () => {
    const { context, periodId } = await createDebtFixture();

    expect((await carryDebts(context, { periodId })).advances[0]).toMatchObject({
      kind: 'advance',
      date: '2027-02-01',
      amount: 6000,
      sourcePeriodId: periodId,
    });
  });

  it('settles the line once when called twice', async () => {
    const { context, periodId, key } = await createDebtFixture();

    await Promise.all([carryDebts(context, { periodId }), carryDebts(context, { periodId })]);

    expect(await getPayrollLine(context, key)).toMatchObject({
      net: -6000,
      carriedAmount: 6000,
      owedAmount: 0,
    });
  });

  it('adds a later overpayment to the same advance', async () => {
    const { context, periodId, key } = await createDebtFixture();
    const [{ id }] = (await carryDebts(context, { periodId })).advances;
    await addPayment(context, { ...key, id: 'payment', amount: 1000 });

    expect((await carryDebts(context, { periodId })).advances).toMatchObject([
      { id, amount: 7000 },
    ]);
  });

  it('returns null for a line that owes nothing', async () => {
    const { context, periodId } = await createClosedSalaryFixture();

    expect(await carryDebts(context, { periodId })).toBeNull();
  });

  it('rejects a debt in an open period', async () => {
    const { context, periodId, key } = await createSalaryFixture();
    await addPayment(context, { ...key, id: 'payment', amount: 170_000 });

    await expect(carryDebts(context, { periodId })).rejects.toMatchObject({
      issue: { code: 'debtPeriodOpen' },
    });
  });

  it('rejects a debt whose next period is closed', async () => {
    const { context, periodId } = await createDebtFixture();
    await closePeriod(context, await resolvePeriodId(context, '2027-02-01'));

    await expect(carryDebts(context, { periodId })).rejects.toMatchObject({
      issue: { code: 'nextPeriodClosed', startDate: '2027-02-01' },
    });
  });

  it('blocks deleting the overpayment that it carried', async () => {
    const { context, periodId, key } = await createClosedSalaryFixture();
    await addPayment(context, { ...key, id: 'payment', amount: 170_000 });
    await carryDebts(context, { periodId });

    await expect(deletePayments(context, ['payment'])).rejects.toMatchObject({
      issue: { code: 'overpaymentCarried' },
    });
  });

  it('allows deleting a payment made afterwards', async () => {
    const { context, periodId, key } = await createDebtFixture();
    await carryDebts(context, { periodId });
    await addPayment(context, { ...key, id: 'payment', amount: 1000 });

    expect(await deletePayments(context, ['payment'])).toHaveLength(1);
  });
});

describe('revertCarryOver', () => {
  async function createIncreasedAdvanceFixture() {
    const { context, periodId, debtorIds } = await createDebtorsFixture(2);
    await carryDebts(context, { periodId, workerIds: [debtorIds[0]] });
    await addPayment(context, { id: 'payment', periodId, workerId: debtorIds[0], amount: 500 });
    return { context, periodId, carryOver: await carryDebts(context, { periodId }) };
  }

  it('deletes a new advance and restores the amount of an increased one', async () => {
    const { context, periodId, carryOver } = await createIncreasedAdvanceFixture();

    await revertCarryOver(context, carryOver);

    expect(await listCarriedAmounts(context, periodId)).toEqual([0, 1000, 0]);
  });

  it('restores no advance after the period is reopened', async () => {
    const { context, periodId, carryOver } = await createIncreasedAdvanceFixture();
    await reopenPeriod(context, periodId);

    await revertCarryOver(context, carryOver);

    expect(await listCarriedAmounts(context, periodId)).toEqual([0, 0, 0]);
  });
});

describe('deleteCarriedDebts', () => {
  it('deletes nothing for a period that no longer exists', async () => {
    const { context, periodId } = await createDebtFixture();
    await carryDebts(context, { periodId });

    expect(await deleteCarriedDebts(context, { periodId: 'regrouped' })).toEqual([]);
  });

  it('makes the line owe again', async () => {
    const { context, periodId, workerId, key } = await createDebtFixture();
    await carryDebts(context, { periodId });

    await deleteCarriedDebts(context, { periodId, workerIds: [workerId] });

    expect((await getPayrollLine(context, key)).owedAmount).toBe(6000);
  });
});
