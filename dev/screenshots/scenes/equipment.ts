import type { AppDriver } from '../../automation/createAppDriver';
import type { Scene } from '../scene';

const LONG_NAME = 'Self-propelled articulated boom lift with a rotating basket';

async function takePhoto(app: AppDriver): Promise<void> {
  await app.press('Take a photo');
  await app.waitForText(/^Camera$/);
  await app.press('Take a photo');
  await app.waitForText('Retake');
}

async function openItemWithPhoto(app: AppDriver): Promise<void> {
  await app.press('Equipment', 'Demolition hammer');
  await takePhoto(app);
}

async function addExtremeItem(app: AppDriver): Promise<void> {
  await app.press('Equipment', 'Add item');
  await app.fill('Name', LONG_NAME);
  await app.fill('Code', 'PLANT-2027-NORTH-000417');
  await app.fill('Serial number', '8820417882041788204');
  await app.fill('Location', 'Riverside logistics park, building C, underground level two');
  await app.press('Responsible worker', /^Alexandria/, 'Save item');
  await app.fill('Name, code or serial', 'lift');
}

export const scenes: Scene[] = [
  { name: 'equipment', isMain: true, open: (app) => app.press('Equipment') },
  { name: 'equipment-empty', data: 'empty', open: (app) => app.press('Equipment') },
  { name: 'equipment-unknown', open: (app) => app.press(/location unknown/) },
  { name: 'equipment-filter', open: (app) => app.press(/location unknown/, 'Location unknown') },
  {
    name: 'equipment-no-match',
    open: (app) => app.press('Equipment', 'Location', 'Site 1', 'Status', 'Lost'),
  },
  {
    name: 'equipment-selection',
    isMain: true,
    open: (app) =>
      app.press('Equipment', 'More actions', 'Select items', 'Angle grinder', 'Circular saw'),
  },
  {
    name: 'equipment-thumbnail',
    async open(app) {
      await openItemWithPhoto(app);
      await app.press('Back');
    },
  },
  {
    name: 'equipment-read-failure',
    async open(app) {
      await app.failOperations(/"photoFileName"/);
      await app.press('Equipment');
      await app.waitForText('Retry');
    },
  },
  { name: 'equipment-extreme', data: 'extreme', open: addExtremeItem },
  { name: 'equipment-detail', isMain: true, open: (app) => app.press('Equipment', 'Circular saw') },
  { name: 'equipment-detail-photo', open: openItemWithPhoto },
  {
    name: 'equipment-detail-extreme',
    data: 'extreme',
    async open(app) {
      await addExtremeItem(app);
      await app.press(LONG_NAME);
    },
  },
  { name: 'equipment-camera', open: (app) => app.press('Equipment', 'Add item', 'Take a photo') },
  { name: 'equipment-form', isMain: true, open: (app) => app.press('Equipment', 'Add item') },
  {
    name: 'equipment-form-invalid',
    async open(app) {
      await app.press('Equipment', 'Add item');
      await takePhoto(app);
      await app.fill('Name', 'Cordless drill');
      await app.fill('Code', 't-001');
      await app.press('Save item');
      await app.waitForText(/already used/);
    },
  },
  {
    name: 'equipment-form-camera-denied',
    async open(app) {
      await app.page.evaluate(() => {
        window.preview.services.camera.permission = { status: 'denied', canAskAgain: false };
      });
      await app.press('Equipment', 'Add item');
    },
  },
  {
    name: 'equipment-move',
    isMain: true,
    open: (app) => app.press('Equipment', 'Circular saw', 'Move / hand over'),
  },
  {
    name: 'equipment-move-many',
    async open(app) {
      await app.press('Equipment', 'More actions', 'Select items', 'Select all');
      await app.press('Move / hand over', 'Warehouse');
    },
  },
  {
    name: 'equipment-move-worker-picker',
    open: (app) => app.press('Equipment', 'Circular saw', 'Move / hand over', 'Responsible worker'),
  },
];
