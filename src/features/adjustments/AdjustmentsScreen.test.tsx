import { screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertAbsence, insertAdjustment, insertWorker } from '../../../test/support/insertRecords';
import { createDebtFixture, getPayrollLine } from '../../../test/support/payrollFixtures';
import { renderApp } from '../../../test/support/renderApp';
import { carryDebts } from '../../database/payments/carryDebts';
import { closePeriod } from '../../database/payroll/closePeriod';

describe('Adjustments', () => {
  let context;
  let workerId;

  beforeEach(async () => {
    context = await createTestDatabase();
    workerId = (await insertWorker(context)).id;
  });

  async function openSegment(label) {
    const user = await renderApp(context);
    await user.press('Adjustments', label);
    return user;
  }

  it('totals only the selected kind', async () => {
    await insertAdjustment(context, { workerId, kind: 'bonus', amount: 10_000 });
    await insertAdjustment(context, { workerId, kind: 'fine', amount: 2000 });
    await insertAdjustment(context, { workerId, kind: 'fine', amount: 1550 });
    await openSegment('Fine');

    expect(screen.getByText('$35.50')).toBeVisible();
  });

  it('sorts by descending date, then by worker name', async () => {
    const { id: otherWorkerId } = await insertWorker(context, { name: 'Abel Ruiz' });
    await insertAdjustment(context, { workerId, kind: 'bonus', amount: 100 });
    await insertAdjustment(context, { workerId: otherWorkerId, kind: 'bonus', amount: 200 });
    await insertAdjustment(context, {
      workerId: otherWorkerId,
      kind: 'bonus',
      amount: 300,
      date: '2027-01-14',
    });
    await openSegment('Bonus');

    expect(screen.getAllByText(/Ruiz|Yusuf/).map(({ props }) => props.children)).toEqual([
      'Abel Ruiz',
      'Amina Yusuf',
      'Abel Ruiz',
    ]);
  });

  it('shows the total of an absence that continues in the next period', async () => {
    const { groupId } = await insertAbsence(context, { workerId, date: '2027-01-29' });
    await insertAbsence(context, { workerId, groupId, date: '2027-02-01' });
    await openSegment('Absence');

    expect(
      screen.getByLabelText('Amina Yusuf, Unexcused · Jan 29, 1 day, 2 days in total'),
    ).toBeVisible();
  });

  it('restores a deleted absence on Undo', async () => {
    await insertAbsence(context, { workerId, kind: 'sick' });
    const user = await openSegment('Absence');

    await user.deleteRow('Amina Yusuf');
    await user.press('Undo');

    expect(screen.getByLabelText('Amina Yusuf, Sick · Jan 15, 1 day')).toBeVisible();
  });

  it('rejects the deletion of an entry in a closed period', async () => {
    const { periodId } = await insertAdjustment(context, { workerId, kind: 'bonus', amount: 100 });
    await closePeriod(context, periodId);
    const user = await openSegment('Bonus');

    await user.deleteRow('Amina Yusuf');

    expect(screen.getByText('Period closed — reopen to edit')).toBeVisible();
  });

  it('shows the segment of the kind that was chosen in the form', async () => {
    const user = await openSegment('Bonus');

    await user.press('Add bonus');
    await user.fill('Amount', '20');
    await user.press('Fine', 'Save fine');

    expect(screen.getByLabelText('Amina Yusuf, Fri, Jan 15, −$20.00')).toBeVisible();
  });
});

describe('a carried debt', () => {
  let fixture;
  let user;

  beforeEach(async () => {
    fixture = await createDebtFixture();
    await carryDebts(fixture.context, { periodId: fixture.periodId });
    user = await renderApp(fixture.context);
    await user.press('Adjustments', 'Advance', 'Next period');
  });

  it('is not counted as an advance paid', () => {
    expect(screen.getByText('$0.00')).toBeVisible();
    expect(screen.getByLabelText('Carried debt, $60.00')).toBeVisible();
  });

  it('opens with an explanation and no editable amount', async () => {
    await user.press('Amina Yusuf');

    expect(screen.getByText(/It can be deleted, but not edited/)).toBeVisible();
    expect(screen.queryByLabelText('Amount')).toBeNull();
  });

  it('is owed again in its source period after deletion', async () => {
    await user.press('Amina Yusuf', 'Delete entry');

    expect(await getPayrollLine(fixture.context, fixture.key)).toMatchObject({ owedAmount: 6000 });
  });
});
