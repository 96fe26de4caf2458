import type { AppDriver } from '../../automation/createAppDriver';
import { createCrew } from '../../seed/sampleCrew';
import type { Scene } from '../scene';

const DETAIL_PATH = ['Workers', 'Bohdan Koval'];
const MENU_PATH = [...DETAIL_PATH, 'More actions'];
const ARCHIVED_DETAIL_PATH = ['Workers', /^Archived/, 'Marek Nowak'];
const SELECTION_PATH = ['Workers', 'More actions', 'Archive several'];

async function pasteNames(app: AppDriver, nameCount: number): Promise<void> {
  const lines = createCrew(nameCount).map(({ name }, index) => `${index + 1}. ${name}`);
  await app.press('Workers', 'More actions', 'Paste a list');
  await app.fill('Names', lines.join('\n'));
  await app.fill('Rate per hour', '15');
}

async function editRate(app: AppDriver): Promise<void> {
  await app.press(...MENU_PATH, 'Edit');
  await app.fill('Rate per hour', '19.50');
}

async function openRateHistory(app: AppDriver): Promise<void> {
  await editRate(app);
  await app.press('Today', 'Save worker', 'More actions', 'Rate history');
}

export const scenes: Scene[] = [
  { name: 'workers', isMain: true, open: (app) => app.press('Workers') },
  { name: 'workers-empty', data: 'empty', open: (app) => app.press('Workers') },
  { name: 'workers-extreme', data: 'extreme', open: (app) => app.press('Workers') },
  { name: 'workers-1', data: 'crewOf1', open: (app) => app.press('Workers') },
  { name: 'workers-menu', data: 'crewOf80', open: (app) => app.press('Workers', 'More actions') },
  {
    name: 'workers-no-match',
    async open(app) {
      await app.press('Workers');
      await app.fill('Search by name or role', 'Roofer');
    },
  },
  {
    name: 'workers-selection',
    data: 'crewOf14',
    open: (app) => app.press(...SELECTION_PATH, 'Bohdan Koval', 'Emeka Obi'),
  },
  {
    name: 'worker-form',
    isMain: true,
    async open(app) {
      await app.press('Workers', 'Add worker');
      await app.fill('Name', 'Priya Nair');
      await app.press('Monthly');
      await app.fill('Salary per month', '3100');
    },
  },
  {
    name: 'worker-form-invalid',
    data: 'empty',
    open: (app) => app.press('Add worker', 'Save worker'),
  },
  {
    name: 'worker-form-rate-change',
    async open(app) {
      await editRate(app);
      await app.press('Save worker');
    },
  },
  {
    name: 'worker-form-save-failure',
    async open(app) {
      await editRate(app);
      await app.failOperations(/insert into/);
      await app.press('Today', 'Save worker');
      await app.waitForText('Retry');
    },
  },
  { name: 'worker-detail', isMain: true, open: (app) => app.press(...DETAIL_PATH) },
  { name: 'worker-detail-owes', open: (app) => app.press('Workers', 'Emeka Obi') },
  { name: 'worker-detail-closed', open: (app) => app.press(...DETAIL_PATH, 'Previous period') },
  { name: 'worker-detail-menu', open: (app) => app.press(...MENU_PATH) },
  { name: 'worker-detail-payslips', open: (app) => app.press(...DETAIL_PATH, 'All payslips') },
  { name: 'worker-detail-archived', open: (app) => app.press(...ARCHIVED_DETAIL_PATH) },
  {
    name: 'worker-detail-anonymize',
    open: (app) => app.press(...ARCHIVED_DETAIL_PATH, 'More actions', 'Remove personal details'),
  },
  {
    name: 'worker-detail-no-match',
    open: (app) => app.press('Workers', 'Grace Mwangi', 'Shifts'),
  },
  {
    name: 'worker-detail-extreme',
    data: 'extreme',
    async open(app) {
      await app.press('Workers', /^Alexandria/, 'More actions', 'Edit');
      await app.fill('Phone note', '+1 202 555 0147, after 6 PM or through her brother');
      await app.press('Save worker');
      await app.waitForText('Worker saved');
      await app.waitForText(/555 0147/);
    },
  },
  {
    name: 'worker-detail-read-failure',
    async open(app) {
      await app.press('Workers');
      await app.failOperations(/from "equipment"/);
      await app.press('Bohdan Koval');
      await app.waitForText('Retry');
    },
  },
  { name: 'worker-rate-history', open: openRateHistory },
  {
    name: 'worker-rate-form',
    open: (app) => app.press(...MENU_PATH, 'Rate history', 'Change rate'),
  },
  {
    name: 'worker-rate-form-closed',
    async open(app) {
      await openRateHistory(app);
      await app.press('Hourly · $18.00');
      await app.fill('Rate per hour', '17');
      await app.press('Save rate');
      await app.waitForText(/closed period/);
    },
  },
  {
    name: 'worker-archive',
    isMain: true,
    open: (app) => app.press('Workers', 'Carlos Rivera', 'More actions', 'Archive'),
  },
  {
    name: 'worker-archive-80',
    data: 'crewOf80',
    open: (app) => app.press(...SELECTION_PATH, 'Select all', 'Continue'),
  },
  {
    name: 'worker-rehire',
    open: (app) => app.press(...ARCHIVED_DETAIL_PATH, 'More actions', 'Bring back'),
  },
  { name: 'worker-import', isMain: true, data: 'crewOf1', open: (app) => pasteNames(app, 80) },
  {
    name: 'worker-import-empty',
    data: 'empty',
    open: (app) => app.press('Add worker', /Paste a list/),
  },
  { name: 'worker-import-too-many', open: (app) => pasteNames(app, 501) },
  {
    name: 'worker-import-preview',
    data: 'crewOf1',
    async open(app) {
      await pasteNames(app, 80);
      await app.press('Show all');
    },
  },
];
