import type { AppDriver } from '../../automation/createAppDriver';
import type { Scene } from '../scene';

async function openShiftForm(app: AppDriver): Promise<void> {
  await app.press('Shift log', 'Add shift', 'Worker', 'Bohdan Koval');
}

export const scenes: Scene[] = [
  { name: 'shift-batch', isMain: true, open: (app) => app.press('Log day') },
  { name: 'shift-batch-1', data: 'crewOf1', open: (app) => app.press('Log day') },
  {
    name: 'shift-batch-14',
    data: 'crewOf14',
    open: (app) => app.press('Log day', 'Carlos Rivera', 'Sick'),
  },
  { name: 'shift-batch-80', data: 'crewOf80', open: (app) => app.press('Log day') },
  { name: 'shift-batch-extreme', data: 'extreme', open: (app) => app.press('Log day') },
  { name: 'shift-batch-worker', open: (app) => app.press('Log day', 'Bohdan Koval') },
  { name: 'shift-batch-own-times', open: (app) => app.press('Log day', 'Hugo Pereira') },
  { name: 'shift-batch-night', open: (app) => app.press('Log day', 'Hugo Pereira', 'Close') },
  { name: 'shift-batch-logged', open: (app) => app.press('Log day', 'Previous day') },
  {
    name: 'shift-batch-saved',
    async open(app) {
      await app.press('Log day', /^Save \d+ shifts/);
      await app.waitForText(/workers logged/);
    },
  },
  {
    name: 'shift-batch-no-workers',
    data: 'empty',
    open: (app) => app.press('Shift log', 'Log the day'),
  },
  {
    name: 'shift-batch-first-day',
    data: 'crewOf14',
    now: '2027-01-01T17:30:00Z',
    open: (app) => app.press('Log day'),
  },
  {
    name: 'shift-batch-closed',
    async open(app) {
      await app.press('Log day');
      await app.pickDate('Today', '2026-12-26');
    },
  },
  {
    name: 'shift-batch-save-failure',
    async open(app) {
      await app.press('Log day', 'Shift for Carlos Rivera');
      await app.failOperations(/insert into/);
      await app.press(/^Save \d+ shifts/);
      await app.waitForText('Retry');
    },
  },
  {
    name: 'shift-batch-search',
    data: 'crewOf80',
    async open(app) {
      await app.press('Log day');
      await app.fill('Search by name or role', 'mason');
    },
  },
  {
    name: 'shift-batch-conflict',
    data: 'crewOf80',
    async open(app) {
      await app.press('Log day');
      await app.pickTime('Start', '05:00');
      await app.press('Same for all', /^Save \d+ shifts/);
      await app.waitForText(/^Overlaps/);
    },
  },
  { name: 'shift-log', isMain: true, open: (app) => app.press('Shift log') },
  { name: 'shift-log-empty', data: 'empty', open: (app) => app.press('Shift log') },
  { name: 'shift-log-closed', open: (app) => app.press('Shift log', 'Previous period') },
  {
    name: 'shift-log-swipe',
    async open(app) {
      await app.press('Shift log');
      await app.dragRow('Emeka Obi', 150);
      await app.page.mouse.up();
      await app.waitForText('Shift deleted');
      await app.dragRow('Carlos Rivera', 100);
    },
  },
  {
    name: 'shift-log-loading',
    async open(app) {
      // Delays the next statement on its way to SQLite's web worker.
      await app.page.evaluate(() => {
        const { postMessage } = Worker.prototype;
        Worker.prototype.postMessage = function (message: unknown) {
          Worker.prototype.postMessage = postMessage;
          setTimeout(() => this.postMessage(message), 3000);
        };
      });
      await app.page.getByText('Shift log').click();
      await app.page.getByLabel('Loading').waitFor();
    },
  },
  {
    name: 'shift-log-read-failure',
    async open(app) {
      await app.failOperations(/from "shift"/);
      await app.press('Shift log');
      await app.waitForText('Retry');
    },
  },
  { name: 'shift-form', isMain: true, open: openShiftForm },
  {
    name: 'shift-form-no-workers',
    data: 'empty',
    open: (app) => app.press('Shift log', 'Add shift'),
  },
  {
    name: 'shift-form-worker-picker',
    open: (app) => app.press('Shift log', 'Add shift', 'Worker'),
  },
  { name: 'shift-form-date-picker', open: (app) => app.press('Shift log', 'Add shift', 'Date') },
  {
    name: 'shift-form-invalid',
    open: (app) => app.press('Shift log', 'Add shift', 'Other', 'Save shift'),
  },
  {
    name: 'shift-form-overlap',
    async open(app) {
      await openShiftForm(app);
      await app.pickDate('Date', '2027-01-14');
      await app.pickTime('Start', '11:00');
      await app.press('Save shift');
      await app.waitForText(/^Overlaps/);
    },
  },
  {
    name: 'shift-form-save-failure',
    async open(app) {
      await openShiftForm(app);
      await app.failOperations(/insert into/);
      await app.press('Save shift');
      await app.waitForText('Retry');
    },
  },
  {
    name: 'shift-form-discard',
    async open(app) {
      await openShiftForm(app);
      await app.press('Close');
    },
  },
];
