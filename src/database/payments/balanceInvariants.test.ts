import fc from 'fast-check';

import { addPayment } from './addPayment';
import { carryDebts } from './carryDebts';
import { deleteCarriedDebts } from './deleteCarriedDebts';
import { deletePayments } from './deletePayments';
import { payWorkersInFull } from './payWorkersInFull';
import {
  createDebtFixture,
  getPayrollLine,
  resolvePeriodId,
} from '../../../test/support/payrollFixtures';
import { sumBy } from '../../domain/money';
import { ValidationError } from '../../domain/ValidationError';
import { closePeriod } from '../payroll/closePeriod';
import { listJournalPeriods } from '../payroll/listJournalPeriods';
import { reopenPeriod } from '../payroll/reopenPeriod';

const ACTIONS = {
  carryDebts,
  close: (context, { periodId }) => closePeriod(context, periodId),
  reopen: (context, { periodId }) => reopenPeriod(context, periodId),
  deleteCarriedDebts,
  payWorkersInFull,
  addPayment: (context, key) =>
    addPayment(context, { ...key, id: context.generateId(), amount: 100_000 }),
  async deleteFirstPayment(context, key) {
    const { payments } = await getPayrollLine(context, key);
    await deletePayments(
      context,
      payments.slice(0, 1).map(({ id }) => id),
    );
  },
};

const stepsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.constantFrom('2027-01-01', '2027-02-01')),
  { minLength: 10, maxLength: 30 },
);

/** Returns the journal rows of January to March, each with the worker's line. */
async function runSteps(steps) {
  const { context, workerId } = await createDebtFixture();
  await resolvePeriodId(context, '2027-03-01');
  for (const [actionName, date] of steps) {
    const periodId = await resolvePeriodId(context, date);
    await ACTIONS[actionName](context, { periodId, workerId }).catch((error) =>
      expect(error).toBeInstanceOf(ValidationError),
    );
  }
  const { items } = await listJournalPeriods(context);
  return Promise.all(
    items.map(async (summary) => ({
      summary,
      line: await getPayrollLine(context, { periodId: summary.id, workerId }),
    })),
  );
}

function assertInvariant(checkPeriods) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) =>
    checkPeriods(await runSteps(steps)),
  );
  return fc.assert(property, { seed: 1, numRuns: 25 });
}

describe('any sequence of payments, carried debts, closes and reopens', () => {
  it('counts no debt twice and loses none', () =>
    assertInvariant((periods) => {
      const total = sumBy(
        periods,
        ({ line }) => line.paidAmount + line.unpaidAmount - line.owedAmount,
      );

      // Three salaries of 165_000, minus the cash advance of 171_000.
      expect(total).toBe(324_000);
    }));

  it('keeps the unpaid worker count consistent with the lines', () =>
    assertInvariant((periods) => {
      for (const { summary, line } of periods) {
        expect(summary.unpaidWorkerCount).toBe(line.unpaidAmount > 0 ? 1 : 0);
      }
    }));
});
