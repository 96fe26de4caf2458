import { act, screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertShift, insertWorker } from '../../../test/support/insertRecords';
import { renderApp } from '../../../test/support/renderApp';

describe('Shift log', () => {
  let context;
  let workerId;
  let shift;

  beforeEach(async () => {
    context = await createTestDatabase();
    workerId = (await insertWorker(context, { startDate: '2026-12-01' })).id;
    shift = await insertShift(context, { workerId, date: '2027-01-14' });
  });

  async function openShiftLog() {
    const user = await renderApp(context);
    await user.press('Shift log');
    return user;
  }

  const listStoredShifts = () => context.database.selectFrom('shift').selectAll().execute();

  it("groups shifts by date, newest first, under each date's total", async () => {
    await insertShift(context, { workerId, date: '2027-01-13', end: '12:00' });
    await insertShift(context, { workerId, date: '2027-01-14', start: '17:00', end: '19:00' });
    await openShiftLog();

    const texts = screen.getAllByText(/day, Jan|^[\d.]+ h$/).map(({ props }) => props.children);

    expect(texts).toEqual([
      ...['Thursday, Jan 14', '10.00 h', '8.00 h', '2.00 h'],
      ...['Wednesday, Jan 13', '4.00 h', '4.00 h'],
    ]);
  });

  it('removes a deleted shift from the list', async () => {
    const user = await openShiftLog();

    await user.deleteRow('Amina Yusuf');

    expect(screen.getByText('No shifts in this period')).toBeVisible();
  });

  it('restores a deleted shift on Undo', async () => {
    const user = await openShiftLog();

    await user.deleteRow('Amina Yusuf');
    await user.press('Undo');

    expect(await listStoredShifts()).toEqual([shift]);
  });

  it('offers Undo for 5 seconds', async () => {
    const user = await openShiftLog();
    await user.deleteRow('Amina Yusuf');

    act(() => user.services.advanceTimers(4999));
    expect(screen.getByText('Undo')).toBeVisible();

    act(() => user.services.advanceTimers(1));
    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('dismisses a toast without Undo on OK', async () => {
    const user = await openShiftLog();

    await user.press('Amina Yusuf', 'Save shift', 'OK');

    expect(screen.queryByText('Shift saved')).toBeNull();
  });

  it('shows the new hours after a shift is edited', async () => {
    const user = await openShiftLog();

    await user.press('Amina Yusuf');
    await user.pickTime('End', '18:00');
    await user.press('Save shift');

    expect(screen.getByLabelText(/^Amina Yusuf/)).toHaveAccessibleName(/10.00 h, 2.00 h overtime$/);
  });

  it('steps to the previous period', async () => {
    await insertShift(context, { workerId, date: '2026-12-30' });
    const user = await openShiftLog();

    await user.press('Previous period');

    expect(screen.getByText(/day, (Dec|Jan)/)).toHaveTextContent('Wednesday, Dec 30');
  });

  it('loads the shifts on Retry after a read failure', async () => {
    const user = await renderApp(context);
    context.device.faults.failWhen((operation) => operation.includes('from "shift"'));
    await user.press('Shift log');
    expect(screen.getByText('Could not load your records')).toBeVisible();

    context.device.faults.reset();
    await user.press('Retry');

    expect(screen.getByText('Thursday, Jan 14')).toBeVisible();
  });
});
