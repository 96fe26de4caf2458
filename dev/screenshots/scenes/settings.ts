import type { AppDriver } from '../../automation/createAppDriver';
import { setPreviewTime } from '../../automation/setPreviewTime';
import type { Scene } from '../scene';

async function scrollToEnd(app: AppDriver): Promise<void> {
  await app.page.getByText('Payroll Tracking, version').scrollIntoViewIfNeeded();
}

async function deleteAllData(app: AppDriver, failingOperation?: RegExp): Promise<void> {
  await app.press('Settings', 'Delete all data');
  await app.fill('Type DELETE to confirm', 'DELETE');
  if (failingOperation) {
    await app.failOperations(failingOperation);
  }
  await app.press('Delete all data');
}

export const scenes: Scene[] = [
  { name: 'settings', isMain: true, open: (app) => app.press('Settings') },
  {
    name: 'settings-no-biometrics',
    async open(app) {
      await app.page.evaluate(() => {
        window.preview.services.authentication.availability = 'passcodeOnly';
      });
      await app.press('Settings', 'Send crash reports');
      await scrollToEnd(app);
    },
  },
  { name: 'settings-language', open: (app) => app.press('Settings', 'Language') },
  { name: 'settings-business-name', open: (app) => app.press('Settings', 'Business name') },
  {
    name: 'settings-long-business-name',
    async open(app) {
      await app.press('Settings', 'Business name');
      await app.fill(
        'Business name',
        'Wolfeschlegelsteinhausen & Bergerdorff Bauunternehmung GmbH',
      );
      await app.press('Save');
      await app.waitForText('Settings saved');
    },
  },
  { name: 'settings-currency', data: 'empty', open: (app) => app.press('Settings', 'Currency') },
  { name: 'settings-currency-locked', open: (app) => app.press('Settings', 'Currency') },
  {
    name: 'settings-period',
    isMain: true,
    open: (app) => app.press('Settings', 'Pay period', 'Weekly'),
  },
  {
    name: 'settings-period-invalid',
    async open(app) {
      await app.press('Settings', 'Pay period', 'Twice a month');
      await app.fill('Start day', '31');
      await app.press('Save');
    },
  },
  {
    name: 'settings-pay-rules',
    isMain: true,
    async open(app) {
      await setPreviewTime(app, '2027-02-02T09:00:00Z');
      await app.waitForText('Period ready to close');
      await app.press('Settings', 'Overtime and workdays');
    },
  },
  {
    name: 'settings-pay-rules-invalid',
    async open(app) {
      await app.press('Settings', 'Overtime and workdays');
      await app.fill('Multiplier', '0.5');
      await app.press('Save');
    },
  },
  { name: 'settings-days-off', open: (app) => app.press('Settings', 'Days off') },
  {
    name: 'settings-save-failure',
    async open(app) {
      await app.failOperations(/update "settings"/);
      await app.press('Settings', 'Days off', 'Saturday', 'Save');
      await app.waitForText('Retry');
    },
  },
  { name: 'privacy', isMain: true, open: (app) => app.press('Settings', 'Privacy') },
  { name: 'delete-all', isMain: true, open: (app) => app.press('Settings', 'Delete all data') },
  {
    name: 'delete-all-invalid',
    open: (app) => app.press('Settings', 'Delete all data', 'Delete all data'),
  },
  {
    name: 'delete-all-completed',
    async open(app) {
      await deleteAllData(app);
      await app.waitForText('Add your first worker');
    },
  },
  {
    name: 'delete-all-failure',
    async open(app) {
      await deleteAllData(app, /files.write/);
      await app.waitForText('Could not delete your data');
    },
  },
  {
    name: 'launch-failure',
    async open(app) {
      // The launch that follows Delete all runs the migrations.
      await deleteAllData(app, /create table worker/i);
      await app.waitForText('Could not open your records');
    },
  },
  {
    name: 'recovery',
    async open(app) {
      // A string, since the bundler's helper for named functions does not exist in the page.
      await app.page.evaluate(`void Object.defineProperty(window.preview.services, 'appVersion', {
        get() { throw new Error('Injected render error'); },
      })`);
      await app.press('Settings');
      await app.waitForText('Something went wrong');
      // React logs the error that the boundary caught.
      const otherProblems = app.problems
        .splice(0)
        .filter((problem) => !problem.includes('Injected render error'));
      app.problems.push(...otherProblems);
    },
  },
];
