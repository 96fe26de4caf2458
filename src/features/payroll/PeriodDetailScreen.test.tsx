import { fireEvent, screen, within } from '@testing-library/react-native';

import { insertAdjustment, insertShift, insertWorker } from '../../../test/support/insertRecords';
import {
  createClosedSalaryFixture,
  createDebtFixture,
  createSalaryFixture,
  resolvePeriodId,
} from '../../../test/support/payrollFixtures';
import { renderApp } from '../../../test/support/renderApp';
import { carryDebts } from '../../database/payments/carryDebts';
import { closePeriod } from '../../database/payroll/closePeriod';
import { changePeriodSchedule } from '../../database/periods/changePeriodSchedule';

async function openJanuary(context) {
  const user = await renderApp(context);
  await user.press('Payroll journal', /^Jan 1 – 31/);
  return user;
}

/** Amina owes 200.00, and Bohdan's net is 1,000.00. */
async function createDatabaseWithDebtor() {
  const { context, workerId } = await createSalaryFixture();
  await insertAdjustment(context, { workerId, kind: 'advance', amount: 185_000 });
  await insertWorker(context, { name: 'Bohdan Koval', payType: 'monthly', baseRate: 100_000 });
  return context;
}

describe('Period detail', () => {
  it("names a row's non-zero figures and its debt", async () => {
    await openJanuary(await createDatabaseWithDebtor());

    expect(
      screen.getByLabelText('Amina Yusuf, Base $1,650.00, Advance $1,850.00, Net −$200.00, owes'),
    ).toBeVisible();
  });

  it("does not reduce the amount to pay by another worker's debt", async () => {
    await openJanuary(await createDatabaseWithDebtor());

    expect(screen.getByLabelText('To pay, $1,000.00')).toBeVisible();
    expect(screen.getByLabelText('Owed, $200.00')).toBeVisible();
  });

  it('omits the amount to pay while it equals the net', async () => {
    await openJanuary((await createSalaryFixture()).context);

    expect(screen.queryByText('To pay')).toBeNull();
  });

  it('expands the legend to the amount of each component', async () => {
    const user = await openJanuary(await createDatabaseWithDebtor());

    await user.press('Base $2,650.00');

    expect(screen.getByText('−$1,850.00')).toBeVisible();
  });

  it('dims the pinned net of a row whose name is pressed', async () => {
    await openJanuary(await createDatabaseWithDebtor());

    fireEvent(screen.getByLabelText(/^Amina Yusuf/), 'pressIn');

    const options = { includeHiddenElements: true };
    const netButton = screen
      .getAllByRole('button', options)
      .find((button) => within(button).queryByText('−200.00', options));
    expect(netButton).toHaveStyle({ opacity: 0.6 });
  });

  it('totals the net column', async () => {
    await openJanuary(await createDatabaseWithDebtor());

    expect(screen.getByLabelText('Net 800.00')).toBeVisible();
  });

  it('shows the columns with amounts before the empty ones', async () => {
    await openJanuary(await createDatabaseWithDebtor());

    expect(screen.getAllByLabelText(/^Sort by/)[2]).toHaveTextContent('Advance');
  });

  it('sorts by net, largest first', async () => {
    const user = await openJanuary(await createDatabaseWithDebtor());

    await user.press('Sort by Net');

    expect(screen.getAllByLabelText(/, Base /)[0]).toHaveTextContent('Bohdan K.');
  });

  it("opens a row's payslip", async () => {
    const user = await openJanuary(await createDatabaseWithDebtor());

    await user.press('Bohdan Koval');

    expect(screen.getByText('Bohdan Koval')).toBeVisible();
    expect(screen.getByLabelText('Share text')).toBeVisible();
  });

  it('says that an early close pays salaries in full', async () => {
    const { context } = await createSalaryFixture();
    const user = await openJanuary(context);

    await user.press('Close period');

    expect(screen.getByText(/^Salaries are paid in full through Jan 31/)).toBeVisible();
  });

  it('stays open when the confirmation is canceled', async () => {
    const { context } = await createSalaryFixture();
    const user = await openJanuary(context);

    await user.press('Close period', 'Cancel');

    expect(screen.getByText('Open')).toBeVisible();
  });

  it('suggests a backup after closing', async () => {
    const { context } = await createSalaryFixture();
    const user = await openJanuary(context);

    await user.press('Close period', 'Close period');

    expect(screen.getByLabelText('Back up to keep this payroll safe')).toBeVisible();
  });

  it('closes the period that was stepped to', async () => {
    const { context } = await createSalaryFixture({ startDate: '2026-12-01' });
    await resolvePeriodId(context, '2026-12-01');
    const user = await openJanuary(context);

    await user.press('Previous period', 'Close period', 'Close period');

    expect(
      await context.database.selectFrom('period').select('status').orderBy('startDate').execute(),
    ).toEqual([{ status: 'closed' }, { status: 'open' }]);
  });

  it('reopens after a confirmation', async () => {
    const { context } = await createClosedSalaryFixture();
    const user = await openJanuary(context);

    await user.press('Reopen', 'Reopen');

    expect(screen.getByText('Open')).toBeVisible();
  });

  it('says that reopening removes the carried advances', async () => {
    const { context, periodId } = await createDebtFixture();
    await carryDebts(context, { periodId });
    const user = await openJanuary(context);

    await user.press('Reopen');

    expect(screen.getByText(/The advances that carried \$60\.00 of debt/)).toBeVisible();
  });

  it('shows why a period whose debt was carried into a closed one cannot reopen', async () => {
    const { context, periodId } = await createDebtFixture();
    const [advance] = (await carryDebts(context, { periodId })).advances;
    await closePeriod(context, advance.periodId);
    const user = await openJanuary(context);

    await user.press('Reopen', 'Reopen');

    expect(screen.getByText(/Reopen that period first/)).toBeVisible();
  });

  it('returns to the journal from a period that a schedule change removed', async () => {
    const { context } = await createSalaryFixture();
    const user = await renderApp(context);
    await user.press('Payroll journal');
    const schedule = { periodType: 'weekly', periodStartDay: 1, periodAnchorDate: '2027-01-04' };
    await changePeriodSchedule(context, schedule);

    await user.press(/^Jan 1 – 31/);
    expect(screen.getByText('This period no longer exists')).toBeVisible();
    await user.press('Payroll journal');

    expect(screen.getByText('2027')).toBeVisible();
  });
});

describe('Period review', () => {
  it('drops a warning once its shift is corrected', async () => {
    const { context, workerId } = await createSalaryFixture();
    await insertShift(context, { workerId, start: '08:00', end: '05:00' });
    const user = await openJanuary(context);

    await user.press('1 thing to check before closing', 'Amina Yusuf, Friday, Jan 15, 21.00 h');
    await user.pickTime('End', '17:00');
    await user.press('Save shift');

    expect(screen.getByText('Nothing left to check')).toBeVisible();
  });

  it('opens the payslip of a worker with a negative net', async () => {
    const user = await openJanuary(await createDatabaseWithDebtor());

    await user.press('3 things to check before closing', /^Amina Yusuf, −\$200\.00/);

    expect(screen.getByLabelText('Net pay · owes, −$200.00')).toBeVisible();
  });

  it('closes the period despite its warnings', async () => {
    const user = await openJanuary(await createDatabaseWithDebtor());

    await user.press('3 things to check before closing', 'Close period', 'Close period');

    expect(screen.getByText('Closed')).toBeVisible();
  });
});
