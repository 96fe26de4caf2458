import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import {
  insertPieceEntry,
  insertWorker,
  insertWorkType,
} from '../../../test/support/insertRecords';
import {
  ADD_BUTTON,
  createCrew,
  listStoredEntries,
  openQuickEntry,
} from '../../../test/support/quickPieceEntry';
import { renderApp } from '../../../test/support/renderApp';

const listTileLabels = () =>
  screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);

describe('Quick piece entry with a fixed work type', () => {
  it('adds an entry in 2 taps plus the digits', async () => {
    const { context } = await createCrew();
    const user = await openQuickEntry(context);
    user.tapCount = 0;

    await user.press('Hugo Pereira', ...'12.5', ADD_BUTTON);

    expect(await listStoredEntries(context)).toEqual(['#2: 12.5']);
    expect(user.tapCount).toBe(2 + 4);
  });

  it("shows each worker's total of the date", async () => {
    const { context, ...ids } = await createCrew();
    await insertPieceEntry(context, ids);
    await insertPieceEntry(context, { ...ids, date: '2027-01-14' });
    const user = await openQuickEntry(context);

    await user.press('Amina Yusuf', '3', ADD_BUTTON);

    expect(listTileLabels()).toEqual([
      'Amina Yusuf, #1 · 15.5 m² today',
      'Hugo Pereira, #2 · Nothing yet',
    ]);
  });

  it('undoes only the last entry', async () => {
    const { context } = await createCrew();
    const user = await openQuickEntry(context);

    await user.press('Amina Yusuf', '3', ADD_BUTTON, 'Hugo Pereira', '4', ADD_BUTTON, 'Undo');

    expect(await listStoredEntries(context)).toEqual(['#1: 3']);
  });

  it('saves an outlier after confirmation', async () => {
    const { context, ...ids } = await createCrew();
    await insertPieceEntry(context, ids);
    await insertPieceEntry(context, ids);
    const user = await openQuickEntry(context);

    await user.press('Hugo Pereira', ...'125', ADD_BUTTON, 'Save anyway');

    expect(await listStoredEntries(context)).toContain('#2: 125');
  });

  it('compares the first entry of a date with earlier dates', async () => {
    const { context, ...ids } = await createCrew();
    await insertPieceEntry(context, { ...ids, date: '2027-01-14' });
    await insertPieceEntry(context, { ...ids, date: '2027-01-14' });
    const user = await openQuickEntry(context);

    await user.press('Hugo Pereira', ...'125', ADD_BUTTON);

    expect(screen.getByText('This is far more than recent entries. Is that right?')).toBeVisible();
  });

  it('returns a declined outlier to the keypad for correction', async () => {
    const { context, ...ids } = await createCrew();
    await insertPieceEntry(context, ids);
    await insertPieceEntry(context, ids);
    const user = await openQuickEntry(context);

    await user.press(
      'Hugo Pereira',
      ...'125',
      ADD_BUTTON,
      'Cancel',
      'Delete last digit',
      ADD_BUTTON,
    );

    expect(await listStoredEntries(context)).toEqual(['#1: 12.5', '#1: 12.5', '#2: 12']);
  });

  it('names the limit of a quantity while it is typed', async () => {
    const { context } = await createCrew();
    const user = await openQuickEntry(context);

    await user.press(...'100001');

    expect(screen.getByRole('alert')).toHaveTextContent('Must be at most 100,000.');
  });

  it('finds one of 80 workers with equal names by number', async () => {
    const { context } = await createCrew();
    for (let number = 3; number <= 80; number++) {
      await insertWorker(context, { name: 'Ana Silva' });
    }
    const user = await openQuickEntry(context);

    await user.press('Search');
    await user.fill('Name or worker number', '77');
    await user.press('Ana Silva', '6', 'Add for Ana Silva #77');

    expect(await listStoredEntries(context)).toEqual(['#77: 6']);
  });

  it('opens the search from the main button while no worker is selected', async () => {
    const { context } = await createCrew();
    const user = await openQuickEntry(context);
    await user.press('Amina Yusuf', '3', ADD_BUTTON);
    context.clock.setTime(new Date(context.clock.getTime() + 1000).toISOString());

    await user.press('6', 'Choose a worker');
    await user.fill('Name or worker number', '2');
    await user.press('Hugo Pereira', ADD_BUTTON);

    expect(await listStoredEntries(context)).toEqual(['#1: 3', '#2: 6']);
  });

  it('opens the picker from the main button while no work type is selected', async () => {
    const { context } = await createCrew();
    await insertWorkType(context, { name: 'Tiling' });
    const user = await openQuickEntry(context);

    // The fixed choice has the same label, and the main button comes after it.
    fireEvent.press(screen.getAllByLabelText('Choose a work type').at(-1));
    await user.waitUntilIdle();

    expect(screen.getByLabelText('Tiling, $3.50 per m²')).toBeOnTheScreen();
  });

  it("uses the locale's decimal separator", async () => {
    const { context } = await createCrew({ languageTags: ['en-DE'] });
    const user = await openQuickEntry(context);

    await user.press('Amina Yusuf', ...'1,250', ADD_BUTTON);

    expect(await listStoredEntries(context)).toEqual(['#1: 1.25']);
  });

  it('keeps a chosen date between entries', async () => {
    const { context } = await createCrew();
    const user = await openQuickEntry(context);

    await user.pickDate('Jan 15', '2027-01-13');
    await user.press('Amina Yusuf', '3', ADD_BUTTON, 'Hugo Pereira', '4', ADD_BUTTON);

    expect(await context.database.selectFrom('pieceEntry').select('date').execute()).toEqual([
      { date: '2027-01-13' },
      { date: '2027-01-13' },
    ]);
  });

  it('asks before closing with typed digits', async () => {
    const { context } = await createCrew();
    const user = await openQuickEntry(context);

    await user.press('2', 'Close', 'Keep editing');

    expect(screen.getByLabelText('Quantity, 2 m², $7.00')).toBeVisible();
  });
});

