import { act, screen } from '@testing-library/react-native';

import { createTestDatabase } from '../support/createTestDatabase';
import { insertShift, insertWorker } from '../support/insertRecords';
import { listColumn } from '../support/listColumn';
import { renderApp } from '../support/renderApp';

/** Launches at 23:59 on `date` in Auckland. The worker's salary is 100.00 a day in January. */
async function launchBeforeMidnight(date) {
  const context = await createTestDatabase({
    now: `${date}T23:59:00+13:00`,
    timeZone: 'Pacific/Auckland',
  });
  const { id: workerId } = await insertWorker(context, { payType: 'monthly', baseRate: 310_000 });
  await insertShift(context, { workerId, date: '2027-01-15' });
  return { context, user: await renderApp(context) };
}

async function resumeAt(user, isoTime) {
  const { appState, clock } = user.services;
  act(() => appState.emit('background'));
  clock.setTime(isoTime);
  act(() => appState.emit('active'));
  await user.waitUntilIdle();
}

describe('with the app open', () => {
  it('Home starts the new day at midnight', async () => {
    const { context } = await launchBeforeMidnight('2027-01-15');

    context.clock.setTime('2027-01-16T00:00:00+13:00');

    expect(await screen.findByText('$1,600.00')).toBeVisible();
    expect(screen.getByText('Saturday, Jan 16')).toBeVisible();
    expect(screen.getByText('Nothing logged yet')).toBeVisible();
  });

  it('Home moves to the next period when the current one ends', async () => {
    const { context } = await launchBeforeMidnight('2027-01-31');

    context.clock.setTime('2027-02-01T00:00:00+13:00');

    expect(await screen.findByLabelText('Net by Feb 28, $3,100.00')).toBeVisible();
    expect(screen.getByText('Period ready to close')).toBeVisible();
  });

  it('Home moves to the next period after a failed write succeeds on retry', async () => {
    const { context } = await launchBeforeMidnight('2027-01-31');
    context.device.faults.failWhen((operation) => operation.includes('insert into "period"'));
    context.clock.setTime('2027-02-01T00:00:00+13:00');
    await screen.findByText('Monday, Feb 1');

    context.device.faults.reset();

    expect(await screen.findByLabelText('Net by Feb 28, $3,100.00')).toBeVisible();
  });
});

describe('on resume', () => {
  it('every period of the past weeks exists', async () => {
    const { user } = await launchBeforeMidnight('2027-01-15');

    await resumeAt(user, '2027-03-10T08:00:00+13:00');

    expect(await screen.findByLabelText('Net by Mar 31, $3,100.00')).toBeVisible();
    expect(screen.getByText(/^Feb 1 – 28.*1 earlier period too$/)).toBeVisible();
  });

  it('a form that was opened before midnight saves the date that it shows', async () => {
    const { context, user } = await launchBeforeMidnight('2027-01-31');
    await user.press('Log day');

    await resumeAt(user, '2027-02-01T00:01:00+13:00');
    await user.press(/^Save/);

    expect(await listColumn(context, 'shift', 'date')).toEqual(['2027-01-15', '2027-01-31']);
  });
});
