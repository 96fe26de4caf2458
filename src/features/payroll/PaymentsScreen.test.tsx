import { screen } from '@testing-library/react-native';

import { insertAdjustment, insertWorker } from '../../../test/support/insertRecords';
import {
  createClosedSalaryFixture,
  createSalaryFixture,
} from '../../../test/support/payrollFixtures';
import { renderApp } from '../../../test/support/renderApp';
import { addPayment } from '../../database/payments/addPayment';
import { payWorkersInFull } from '../../database/payments/payWorkersInFull';
import { closePeriod } from '../../database/payroll/closePeriod';
import { getPeriodPayroll } from '../../database/payroll/getPeriodPayroll';
import { reopenPeriod } from '../../database/payroll/reopenPeriod';

/** January is closed with nets of 1,650.00 for Amina, 1,000.00 for Bohdan and -200.00 for Emeka. */
async function createThreeWorkerFixture() {
  const fixture = await createSalaryFixture();
  const { context, periodId } = fixture;
  await insertWorker(context, { name: 'Bohdan Koval', payType: 'monthly', baseRate: 100_000 });
  const { id: workerId } = await insertWorker(context, { name: 'Emeka Obi' });
  await insertAdjustment(context, { workerId, kind: 'advance', amount: 20_000 });
  await closePeriod(context, periodId);
  return fixture;
}

/** Amina owes 50.00 and Emeka 200.00. */
async function createTwoDebtFixture() {
  const fixture = await createThreeWorkerFixture();
  await addPayment(fixture.context, { ...fixture.key, id: 'payment', amount: 170_000 });
  return fixture;
}

async function openPayments({ context }) {
  const user = await renderApp(context);
  await user.press(/not paid yet/);
  return user;
}

async function listLineValues({ context, periodId }, field) {
  return (await getPeriodPayroll(context, periodId)).lines.map((line) => line[field]);
}

