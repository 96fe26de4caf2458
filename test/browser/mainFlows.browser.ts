import assert from 'node:assert/strict';
import { after, afterEach, before, it } from 'node:test';

import { launchPreview } from '../../dev/automation/launchPreview';
import {
  addAdjustment,
  addBrickLaying,
  addShift,
  addWorker,
  openCurrentPeriod,
  submitHandover,
} from '../support/userFlows';

let preview;
let app;

before(async () => {
  preview = await launchPreview();
});

afterEach(async () => {
  await app.close();
  assert.deepEqual(app.problems, []);
});

after(() => preview.stop());

async function assertTextVisible(text) {
  await assert.doesNotReject(app.waitForText(text));
}

async function downloadFile(...labels) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press(...labels)]);
  return download;
}

it('leads from an empty app to a closed period and a shared payslip', async () => {
  app = await preview.openApp({ data: 'empty' });
  await addWorker(app);
  await addShift(app, { start: '08:00', end: '19:00', breakLabel: '60 min' });
  await addBrickLaying(app, '12,5');
  await addAdjustment(app, 'Advance', '50');
  await openCurrentPeriod(app);

  await app.press('Close period', 'Close period');
  await app.waitForText('Reopen');
  await app.press('Amina Yusuf', 'Share text');

  await assertTextVisible(/Earnings: \$153\.75[^]*Net pay: \$103\.75/);
});

it('keeps the records over a reload', async () => {
  app = await preview.openApp({ data: 'empty' });
  await addWorker(app);

  await app.page.reload();

  await app.press('Workers');
  await assertTextVisible('Amina Yusuf');
});

it('restores a shift that a swipe deleted', async () => {
  app = await preview.openApp({ data: 'empty' });
  await addWorker(app);
  await app.press('Shift log', 'Add shift', 'Save shift');
  await app.dragRow('Amina Yusuf', 150);
  await app.page.mouse.up();
  await app.waitForText('No shifts in this period');

  await app.press('Undo');

  await assertTextVisible('Amina Yusuf');
});

it('saves a shift batch in two taps from Home', async () => {
  app = await preview.openApp({ data: 'crewOf14' });

  await app.press('Log day', /^Save \d+ shifts/);

  await assertTextVisible(/\d+ workers logged/);
});

it('records a handover in the history', async () => {
  app = await preview.openApp({ data: 'crewOf14' });
  await app.press('Equipment', 'Rotary hammer');

  await submitHandover(app, { location: 'Warehouse', workerName: 'Amina Yusuf' });

  await assertTextVisible('Bohdan Koval → Amina Yusuf');
});

it('shares a workbook', async () => {
  app = await preview.openApp({ data: 'crewOf14' });

  const download = await downloadFile('Time sheet', 'Export', 'Workbook');

  assert.match(download.suggestedFilename(), /\.xlsx$/);
});

it('restores the sample data from a backup after Delete all', async () => {
  app = await preview.openApp();
  const download = await downloadFile('Settings', 'Backup', 'Export backup');
  await app.waitForText(/^Check that the file arrived/);
  await app.press('Back', 'Delete all data');
  await app.fill('Type DELETE to confirm', 'DELETE');
  await app.press('Delete all data', 'Restore a backup');

  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press('Choose a file'),
  ]);
  await fileChooser.setFiles(await download.path());
  await app.press('Restore this backup');

  await assertTextVisible('12 active');
});
