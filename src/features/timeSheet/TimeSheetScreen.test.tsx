import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import {
  insertAbsence,
  insertPieceEntry,
  insertShift,
  insertWorker,
  insertWorkType,
} from '../../../test/support/insertRecords';
import { createSalaryFixture } from '../../../test/support/payrollFixtures';
import { renderApp } from '../../../test/support/renderApp';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

beforeEach(() => Dimensions.set({ window: WINDOW }));

async function openTimeSheet(context) {
  const user = await renderApp(context);
  await user.press('Time sheet');
  return user;
}

async function createDatabaseWithWorkers(workerCount) {
  const context = await createTestDatabase();
  for (let number = 1; number <= workerCount; number++) {
    await insertWorker(context, { name: `Picker ${number}` });
  }
  return context;
}

function scrollTable(testId, offset) {
  const contentOffset = { x: 0, y: 0, ...offset };
  fireEvent.scroll(screen.getByTestId(testId), { nativeEvent: { contentOffset } });
}

describe('Time sheet', () => {
  it('labels a day with overtime, and totals the row', async () => {
    const { context, workerId } = await createSalaryFixture({ payType: 'hourly' });
    await insertShift(context, { workerId, date: '2027-01-13' });
    await insertShift(context, { workerId, date: '2027-01-14', end: '17:30' });

    await openTimeSheet(context);

    expect(
      screen.getByLabelText('Amina Yusuf worked 9.50 h on Thursday, Jan 14, with overtime'),
    ).toHaveTextContent('9.5');
    expect(screen.getByLabelText('Amina Yusuf worked 17.50 h in total')).toHaveTextContent('17.5');
  });

  it("saves a new shift for an empty cell's worker and date", async () => {
    const user = await openTimeSheet(await createDatabaseWithWorkers(2));

    await user.press('Picker 2 has no shift on Tuesday, Jan 12', 'Save shift');

    expect(screen.getByLabelText('Picker 2 worked 8.00 h on Tuesday, Jan 12')).toBeVisible();
  });

  it('opens the only shift of a cell for editing', async () => {
    const { context, workerId } = await createSalaryFixture();
    await insertShift(context, { workerId });
    const user = await openTimeSheet(context);

    await user.press('Amina Yusuf worked 8.00 h on Friday, Jan 15', '30 min', 'Save shift');

    expect(screen.getByLabelText('Amina Yusuf worked 7.50 h in total')).toBeVisible();
  });

  it('offers a choice between the shifts of one date', async () => {
    const { context, workerId } = await createSalaryFixture();
    await insertShift(context, { workerId, start: '06:00', end: '10:00' });
    await insertShift(context, { workerId, start: '14:00', end: '17:00' });
    const user = await openTimeSheet(context);

    await user.press('Amina Yusuf worked 7.00 h on Friday, Jan 15', /^2:00 PM/);

    expect(screen.getByLabelText('Start, 2:00 PM')).toBeVisible();
  });

  it('marks a half day of sickness', async () => {
    const { context, workerId } = await createSalaryFixture();
    await insertAbsence(context, { workerId, kind: 'sick', dayTenths: 5 });

    await openTimeSheet(context);

    expect(
      screen.getByLabelText('Amina Yusuf was absent on Friday, Jan 15: Sick, 0.5 days'),
    ).toHaveTextContent('S½');
  });

  it('marks a date with only piecework', async () => {
    const { context, workerId } = await createSalaryFixture();
    const { id: workTypeId } = await insertWorkType(context);
    await insertPieceEntry(context, { workerId, workTypeId });

    await openTimeSheet(context);

    expect(screen.getByLabelText('Amina Yusuf did piecework on Friday, Jan 15')).toHaveTextContent(
      'P',
    );
  });

  it('pins the legend outside the scrolling rows', async () => {
    await openTimeSheet(await createDatabaseWithWorkers(1));

    expect(screen.getByTestId('table-rows')).not.toContainElement(screen.getByText('P Piecework'));
  });

  it('scrolls the legend with the rows at twice the text size', async () => {
    Dimensions.set({ window: { ...WINDOW, fontScale: 2 } });

    await openTimeSheet(await createDatabaseWithWorkers(1));

    expect(within(screen.getByTestId('table-rows')).getByText('P Piecework')).toBeVisible();
  });

  it('opens the absence of a cell for editing', async () => {
    const { context, workerId } = await createSalaryFixture();
    await insertAbsence(context, { workerId, reason: 'Missed the bus' });
    const user = await openTimeSheet(context);

    await user.press(/^Amina Yusuf was absent/);

    expect(screen.getByDisplayValue('Missed the bus')).toBeVisible();
  });

  it('opens Worker detail from a name', async () => {
    const { context } = await createSalaryFixture({ role: 'Mason' });
    const user = await openTimeSheet(context);

    await user.press('Amina Yusuf');

    expect(screen.getByText(/Mason/)).toBeVisible();
  });

  it('opens scrolled to today', async () => {
    await openTimeSheet(await createDatabaseWithWorkers(1));

    expect(screen.getByLabelText('Today, Jan 15')).toBeVisible();
    expect(screen.queryByLabelText('Fri, Jan 1')).toBeNull();
  });

  it('shows an earlier period from its first date', async () => {
    const { context, workerId } = await createSalaryFixture({ startDate: '2026-12-01' });
    await insertShift(context, { workerId, date: '2026-12-01' });
    const user = await openTimeSheet(context);

    await user.press('Previous period');

    expect(screen.getByLabelText('Amina Yusuf worked 8.00 h on Tuesday, Dec 1')).toBeVisible();
  });

  it('mounts fewer than 300 of the 6,200 cells of 200 workers', async () => {
    await openTimeSheet(await createDatabaseWithWorkers(200));

    expect(screen.getAllByLabelText(/has no shift/).length).toBeLessThan(300);
  });

  it('replaces the mounted cells when scrolled to the last row and date', async () => {
    await openTimeSheet(await createDatabaseWithWorkers(200));

    scrollTable('table-rows', { y: 9400 });
    scrollTable('table-columns', { x: 1500 });

    expect(screen.getByLabelText('Picker 200 has no shift on Sunday, Jan 31')).toBeVisible();
    expect(screen.getAllByLabelText(/has no shift/).length).toBeLessThan(300);
  });
});
