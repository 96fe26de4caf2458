import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { createPopulatedDatabase } from '../support/storage';

async function openDeleteAll() {
  const user = await renderApp(await createPopulatedDatabase('Amina Yusuf'));
  await user.press('Settings', 'Delete all data');
  return user;
}

async function submitConfirmation(user, text) {
  await user.fill('Type DELETE to confirm', text);
  await user.press('Delete all data');
}

const listWorkerNames = ({ services }) =>
  services.sqlite.databases.get('payroll.db').exec('select name from worker')[0]?.values.flat() ??
  [];

describe('Acceptance check 12: delete all', () => {
  it('restarts to the empty state after the typed confirmation', async () => {
    const user = await openDeleteAll();

    await submitConfirmation(user, 'DELETE');

    expect(await screen.findByText('Add your first worker')).toBeVisible();
    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
    expect(listWorkerNames(user)).toEqual([]);
  });

  it('leaves no photo, and no copy of the backup that was exported first', async () => {
    const user = await openDeleteAll();
    await user.press('Export a backup first', 'Export backup');
    await screen.findByText(/^Check that the file arrived/);
    await user.press('Back');

    await submitConfirmation(user, 'Delete ');

    await screen.findByText('Add your first worker');
    expect([...user.services.files.contents.keys()]).toEqual([]);
  });

  it('deletes nothing after another word', async () => {
    const user = await openDeleteAll();

    await submitConfirmation(user, 'yes');

    expect(screen.getByText('Nothing was deleted. Type the word DELETE first.')).toBeVisible();
    expect(listWorkerNames(user)).toEqual(['Amina Yusuf']);
  });

  it('reports a failure and reopens the unchanged records', async () => {
    const user = await openDeleteAll();
    user.services.faults.failWhen((operation) => operation.startsWith('files.write'));

    await submitConfirmation(user, 'DELETE');

    expect(await screen.findByText('Could not delete your data')).toBeVisible();
    await user.press('Go to Home', 'Workers');
    expect(screen.getByText('Amina Yusuf')).toBeVisible();
  });
});
