import { getToday } from '../../domain/clock';
import { addDays, type CalendarDate, containsDate } from '../../domain/dates';
import type { Period } from '../../domain/records';
import { getNearestPeriod } from '../periods/getPeriod';
import { type DatabaseContext, runTransaction } from '../transaction';
import { listWorkerNames } from './listWorkerNames';
import { createWorkerNumberGenerator } from '../../domain/workers/workerNumbers';

export type NewWorkerDefaults = {
  number: number;
  startDate: CalendarDate;
  /** The first date from today that lies in no closed period. */
  firstOpenDate: CalendarDate;
  /** The period to pass to `previewSalary`; null while the current one is closed. */
  currentPeriod: Period | null;
};

async function hasClosedPeriod({ database }: DatabaseContext): Promise<boolean> {
  const period = await database
    .selectFrom('period')
    .select('id')
    .where('status', '=', 'closed')
    .limit(1)
    .executeTakeFirst();
  return period !== undefined;
}

async function getFirstOpenDate(
  { database, clock }: DatabaseContext,
  currentPeriod: Period,
): Promise<CalendarDate> {
  const laterClosedPeriods = await database
    .selectFrom('period')
    .selectAll()
    .where('status', '=', 'closed')
    .where('startDate', '>=', currentPeriod.startDate)
    .orderBy('startDate')
    .execute();
  return laterClosedPeriods.reduce(
    (date, period) => (containsDate(period, date) ? addDays(period.endDate, 1) : date),
    getToday(clock),
  );
}

export function getNewWorkerDefaults(context: DatabaseContext): Promise<NewWorkerDefaults> {
  return runTransaction(
    context,
    async (context) => {
      const period = await getNearestPeriod(context, getToday(context.clock));
      const workers = await listWorkerNames(context);
      const generateNumber = createWorkerNumberGenerator(workers.map(({ number }) => number));
      const firstOpenDate = await getFirstOpenDate(context, period);
      return {
        number: generateNumber(),
        // Before the first close, the owner is entering workers who were already employed.
        startDate: (await hasClosedPeriod(context)) ? firstOpenDate : period.startDate,
        firstOpenDate,
        currentPeriod: period.status === 'open' ? period : null,
      };
    },
    'read only',
  );
}