describe('Payments', () => {
  it("does not reduce the cash needed by one worker's debt", async () => {
    await openPayments(await createThreeWorkerFixture());

    expect(screen.getByText('$2,650.00')).toBeVisible();
  });

  it('marks one worker paid in one tap', async () => {
    const fixture = await createThreeWorkerFixture();
    const user = await openPayments(fixture);

    await user.press('Paid, Bohdan Koval');

    expect(await listLineValues(fixture, 'paidAmount')).toEqual([0, 100_000, 0]);
  });

  it("dismisses the payment toast on another worker's payslip", async () => {
    const user = await openPayments(await createThreeWorkerFixture());

    await user.press('Paid, Bohdan Koval', 'Amina Yusuf', 'Payslip');

    expect(screen.queryByText('Paid $1,000.00 to Bohdan Koval')).toBeNull();
  });

  it('keeps one payment after a double tap', async () => {
    const fixture = await createClosedSalaryFixture();
    const user = await openPayments(fixture);

    await user.press('Paid, Amina Yusuf', 'Paid, Amina Yusuf');

    expect(await listLineValues(fixture, 'paidAmount')).toEqual([165_000]);
  });

  it('marks everyone paid at once', async () => {
    const user = await openPayments(await createThreeWorkerFixture());

    await user.press('Mark everyone paid');

    expect(screen.getByText('Paid $2,650.00 to 2 workers')).toBeVisible();
  });

  it('marks everyone paid in an open period after a confirmation', async () => {
    const fixture = await createSalaryFixture();
    const user = await renderApp(fixture.context);
    await user.press('Payroll journal', /^Jan 1 – 31/, 'Payments');

    await user.press('Mark everyone paid', 'Mark paid');

    expect(await listLineValues(fixture, 'paidAmount')).toEqual([165_000]);
  });

  it('undoes only the latest payments', async () => {
    const fixture = await createThreeWorkerFixture();
    const user = await openPayments(fixture);

    await user.press('Paid, Amina Yusuf', 'Mark everyone paid', 'Undo');

    expect(await listLineValues(fixture, 'paidAmount')).toEqual([165_000, 0, 0]);
  });

  it("removes a payment from the worker's menu", async () => {
    const user = await openPayments(await createClosedSalaryFixture());

    await user.press('Paid, Amina Yusuf', 'Amina Yusuf', 'Remove payment');

    expect(screen.getByLabelText('Paid, Amina Yusuf')).not.toBeChecked();
  });

  it('shows the remainder after a paid period is corrected', async () => {
    const { context, periodId, workerId } = await createClosedSalaryFixture();
    await payWorkersInFull(context, { periodId });
    await reopenPeriod(context, periodId);
    await insertAdjustment(context, { workerId, kind: 'bonus', amount: 10_000 });
    await closePeriod(context, periodId);

    await openPayments({ context });

    expect(screen.getByText('$100.00 still to pay')).toBeVisible();
  });

  it('carries a debt over', async () => {
    const user = await openPayments(await createThreeWorkerFixture());

    await user.press('Carry over to next period');

    expect(screen.getByText('$200.00 carried over to the next period')).toBeVisible();
  });

  it('undoes a carry-over', async () => {
    const fixture = await createThreeWorkerFixture();
    const user = await openPayments(fixture);

    await user.press('Carry over to next period', 'Undo carry-over', 'Undo carry-over');

    expect(await listLineValues(fixture, 'owedAmount')).toEqual([0, 0, 20_000]);
  });

  it('carries all debts over at once', async () => {
    const user = await openPayments(await createTwoDebtFixture());

    await user.press('Carry over all debts');

    expect(screen.getByText('2 debts carried over')).toBeVisible();
  });

  it('restores all debts with one Undo', async () => {
    const fixture = await createTwoDebtFixture();
    const user = await openPayments(fixture);

    await user.press('Carry over all debts', 'Undo');

    expect(await listLineValues(fixture, 'owedAmount')).toEqual([5000, 0, 20_000]);
  });

  it('offers to pay only the matching workers during a search', async () => {
    const { context, periodId } = await createSalaryFixture({ name: 'Linh Nguyễn' });
    for (let number = 2; number <= 8; number++) {
      await insertWorker(context, { name: `Picker ${number}`, payType: 'monthly' });
    }
    await closePeriod(context, periodId);
    const user = await openPayments({ context });

    await user.fill('Search by name or role', 'nguyen');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Paid, Linh Nguyễn');
    expect(screen.queryByText('Mark everyone paid')).toBeNull();
  });
});

describe('Payment form', () => {
  async function typePayment(fixture, amountText) {
    const user = await openPayments(fixture);
    await user.press('Amina Yusuf', 'Pay a part');
    await user.fill('Amount', amountText);
    return user;
  }

  it('saves a partial payment', async () => {
    const user = await typePayment(await createClosedSalaryFixture(), '1 000,50');

    await user.press('Save payment');

    expect(screen.getByText('$649.50 still to pay')).toBeVisible();
  });

  it('saves the selected date', async () => {
    const fixture = await createClosedSalaryFixture();
    const user = await typePayment(fixture, '500');

    await user.pickDate('Date', '2027-01-12');
    await user.press('Save payment');

    expect(await listLineValues(fixture, 'payments')).toMatchObject([[{ date: '2027-01-12' }]]);
  });

  it('previews an overpayment', async () => {
    await typePayment(await createClosedSalaryFixture(), '1700');

    expect(screen.getByLabelText('Overpaid, $50.00, After this payment')).toBeVisible();
  });

  it('writes once when a failed save is retried', async () => {
    const fixture = await createClosedSalaryFixture();
    const user = await typePayment(fixture, '500');
    user.services.faults.failWhen((operation) => operation.includes('update "payLine"'));
    await user.press('Save payment');
    user.services.faults.reset();

    await user.press('Retry');

    expect(await listLineValues(fixture, 'paidAmount')).toEqual([50_000]);
  });
});
