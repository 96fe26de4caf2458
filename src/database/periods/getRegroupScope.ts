import { getToday } from '../../domain/clock';
import { type CalendarDate, getLaterDate } from '../../domain/dates';
import type { RegroupLimits } from '../../domain/periods/regroupPeriods';
import type { Period } from '../../domain/records';
import { ENTRY_TABLES } from '../entries/entryRows';
import type { Database } from '../schema';
import type { DatabaseContext } from '../transaction';

/** The open periods that a schedule change replaces, and what they contain. */
type RegroupScope = RegroupLimits & { periods: Period[]; entryCount: number };

async function findFixedEndDate(database: Database): Promise<CalendarDate | null> {
  const period = await database
    .selectFrom('period')
    .select('endDate')
    .where(({ eb, exists, selectFrom }) =>
      eb('status', '=', 'closed').or(
        exists(selectFrom('payment').select('payment.id').whereRef('periodId', '=', 'period.id')),
      ),
    )
    .orderBy('endDate', 'desc')
    .limit(1)
    .executeTakeFirst();
  return period?.endDate ?? null;
}

async function findFirstSalaryDate(
  database: Database,
  fromDate: CalendarDate,
): Promise<CalendarDate | null> {
  const rate = await database
    .selectFrom('rate')
    .select('startDate')
    .where('payType', '=', 'monthly')
    .where((builder) => builder('endDate', 'is', null).or('endDate', '>=', fromDate))
    .orderBy('startDate')
    .limit(1)
    .executeTakeFirst();
  return rate ? getLaterDate(rate.startDate, fromDate) : null;
}

/** Only today, entries and salary days are required, so periods with nothing in them can go. */
export async function getRegroupScope({ database, clock }: DatabaseContext): Promise<RegroupScope> {
  const fixedEndDate = await findFixedEndDate(database);
  const periods = await database
    .selectFrom('period')
    .selectAll()
    .where('startDate', '>', fixedEndDate ?? '')
    .orderBy('startDate')
    .execute();
  const periodIds = periods.map(({ id }) => id);
  const dates = [
    getToday(clock),
    periods[0] ? await findFirstSalaryDate(database, periods[0].startDate) : null,
  ];
  let entryCount = 0;
  for (const table of ENTRY_TABLES) {
    const { firstDate, lastDate, rowCount } = await database
      .selectFrom(table)
      .select(({ fn }) => [
        fn.min<CalendarDate | null>('date').as('firstDate'),
        fn.max<CalendarDate | null>('date').as('lastDate'),
        fn.countAll<number>().as('rowCount'),
      ])
      .where('periodId', 'in', periodIds)
      .executeTakeFirstOrThrow();
    dates.push(firstDate, lastDate);
    entryCount += rowCount;
  }
  return {
    fixedEndDate,
    requiredDates: dates.filter((date) => date !== null),
    periods,
    entryCount,
  };
}
