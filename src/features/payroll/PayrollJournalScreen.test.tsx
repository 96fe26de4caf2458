import { fireEvent, screen } from '@testing-library/react-native';

import { insertAdjustment } from '../../../test/support/insertRecords';
import {
  createClosedSalaryFixture,
  createDebtFixture,
  createSalaryFixture,
  resolvePeriodId,
} from '../../../test/support/payrollFixtures';
import { renderApp } from '../../../test/support/renderApp';
import { changePeriodSchedule } from '../../database/periods/changePeriodSchedule';

async function openJournal(context) {
  const user = await renderApp(context);
  await user.press('Payroll journal');
  return user;
}

describe('Payroll journal', () => {
  it('leads to adding a worker on a fresh install', async () => {
    await openJournal();

    expect(screen.getByText('No payroll yet')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Add worker' })).toBeVisible();
  });

  it('lists net, and charts the earnings before advances', async () => {
    const { context, workerId } = await createSalaryFixture();
    await insertAdjustment(context, { workerId, kind: 'advance', amount: 50_000 });

    await openJournal(context);

    expect(
      screen.getByLabelText('Jan 1 – 31, Open · 16 days left, $1,150.00, 1 worker'),
    ).toBeVisible();
    expect(screen.getByLabelText('Earned $1,650.00 in Jan 1 – 31')).toBeVisible();
  });

  it('shows when a period was closed and how many workers are unpaid', async () => {
    const { context } = await createClosedSalaryFixture();

    await openJournal(context);

    expect(
      screen.getByLabelText('Jan 1 – 31, Closed Jan 15, $1,650.00, 1 not paid yet'),
    ).toBeVisible();
  });

  it('shows what workers still owe in a closed period', async () => {
    const { context } = await createDebtFixture();

    await openJournal(context);

    expect(screen.getByText('Owed $60.00')).toBeVisible();
  });

  it('labels the bars of weekly periods with their start dates', async () => {
    const { context } = await createSalaryFixture();
    const schedule = { periodType: 'weekly', periodStartDay: 1, periodAnchorDate: '2027-01-04' };
    await changePeriodSchedule(context, schedule);

    await openJournal(context);

    expect(screen.getByLabelText('Earned $372.58 in Jan 11 – 17')).toHaveTextContent('Jan 11');
  });

  it('loads earlier periods at the end of the list', async () => {
    const { context } = await createSalaryFixture({ startDate: '2026-06-01' });
    await resolvePeriodId(context, '2026-06-01');
    const user = await openJournal(context);

    fireEvent(screen.getByText('2026'), 'endReached');
    await user.waitUntilIdle();

    expect(screen.getByLabelText(/^Jun 1 – 30, Open · Ready to close/)).toBeVisible();
  });
});
