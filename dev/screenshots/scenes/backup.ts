import type { AppDriver } from '../../automation/createAppDriver';
import type { Scene } from '../scene';

/** Returns the path of the downloaded file. */
async function exportBackup(app: AppDriver): Promise<string> {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.press('Settings', 'Backup', 'Export backup'),
  ]);
  await app.waitForText('Check that the file arrived');
  return download.path();
}

async function chooseFile(app: AppDriver, filePath: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press('Restore a backup', 'Choose a file'),
  ]);
  await fileChooser.setFiles(filePath);
}

async function openRestorePreview(app: AppDriver): Promise<void> {
  const filePath = await exportBackup(app);
  await app.press('Back');
  await chooseFile(app, filePath);
  await app.waitForText('Restore this backup');
}

export const scenes: Scene[] = [
  { name: 'backup', isMain: true, open: (app) => app.press('Settings', 'Backup') },
  {
    name: 'backup-progress',
    async open(app) {
      await app.page.evaluate(() => {
        window.preview.services.sharing.shareFile = () => new Promise(() => {});
      });
      await app.press('Settings', 'Backup', 'Export backup');
    },
  },
  {
    name: 'backup-exported',
    async open(app) {
      await exportBackup(app);
    },
  },
  {
    name: 'backup-failure',
    async open(app) {
      await app.failOperations(/files.(write|append)/);
      await app.press('Settings', 'Backup', 'Export backup');
      await app.waitForText('Could not export');
    },
  },
  { name: 'restore', data: 'empty', open: (app) => app.press('Restore a backup') },
  {
    name: 'restore-foreign-file',
    data: 'empty',
    async open(app) {
      await chooseFile(app, 'package.json');
      await app.waitForText('not a Payroll Tracking backup');
    },
  },
  { name: 'restore-preview', isMain: true, open: openRestorePreview },
  {
    name: 'restore-confirmation',
    async open(app) {
      await openRestorePreview(app);
      await app.press('Restore this backup');
    },
  },
  {
    name: 'restore-completed',
    async open(app) {
      await openRestorePreview(app);
      await app.press('Restore this backup', 'Replace');
      await app.waitForText('Today’s crew');
    },
  },
];