describe('Quick piece entry with a fixed worker', () => {
  it('starts with the worker from whose screen it was opened', async () => {
    const { context } = await createCrew();
    const user = await renderApp(context);

    await user.press('Workers', 'Hugo Pereira', 'Tally', 'Brick laying', '4', ADD_BUTTON);

    expect(await listStoredEntries(context)).toEqual(['#2: 4']);
  });

  it('adds each further entry in 2 taps plus the digits', async () => {
    const { context } = await createCrew();
    await insertWorkType(context, { name: 'Tiling' });
    const user = await openQuickEntry(context);
    await user.press('One worker', 'Hugo Pereira', 'Tiling', '3', ADD_BUTTON);
    user.tapCount = 0;

    await user.press('Brick laying', '4', ADD_BUTTON);

    expect(await listStoredEntries(context)).toEqual(['#2: 3', '#2: 4']);
    expect(user.tapCount).toBe(2 + 1);
  });

  it("lists the worker's recent work types first, and keeps that order after an entry", async () => {
    const { context, workerId, workTypeId } = await createCrew();
    const tiling = await insertWorkType(context, { name: 'Tiling' });
    const otherWorker = await insertWorker(context, { name: 'Ana Silva' });
    await insertPieceEntry(context, { workerId, workTypeId: tiling.id, date: '2027-01-13' });
    await insertPieceEntry(context, { workerId: otherWorker.id, workTypeId });
    const user = await openQuickEntry(context);

    await user.press('Amina Yusuf', 'One worker', 'Brick laying', '4', ADD_BUTTON);

    expect(listTileLabels()).toEqual(['Tiling, Nothing yet', 'Brick laying, 4 m² today']);
  });
});

it('opens in one tap from Home when every worker is paid by the piece', async () => {
  const context = await createTestDatabase();
  await insertWorker(context, { payType: 'piece', baseRate: 0 });
  await insertWorkType(context);
  const user = await renderApp(context);

  await user.press('Tally', 'Brick laying', '8', ADD_BUTTON);

  expect(await listStoredEntries(context)).toEqual(['#1: 8']);
});

it('leads to adding a work type when there is none', async () => {
  const context = await createTestDatabase();
  await insertWorker(context);
  const user = await openQuickEntry(context);

  await user.press('Add work type');
  await user.fill('Name', 'Hemming');
  await user.fill('Unit price', '0.25');
  await user.press('Save work type', 'Hemming', '8', ADD_BUTTON);

  expect(await listStoredEntries(context)).toEqual(['#1: 8']);
});
