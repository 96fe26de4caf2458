import { screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertRate, insertWorker } from '../../../test/support/insertRecords';
import { renderApp } from '../../../test/support/renderApp';

/** The worker earns 10.00 an hour through 10 January and 12.00 afterwards. */
async function openRateHistory() {
  const context = await createTestDatabase();
  const { id: workerId } = await insertWorker(context, { endDate: '2027-01-10' });
  await insertRate(context, {
    workerId,
    payType: 'hourly',
    baseRate: 1200,
    startDate: '2027-01-11',
  });
  const user = await renderApp(context);
  await user.press('Workers', 'Amina Yusuf', 'More actions', 'Rate history');
  return user;
}

// Highest rate first: the list recycles rows, so their tree order is not their order on screen.
const listRateLabels = () =>
  screen
    .getAllByLabelText(/^Hourly ·/)
    .map(({ props }) => props.accessibilityLabel)
    .sort()
    .reverse();

describe('Rate history', () => {
  it('schedules a change for a later date', async () => {
    const user = await openRateHistory();

    await user.press('Change rate');
    await user.fill('Rate per hour', '14');
    await user.pickDate('Applies from', '2027-02-01');
    await user.press('Save rate');

    expect(listRateLabels()).toEqual([
      'Hourly · $14.00, From Feb 1, 2027',
      'Hourly · $12.00, Jan 11 – 31, 2027, Current',
      'Hourly · $10.00, Jan 1 – 10, 2027',
    ]);
  });

  it('moves the next row with a corrected end date', async () => {
    const user = await openRateHistory();

    await user.press('Hourly · $10.00');
    await user.pickDate('Applies through', '2027-01-07');
    await user.press('Save rate');

    expect(listRateLabels()).toEqual([
      'Hourly · $12.00, From Jan 8, 2027, Current',
      'Hourly · $10.00, Jan 1 – 7, 2027',
    ]);
  });

  it('reverts a correction with Undo', async () => {
    const user = await openRateHistory();

    await user.press('Hourly · $12.00');
    await user.fill('Rate per hour', '21');
    await user.press('Save rate', 'Undo');

    expect(listRateLabels()).toContain('Hourly · $12.00, From Jan 11, 2027, Current');
  });

  it("extends the previous row over a deleted row's dates", async () => {
    const user = await openRateHistory();

    await user.press('Hourly · $12.00', 'Delete rate');

    expect(listRateLabels()).toEqual(['Hourly · $10.00, From Jan 1, 2027, Current']);
  });

  it('restores a swiped row with Undo', async () => {
    const user = await openRateHistory();

    await user.deleteRow('Hourly · $10.00');
    await user.press('Undo');

    expect(listRateLabels()).toContain('Hourly · $10.00, Jan 1 – 10, 2027');
  });
});
