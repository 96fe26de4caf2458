import { screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertAdjustment, insertShift, insertWorker } from '../../../test/support/insertRecords';
import { renderApp } from '../../../test/support/renderApp';

describe('Home', () => {
  it('shows the salary earned through today, before advances', async () => {
    const context = await createTestDatabase();
    const worker = await insertWorker(context, { payType: 'monthly', baseRate: 310_000 });
    await insertAdjustment(context, { workerId: worker.id, kind: 'advance', amount: 50_000 });

    await renderApp(context);

    expect(screen.getByText('$1,500.00')).toBeVisible();
    expect(screen.getByLabelText('Advances paid, $500.00')).toBeVisible();
  });

  it('links to a past period that is still open', async () => {
    const context = await createTestDatabase();
    const worker = await insertWorker(context, { startDate: '2026-12-01' });
    await insertShift(context, { workerId: worker.id, date: '2026-12-10' });
    const user = await renderApp(context);

    await user.press('Period ready to close', 'Close period');

    expect(screen.getByText(/^Close Dec 1/)).toBeVisible();
  });
});
