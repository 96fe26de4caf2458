import { createTestDatabase } from './createTestDatabase';
import { insertAdjustment, insertWorker } from './insertRecords';
import { closePeriod } from '../../src/database/payroll/closePeriod';
import { getPayslip } from '../../src/database/payroll/getPayslip';
import { ensurePeriods } from '../../src/database/periods/ensurePeriods';
import { getNearestPeriod } from '../../src/database/periods/getPeriod';

/** Creates the period if it is missing. */
export async function resolvePeriodId(context, date) {
  await ensurePeriods(context, { startDate: date, endDate: date });
  return (await getNearestPeriod(context, date)).id;
}

export async function getPayrollLine(context, key) {
  return (await getPayslip(context, key)).line;
}

/** One worker with a salary of 1,650.00 in the open period of January 2027. */
export async function createSalaryFixture(workerValues = {}) {
  const context = await createTestDatabase();
  const { id: workerId } = await insertWorker(context, {
    payType: 'monthly',
    baseRate: 165_000,
    ...workerValues,
  });
  const periodId = await resolvePeriodId(context, '2027-01-15');
  return { context, workerId, periodId, key: { periodId, workerId } };
}

export async function createClosedSalaryFixture() {
  const fixture = await createSalaryFixture();
  await closePeriod(fixture.context, fixture.periodId);
  return fixture;
}

/** January is closed with a net of -60.00. */
export async function createDebtFixture() {
  const fixture = await createSalaryFixture();
  const { context, workerId, periodId } = fixture;
  await insertAdjustment(context, { workerId, kind: 'advance', amount: 171_000 });
  await closePeriod(context, periodId);
  return fixture;
}
