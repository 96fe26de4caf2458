import type { AppDriver } from '../../automation/createAppDriver';
import type { Scene } from '../scene';

const openTimeSheet = (app: AppDriver): Promise<void> => app.press('Time sheet');

export const scenes: Scene[] = [
  { name: 'time-sheet', isMain: true, open: openTimeSheet },
  {
    name: 'time-sheet-closed',
    async open(app) {
      await app.press('Time sheet', 'Previous period');
      await app.waitForText(/^Dec 1/);
    },
  },
  { name: 'time-sheet-empty', data: 'empty', open: openTimeSheet },
  { name: 'time-sheet-extreme', data: 'extreme', open: openTimeSheet },
  {
    name: 'time-sheet-scrolled',
    data: 'crewOf14',
    async open(app) {
      await openTimeSheet(app);
      await app.page.getByTestId('table-rows').evaluate((rows) => rows.scrollBy(0, 2000));
      await app.page
        .getByTestId('table-columns')
        .evaluate((columns) => columns.scrollBy(-columns.clientWidth, 0));
    },
  },
  {
    name: 'time-sheet-shift-choice',
    data: 'crewOf14',
    async open(app) {
      await app.press('Time sheet', 'Bohdan Koval has no shift on Friday, Jan 15');
      await app.pickDate('Date', '2027-01-14');
      await app.pickTime('Start', '20:00');
      await app.pickTime('End', '23:00');
      await app.press('Save shift', 'Bohdan Koval worked 10.00 h on Thursday, Jan 14');
    },
  },
  {
    name: 'time-sheet-read-failure',
    data: 'crewOf1',
    async open(app) {
      await app.failOperations(/from "shift"/);
      await openTimeSheet(app);
      await app.waitForText('Retry');
    },
  },
];
