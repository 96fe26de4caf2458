import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import {
  insertPieceEntry,
  insertWorker,
  insertWorkType,
} from '../../../test/support/insertRecords';
import { renderApp } from '../../../test/support/renderApp';
import { insertRows } from '../../database/insertRows';

let context;
let entry;

beforeEach(async () => {
  context = await createTestDatabase();
  entry = await insertPieceEntry(context, {
    workerId: (await insertWorker(context)).id,
    workTypeId: (await insertWorkType(context)).id,
  });
});

function insertCopies(copyCount, changes) {
  const copies = Array.from({ length: copyCount }, () => ({
    ...entry,
    ...changes,
    id: context.generateId(),
  }));
  return insertRows(context.database, 'pieceEntry', copies);
}

async function openPiecework() {
  const user = await renderApp(context);
  await user.press('Piecework');
  return user;
}

describe('Piecework', () => {
  it('totals the quantities per date and work type', async () => {
    const { id: workTypeId } = await insertWorkType(context, { name: 'Picking', unit: 'kg' });
    await insertCopies(2, { workTypeId });
    await insertCopies(1, { date: '2027-01-14' });

    await openPiecework();

    expect(screen.getByText('Brick laying: 12.5 m² · Picking: 25 kg')).toBeVisible();
  });

  it('mounts about a screenful of 20,000 entries, under the total of all', async () => {
    await insertCopies(19_999);

    await openPiecework();

    expect(screen.getAllByLabelText(/^Amina Yusuf/).length).toBeLessThan(30);
    expect(screen.getByText('$875,000.00')).toBeVisible();
  });

  it('reads older entries only at the end of the list', async () => {
    await insertCopies(149);
    const user = await openPiecework();
    const getList = () => screen.UNSAFE_getByType(FlashList.type ?? FlashList);
    const countEntries = () => getList().props.data.filter(({ type }) => type === 'item').length;
    const initialCount = countEntries();

    fireEvent(getList(), 'endReached');
    await user.waitUntilIdle();

    expect([initialCount, countEntries()]).toEqual([100, 150]);
  });

  it('deletes a swiped entry', async () => {
    const user = await openPiecework();

    await user.deleteRow('Amina Yusuf');

    expect(screen.getByText('No piecework in this period')).toBeVisible();
  });
});

describe('Piecework date filter', () => {
  let user;

  beforeEach(async () => {
    await insertCopies(149);
    await insertCopies(1, { date: '2027-01-14', note: 'North wall' });
    user = await openPiecework();
    await user.press('Jan 14');
  });

  it('lists only the selected date, which lies beyond the first page', () => {
    expect(screen.getByLabelText(/^Amina Yusuf/)).toHaveTextContent(/North wall/);
  });

  it('presets the date of a new entry', async () => {
    await user.press('Add entry');

    expect(screen.getByLabelText(/^Date, .*Jan 14$/)).toBeVisible();
  });

  it('lists all dates after the last entry of the selected date is deleted', async () => {
    await user.deleteRow('Amina Yusuf');

    expect(screen.getByText('Friday, Jan 15')).toBeVisible();
  });

  it('is reset by opening quick entry', async () => {
    await user.press('Tally', 'Close');

    expect(screen.getByText('Friday, Jan 15')).toBeVisible();
  });
});
