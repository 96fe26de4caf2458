import { act, screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { renderApp } from '../../../test/support/renderApp';
import {
  createPopulatedDatabase,
  editBackupEntry,
  exportBackupBytes,
} from '../../../test/support/storage';

const createBackupBytes = async () =>
  exportBackupBytes(await createPopulatedDatabase('Hugo Pereira'));

/** Opens a screen on a phone whose only worker is Amina Yusuf. */
async function openScreen(label) {
  const user = await renderApp(await createPopulatedDatabase('Amina Yusuf'));
  await user.press('Settings', label);
  return user;
}

async function chooseFile(user, bytes) {
  user.services.filePicker.selectedBytes = bytes;
  await user.press('Choose a file');
}

async function openRestorePreview() {
  const bytes = await createBackupBytes();
  const user = await openScreen('Restore a backup');
  await chooseFile(user, bytes);
  await screen.findByText('Backup from Jan 15, 2027');
  return user;
}

/** Holds every call of `service[methodName]` until the returned function is called. */
function suspendMethod(service, methodName) {
  const method = service[methodName];
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  service[methodName] = (...parameters) => resumed.then(() => method(...parameters));
  return () => act(async () => resume());
}

describe('Backup screen', () => {
  it('shares one file and records the date of the export', async () => {
    const user = await openScreen('Backup');

    await user.press('Export backup');

    expect(await screen.findByText('Last export: Today, Jan 15')).toBeVisible();
    expect(user.services.sharing.sharedFiles).toMatchObject([
      { fileName: 'payroll-backup-2027-01-15.zip' },
    ]);
  });

  it('shows progress and ignores a second press while exporting', async () => {
    const user = await openScreen('Backup');
    const resumeSharing = suspendMethod(user.services.sharing, 'shareFile');

    await user.press('Export backup', 'Creating the backup…');

    expect(await screen.findByRole('progressbar', { value: { now: 100 } })).toBeVisible();
    await resumeSharing();
    await screen.findByText('Last export: Today, Jan 15');
    expect(user.services.sharing.sharedFiles).toHaveLength(1);
  });

  it('reports a failed export and records no date', async () => {
    const user = await openScreen('Backup');
    user.services.faults.failWhen((operation) => operation.startsWith('sharing.shareFile'));

    await user.press('Export backup');

    expect(await screen.findByText(/^Could not export the backup/)).toBeVisible();
    expect(screen.getByText('No backup yet')).toBeVisible();
  });
});

describe('Restore screen', () => {
  it('restores from the first-launch screen without a confirmation', async () => {
    const bytes = await createBackupBytes();
    const user = await renderApp();
    await user.press('Restore a backup');
    await chooseFile(user, bytes);

    await user.press('Restore this backup');

    expect(await screen.findByLabelText('Workers, 1 active')).toBeVisible();
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });

  it('shows what the backup holds', async () => {
    await openRestorePreview();

    expect(screen.getByLabelText('Photos, 1')).toBeVisible();
  });

  it('replaces the records after the confirmation', async () => {
    const user = await openRestorePreview();

    await user.press('Restore this backup', 'Replace', 'Workers');

    expect(screen.getByText('Hugo Pereira')).toBeVisible();
    expect(screen.queryByText('Amina Yusuf')).toBeNull();
  });

  it('keeps the records when the confirmation is canceled', async () => {
    const user = await openRestorePreview();

    await user.press('Restore this backup', 'Cancel', 'Back', 'Back', 'Workers');

    expect(screen.getByText('Amina Yusuf')).toBeVisible();
  });

  it('discards the staged copy on leaving', async () => {
    const user = await openRestorePreview();

    await user.press('Back');

    expect([...user.services.sqlite.databases.keys()]).toEqual(['payroll.db']);
    expect(await user.services.files.list('document/staged-photos')).toEqual([]);
  });

  it.each([
    ['foreign', () => strToU8('name,rate'), /^This file is not a Payroll Tracking backup/],
    ['truncated', (bytes) => bytes.slice(0, -100), /^This backup is incomplete/],
    [
      'newer',
      (bytes) =>
        editBackupEntry(bytes, 'payroll-backup.json', (manifest) => manifest.formatVersion++),
      /^This backup was made by a newer version/,
    ],
  ])(
    'rejects a %s file with a message that names the cause',
    async (_, alterBytes, expectedMessage) => {
      const bytes = alterBytes(await createBackupBytes());
      const user = await openScreen('Restore a backup');

      await chooseFile(user, bytes);

      expect(await screen.findByText(expectedMessage)).toBeVisible();
    },
  );

  it('offers no restore after the choice of another file is canceled', async () => {
    const user = await openRestorePreview();
    user.services.filePicker.selectedBytes = null;

    await user.press('Choose another file');

    expect(screen.getByText('Bring back your records')).toBeVisible();
  });

  it('cannot be left while it checks the file', async () => {
    const bytes = await createBackupBytes();
    const user = await openScreen('Restore a backup');
    const resumeReading = suspendMethod(user.services.files, 'read');
    await chooseFile(user, bytes);

    await user.press('Back');
    await resumeReading();

    expect(await screen.findByText('Backup from Jan 15, 2027')).toBeVisible();
  });

  it('shows no control while it replaces the records', async () => {
    const user = await openRestorePreview();
    suspendMethod(user.services.sqlite, 'moveDatabase');

    await user.press('Restore this backup', 'Replace');

    expect(screen.getByText('Restoring the backup…')).toBeVisible();
    expect(screen.queryAllByRole('button')).toHaveLength(0);
  });

  it('reports a failed restore and reopens the unchanged records', async () => {
    const user = await openRestorePreview();
    user.services.faults.failWhen((operation) => operation.startsWith('files.write'));

    await user.press('Restore this backup', 'Replace');

    expect(await screen.findByText('Could not restore the backup')).toBeVisible();
    await user.press('Go to Home', 'Workers');
    expect(screen.getByText('Amina Yusuf')).toBeVisible();
  });

  it('completes an interrupted restore on Retry', async () => {
    const user = await openRestorePreview();
    user.services.faults.failWhen((operation) => operation.startsWith('sqlite.moveDatabase'));
    await user.press('Restore this backup', 'Replace');
    await screen.findByText('Could not open your records');
    user.services.faults.reset();

    await user.press('Retry', 'Workers');

    expect(screen.getByText('Hugo Pereira')).toBeVisible();
  });
});
