import type { AppDriver } from '../../automation/createAppDriver';
import { setPreviewTime } from '../../automation/setPreviewTime';
import type { Scene } from '../scene';

const CURRENT_PERIOD = /^Jan 1 – 31/;
const CLOSED_PERIOD = /^Dec 1 – 31/;
const REVIEW_BANNER = /to check before closing$/;

/** Returns the `open` function that presses `labels` in turn, starting in the journal. */
function createJournalSteps(...labels: (string | RegExp)[]): (app: AppDriver) => Promise<void> {
  return (app) => app.press('Payroll journal', ...labels);
}

async function openPeriod(app: AppDriver, label: RegExp): Promise<void> {
  await app.press('Payroll journal', label);
  await app.waitForText('Total net');
}

function scrollToLastColumn({ page }: AppDriver): Promise<void> {
  return page.getByTestId('table-columns').evaluate((columns) => columns.scrollBy(2000, 0));
}

export const scenes: Scene[] = [
  { name: 'journal', isMain: true, open: createJournalSteps() },
  { name: 'journal-empty', data: 'empty', open: createJournalSteps() },
  { name: 'journal-one-period', data: 'crewOf1', open: createJournalSteps() },
  { name: 'journal-extreme', data: 'extreme', open: createJournalSteps() },
  {
    name: 'journal-read-failure',
    data: 'crewOf1',
    async open(app) {
      await app.failOperations(/from "period"/);
      await app.press('Payroll journal');
      await app.waitForText('Retry');
    },
  },
  { name: 'period-detail', isMain: true, open: (app) => openPeriod(app, CURRENT_PERIOD) },
  { name: 'period-detail-breakdown', open: createJournalSteps(CURRENT_PERIOD, /^Base \$/) },
  {
    name: 'period-detail-sorted',
    async open(app) {
      await app.press('Payroll journal', CURRENT_PERIOD, 'Sort by Net');
      await app.page.getByTestId('table-rows').evaluate((rows) => rows.scrollBy(0, 2000));
      await scrollToLastColumn(app);
    },
  },
  { name: 'period-detail-close-early', open: createJournalSteps(CURRENT_PERIOD, 'Close period') },
  { name: 'period-detail-closed', open: (app) => openPeriod(app, CLOSED_PERIOD) },
  { name: 'period-detail-reopen', open: createJournalSteps(CLOSED_PERIOD, 'Reopen') },
  {
    name: 'period-detail-extreme',
    data: 'extreme',
    open: (app) => openPeriod(app, CURRENT_PERIOD),
  },
  {
    name: 'period-detail-extreme-table',
    data: 'extreme',
    async open(app) {
      await openPeriod(app, CURRENT_PERIOD);
      await scrollToLastColumn(app);
    },
  },
  {
    name: 'period-detail-empty',
    data: 'empty',
    async open(app) {
      await setPreviewTime(app, '2027-02-02T09:00:00Z');
      await openPeriod(app, /^Feb 1 – 28/);
    },
  },
  { name: 'period-review', isMain: true, open: createJournalSteps(CURRENT_PERIOD, REVIEW_BANNER) },
  {
    name: 'period-review-extreme',
    data: 'extreme',
    open: createJournalSteps(CURRENT_PERIOD, REVIEW_BANNER),
  },
  {
    name: 'period-review-zero-rate',
    data: 'extreme',
    open: createJournalSteps(CURRENT_PERIOD, REVIEW_BANNER, /Worked time earns nothing$/),
  },
];
