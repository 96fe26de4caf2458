import { getCyclicItem } from './sampleCrew';
import { type SeedContext, setContextDate } from './seedContext';
import { seedWorkday } from './seedWorkday';
import { createAdjustments } from '../../src/database/adjustments/saveAdjustments';
import { payWorkersInFull } from '../../src/database/payments/payWorkersInFull';
import { closePeriod } from '../../src/database/payroll/closePeriod';
import { getPeriodPayroll } from '../../src/database/payroll/getPeriodPayroll';
import { getNearestPeriod } from '../../src/database/periods/getPeriod';
import {
  addDays,
  addMonths,
  type DateRange,
  getEarlierDate,
  getWeekday,
  listDates,
} from '../../src/domain/dates';
import type { Period } from '../../src/domain/records';

const MONTHLY_ADJUSTMENTS = [
  { workerIndex: 0, day: 4, kind: 'advance', cents: 50_000, reason: null },
  { workerIndex: 1, day: 5, kind: 'fine', cents: 2000, reason: 'Late' },
  { workerIndex: 2, day: 6, kind: 'advance', cents: 25_000, reason: 'School fees' },
  { workerIndex: 9, day: 7, kind: 'fine', cents: 3500, reason: 'Parking ticket' },
  { workerIndex: 1, day: 8, kind: 'bonus', cents: 12_000, reason: 'Finished early' },
  { workerIndex: 6, day: 8, kind: 'bonus', cents: 7500, reason: 'No rework' },
  { workerIndex: 1, day: 12, kind: 'advance', cents: 30_000, reason: 'Rent' },
  { workerIndex: 7, day: 20, kind: 'advance', cents: 20_000, reason: null },
] as const;

const INDEBTED_WORKER_INDEX = 4;
const UNPAID_WORKER_COUNT = 2;

async function seedAdjustments(context: SeedContext, month: DateRange): Promise<void> {
  for (const { workerIndex, day, kind, cents, reason } of MONTHLY_ADJUSTMENTS) {
    const date = addDays(month.startDate, day - 1);
    if (date <= context.today) {
      const workerIds = [getCyclicItem(context.workers, workerIndex).id];
      await createAdjustments(context, {
        workerIds,
        date,
        kind,
        reason,
        amount: context.convertCents(cents),
      });
    }
  }
}

/** Gives one worker an advance above their earnings, so that the period shows a debt. */
async function seedDebt(context: SeedContext, period: Period): Promise<void> {
  const { lines } = await getPeriodPayroll(context, period.id);
  const line = lines.find(
    ({ workerId }) => workerId === context.workers[INDEBTED_WORKER_INDEX]?.id,
  );
  if (line) {
    const amount = line.net + context.convertCents(6000);
    await createAdjustments(context, {
      workerIds: [line.workerId],
      date: context.today,
      kind: 'advance',
      amount,
      reason: 'Trip home',
    });
  }
}

/** Closes and pays `period`; the latest closed period keeps two workers unpaid. */
async function seedPayday(context: SeedContext, period: Period): Promise<void> {
  const paydayContext = setContextDate(
    context,
    getEarlierDate(addDays(period.endDate, 2), context.today),
  );
  await closePeriod(paydayContext, period.id);
  const { lines } = await getPeriodPayroll(context, period.id);
  const isLatest = addMonths(period.startDate, 2) > context.today;
  const workerIds = lines
    .sort((first, second) => first.worker.number - second.worker.number)
    .slice(isLatest ? UNPAID_WORKER_COUNT : 0)
    .map(({ workerId }) => workerId);
  await payWorkersInFull(paydayContext, { periodId: period.id, workerIds });
}

export async function seedMonth(context: SeedContext, month: DateRange): Promise<void> {
  const workdays = listDates(month).filter(
    (date) => date < context.today && getWeekday(date) % 6 !== 0,
  );
  for (const date of workdays) {
    await seedWorkday(setContextDate(context, date), date);
  }
  await seedAdjustments(context, month);
  const period = await getNearestPeriod(context, month.startDate);
  await (month.endDate < context.today ? seedPayday(context, period) : seedDebt(context, period));
}
