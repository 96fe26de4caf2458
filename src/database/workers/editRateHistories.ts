import { assertEmploymentCoversEntries } from './assertEmploymentCoversEntries';
import { assertRatesRestorable } from './assertRatesRestorable';
import { ensureSalaryPeriods } from './ensureSalaryPeriods';
import { listRates } from './listRates';
import { getToday } from '../../domain/clock';
import { getRequired, groupBy } from '../../domain/collections';
import { addDays, type CalendarDate } from '../../domain/dates';
import { assertNotTooLate } from '../../domain/periods/schedule';
import type { Rate } from '../../domain/records';
import {
  findRateDifferences,
  mergeRates,
  type RateDifference,
  type RateHistory,
} from '../../domain/workers/rateHistory';
import { insertRows } from '../insertRows';
import { assertClosedPayUnchanged } from '../payroll/assertClosedPayUnchanged';
import { type DatabaseContext, runTransaction } from '../transaction';

function findEarliestDate(differences: readonly RateDifference[]): CalendarDate | undefined {
  return differences.map(({ startDate }) => startDate).sort()[0];
}

async function assertDifferencesAllowed(
  context: DatabaseContext,
  workerIds: string[],
  differences: readonly RateDifference[],
): Promise<void> {
  const today = getToday(context.clock);
  for (const { startDate, rate } of differences) {
    // Unemployment starts on the day after the date that the user entered.
    assertNotTooLate(rate ? startDate : addDays(startDate, -1), today);
  }
  const firstUnemployedDate = findEarliestDate(differences.filter(({ rate }) => !rate));
  if (firstUnemployedDate) {
    await assertEmploymentCoversEntries(context, { workerIds, startDate: firstUnemployedDate });
  }
  const firstChangedDate = findEarliestDate(differences);
  if (firstChangedDate) {
    await assertClosedPayUnchanged(context, { workerIds, startDate: firstChangedDate });
  }
}

/**
 * The one write path for rate history: replaces each worker's rows with the result of `editRates`
 * and enforces the rules common to all edits. Returns the previous rows.
 */
export function editRateHistories(
  context: DatabaseContext,
  workerIds: readonly string[],
  editRates: (rates: RateHistory, workerId: string) => RateHistory,
): Promise<Rate[]> {
  return runTransaction(context, async (context) => {
    const { database } = context;
    const uniqueIds = [...new Set(workerIds)];
    const previousRates = await listRates(context, uniqueIds);
    const ratesByWorker = groupBy(previousRates, (rate) => rate.workerId);
    const edits = uniqueIds.map((workerId) => {
      const before = ratesByWorker.get(workerId) ?? [];
      return { before, after: mergeRates(editRates(before, workerId)) };
    });
    const rates = edits.flatMap(({ after }) => after);
    const differences = edits.flatMap(({ before, after }) => findRateDifferences(before, after));

    await database.deleteFrom('rate').where('workerId', 'in', uniqueIds).execute();
    await insertRows(database, 'rate', rates);
    await assertDifferencesAllowed(context, uniqueIds, differences);
    await ensureSalaryPeriods(context, differences);
    return previousRates;
  });
}

/** Makes `rates`, earliest first, the whole history of each worker that they belong to. */
export async function replaceRateHistories(
  context: DatabaseContext,
  rates: readonly Rate[],
): Promise<void> {
  const ratesByWorker = groupBy(rates, (rate) => rate.workerId);
  await runTransaction(context, async (context) => {
    await assertRatesRestorable(context, ratesByWorker);
    await editRateHistories(context, [...ratesByWorker.keys()], (_, workerId) =>
      getRequired(ratesByWorker, workerId),
    );
  });
}
