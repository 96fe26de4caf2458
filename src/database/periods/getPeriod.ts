import type { CalendarDate } from '../../domain/dates';
import type { Period } from '../../domain/records';
import type { DatabaseContext } from '../transaction';

export function getPeriod({ database }: DatabaseContext, periodId: string): Promise<Period> {
  return database
    .selectFrom('period')
    .selectAll()
    .where('id', '=', periodId)
    .executeTakeFirstOrThrow();
}

/** Returns the period that contains `date`, or the nearest one if none does. Creates nothing. */
export async function getNearestPeriod(
  { database }: DatabaseContext,
  date: CalendarDate,
): Promise<Period> {
  const periods = database.selectFrom('period').selectAll().limit(1);
  return (
    (await periods.where('endDate', '>=', date).orderBy('endDate').executeTakeFirst()) ??
    (await periods.orderBy('endDate', 'desc').executeTakeFirstOrThrow())
  );
}
