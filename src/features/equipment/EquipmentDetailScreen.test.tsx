import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertWorker } from '../../../test/support/insertRecords';
import { renderApp } from '../../../test/support/renderApp';
import { saveTestEquipment } from '../../../test/support/saveTestEquipment';
import { listEquipment } from '../../database/equipment/listEquipment';

async function openItem(values) {
  const context = await createTestDatabase();
  const worker = await insertWorker(context);
  await saveTestEquipment(context, { responsibleWorkerId: worker.id, ...values });
  const user = await renderApp(context);
  await user.press('Equipment', 'Rotary hammer');
  return { context, user };
}

describe('Equipment detail', () => {
  it('saves a photo without the edit form', async () => {
    const { context, user } = await openItem();

    await user.press('Take a photo', 'Take a photo');

    expect(await listEquipment(context)).toMatchObject([
      { photoFileName: expect.stringMatching(/\.jpg$/) },
    ]);
  });

  it('restores a removed photo on Undo', async () => {
    const { context, user } = await openItem({ photoFileName: 'hammer.jpg' });

    await user.press('Remove', 'Undo');

    expect(await listEquipment(context)).toMatchObject([{ photoFileName: 'hammer.jpg' }]);
  });

  it('reports a photo that fails to load', async () => {
    await openItem({ photoFileName: 'missing.jpg' });

    act(() => screen.UNSAFE_getAllByType(Image).at(-1).props.onError());

    expect(screen.getByText('Could not load the photo')).toBeVisible();
  });

  it('records a location changed in the edit form', async () => {
    const { user } = await openItem();

    await user.press('More actions', 'Edit item');
    await user.fill('Location', '');
    await user.press('Save item');

    expect(screen.getByLabelText('Site 1 → Unknown, Stays with Amina Yusuf, Jan 15')).toBeVisible();
  });

  it('returns to the list after deleting, where Undo restores the item', async () => {
    const { user } = await openItem();

    await user.press('More actions', 'Delete item');
    expect(screen.getByText('No equipment yet')).toBeVisible();
    await user.press('Undo');

    expect(screen.getByRole('button', { name: /^Rotary hammer/ })).toBeVisible();
  });
});

describe('Equipment of a worker with a namesake', () => {
  let user;

  beforeEach(async () => {
    const context = await createTestDatabase();
    const worker = await insertWorker(context);
    await insertWorker(context);
    await saveTestEquipment(context, { responsibleWorkerId: worker.id });
    user = await renderApp(context);
    await user.press('Equipment', 'Rotary hammer', 'Move / hand over');
  });

  it('shows the worker number in the move form', () => {
    expect(screen.getByLabelText(/^Rotary hammer.*Amina Yusuf #1/)).toBeVisible();
  });

  it('shows both worker numbers in the history', async () => {
    await user.press('Responsible worker', /^Amina Yusuf.*#2/, 'Save move');

    expect(screen.getByText('Amina Yusuf #1 → Amina Yusuf #2')).toBeVisible();
  });
});

describe('Move / hand over', () => {
  it('clears the responsible worker and keeps the location', async () => {
    const { user } = await openItem();

    await user.press('Move / hand over', 'Responsible worker', 'Nobody responsible', 'Save move');

    expect(
      screen.getByLabelText('Handed over · Site 1, Amina Yusuf → Nobody, Jan 15'),
    ).toBeVisible();
  });

  it('shows the note of a status change in the history', async () => {
    const { user } = await openItem();

    await user.press('Move / hand over', 'In repair');
    await user.fill('Note', 'Worn brushes');
    await user.press('Save move');

    expect(screen.getByLabelText(/^Status changed · Site 1, .*, Worn brushes/)).toBeVisible();
  });

  it('disables Save for a note without a change', async () => {
    const { user } = await openItem();

    await user.press('Move / hand over');
    await user.fill('Location', ' site 1');
    await user.fill('Note', 'Checked');

    expect(screen.getByRole('button', { name: 'Save move' })).toBeDisabled();
    expect(screen.getByText('Choose a new location, worker or status.')).toBeVisible();
  });

  it('warns that a moved item is still marked lost', async () => {
    const { user } = await openItem({ status: 'lost' });

    await user.press('Move / hand over');
    await user.fill('Location', 'Warehouse');

    expect(screen.getByText(/If it was found, change its status/)).toBeVisible();
  });
});
