import { screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import {
  insertAbsence,
  insertAdjustment,
  insertShift,
  insertWorker,
} from '../../../test/support/insertRecords';
import { renderApp } from '../../../test/support/renderApp';

let context;
let workerId;

beforeEach(async () => {
  context = await createTestDatabase();
  workerId = (await insertWorker(context, { payType: 'monthly', baseRate: 220_000 })).id;
  await insertWorker(context, { name: 'Bohdan Koval', payType: 'monthly', baseRate: 100_000 });
  await insertWorker(context, { name: 'Hugo Pereira' });
});

async function openAdjustments(...labels) {
  const user = await renderApp(context);
  await user.press('Adjustments', ...labels);
  return user;
}

const listRows = (table) => context.database.selectFrom(table).selectAll().execute();

describe('an advance for the whole crew', () => {
  let user;

  beforeEach(async () => {
    user = await openAdjustments('Advance', 'Add advance', 'Worker', 'Select all', 'Done');
    await user.fill('Amount', '50');
  });

  it('takes 8 taps from Home', async () => {
    await user.press('Save for 3 workers');

    expect((await listRows('adjustment')).map(({ amount }) => amount)).toEqual([5000, 5000, 5000]);
    expect(user.tapCount).toBe(8);
  });

  it('shows the cash total and who would owe money', () => {
    expect(screen.getByLabelText('Cash total, $150.00, 3 × $50.00')).toBeVisible();
    expect(screen.getByText('1 worker will owe money: Hugo Pereira')).toBeVisible();
  });

  it('is written in one transaction', async () => {
    const { statementLog } = context.device.sqlite;
    statementLog.length = 0;

    await user.press('Save for 3 workers');

    expect(statementLog.filter((statement) => statement === 'BEGIN IMMEDIATE')).toHaveLength(1);
  });

  it('is reverted by one Undo', async () => {
    await user.press('Save for 3 workers', 'Undo');

    expect(await listRows('adjustment')).toEqual([]);
  });
});

describe('the form of a bonus, fine or advance', () => {
  it("lists each worker's balance", async () => {
    await openAdjustments('Add bonus', 'Worker');

    expect(screen.getByLabelText('Bohdan Koval, #2, $1,000.00')).toBeVisible();
  });

  it('closes the picker when one worker is pressed', async () => {
    const user = await openAdjustments('Add bonus', 'Worker', 'Amina Yusuf');

    await user.fill('Amount', '12,5');
    await user.press('Save bonus');

    expect(await listRows('adjustment')).toMatchObject([{ workerId, kind: 'bonus', amount: 1250 }]);
  });

  it('selects some of the workers', async () => {
    const user = await openAdjustments('Add bonus', 'Worker');

    await user.press('Choose several', 'Hugo Pereira', 'Amina Yusuf', 'Done');

    expect(screen.getByText('Amina Yusuf, Hugo Pereira')).toBeVisible();
  });

  it('requires a worker and an amount', async () => {
    await openAdjustments('Add bonus', 'Save bonus');

    expect(screen.getAllByText('Fill in this field.')).toHaveLength(2);
  });

  it('counts an edited advance once in the new balance', async () => {
    await insertAdjustment(context, { workerId, kind: 'advance', amount: 50_000 });
    const user = await openAdjustments('Advance', 'Amina Yusuf');

    await user.fill('Amount', '600');

    expect(screen.getByLabelText('New balance, $1,600.00, $2,200.00 − $600.00')).toBeVisible();
  });

  it('updates the edited entry', async () => {
    const { id } = await insertAdjustment(context, { workerId, kind: 'bonus', amount: 125_000 });
    const user = await openAdjustments('Amina Yusuf');

    await user.fill('Reason', 'Roof');
    await user.press('Save bonus');

    expect(await listRows('adjustment')).toMatchObject([{ id, amount: 125_000, reason: 'Roof' }]);
  });
});

describe('the form of an absence', () => {
  it('shows the dates while the number of days is typed', async () => {
    const user = await openAdjustments('Absence', 'Add absence');

    await user.fill('Number of days', '3.5');

    expect(screen.getByText('Dates: Jan 15 · Jan 18 – 19 · Jan 20 (0.5 days)')).toBeVisible();
  });

  it('saves although the hidden amount was invalid', async () => {
    const user = await openAdjustments('Add bonus', 'Worker', 'Amina Yusuf', 'Save bonus');

    await user.press('Absence', 'Sick', 'Save absence');

    expect(await listRows('absence')).toMatchObject([{ workerId, kind: 'sick', dayTenths: 10 }]);
  });

  it('names the worker whose shift blocks an absence for the crew', async () => {
    await insertShift(context, { workerId });
    const user = await openAdjustments('Absence', 'Add absence', 'Worker', 'Select all', 'Done');

    await user.press('Save for 3 workers');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Amina Yusuf: This worker already has a shift on Jan 15.',
    );
  });

  it('extends the edited absence', async () => {
    await insertAbsence(context, { workerId, kind: 'leave' });
    const user = await openAdjustments('Absence', 'Amina Yusuf');

    await user.fill('Number of days', '2');
    await user.press('Save absence');

    expect(screen.getByLabelText('Amina Yusuf, Leave · Jan 15 – 18, 2 days')).toBeVisible();
  });

  it('deletes the absence', async () => {
    await insertAbsence(context, { workerId });

    await openAdjustments('Absence', 'Amina Yusuf', 'Delete entry');

    expect(screen.getByText('No absences in this period')).toBeVisible();
  });
});
