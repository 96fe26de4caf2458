import { screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import {
  insertPieceEntry,
  insertWorker,
  insertWorkType,
} from '../../../test/support/insertRecords';
import { renderApp } from '../../../test/support/renderApp';

let context;
let workerId;
let workTypeId;

beforeEach(async () => {
  context = await createTestDatabase();
  workerId = (await insertWorker(context)).id;
  workTypeId = (await insertWorkType(context)).id;
});

async function openForm(label) {
  const user = await renderApp(context);
  await user.press('Piecework', label);
  return user;
}

/** Hugo last did Tiling, and the newest entry of anyone is Brick laying. */
async function insertHistory() {
  const worker = await insertWorker(context, { name: 'Hugo Pereira' });
  const tiling = await insertWorkType(context, { name: 'Tiling', unitPrice: 900 });
  await insertPieceEntry(context, { workerId: worker.id, workTypeId: tiling.id });
  await insertPieceEntry(context, { workerId, workTypeId });
}

const listStoredEntries = () => context.database.selectFrom('pieceEntry').selectAll().execute();

describe('Piece entry form', () => {
  it('shows the amount while typing', async () => {
    const user = await openForm('Add entry');

    await user.fill('Quantity', '12,5');

    expect(screen.getByLabelText('Amount, $43.75, 12.5 m² × $3.50')).toBeVisible();
  });

  it('saves an overridden price', async () => {
    const user = await openForm('Add entry');

    await user.fill('Quantity', '10');
    await user.fill('Unit price', '4');
    await user.press('Save entry');

    expect(await listStoredEntries()).toMatchObject([{ unitPrice: 400, amount: 4000 }]);
  });

  it("starts from the chosen worker's last work type and its price", async () => {
    await insertHistory();
    const user = await openForm('Add entry');

    await user.press('Worker', 'Hugo Pereira');

    expect(screen.getByLabelText('Work type, Tiling')).toBeVisible();
    expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('9.00');
  });

  it('keeps the work type for which a quantity was typed before the worker was chosen', async () => {
    await insertHistory();
    const user = await openForm('Add entry');

    await user.fill('Quantity', '10');
    await user.press('Worker', 'Hugo Pereira');

    expect(screen.getByLabelText('Work type, Brick laying')).toBeVisible();
  });

  it('adds the searched work type inline and keeps the typed quantity', async () => {
    const user = await openForm('Add entry');
    await user.fill('Quantity', '100');

    await user.press('Work type');
    await user.fill('Search work types', 'Picking');
    await user.press('Add work type', 'kg');
    await user.fill('Unit price', '0.25');
    await user.press('Save work type', 'Save entry');

    expect(screen.getByLabelText('Amina Yusuf, Picking, $25.00, 100 kg × $0.25')).toBeVisible();
  });

  it('keeps the copied price and archived work type of an edited entry', async () => {
    await insertPieceEntry(context, { workerId, workTypeId, unitPrice: 300 });
    await context.database.updateTable('workType').set({ archivedAt: 1 }).execute();
    const user = await openForm('Amina Yusuf');

    await user.fill('Quantity', '10');
    await user.press('Save entry');

    expect(await listStoredEntries()).toMatchObject([{ workTypeId, amount: 3000 }]);
  });

  it('rejects a quantity of 0 beside the field', async () => {
    const user = await openForm('Add entry');

    await user.fill('Quantity', '0');

    expect(screen.getByRole('alert')).toHaveTextContent('Must be more than 0.');
  });

  it('restores a deleted entry on Undo', async () => {
    const entry = await insertPieceEntry(context, { workerId, workTypeId });
    const user = await openForm('Amina Yusuf');

    await user.press('Delete entry', 'Undo');

    expect(await listStoredEntries()).toEqual([entry]);
  });
});
