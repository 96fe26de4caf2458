import { sql } from 'kysely';

import { getToday } from '../../domain/clock';
import type { DateRange } from '../../domain/dates';
import type { DatabaseContext } from '../transaction';

/** The range spans the year's periods, so it may start in the December before. */
type PayrollYear = DateRange & { year: number };

/**
 * Returns the newest year first. A period belongs to the year in which it ends. Periods that have
 * not started are left out: leave booked ahead creates them, and their salaries are not yet earned.
 */
export function listPayrollYears({ database, clock }: DatabaseContext): Promise<PayrollYear[]> {
  return database
    .selectFrom('period')
    .select(({ fn }) => [
      sql<number>`cast(substr(endDate, 1, 4) as integer)`.as('year'),
      fn.min('startDate').as('startDate'),
      fn.max('endDate').as('endDate'),
    ])
    .where('period.startDate', '<=', getToday(clock))
    .groupBy('year')
    .orderBy('year', 'desc')
    .execute();
}
