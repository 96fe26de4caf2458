import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertWorker } from '../../../test/support/insertRecords';
import { renderApp } from '../../../test/support/renderApp';
import { saveTestEquipment } from '../../../test/support/saveTestEquipment';
import { listCurrentLocations } from '../../database/equipment/listLocations';
import { insertRows } from '../../database/insertRows';

async function createDatabaseWithItems() {
  const context = await createTestDatabase();
  const worker = await insertWorker(context);
  await saveTestEquipment(context, { name: 'Saw', code: 'T-1', responsibleWorkerId: worker.id });
  await saveTestEquipment(context, { name: 'Bétonnière', code: 'T-2', location: 'Site 2' });
  await saveTestEquipment(context, { name: 'Level', code: 'T-3', location: '', status: 'lost' });
  return context;
}

function insertDrills({ database, generateId }, itemCount) {
  const rows = Array.from({ length: itemCount }, (_, index) => ({
    id: generateId(),
    name: `Drill ${index}`,
    code: `T-D${index}`,
    codeKey: `t-d${index}`,
    location: 'Depot',
    status: 'in_use',
    createdAt: 0,
  }));
  return insertRows(database, 'equipment', rows);
}

async function openList(context) {
  const user = await renderApp(context);
  await user.press('Equipment');
  return user;
}

async function moveDrillsToSite(itemCount) {
  const context = await createTestDatabase();
  await saveTestEquipment(context);
  await insertDrills(context, itemCount);
  const user = await openList(context);
  user.tapCount = 0;
  await user.press('Location', 'Depot', 'More actions', 'Select items', 'Select all');
  await user.press('Move / hand over', 'Site 1', 'Save move');
  return { context, user };
}

const listRowNames = () =>
  screen.queryAllByLabelText(/, T-/).map(({ props }) => props.accessibilityLabel.split(',')[0]);

describe('Equipment list', () => {
  it.each([
    [[], ['Bétonnière', 'Level', 'Saw']],
    [['Worker', 'Amina Yusuf'], ['Saw']],
    [
      ['Worker', 'Nobody responsible'],
      ['Bétonnière', 'Level'],
    ],
    [['Location', 'Site 2'], ['Bétonnière']],
    [['Location', 'Location unknown'], ['Level']],
    [['Status', 'Lost'], ['Level']],
    [
      ['Status', 'Lost', 'Location', 'Site 2', 'Clear filters'],
      ['Bétonnière', 'Level', 'Saw'],
    ],
  ])('after pressing %j lists %j', async (labels, expectedNames) => {
    const user = await openList(await createDatabaseWithItems());

    await user.press(...labels);

    expect(listRowNames()).toEqual(expectedNames);
  });

  it("filters by unknown location when opened from Home's count", async () => {
    const user = await renderApp(await createDatabaseWithItems());

    await user.press(/^1 item, location unknown/);

    expect(listRowNames()).toEqual(['Level']);
  });

  it('mounts about a screenful of 2,000 items', async () => {
    const context = await createTestDatabase();
    await insertDrills(context, 2000);

    await openList(context);

    expect(listRowNames()).toContain('Drill 10');
    expect(listRowNames().length).toBeLessThan(40);
  });

  it('finds one of 2,000 items by its code', async () => {
    const context = await createTestDatabase();
    await insertDrills(context, 2000);
    const user = await openList(context);

    await user.fill('Name, code or serial', 't-d1999');

    expect(listRowNames()).toEqual(['Drill 1999']);
  });

  it('shares the list as a workbook', async () => {
    const context = await createDatabaseWithItems();
    const user = await openList(context);

    await user.press('More actions', 'Export list');

    await waitFor(() =>
      expect(context.device.sharing.sharedFiles).toMatchObject([
        { fileName: 'Equipment Jan 15, 2027.xlsx' },
      ]),
    );
  });

  it('moves 20 items to another site in 8 taps', async () => {
    const { context, user } = await moveDrillsToSite(20);

    expect(await listCurrentLocations(context)).toEqual([{ location: 'Site 1', itemCount: 21 }]);
    expect(user.tapCount).toBe(8);
  });

  it('reverts a move of several items with one Undo', async () => {
    const { context, user } = await moveDrillsToSite(2);

    await user.press('Undo');

    expect(await listCurrentLocations(context)).toEqual([
      { location: 'Depot', itemCount: 2 },
      { location: 'Site 1', itemCount: 1 },
    ]);
  });

  it("keeps each item's worker and status when only the location changes", async () => {
    const user = await openList(await createDatabaseWithItems());

    await user.press('More actions', 'Select items', 'Select all', 'Move / hand over');
    await user.press('Site 2', 'Save move');

    expect(
      screen.getByRole('button', { name: 'Saw, T-1 · Site 2, Amina Yusuf, In use' }),
    ).toBeVisible();
    expect(screen.getByRole('button', { name: /^Level.*Nobody responsible, Lost$/ })).toBeVisible();
    expect(screen.getByText('2 items moved')).toBeVisible();
  });

  it('keeps the selection when the move is canceled', async () => {
    const user = await openList(await createDatabaseWithItems());

    fireEvent(screen.getByLabelText(/^Saw/), 'longPress');
    await user.press('Move / hand over', 'Close');

    expect(screen.getByRole('checkbox', { name: /^Saw/ })).toBeChecked();
  });

  it('exits selection mode on Back and stays on the list', async () => {
    const user = await openList(await createDatabaseWithItems());

    await user.press('More actions', 'Select items', 'Back');

    expect(screen.getByRole('button', { name: /^Saw/ })).toBeVisible();
  });
});
