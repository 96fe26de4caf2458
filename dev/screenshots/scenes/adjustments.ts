import type { AppDriver } from '../../automation/createAppDriver';
import type { Scene } from '../scene';

const NEW_ADVANCE_STEPS = ['Adjustments', 'Advance', 'Add advance'];
const NEW_ABSENCE_STEPS = ['Adjustments', 'Absence', 'Add absence', 'Worker', 'Amina Yusuf'];

async function enterAdvance(app: AppDriver): Promise<void> {
  await app.press(...NEW_ADVANCE_STEPS, 'Worker', 'Bohdan Koval');
  await app.fill('Amount', '150');
}

async function enterCrewAdvance(app: AppDriver, amount: string): Promise<void> {
  await app.press(...NEW_ADVANCE_STEPS, 'Worker', 'Select all', 'Done');
  await app.fill('Amount', amount);
}

export const scenes: Scene[] = [
  { name: 'adjustments', isMain: true, open: (app) => app.press('Adjustments', 'Advance') },
  { name: 'adjustments-absences', open: (app) => app.press('Adjustments', 'Absence') },
  { name: 'adjustments-empty', data: 'empty', open: (app) => app.press('Adjustments') },
  { name: 'adjustments-closed', open: (app) => app.press('Adjustments', 'Previous period') },
  {
    name: 'adjustments-extreme',
    data: 'extreme',
    open: (app) => app.press('Adjustments', 'Advance'),
  },
  {
    name: 'adjustments-read-failure',
    async open(app) {
      await app.failOperations(/from "adjustment"/);
      await app.press('Adjustments');
    },
  },
  { name: 'adjustment-form', isMain: true, open: enterAdvance },
  { name: 'adjustment-form-crew', open: (app) => enterCrewAdvance(app, '50') },
  {
    name: 'adjustment-form-extreme',
    data: 'extreme',
    open: (app) => enterCrewAdvance(app, '25000000'),
  },
  { name: 'adjustment-form-picker', open: (app) => app.press(...NEW_ADVANCE_STEPS, 'Worker') },
  {
    name: 'adjustment-form-picker-several',
    data: 'crewOf80',
    open: (app) => app.press(...NEW_ADVANCE_STEPS, 'Worker', 'Select all', 'Amina Koval'),
  },
  { name: 'adjustment-form-edit', open: (app) => app.press('Adjustments', 'Bohdan Koval') },
  {
    name: 'adjustment-form-invalid',
    open: (app) => app.press(...NEW_ADVANCE_STEPS, 'Save advance'),
  },
  {
    name: 'adjustment-form-no-workers',
    data: 'empty',
    open: (app) => app.press(...NEW_ADVANCE_STEPS),
  },
  {
    name: 'adjustment-form-save-failure',
    async open(app) {
      await enterAdvance(app);
      await app.failOperations(/insert into/);
      await app.press('Save advance');
      await app.waitForText('Retry');
    },
  },
  {
    name: 'adjustment-form-absence',
    async open(app) {
      await app.press(...NEW_ABSENCE_STEPS, 'Leave');
      await app.fill('Number of days', '4.5');
    },
  },
  {
    name: 'adjustment-form-absence-conflict',
    async open(app) {
      await app.press(...NEW_ABSENCE_STEPS);
      await app.pickDate('Date', '2027-01-14');
      await app.press('Save absence');
      await app.waitForText(/^This worker/);
    },
  },
  {
    name: 'adjustment-form-carried-debt',
    async open(app) {
      await app.press(/not paid yet/, 'Amina Yusuf', 'Pay a part');
      await app.fill('Amount', '1800');
      await app.press('Save payment', 'Carry over to next period', 'Back');
      await app.press('Adjustments', 'Advance', /Carried debt$/);
    },
  },
];
