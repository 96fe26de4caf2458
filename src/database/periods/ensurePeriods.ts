import { getToday } from '../../domain/clock';
import { containsDate, type DateRange, getEarlierDate, getLaterDate } from '../../domain/dates';
import { createOpenPeriod } from '../../domain/periods/createOpenPeriod';
import { assertPlausibleDate, getMissingRanges, isTooEarly } from '../../domain/periods/schedule';
import { insertRows } from '../insertRows';
import { hasRecords } from '../settings/countRecords';
import { getSettings } from '../settings/getSettings';
import { type DatabaseContext, runTransaction } from '../transaction';

async function getCoveredRange({ database }: DatabaseContext): Promise<DateRange | null> {
  const periods = database.selectFrom('period');
  const { startDate, endDate } = await database
    .selectNoFrom([
      periods.select('startDate').orderBy('startDate').limit(1).as('startDate'),
      periods.select('endDate').orderBy('endDate', 'desc').limit(1).as('endDate'),
    ])
    .executeTakeFirstOrThrow();
  return startDate && endDate ? { startDate, endDate } : null;
}

async function insertMissingPeriods(
  context: DatabaseContext,
  coveredRange: DateRange | null,
  requiredRange: DateRange,
): Promise<void> {
  const settings = await getSettings(context);
  const periods = getMissingRanges(settings, coveredRange, requiredRange).map((range) =>
    createOpenPeriod(context.generateId(), range, settings),
  );
  await insertRows(context.database, 'period', periods);
}

/** Creates the periods needed to cover the user-entered `range` and today, without gaps. */
export function ensurePeriods(context: DatabaseContext, range: DateRange): Promise<void> {
  return runTransaction(context, async (context) => {
    const today = getToday(context.clock);
    const coveredRange = await getCoveredRange(context);
    const limits = { today, firstPeriodStartDate: coveredRange?.startDate ?? today };
    assertPlausibleDate(range.startDate, limits);
    assertPlausibleDate(range.endDate, limits);
    await insertMissingPeriods(context, coveredRange, {
      startDate: getEarlierDate(range.startDate, today),
      endDate: getLaterDate(range.endDate, today),
    });
  });
}

/** Runs on launch, on resume and at midnight. Takes no write lock when today is covered. */
export async function ensureCurrentPeriod(context: DatabaseContext): Promise<void> {
  const today = getToday(context.clock);
  const coveredRange = await getCoveredRange(context);
  if (coveredRange && containsDate(coveredRange, today)) {
    return;
  }
  // A device clock can reset to 1970. Without records, the first period may be the wrong one instead.
  if (coveredRange && isTooEarly(today, coveredRange.startDate) && (await hasRecords(context))) {
    return;
  }
  await runTransaction(context, async (context) =>
    insertMissingPeriods(context, await getCoveredRange(context), {
      startDate: today,
      endDate: today,
    }),
  );
}
