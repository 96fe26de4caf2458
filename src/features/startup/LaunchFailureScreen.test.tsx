import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';
import { runWithMigration } from '../../../test/support/runWithMigration';
import { createPopulatedDatabase, exportBackupBytes } from '../../../test/support/storage';

async function launchWithFailingMigration() {
  const context = await createPopulatedDatabase('Amina Yusuf');
  const statements = ["update worker set name = 'Changed'", 'select * from missingTable'];
  return runWithMigration(statements, () => renderApp(context));
}

async function launchWithCorruptedDatabase() {
  const context = await createPopulatedDatabase('Amina Yusuf');
  const backupBytes = await exportBackupBytes(context);
  await context.database.schema.dropTable('settings').execute();
  return { user: await renderApp(context), backupBytes };
}

describe('Launch failure screen', () => {
  it('appears after a failed migration', async () => {
    await launchWithFailingMigration();

    expect(screen.getByText('Could not open your records')).toBeVisible();
  });

  it('opens the unchanged records on Retry', async () => {
    const user = await launchWithFailingMigration();

    await user.press('Retry', 'Workers');

    expect(screen.getByText('Amina Yusuf')).toBeVisible();
  });

  it('restores a backup over a corrupted database', async () => {
    const { user, backupBytes } = await launchWithCorruptedDatabase();
    user.services.filePicker.selectedBytes = backupBytes;

    await user.press('Restore a backup', 'Replace', 'Workers');

    expect(screen.getByText('Amina Yusuf')).toBeVisible();
  });

  it('discards the staged copy when the confirmation is canceled', async () => {
    const { user, backupBytes } = await launchWithCorruptedDatabase();
    user.services.filePicker.selectedBytes = backupBytes;

    await user.press('Restore a backup', 'Cancel');

    expect([...user.services.sqlite.databases.keys()]).toEqual(['payroll.db']);
    expect(await user.services.files.list('document/staged-photos')).toEqual([]);
  });

  it('shows why a chosen file cannot be restored', async () => {
    const { user, backupBytes } = await launchWithCorruptedDatabase();
    user.services.filePicker.selectedBytes = backupBytes.slice(0, 200);

    await user.press('Restore a backup');

    expect(await screen.findByRole('alert')).toHaveTextContent(/incomplete/);
  });

  it('asks for an update when a newer version wrote the database', async () => {
    const context = await runWithMigration([], () => createPopulatedDatabase());

    await renderApp(context);

    expect(screen.getByText(/^Your data was saved by a newer version/)).toBeVisible();
  });
});
