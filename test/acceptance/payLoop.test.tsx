import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../support/createTestDevice';
import { disableNetwork } from '../support/disableNetwork';
import { renderApp } from '../support/renderApp';
import {
  addAdjustment,
  addBrickLaying,
  addEquipment,
  addShift,
  addWorker,
  openCurrentPeriod,
  submitHandover,
  submitShift,
} from '../support/userFlows';

// A month's first day, a Saturday in mid-month, and a last day that is a Sunday.
const DEFAULT_DATES = ['2027-03-01', '2027-01-16', '2027-02-28'];
const DATES = process.env.ACCEPTANCE_DATES?.split(',') ?? DEFAULT_DATES;
const TEN_HOUR_SHIFT = { start: '08:00', end: '19:00', breakLabel: '60 min' };

disableNetwork();

describe.each(DATES)('Acceptance checks on %s', (date) => {
  let user;

  beforeEach(async () => {
    user = await renderApp({ device: createTestDevice({ now: `${date}T12:00:00Z` }) });
  });

  async function closePeriodWithShift() {
    await addWorker(user);
    await addShift(user, TEN_HOUR_SHIFT);
    await openCurrentPeriod(user);
    await user.press('Close period', 'Close period');
  }

  it('1. starts with the empty state and no workers', async () => {
    expect(screen.getByText('Add your first worker')).toBeVisible();

    await user.press('Workers');

    expect(screen.getByText('No active workers')).toBeVisible();
  });

  it('2. pays a 10-hour shift as base 80.00 and overtime 30.00', async () => {
    await addWorker(user);
    await user.press('Shift log');

    await submitShift(user, TEN_HOUR_SHIFT);

    expect(screen.getByLabelText(/^Amina Yusuf, .*, 10\.00 h/)).toBeVisible();
    await user.press('Back');
    await openCurrentPeriod(user);
    expect(
      screen.getByLabelText('Amina Yusuf, Base $80.00, Overtime $30.00, Net $110.00'),
    ).toBeVisible();
  });

  it('3. counts 22:00 to 06:00 as 8.00 h', async () => {
    await addWorker(user);
    await user.press('Shift log');

    await submitShift(user, { start: '22:00', end: '06:00' });

    expect(screen.getByLabelText('Amina Yusuf, 10:00 PM – 6:00 AM next day, 8.00 h')).toBeVisible();
  });

  it('4. rejects an overlapping shift', async () => {
    await addWorker(user);
    await user.press('Shift log');
    await submitShift(user, { start: '08:00', end: '12:00' });

    await submitShift(user, { start: '11:00', end: '14:00' });

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^Overlaps this worker’s shift from 8:00 AM to 12:00 PM/,
    );
  });

  it('5. pays 12.5 m² at 3.50 as 43.75', async () => {
    await addWorker(user);

    await addBrickLaying(user, '12.5');

    await user.press('Piecework');
    expect(
      screen.getByLabelText('Amina Yusuf, Brick laying, $43.75, 12.5 m² × $3.50'),
    ).toBeVisible();
  });

  it('6. nets a salary with an absence, bonus, fine and advance to 1,650.00', async () => {
    await addWorker(user, { payType: 'Monthly', rate: '2,200.00' });
    await user.press('Adjustments', 'Absence', 'Add absence', 'Unexcused', 'Save absence', 'Back');
    await addAdjustment(user, 'Bonus', '100');
    await addAdjustment(user, 'Fine', '50');
    await addAdjustment(user, 'Advance', '500');

    await openCurrentPeriod(user);

    expect(screen.getByLabelText(/^Amina Yusuf, .*, Net \$1,650\.00$/)).toBeVisible();
  });

  it('7. rejects deleting a shift of a closed period and keeps the totals', async () => {
    await closePeriodWithShift();
    await user.press('Back', 'Back', 'Shift log');

    await user.deleteRow('Amina Yusuf');

    expect(screen.getByText('Period closed — reopen to edit')).toBeVisible();
    expect(screen.getByLabelText(/^Amina Yusuf, .*, 10\.00 h/)).toBeVisible();
    await user.press('This period is closed and read-only');
    expect(screen.getByLabelText(/^Amina Yusuf, .*, Net \$110\.00/)).toBeVisible();
  });

  it('8. allows edits again after Reopen', async () => {
    await closePeriodWithShift();

    await user.press('Reopen', 'Reopen');

    expect(screen.getByText('Open')).toBeVisible();
    await user.press('Back', 'Back', 'Shift log');
    await user.deleteRow('Amina Yusuf');
    expect(screen.getByText('No shifts in this period')).toBeVisible();
  });
});

describe('Acceptance check in airplane mode', () => {
  it('10. completes the pay loop and a handover without a network', async () => {
    const user = await renderApp();
    await addWorker(user);
    await addShift(user, TEN_HOUR_SHIFT);
    await addBrickLaying(user, '12.5');
    await addAdjustment(user, 'Advance', '50');
    await addEquipment(user, { name: 'Drill', location: 'Site 1', workerName: 'Amina Yusuf' });
    await user.press('Equipment', 'Drill');
    await submitHandover(user, { location: 'Warehouse', workerName: 'Amina Yusuf' });
    await user.press('Back', 'Back');
    await openCurrentPeriod(user);

    await user.press('Close period', 'Close period', 'Amina Yusuf', 'Share text');

    expect(user.services.sharing.sharedTexts).toEqual([
      expect.stringContaining('Net pay: $103.75'),
    ]);
  });
});
