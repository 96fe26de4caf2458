import { closePeriod } from '../../src/database/payroll/closePeriod';
import { calculatePayLines } from '../../src/database/payroll/payLines';
import { getNearestPeriod } from '../../src/database/periods/getPeriod';

export function listStoredPeriods({ database }) {
  return database.selectFrom('period').selectAll().orderBy('startDate').execute();
}

/** Returns the stored periods as `[startDate, endDate]` tuples. */
export async function listPeriodDates(context) {
  return (await listStoredPeriods(context)).map(({ startDate, endDate }) => [startDate, endDate]);
}

/** Returns the worker's calculated base pay in each stored period, earliest first. */
export async function listBasePay(context, workerId) {
  const periods = await listStoredPeriods(context);
  const payLines = await calculatePayLines(context, { periods, workerIds: [workerId] });
  return periods.map(({ id }) => payLines.find(({ periodId }) => periodId === id)?.base ?? 0);
}

export async function closePeriodOn(context, date) {
  const period = await getNearestPeriod(context, date);
  await closePeriod(context, period.id);
  return period;
}
