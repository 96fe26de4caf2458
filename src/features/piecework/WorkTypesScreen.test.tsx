import { screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import {
  insertPieceEntry,
  insertWorker,
  insertWorkType,
} from '../../../test/support/insertRecords';
import { renderApp } from '../../../test/support/renderApp';

let context;
let workType;

beforeEach(async () => {
  context = await createTestDatabase();
  workType = await insertWorkType(context);
});

async function insertEntry() {
  const { id: workerId } = await insertWorker(context);
  await insertPieceEntry(context, { workerId, workTypeId: workType.id });
}

async function openWorkTypes() {
  const user = await renderApp(context);
  await user.press('Piecework', 'Work types');
  return user;
}

describe('Work types', () => {
  it('searches archived work types too', async () => {
    await insertWorkType(context, { name: 'Façade', archivedAt: 1 });
    const user = await openWorkTypes();

    await user.fill('Search work types', 'facade');

    expect(screen.getByLabelText(/per m²/)).toHaveTextContent(/Façade/);
  });

  it('rejects a duplicate name beside the field', async () => {
    const user = await openWorkTypes();

    await user.press('Add work type');
    await user.fill('Name', 'brick laying ');
    await user.fill('Unit price', '1');
    await user.press('Save work type');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'There is already a work type called “Brick laying”.',
    );
  });

  it('lists a changed unit and price', async () => {
    const user = await openWorkTypes();

    await user.press('Brick laying', 'pcs');
    await user.fill('Unit price', '0.4');
    await user.press('Save work type');

    expect(screen.getByLabelText('Brick laying, $0.40 each')).toBeVisible();
  });

  it('offers no other unit once there are entries', async () => {
    await insertEntry();
    const user = await openWorkTypes();

    await user.press('Brick laying');

    expect(screen.queryByLabelText('kg')).toBeNull();
  });

  it('restores a deleted work type on Undo', async () => {
    const user = await openWorkTypes();

    await user.press('Brick laying', 'Delete work type', 'Undo');

    expect(screen.getByLabelText('Brick laying, $3.50 per m²')).toBeVisible();
  });

  it('archives a work type that has entries', async () => {
    await insertEntry();
    const user = await openWorkTypes();

    await user.press('Brick laying', 'Archive work type');

    expect(screen.getByText('Archived')).toBeVisible();
  });

  it('brings back an archived work type', async () => {
    await insertWorkType(context, { name: 'Tiling', archivedAt: 1 });
    const user = await openWorkTypes();

    await user.press('Tiling', 'Bring back');

    expect(screen.getByLabelText('Tiling, $3.50 per m²')).toBeVisible();
    expect(screen.queryByText('Archived')).toBeNull();
  });
});
