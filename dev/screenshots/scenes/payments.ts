import type { AppDriver } from '../../automation/createAppDriver';
import type { Scene } from '../scene';

const UNPAID_TASK = /not paid yet/;
const OPEN_PERIOD_PAYMENTS = ['Payroll journal', /^Jan 1 – 31/, 'Payments'];

async function typePayment(app: AppDriver, amountText: string): Promise<void> {
  await app.press(UNPAID_TASK, 'Amina Yusuf', 'Pay a part');
  await app.fill('Amount', amountText);
}

/** Returns a scene's steps: pay `amountText` to one worker, then press `labels`. */
function createPaymentSteps(amountText: string, ...labels: string[]): Scene['open'] {
  return async (app) => {
    await typePayment(app, amountText);
    await app.press('Save payment', ...labels);
  };
}

/** Returns a scene's steps: overpay two workers, then press `labels`. */
function createDebtSteps(...labels: string[]): Scene['open'] {
  return async (app) => {
    await createPaymentSteps('1800', 'Bohdan Koval', 'Pay a part')(app);
    await app.fill('Amount', '5000');
    await app.press('Save payment');
    await app.waitForText('Carry over all debts');
    await app.press(...labels);
  };
}

export const scenes: Scene[] = [
  { name: 'payments-closed', isMain: true, open: (app) => app.press(UNPAID_TASK) },
  { name: 'payments-open', data: 'crewOf80', open: (app) => app.press(...OPEN_PERIOD_PAYMENTS) },
  { name: 'payments-extreme', data: 'extreme', open: (app) => app.press(UNPAID_TASK) },
  { name: 'payments-menu', open: createPaymentSteps('1000', 'Amina Yusuf') },
  {
    name: 'payments-overpaid',
    async open(app) {
      await createPaymentSteps('1800')(app);
      await app.waitForText('Overpaid, owes');
    },
  },
  { name: 'payments-debts', open: createDebtSteps() },
  { name: 'payments-debts-carried', open: createDebtSteps('Carry over all debts') },
  { name: 'journal-owed', open: createDebtSteps('Back', 'Payroll journal') },
  {
    name: 'payments-undo-carry-over',
    open: createPaymentSteps('1800', 'Carry over to next period', 'Undo carry-over'),
  },
  {
    name: 'payments-all-paid',
    async open(app) {
      await app.press(UNPAID_TASK, 'Mark everyone paid');
      await app.waitForText('12 of 12');
    },
  },
  {
    name: 'payments-no-match',
    async open(app) {
      await app.press(UNPAID_TASK);
      await app.fill('Search by name or role', 'Zoe');
    },
  },
  {
    name: 'payments-read-failure',
    async open(app) {
      await app.waitForText(UNPAID_TASK);
      await app.failOperations(/from "payment"/);
      await app.press(UNPAID_TASK);
      await app.waitForText('Retry');
    },
  },
  { name: 'payment-form', open: (app) => typePayment(app, '1000') },
  { name: 'payment-form-invalid', open: createPaymentSteps('0') },
  {
    name: 'payslip-closed',
    isMain: true,
    open: (app) => app.press(UNPAID_TASK, 'Bohdan Koval', 'Payslip'),
  },
  { name: 'payslip-partly-paid', open: createPaymentSteps('1000', 'Amina Yusuf', 'Payslip') },
  {
    name: 'payslip-carried-debt',
    open: createPaymentSteps('1800', 'Carry over to next period', 'Amina Yusuf', 'Payslip'),
  },
  {
    name: 'payslip-extreme',
    data: 'extreme',
    open: (app) => app.press(UNPAID_TASK, /^Alexandria/, 'Payslip'),
  },
  {
    name: 'payslip-text',
    open: (app) => app.press(UNPAID_TASK, 'Bohdan Koval', 'Payslip', 'Share text'),
  },
  {
    name: 'payslip-draft-owes',
    open: (app) => app.press(...OPEN_PERIOD_PAYMENTS, 'Emeka Obi', 'Payslip'),
  },
  { name: 'export-year', open: (app) => app.press('Payroll journal', 'Export') },
  { name: 'export-period', open: (app) => app.press(UNPAID_TASK, 'Export') },
  {
    name: 'export-failure',
    async open(app) {
      await app.failOperations(/printToPdf/);
      await app.press(UNPAID_TASK, 'Export', 'Payslips');
      await app.waitForText('Retry');
    },
  },
];
