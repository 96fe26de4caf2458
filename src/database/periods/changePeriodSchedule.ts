import { getRegroupScope } from './getRegroupScope';
import type { CalendarDate, DateRange } from '../../domain/dates';
import { assertInRange } from '../../domain/numbers/numberRules';
import { createRegroupedPeriod, getRegroupedRanges } from '../../domain/periods/regroupPeriods';
import { getScheduledRange } from '../../domain/periods/schedule';
import { PERIOD_START_DAY_RULE, type PeriodSchedule } from '../../domain/settings';
import { ENTRY_TABLES } from '../entries/entryRows';
import { insertRows } from '../insertRows';
import type { Database } from '../schema';
import { getSettings } from '../settings/getSettings';
import { type DatabaseContext, runTransaction } from '../transaction';

type SchedulePreview = {
  /** Periods up to this date do not move; null when none is closed or paid. */
  fixedEndDate: CalendarDate | null;
  /** The open periods that would follow, in date order. */
  ranges: (DateRange & { isShort: boolean })[];
  /** How many entries those periods would hold. */
  entryCount: number;
};

export function previewPeriodSchedule(
  context: DatabaseContext,
  schedule: PeriodSchedule,
): Promise<SchedulePreview> {
  return runTransaction(
    context,
    async (context) => {
      assertInRange(schedule.periodStartDay, PERIOD_START_DAY_RULE);
      const scope = await getRegroupScope(context);
      const ranges = getRegroupedRanges(schedule, scope).map((range) => ({
        ...range,
        isShort: getScheduledRange(schedule, range.startDate).startDate !== range.startDate,
      }));
      return { fixedEndDate: scope.fixedEndDate, ranges, entryCount: scope.entryCount };
    },
    'read only',
  );
}

async function reassignEntries(database: Database, periodIds: readonly string[]): Promise<void> {
  for (const table of ENTRY_TABLES) {
    await database
      .updateTable(table)
      .set(({ selectFrom }) => ({
        periodId: selectFrom('period')
          .select('period.id')
          .whereRef('period.endDate', '>=', 'date')
          .orderBy('period.endDate')
          .limit(1),
      }))
      .where('periodId', 'in', periodIds)
      .execute();
  }
}

/** Stores the schedule and regroups the open periods after the last closed or paid one. */
export function changePeriodSchedule(
  context: DatabaseContext,
  { periodType, periodStartDay, periodAnchorDate }: PeriodSchedule,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const { database } = context;
    assertInRange(periodStartDay, PERIOD_START_DAY_RULE);
    await database
      .updateTable('settings')
      .set({ periodType, periodStartDay, periodAnchorDate })
      .execute();
    const settings = await getSettings(context);
    const scope = await getRegroupScope(context);
    const periods = getRegroupedRanges(settings, scope).map((range) =>
      createRegroupedPeriod(range, scope.periods, { settings, newPeriodId: context.generateId() }),
    );
    const replacedIds = scope.periods.map(({ id }) => id);
    // The entries' foreign key to period is deferred until the commit.
    await database.deleteFrom('period').where('id', 'in', replacedIds).execute();
    await insertRows(database, 'period', periods);
    await reassignEntries(database, replacedIds);
  });
}
