import { act, screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { renderApp } from '../../../test/support/renderApp';
import { saveTestEquipment } from '../../../test/support/saveTestEquipment';
import { listEquipment } from '../../database/equipment/listEquipment';

const BLOCKED_PERMISSION = { status: 'denied', canAskAgain: false };

async function openNewItem(context) {
  const user = await renderApp(context);
  await user.press('Equipment', 'Add item');
  await user.fill('Name', 'Ladder');
  return user;
}

describe('Equipment form', () => {
  it('suggests the next code', async () => {
    const context = await createTestDatabase();
    await saveTestEquipment(context, { code: 'DR-09' });

    await openNewItem(context);

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('DR-10');
  });

  it('names the item that already has the code', async () => {
    const context = await createTestDatabase();
    await saveTestEquipment(context, { code: 'DR-01' });
    const user = await openNewItem(context);

    await user.fill('Code', 'dr-01 ');
    await user.press('Save item');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The code DR-01 is already used for “Rotary hammer”.',
    );
  });

  it('saves the retaken photo', async () => {
    const context = await createTestDatabase();
    const user = await openNewItem(context);

    await user.press('Take a photo', 'Take a photo', 'Retake', 'Take a photo', 'Save item');

    const fileNames = await context.device.files.list('document/photos');
    expect(fileNames).toHaveLength(2);
    expect(await listEquipment(context)).toMatchObject([{ photoFileName: fileNames[1] }]);
  });

  it('saves no photo after Remove', async () => {
    const context = await createTestDatabase();
    const user = await openNewItem(context);

    await user.press('Take a photo', 'Take a photo', 'Remove', 'Save item');

    expect(await listEquipment(context)).toMatchObject([{ photoFileName: null }]);
  });

  it('keeps the camera open with the reason when the photo cannot be stored', async () => {
    const context = await createTestDatabase();
    const user = await openNewItem(context);
    context.device.faults.failWhen((operation) => operation === 'camera.downscalePhoto');

    await user.press('Take a photo', 'Take a photo');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not take the photo/);
  });

  it.each(['Camera access is off', 'Take a photo'])(
    'opens the system settings from "%s" when the camera is blocked',
    async (label) => {
      const context = await createTestDatabase();
      context.device.camera.permission = BLOCKED_PERMISSION;
      const user = await openNewItem(context);

      await user.press(label);

      expect(context.device.systemSettings.openCount).toBe(1);
    },
  );

  it('removes the notice after access is granted in the system settings', async () => {
    const context = await createTestDatabase();
    context.device.camera.permission = BLOCKED_PERMISSION;
    const user = await openNewItem(context);
    await user.press('Camera access is off');

    context.device.camera.permission = { status: 'granted', canAskAgain: true };
    await act(async () => context.device.appState.emit('active'));

    expect(screen.queryByText('Camera access is off')).toBeNull();
  });
});
