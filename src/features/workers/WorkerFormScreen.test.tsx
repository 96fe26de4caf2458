import { screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertWorker } from '../../../test/support/insertRecords';
import { listRateRows } from '../../../test/support/listRateRows';
import { createClosedSalaryFixture } from '../../../test/support/payrollFixtures';
import { renderApp } from '../../../test/support/renderApp';

async function openNewWorker(context) {
  const user = await renderApp(context);
  await user.press('Workers', 'Add worker');
  await user.fill('Name', 'Hugo Pereira');
  return user;
}

async function openEditWorker(context) {
  const user = await renderApp(context);
  await user.press('Workers', 'Amina Yusuf', 'More actions', 'Edit');
  return user;
}

describe('Worker form', () => {
  it('adds a worker from a name and a rate, then returns to the list', async () => {
    const user = await openNewWorker(await createTestDatabase());

    await user.fill('Rate per hour', '12,5');
    await user.press('Save worker');

    expect(screen.getByLabelText('Hugo Pereira, Hourly · $12.50, $0.00')).toBeVisible();
  });

  it('opens the list after the first worker is added from Home', async () => {
    const user = await renderApp();
    await user.press('Add worker');
    await user.fill('Name', 'Hugo Pereira');

    await user.press('Piecework only', 'Save worker');

    expect(screen.getByLabelText('Active · 1')).toBeVisible();
  });

  it('ignores the hidden invalid rate of a piecework-only worker', async () => {
    const user = await openNewWorker(await createTestDatabase());

    await user.press('Save worker', 'Piecework only', 'Save worker');

    expect(screen.getByLabelText('Hugo Pereira, Piecework only, $0.00')).toBeVisible();
  });

  it("previews this period's salary from the start date", async () => {
    const user = await openNewWorker(await createTestDatabase());

    await user.press('Monthly');
    await user.fill('Salary per month', '3100');
    await user.pickDate('Start date', '2027-01-11');

    expect(screen.getByLabelText('Salary this period, $2,100.00, Jan 11 – 31')).toBeVisible();
  });

  it('names the worker who already has the number', async () => {
    const context = await createTestDatabase();
    await insertWorker(context);
    const user = await openNewWorker(context);

    await user.fill('Worker number', '1');
    await user.press('Piecework only', 'Save worker');

    expect(screen.getByRole('alert')).toHaveTextContent('Amina Yusuf already has number 1.');
  });

  it('saves a phone note without asking for a rate date', async () => {
    const context = await createTestDatabase();
    await insertWorker(context);
    const user = await openEditWorker(context);

    await user.fill('Phone note', '555 0147');
    await user.press('Save worker');

    expect(screen.getByText('555 0147')).toBeVisible();
  });

  it('requires a date for a changed rate', async () => {
    const context = await createTestDatabase();
    await insertWorker(context);
    const user = await openEditWorker(context);

    await user.fill('Rate per hour', '12');
    await user.press('Save worker');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose the first day of the new rate.');
  });

  it('keeps the previous rate before the chosen date', async () => {
    const context = await createTestDatabase();
    const worker = await insertWorker(context);
    const user = await openEditWorker(context);

    await user.fill('Rate per hour', '12');
    await user.press('Today', 'Save worker');

    expect(await listRateRows(context, worker.id)).toEqual([
      ['2027-01-01', '2027-01-14', 1000],
      ['2027-01-15', null, 1200],
    ]);
  });

  it('saves after a changed rate is reverted', async () => {
    const context = await createTestDatabase();
    await insertWorker(context);
    const user = await openEditWorker(context);
    await user.fill('Rate per hour', '12');
    await user.press('Save worker');

    await user.fill('Rate per hour', '10');
    await user.press('Save worker');

    expect(screen.getByText('Worker saved')).toBeVisible();
  });

  it('rejects a salary change inside a closed period', async () => {
    const { context } = await createClosedSalaryFixture();
    const user = await openEditWorker(context);

    await user.fill('Salary per month', '1800');
    await user.pickDate('Other date', '2027-01-10');
    await user.press('Save worker');

    expect(screen.getByRole('alert')).toHaveTextContent(/closed period Jan 1 – 31, 2027/);
  });

  it('archives the worker and returns to Worker detail', async () => {
    const context = await createTestDatabase();
    await insertWorker(context);
    const user = await openEditWorker(context);

    await user.press('Archive', 'Archive 1 worker');

    expect(screen.getByText('Last working day: Jan 15, 2027')).toBeVisible();
  });

  it('returns to the previous screen after switching to a pasted list', async () => {
    const user = await renderApp();

    await user.press('Workers', 'Add worker', /Paste a list/, 'Close');

    expect(screen.getByText('No active workers')).toBeVisible();
  });
});
