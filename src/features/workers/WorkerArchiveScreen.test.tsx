import { screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertShift, insertWorker } from '../../../test/support/insertRecords';
import { listColumn } from '../../../test/support/listColumn';
import { listRateRows } from '../../../test/support/listRateRows';
import { renderApp } from '../../../test/support/renderApp';
import { saveTestEquipment } from '../../../test/support/saveTestEquipment';

async function openSelection(names) {
  const context = await createTestDatabase();
  for (const name of names) {
    await insertWorker(context, { name });
  }
  const user = await renderApp(context);
  await user.press('Workers');
  user.tapCount = 0;
  await user.press('More actions', 'Archive several');
  return { context, user };
}

async function openArchive(context) {
  const user = await renderApp(context);
  await user.press('Workers', 'Amina Yusuf', 'More actions', 'Archive');
  return user;
}

async function openRestore() {
  const context = await createTestDatabase();
  const worker = await insertWorker(context, { endDate: '2027-01-05', archivedAt: 1 });
  const user = await renderApp(context);
  await user.press('Workers', /^Archived/, 'Amina Yusuf', 'More actions', 'Bring back');
  return { context, user, workerId: worker.id };
}

describe('Worker archive', () => {
  it('archives 80 workers in 5 taps from Workers', async () => {
    const { user } = await openSelection(
      Array.from({ length: 80 }, (_, index) => `Picker ${index}`),
    );

    await user.press('Select all', 'Continue', 'Archive 80 workers');

    expect(screen.getByLabelText('Archived · 80')).toBeVisible();
    expect(user.tapCount).toBe(5);
  });

  it('resumes every employment with one Undo', async () => {
    const { context, user } = await openSelection(['Amina Yusuf', 'Hugo Pereira']);

    await user.press('Select all', 'Continue', 'Archive 2 workers', 'Undo');

    expect(await listColumn(context, 'rate', 'endDate')).toEqual([null, null]);
  });

  it('limits Select all to the search matches', async () => {
    const { user } = await openSelection(['Amina Yusuf', 'Hugo Pereira']);

    await user.fill('Search by name or role', 'hugo');
    await user.press('Select all', 'Continue');

    expect(screen.getByLabelText('Archive 1 worker')).toBeVisible();
  });

  it('keeps the selection when the archive form is closed', async () => {
    const { user } = await openSelection(['Amina Yusuf', 'Hugo Pereira']);

    await user.press('Hugo Pereira', 'Continue', 'Close');

    expect(screen.getByRole('checkbox', { name: /^Hugo Pereira/ })).toBeChecked();
  });

  it('stays on Workers when the selection is closed', async () => {
    const { user } = await openSelection(['Amina Yusuf', 'Hugo Pereira']);

    await user.press('Close');

    expect(screen.getByLabelText('Active · 2')).toBeVisible();
  });

  it('ends a salary on the last working day', async () => {
    const context = await createTestDatabase();
    await insertWorker(context, { payType: 'monthly', baseRate: 310_000 });
    const user = await openArchive(context);

    await user.pickDate('Last working day', '2027-01-10');
    await user.press('Archive 1 worker');

    expect(screen.getByLabelText('Earned, $1,000.00')).toBeVisible();
  });

  it('rejects a last working day before a logged shift', async () => {
    const context = await createTestDatabase();
    const worker = await insertWorker(context);
    await insertShift(context, { workerId: worker.id, date: '2027-01-12' });
    const user = await openArchive(context);

    await user.pickDate('Last working day', '2027-01-10');
    await user.press('Archive 1 worker');

    expect(screen.getByRole('alert')).toHaveTextContent(/has work logged on Jan 12, 2027/);
  });

  it('warns of assigned equipment and lists it', async () => {
    const context = await createTestDatabase();
    const worker = await insertWorker(context);
    await saveTestEquipment(context, { responsibleWorkerId: worker.id });

    await openArchive(context);

    expect(screen.getByText('1 item has not been handed over.')).toBeVisible();
    expect(screen.getByText('Rotary hammer')).toBeVisible();
  });

  it('hands over the assigned equipment, then returns to archive the worker', async () => {
    const context = await createTestDatabase();
    const worker = await insertWorker(context);
    const recipient = await insertWorker(context, { name: 'Hugo Pereira' });
    await saveTestEquipment(context, { responsibleWorkerId: worker.id });
    const user = await openArchive(context);

    await user.press('Hand over all', 'Responsible worker', 'Hugo Pereira', 'Save move');
    await user.press('Archive 1 worker');

    expect(await listColumn(context, 'equipment', 'responsibleWorkerId')).toEqual([recipient.id]);
  });
});

describe('Worker rehire', () => {
  it('rehires from today by default', async () => {
    const { context, user, workerId } = await openRestore();

    await user.press('Bring back');

    expect(await listRateRows(context, workerId)).toEqual([
      ['2027-01-01', '2027-01-05', 1000],
      ['2027-01-15', null, 1000],
    ]);
  });

  it('continues the employment without a gap on request', async () => {
    const { context, user, workerId } = await openRestore();

    await user.press('Continue without a gap', 'Bring back');

    expect(await listRateRows(context, workerId)).toEqual([['2027-01-01', null, 1000]]);
  });
});
