import { addOvertimeMinutes, type ShiftWithOvertime } from '../../domain/shifts/shiftOvertime';
import { type EntryFilter, matchEntries } from '../entries/entryFilter';
import { listRatesInRange } from '../entries/listRatesInRange';
import { getPeriod } from '../periods/getPeriod';
import type { DatabaseContext } from '../transaction';

export async function selectShifts(
  context: DatabaseContext,
  filter: EntryFilter,
): Promise<ShiftWithOvertime[]> {
  const period = await getPeriod(context, filter.periodId);
  const rates = await listRatesInRange(
    context,
    period,
    filter.workerId ? [filter.workerId] : undefined,
  );
  const shifts = await context.database
    .selectFrom('shift')
    .selectAll('shift')
    .where(matchEntries('shift', filter))
    .orderBy('shift.date', 'desc')
    .orderBy('shift.startMinute')
    .execute();
  return addOvertimeMinutes(shifts, rates, period);
}

/** Returns the period's shifts, newest date first and by start time within a date. */
export function listShifts(
  context: DatabaseContext,
  periodId: string,
): Promise<ShiftWithOvertime[]> {
  return selectShifts(context, { periodId });
}
