import { screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertShift, insertWorker } from '../../../test/support/insertRecords';
import { renderApp } from '../../../test/support/renderApp';

async function openForm(label, context) {
  const user = await renderApp(context);
  await user.press('Settings', label);
  return user;
}

/** December 2026 and January 2027 are open. */
async function createDatabaseWithDecemberShift() {
  const context = await createTestDatabase();
  const { id: workerId } = await insertWorker(context, { startDate: '2026-12-01' });
  await insertShift(context, { workerId, date: '2026-12-30' });
  return context;
}

async function listPeriodValues({ database }, column) {
  const periods = await database.selectFrom('period').selectAll().orderBy('startDate').execute();
  return periods.map((period) => period[column]);
}

describe('Business name form', () => {
  it('saves the trimmed name', async () => {
    const user = await openForm('Business name');

    await user.fill('Business name', ' Riverside Builders ');
    await user.press('Save');

    expect(screen.getByLabelText('Business name, Riverside Builders')).toBeVisible();
  });
});

describe('Currency form', () => {
  it('saves the symbol and the decimals', async () => {
    const user = await openForm('Currency');

    await user.fill('Currency symbol', 'KD');
    await user.press('3', 'Save');

    expect(screen.getByLabelText('Currency, KD · 3 decimal places')).toBeVisible();
  });

  it('explains that the decimals are locked once an entry exists', async () => {
    await openForm('Currency', await createDatabaseWithDecemberShift());

    expect(screen.getByText(/^Locked, because amounts/)).toBeVisible();
    expect(screen.queryByRole('button', { name: '3' })).toBeNull();
  });

  it('names the rate that fewer decimals would change', async () => {
    const context = await createTestDatabase();
    await insertWorker(context, { baseRate: 1050 });
    const user = await openForm('Currency', context);

    await user.press('0', 'Save');

    expect(screen.getByText(/^The rate for Amina Yusuf needs more decimal places/)).toBeVisible();
  });
});

describe('Pay period form', () => {
  it('previews the second half of a semi-monthly schedule', async () => {
    const user = await openForm('Pay period');

    await user.press('Twice a month');

    expect(screen.getByLabelText('Jan 16 – 31, Next period')).toBeVisible();
  });

  it("dismisses the previous form's toast", async () => {
    const user = await openForm('Currency');

    await user.press('€', 'Save', 'Pay period');

    expect(screen.queryByText('Settings saved')).toBeNull();
  });

  it('previews the regrouped periods without changing them', async () => {
    const context = await createDatabaseWithDecemberShift();
    const user = await openForm('Pay period', context);

    await user.press('Weekly');

    expect(screen.getByLabelText('Jan 11 – 17, 7 days, Current')).toBeVisible();
    expect(await listPeriodValues(context, 'startDate')).toEqual(['2026-12-01', '2027-01-01']);
  });

  it('regroups the open periods from the chosen date', async () => {
    const context = await createDatabaseWithDecemberShift();
    const user = await openForm('Pay period', context);

    await user.press('Every two weeks');
    await user.pickDate('First day of a period', '2027-01-09');
    await user.press('Save');

    expect(await listPeriodValues(context, 'startDate')).toEqual(['2026-12-26', '2027-01-09']);
  });

  it('rejects a start day above 28', async () => {
    const user = await openForm('Pay period');

    await user.fill('Start day', '31');
    await user.press('Save');

    expect(screen.getByText('Must be at most 28.')).toBeVisible();
  });

  it('ignores an invalid start day once the schedule is weekly', async () => {
    const user = await openForm('Pay period');

    await user.fill('Start day', '31');
    await user.press('Weekly', 'Save');

    expect(screen.getByLabelText('Pay period, Weekly · Jan 11 – 17')).toBeVisible();
  });
});

describe('Overtime and workdays form', () => {
  it('updates the example while typing', async () => {
    const user = await openForm('Overtime and workdays');

    await user.fill('Overtime after', '7,5');
    await user.fill('Multiplier', '2');

    expect(screen.getByText('$125.00')).toBeVisible();
  });

  it('leaves earlier open periods unchanged by default', async () => {
    const context = await createDatabaseWithDecemberShift();
    const user = await openForm('Overtime and workdays', context);

    await user.fill('Overtime after', '7.5');
    await user.press('Save');

    expect(await listPeriodValues(context, 'overtimeAfterMinutes')).toEqual([480, 450]);
  });

  it('includes earlier open periods on request', async () => {
    const context = await createDatabaseWithDecemberShift();
    const user = await openForm('Overtime and workdays', context);

    await user.fill('Workdays per month', '26');
    await user.press('Include earlier periods', 'Save');

    expect(await listPeriodValues(context, 'workdaysPerMonth')).toEqual([26, 26]);
  });
});

describe('Days off form', () => {
  it('saves the checked weekdays', async () => {
    const user = await openForm('Days off');

    await user.press('Sunday', 'Friday', 'Save');

    expect(screen.getByLabelText('Days off, Fri, Sat')).toBeVisible();
  });

  it('rejects a week without workdays', async () => {
    const user = await openForm('Days off');

    await user.press('Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Save');

    expect(screen.getByText('Leave at least one working day in the week.')).toBeVisible();
  });
});
