import type { AppDriver } from '../../automation/createAppDriver';
import type { Scene } from '../scene';

async function openEntryForm(app: AppDriver): Promise<void> {
  await app.press('Piecework', 'Add entry', 'Worker', 'Bohdan Koval');
  await app.waitForText('$3.50 per m²');
  await app.fill('Quantity', '12.5');
}

async function openTally(app: AppDriver): Promise<void> {
  await app.press('Piecework', 'Tally', /^Amina/, '1', '4', /^Add for/);
  await app.waitForText(/^Added/);
}

async function addLongWorkType(app: AppDriver): Promise<void> {
  await app.press('Add work type');
  await app.fill('Name', 'Reinforced concrete formwork assembly above the fourth floor');
  await app.fill('Unit price', '25000');
  await app.press('Save work type');
  await app.page.getByText('New work type').waitFor({ state: 'hidden' });
}

export const scenes: Scene[] = [
  { name: 'piecework', isMain: true, open: (app) => app.press('Piecework') },
  { name: 'piecework-date', open: (app) => app.press('Piecework', 'Jan 13') },
  { name: 'piecework-empty', data: 'empty', open: (app) => app.press('Piecework') },
  { name: 'piecework-closed', open: (app) => app.press('Piecework', 'Previous period') },
  {
    name: 'piecework-read-failure',
    data: 'empty',
    async open(app) {
      await app.failOperations(/from "pieceEntry" inner join/);
      await app.press('Piecework');
      await app.waitForText('Retry');
    },
  },
  {
    name: 'piecework-extreme',
    data: 'extreme',
    async open(app) {
      await app.press('Piecework', 'Add entry', 'Worker', /^Alexandria/, 'Work type');
      await addLongWorkType(app);
      await app.fill('Quantity', '1000');
      await app.press('Save entry');
      await app.waitForText('Entry saved');
    },
  },
  { name: 'piece-entry-form', isMain: true, open: openEntryForm },
  { name: 'piece-entry-form-edit', open: (app) => app.press('Piecework', 'Dilnoza Karimova') },
  {
    name: 'piece-entry-form-invalid',
    open: (app) => app.press('Piecework', 'Add entry', 'Save entry'),
  },
  {
    name: 'piece-entry-form-picker',
    open: (app) => app.press('Piecework', 'Add entry', 'Work type'),
  },
  {
    name: 'piece-entry-form-new-work-type',
    open: (app) => app.press('Piecework', 'Add entry', 'Work type', 'Add work type'),
  },
  {
    name: 'piece-entry-form-save-failure',
    async open(app) {
      await openEntryForm(app);
      await app.failOperations(/insert into/);
      await app.press('Save entry');
      await app.waitForText('Retry');
    },
  },
  {
    name: 'work-types',
    isMain: true,
    async open(app) {
      await app.press('Piecework', 'Work types', 'Cable laying', 'Archive work type');
      await app.waitForText(/^Archived$/);
    },
  },
  { name: 'work-types-empty', data: 'empty', open: (app) => app.press('Piecework', 'Work types') },
  {
    name: 'work-type-form',
    data: 'empty',
    open: (app) => app.press('Piecework', 'Work types', 'Add work type'),
  },
  { name: 'work-type-form-edit', open: (app) => app.press('Piecework', 'Work types', 'Tiling') },
  {
    name: 'tally',
    isMain: true,
    data: 'crewOf14',
    async open(app) {
      await openTally(app);
      await app.press('Bohdan Koval', ...'12.5');
    },
  },
  { name: 'tally-crew-of-1', data: 'crewOf1', open: (app) => app.press('Piecework', 'Tally') },
  {
    name: 'tally-crew-of-80',
    data: 'crewOf80',
    async open(app) {
      await openTally(app);
      await app.press('Search');
      await app.fill('Name or worker number', '57');
      await app.press(/#57/, '8');
    },
  },
  {
    name: 'tally-search',
    data: 'crewOf80',
    async open(app) {
      await app.press('Piecework', 'Tally', 'Search');
      await app.fill('Name or worker number', 'kov');
    },
  },
  {
    name: 'tally-no-match',
    async open(app) {
      await app.press('Piecework', 'Tally', 'Choose a worker');
      await app.fill('Name or worker number', 'Zoe');
    },
  },
  { name: 'tally-no-workers', data: 'empty', open: (app) => app.press('Piecework', 'Tally') },
  {
    name: 'tally-one-worker',
    data: 'crewOf14',
    async open(app) {
      await app.press('Piecework', 'Tally', 'One worker', 'Bohdan Koval');
      await app.press('Tiling', '6', /^Add for/, 'Brick laying', '9');
      await app.waitForText('6 m² today');
    },
  },
  {
    name: 'tally-outlier',
    data: 'crewOf14',
    async open(app) {
      await openTally(app);
      await app.press(/^Amina/, '9', /^Add for/, 'Bohdan Koval', ...'125', /^Add for/);
      await app.waitForText('Save anyway');
    },
  },
  {
    name: 'tally-save-failure',
    data: 'crewOf14',
    async open(app) {
      await openTally(app);
      await app.failOperations(/insert into/);
      await app.press('Bohdan Koval', ...'12.5', /^Add for/);
      await app.waitForText('Retry');
    },
  },
  {
    name: 'tally-closed',
    async open(app) {
      await app.press('Piecework', 'Tally');
      await app.pickDate('Jan 15', '2026-12-15');
    },
  },
  {
    name: 'tally-extreme',
    data: 'extreme',
    async open(app) {
      await app.press('Piecework', 'Tally', /Today, Jan 15/);
      await addLongWorkType(app);
      await app.press(/^Alexandria/, ...'999', /^Add for/, /^Alexandria/, ...'1000');
    },
  },
];
