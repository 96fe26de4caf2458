import type { AppDriver } from '../../automation/createAppDriver';
import type { Scene } from '../scene';

async function openShiftForm(app: AppDriver): Promise<void> {
  await app.press('Shift log', 'Add shift', 'Worker', 'Bohdan Koval');
}

export const scenes: Scene[] = [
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
    name: 'shift-log-read-failure',
    async open(app) {
      await app.failOperations(/from "shift"/);
      await app.press('Shift log');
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
    },
  },
  {
    name: 'shift-form-save-failure',
    async open(app) {
      await openShiftForm(app);
      await app.failOperations(/insert into/);
      await app.press('Save shift');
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
