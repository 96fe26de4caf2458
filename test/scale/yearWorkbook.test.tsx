import { screen } from '@testing-library/react-native';

import { seedHistory } from '../../bench/seedHistory';
import { createTestDatabase } from '../support/createTestDatabase';
import { renderApp } from '../support/renderApp';

it('rejects a year workbook of 52,400 entries and points to the periods', async () => {
  const context = await createTestDatabase({ now: '2027-02-27T12:00:00Z' });
  await seedHistory(context, { workerCount: 200, monthCount: 2 });
  const user = await renderApp(context);

  await user.press('Payroll journal', 'Export', 'Workbook for 2027');

  expect(screen.getByText(/the limit is 50,000\)\. Open each period/)).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});
