import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'kysely';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertAbsence, insertShift, insertWorker } from '../../../test/support/insertRecords';
import { createClosedSalaryFixture } from '../../../test/support/payrollFixtures';
import { renderApp } from '../../../test/support/renderApp';

async function createDatabaseWithWorker(options) {
  const context = await createTestDatabase(options);
  const { id: workerId } = await insertWorker(context);
  return { context, workerId };
}

async function openNewShift(context) {
  const user = await renderApp(context);
  await user.press('Shift log', 'Add shift');
  return user;
}

const listStoredShifts = ({ database }) => database.selectFrom('shift').selectAll().execute();

describe('Shift form', () => {
  it('shows the hours and overtime before saving', async () => {
    const { context } = await createDatabaseWithWorker();
    const user = await openNewShift(context);

    await user.pickTime('End', '19:00');
    await user.press('60 min');

    expect(screen.getByLabelText('Hours, 10.00 h, 2.00 h overtime')).toBeVisible();
  });

  it("starts from the chosen worker's last shift", async () => {
    const { context } = await createDatabaseWithWorker();
    const worker = await insertWorker(context, { name: 'Hugo Pereira' });
    await insertShift(context, {
      workerId: worker.id,
      date: '2027-01-13',
      start: '22:00',
      end: '06:00',
    });
    const user = await openNewShift(context);

    await user.press('Worker', 'Hugo Pereira');

    expect(screen.getByLabelText('Start, 10:00 PM')).toBeVisible();
  });

  it('keeps times that were chosen before the worker', async () => {
    const { context, workerId } = await createDatabaseWithWorker();
    await insertWorker(context, { name: 'Hugo Pereira' });
    await insertShift(context, { workerId, date: '2027-01-13', start: '06:00' });
    const user = await openNewShift(context);

    await user.pickTime('Start', '09:30');
    await user.press('Worker', 'Amina Yusuf');

    expect(screen.getByLabelText('Start, 9:30 AM')).toBeVisible();
  });

  it('shows the reason for an invalid break on blur', async () => {
    const { context } = await createDatabaseWithWorker();
    const user = await openNewShift(context);

    await user.press('Other');
    await user.fill('Break in minutes', '12.5');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number, without decimals.');
  });

  it('saves after an invalid break is replaced by a preset', async () => {
    const { context } = await createDatabaseWithWorker();
    const user = await openNewShift(context);

    await user.press('Other', 'Save shift', '30 min', 'Save shift');

    expect(await listStoredShifts(context)).toMatchObject([{ workedMinutes: 450 }]);
  });

  it('rejects a break as long as the shift', async () => {
    const { context } = await createDatabaseWithWorker();
    const user = await openNewShift(context);

    await user.pickTime('End', '09:00');
    await user.press('60 min', 'Save shift');

    expect(screen.getByRole('alert')).toHaveTextContent('Shift length invalid');
  });

  it('saves a 24-hour shift after confirmation', async () => {
    const { context } = await createDatabaseWithWorker();
    const user = await openNewShift(context);

    await user.pickTime('End', '08:00');
    await user.press('Save shift', 'Save anyway');

    expect(await listStoredShifts(context)).toMatchObject([{ workedMinutes: 1440 }]);
  });

  it('stores the elapsed hours when chosen for a clock change', async () => {
    const { context } = await createDatabaseWithWorker({
      now: '2027-03-27T12:00:00Z',
      timeZone: 'Europe/Berlin',
    });
    const user = await openNewShift(context);

    await user.pickTime('Start', '22:00');
    await user.pickTime('End', '06:00');
    await user.press('Save shift', '7.00 h');

    expect(await listStoredShifts(context)).toMatchObject([{ workedMinutes: 420 }]);
  });

  it('offers to replace an absence on the same date', async () => {
    const { context, workerId } = await createDatabaseWithWorker();
    await insertAbsence(context, { workerId });
    const user = await openNewShift(context);

    await user.press('Save shift', 'Replace absence');

    expect(await context.database.selectFrom('absence').selectAll().execute()).toEqual([]);
  });

  it('clears the closed-period error after the period is reopened', async () => {
    const { context } = await createClosedSalaryFixture();
    const user = await openNewShift(context);
    await user.pickDate('Date', '2027-01-14');
    await user.press('Save shift');
    expect(screen.getByText('Period closed — reopen to edit')).toBeVisible();

    await user.press(/^This period is closed/, 'Reopen', 'Reopen', 'Back');

    expect(screen.queryByText('Period closed — reopen to edit')).toBeNull();
  });

  it('starts one transaction on a double tap', async () => {
    const { context } = await createDatabaseWithWorker();
    const user = await openNewShift(context);
    const { statementLog } = context.device.sqlite;
    statementLog.length = 0;

    const saveButton = screen.getByLabelText('Save shift');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await user.waitUntilIdle();

    expect(statementLog.filter((statement) => statement === 'BEGIN IMMEDIATE')).toHaveLength(1);
  });

  it('keeps the values when the user declines to discard them', async () => {
    const { context } = await createDatabaseWithWorker();
    const user = await openNewShift(context);

    await user.fill('Note', 'Roof');
    await user.press('Close', 'Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Roof');
  });

  it('closes an unchanged form without asking', async () => {
    const { context } = await createDatabaseWithWorker();
    const user = await openNewShift(context);

    await user.press('Close');

    expect(screen.getByText('No shifts in this period')).toBeVisible();
  });

  it('offers Add worker when no worker exists', async () => {
    await openNewShift(await createTestDatabase());

    expect(screen.getByRole('button', { name: 'Add worker' })).toBeVisible();
  });
});

describe('Shift form on a full database', () => {
  const NOTE = 'x'.repeat(200);
  let context;
  let user;

  /** Inserts shifts with `NOTE` until the allocated pages have no space for another. */
  async function fillShiftPages(workerId) {
    // SQLite raises the limit to the current page count.
    await sql`PRAGMA max_page_count = 1`.execute(context.database);
    for (let index = 0; index < 1000; index++) {
      await insertShift(context, { workerId, date: '2027-01-04', startMinute: index, note: NOTE });
    }
  }

  const listTodaysShifts = async () =>
    (await listStoredShifts(context)).filter(({ date }) => date === '2027-01-15');

  beforeEach(async () => {
    ({ context } = await createDatabaseWithWorker());
    const otherWorker = await insertWorker(context, { name: 'Hugo Pereira', archivedAt: 1 });
    await expect(fillShiftPages(otherWorker.id)).rejects.toThrow('database or disk is full');
    user = await openNewShift(context);
    await user.pickTime('End', '18:00');
    await user.fill('Note', NOTE);
    await user.press('Save shift');
  });

  it('reports the failure and stores nothing', async () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Could not save — storage full or busy');
    expect(await listTodaysShifts()).toEqual([]);
  });

  it('keeps the values', () => {
    expect(screen.getByLabelText('End, 6:00 PM')).toBeVisible();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
  });

  it('writes the shift once on Retry, after space is freed', async () => {
    await user.press('Retry');
    await sql`PRAGMA max_page_count = 10000`.execute(context.database);

    await user.press('Retry');

    expect(await listTodaysShifts()).toMatchObject([{ workedMinutes: 600, note: NOTE }]);
  });
});
