import { screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import {
  insertAdjustment,
  insertShift,
  insertWorker,
  insertWorkType,
} from '../../../test/support/insertRecords';
import { listColumn } from '../../../test/support/listColumn';
import { renderApp } from '../../../test/support/renderApp';
import { saveTestEquipment } from '../../../test/support/saveTestEquipment';

async function createWorkerFixture(values = {}) {
  const context = await createTestDatabase();
  const worker = await insertWorker(context, { startDate: '2026-12-01', ...values });
  return { context, workerId: worker.id };
}

/** The worker is responsible for four of five items. */
async function createEquipmentFixture() {
  const { context, workerId } = await createWorkerFixture();
  for (const code of ['T-1', 'T-2', 'T-3', 'T-4']) {
    await saveTestEquipment(context, { code, responsibleWorkerId: workerId });
  }
  await saveTestEquipment(context, { code: 'T-5' });
  return context;
}

async function openWorkerDetail(context) {
  const user = await renderApp(context);
  await user.press('Workers', 'Amina Yusuf');
  return user;
}

async function openAnonymizationDialog() {
  const { context } = await createWorkerFixture({ endDate: '2027-01-05', archivedAt: 1 });
  const user = await renderApp(context);
  await user.press('Workers', /^Archived/, 'Amina Yusuf');
  await user.press('More actions', 'Remove personal details');
  return { context, user };
}

describe('Worker detail', () => {
  it('labels a negative balance as owed', async () => {
    const { context, workerId } = await createWorkerFixture();
    await insertShift(context, { workerId });
    await insertAdjustment(context, { workerId, kind: 'advance', amount: 14_000 });

    await openWorkerDetail(context);

    expect(screen.getByText('Balance · owes')).toBeVisible();
    expect(screen.getByText('−$60.00')).toBeVisible();
  });

  it('filters the entries by type', async () => {
    const { context, workerId } = await createWorkerFixture();
    await insertShift(context, { workerId });
    await insertAdjustment(context, { workerId, kind: 'bonus', amount: 500 });
    const user = await openWorkerDetail(context);

    await user.press('Adjustments');

    expect(screen.getByLabelText(/Fri, Jan 15/)).toHaveAccessibleName('Bonus, Fri, Jan 15, $5.00');
  });

  it('updates the earnings when an entry is deleted', async () => {
    const { context, workerId } = await createWorkerFixture();
    await insertShift(context, { workerId });
    await insertAdjustment(context, { workerId, kind: 'fine', amount: 500 });
    const user = await openWorkerDetail(context);

    await user.deleteRow('Fine');

    expect(screen.getByLabelText('Earned, $80.00')).toBeVisible();
  });

  it('adds a shift to the earlier period on screen', async () => {
    const { context, workerId } = await createWorkerFixture();
    await insertWorker(context, { name: 'Hugo Pereira' });
    await insertShift(context, { workerId, date: '2026-12-10' });
    const user = await openWorkerDetail(context);

    await user.press('Previous period', 'Shift', 'Save shift');

    expect(screen.getByLabelText('Earned, $160.00')).toBeVisible();
  });

  it('lists the payslip of an earlier period', async () => {
    const { context, workerId } = await createWorkerFixture();
    await insertShift(context, { workerId, date: '2026-12-10' });
    const user = await openWorkerDetail(context);

    await user.press('All payslips');

    expect(screen.getByLabelText(/^Dec 1 – 31, 2026/)).toHaveTextContent(/\$80\.00/);
  });

  it.each([
    ['Piecework', /^Worker, Amina Yusuf/],
    ['Tally', /^Amina Yusuf/],
    ['Advance', /^Worker, Amina Yusuf/],
    ['Payslip', 'Share text'],
  ])('opens %s for the worker', async (tileLabel, expectedLabel) => {
    const { context } = await createWorkerFixture();
    await insertWorker(context, { name: 'Hugo Pereira' });
    await insertWorkType(context);
    const user = await openWorkerDetail(context);

    await user.press(tileLabel);

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
    expect(screen.queryByText('Hugo Pereira')).toBeNull();
  });

  it('opens an earlier payslip from the list', async () => {
    const { context, workerId } = await createWorkerFixture();
    await insertShift(context, { workerId, date: '2026-12-10' });
    const user = await openWorkerDetail(context);

    await user.press('All payslips', /^Dec 1/);

    expect(screen.getByText('8.00 h × $10.00')).toBeVisible();
  });

  it('shows three of four assigned items', async () => {
    await openWorkerDetail(await createEquipmentFixture());

    expect(screen.getAllByText('Rotary hammer')).toHaveLength(3);
  });

  it('filters the equipment list by the worker on Show all', async () => {
    const user = await openWorkerDetail(await createEquipmentFixture());

    await user.press('Show all');

    expect(screen.getAllByText('Rotary hammer')).toHaveLength(4);
  });

  it('returns to Workers after deleting a worker without records', async () => {
    const { context } = await createWorkerFixture();
    const user = await openWorkerDetail(context);

    await user.press('More actions', 'Delete');

    expect(screen.getByText('No active workers')).toBeVisible();
  });

  it('restores a deleted worker with Undo', async () => {
    const { context } = await createWorkerFixture();
    const user = await openWorkerDetail(context);

    await user.press('More actions', 'Delete', 'Undo');

    expect(screen.getByLabelText('Amina Yusuf, Hourly · $10.00, $0.00')).toBeVisible();
  });

  it('offers Archive instead of deleting a worker with records', async () => {
    const { context, workerId } = await createWorkerFixture();
    await insertShift(context, { workerId });
    const user = await openWorkerDetail(context);

    await user.press('More actions', 'Delete', 'Archive');

    expect(screen.getByLabelText('Archive 1 worker')).toBeVisible();
  });

  it('anonymizes an archived worker after confirmation', async () => {
    const { context, user } = await openAnonymizationDialog();

    await user.press('Remove');

    expect(await listColumn(context, 'worker', 'name')).toEqual(['Former worker 1']);
  });

  it('keeps the name when anonymization is canceled', async () => {
    const { context, user } = await openAnonymizationDialog();

    await user.press('Cancel');

    expect(await listColumn(context, 'worker', 'name')).toEqual(['Amina Yusuf']);
  });
});
