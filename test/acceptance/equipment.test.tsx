import { screen } from '@testing-library/react-native';

import { createTestDatabase } from '../support/createTestDatabase';
import { insertWorker } from '../support/insertRecords';
import { renderApp } from '../support/renderApp';

describe('Equipment acceptance checks', () => {
  it('9. shows a handover in the list and as one move in the history', async () => {
    const context = await createTestDatabase();
    await insertWorker(context, { name: 'Amina Yusuf' });
    await insertWorker(context, { name: 'Bohdan Koval' });
    const user = await renderApp(context);
    await user.press('Equipment', 'Add item');
    await user.fill('Name', 'Rotary hammer');
    await user.fill('Location', 'Site 1');
    await user.press('Responsible worker', 'Amina Yusuf', 'Save item');

    await user.press('Rotary hammer', 'Move / hand over');
    await user.fill('Location', 'Warehouse');
    await user.press('Responsible worker', 'Bohdan Koval', 'Save move');

    expect(screen.getAllByLabelText(/→/)).toHaveLength(1);
    expect(
      screen.getByLabelText('Site 1 → Warehouse, Amina Yusuf → Bohdan Koval, Jan 15'),
    ).toBeVisible();
    await user.press('Back');
    expect(
      screen.getByLabelText('Rotary hammer, T-001 · Warehouse, Bohdan Koval, In use'),
    ).toBeVisible();
  });

  it('11. shows the notice and saves without a photo when the camera is denied', async () => {
    const context = await createTestDatabase();
    context.device.camera.promptResult = { status: 'denied', canAskAgain: false };
    const user = await renderApp(context);
    await user.press('Equipment', 'Add item');
    await user.fill('Name', 'Laser level');

    await user.press('Take a photo');
    expect(screen.getByText('Camera access is off')).toBeVisible();
    await user.press('Save item');

    expect(screen.getByRole('button', { name: /^Laser level, T-001/ })).toBeVisible();
    expect(await context.database.selectFrom('equipment').selectAll().execute()).toMatchObject([
      { photoFileName: null },
    ]);
  });
});
