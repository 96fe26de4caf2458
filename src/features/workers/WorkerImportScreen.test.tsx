import { screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertWorker } from '../../../test/support/insertRecords';
import { listColumn } from '../../../test/support/listColumn';
import { renderApp } from '../../../test/support/renderApp';

const createNameList = (nameCount) =>
  Array.from({ length: nameCount }, (_, index) => `Picker ${index + 1}`).join('\n');

async function pasteNames(context, text) {
  const user = await renderApp(context);
  await user.press('Workers');
  user.tapCount = 0;
  await user.press('More actions', 'Paste a list');
  await user.fill('Names', text);
  await user.press('Daily');
  await user.fill('Rate per day', '120');
  return user;
}

describe('Worker import', () => {
  it('adds 80 workers in 5 taps from Workers', async () => {
    const user = await pasteNames(await createTestDatabase(), createNameList(80));

    await user.press('Add 80 workers');

    expect(screen.getByLabelText('Active · 80')).toBeVisible();
    expect(user.tapCount).toBe(5);
  });

  it('removes every added worker with one Undo', async () => {
    const context = await createTestDatabase();
    await insertWorker(context);
    const user = await pasteNames(context, createNameList(3));

    await user.press('Add 3 workers', 'Undo');

    expect(await listColumn(context, 'worker', 'name')).toEqual(['Amina Yusuf']);
  });

  it('reports a worker on screen as deleted after Undo', async () => {
    const user = await pasteNames(await createTestDatabase(), 'Hugo Pereira');

    await user.press('Add 1 worker', 'Hugo Pereira', 'Undo');

    expect(screen.getByRole('heading', { name: 'Worker deleted' })).toBeVisible();
  });

  it('shows a duplicate from the end of a long list', async () => {
    const context = await createTestDatabase();
    await insertWorker(context);

    await pasteNames(context, `${createNameList(20)}\n21. amina yusuf`);

    expect(screen.getByLabelText('amina yusuf, A worker already has this name')).toBeVisible();
  });

  it('skips duplicates on request', async () => {
    const context = await createTestDatabase();
    await insertWorker(context);
    const user = await pasteNames(context, 'Amina Yusuf\nHugo Pereira\nHugo Pereira');

    await user.press('Skip 2 duplicates', 'Add 1 worker');

    expect(await listColumn(context, 'worker', 'name')).toEqual(['Amina Yusuf', 'Hugo Pereira']);
  });

  it('mounts 5 preview rows for 500 names', async () => {
    await pasteNames(await createTestDatabase(), createNameList(500));

    expect(screen.getAllByLabelText(/^Picker/)).toHaveLength(5);
  });

  it('states the limit for 501 names before saving', async () => {
    await pasteNames(await createTestDatabase(), createNameList(501));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This list has 501 names. Add at most 500 at a time.',
    );
  });

  it('rejects text that contains no name', async () => {
    const user = await pasteNames(await createTestDatabase(), '1.\n2.\n');

    await user.press('Add workers');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This list has no names. Put one name on each line.',
    );
  });
});
