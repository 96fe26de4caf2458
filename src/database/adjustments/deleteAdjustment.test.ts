import { deleteAdjustment, restoreAdjustment } from './deleteAdjustment';
import { getAdjustment } from './getAdjustment';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertAdjustment, insertWorker } from '../../../test/support/insertRecords';
import { createClosedSalaryFixture } from '../../../test/support/payrollFixtures';
import { addPayment } from '../payments/addPayment';
import { carryDebts } from '../payments/carryDebts';
import { deletePayments } from '../payments/deletePayments';
import { closePeriod } from '../payroll/closePeriod';

describe('a deleted carried debt', () => {
  let context;
  let debt;

  beforeEach(async () => {
    context = await createTestDatabase();
    const advance = { workerId: (await insertWorker(context)).id, kind: 'advance', amount: 6000 };
    const { periodId } = await insertAdjustment(context, advance);
    await closePeriod(context, periodId);
    const { id } = await insertAdjustment(context, {
      ...advance,
      date: '2027-02-01',
      sourcePeriodId: periodId,
    });
    debt = await deleteAdjustment(context, id);
  });

  it('no longer exists', async () => {
    expect(await getAdjustment(context, debt.id)).toBeNull();
  });

  it('is restored with its source period', async () => {
    await restoreAdjustment(context, debt);

    expect(await getAdjustment(context, debt.id)).toEqual(debt);
  });

  it('is not restored after it was carried again', async () => {
    await insertAdjustment(context, { ...debt, id: context.generateId() });

    await expect(restoreAdjustment(context, debt)).rejects.toThrow('carriedDebtNotRestorable');
  });

  it('is not restored after its source period was reopened', async () => {
    await context.database.updateTable('period').set({ status: 'open', closedAt: null }).execute();

    await expect(restoreAdjustment(context, debt)).rejects.toThrow('carriedDebtNotRestorable');
  });
});

describe('a deleted carried overpayment', () => {
  let context;
  let debt;

  beforeEach(async () => {
    const fixture = await createClosedSalaryFixture();
    context = fixture.context;
    await addPayment(context, { ...fixture.key, id: 'first', amount: 170_000 });
    await addPayment(context, { ...fixture.key, id: 'second', amount: 1000 });
    debt = await deleteAdjustment(
      context,
      (await carryDebts(context, { periodId: fixture.periodId })).advances[0].id,
    );
  });

  it('is not restored after the overpayment was deleted', async () => {
    await deletePayments(context, ['first', 'second']);

    await expect(restoreAdjustment(context, debt)).rejects.toThrow('carriedDebtNotRestorable');
  });

  it('is not restored when only a part of it is still owed', async () => {
    await deletePayments(context, ['second']);

    await expect(restoreAdjustment(context, debt)).rejects.toThrow('carriedDebtNotRestorable');
  });
});
