import { screen } from '@testing-library/react-native';

import { createTestDatabase } from '../support/createTestDatabase';
import { disableNetwork } from '../support/disableNetwork';
import { insertWorker } from '../support/insertRecords';
import { renderApp } from '../support/renderApp';
import { addEquipment, submitHandover } from '../support/userFlows';

disableNetwork();

describe('Equipment acceptance checks', () => {
  it('9. shows a handover in the list and as one move in the history', async () => {
    const context = await createTestDatabase();
    await insertWorker(context, { name: 'Amina Yusuf' });
    await insertWorker(context, { name: 'Bohdan Koval' });
    const user = await renderApp(context);
    await addEquipment(user, {
      name: 'Rotary hammer',
      location: 'Site 1',
      workerName: 'Amina Yusuf',
    });
    await user.press('Equipment', 'Rotary hammer');

    await submitHandover(user, { location: 'Warehouse', workerName: 'Bohdan Koval' });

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
