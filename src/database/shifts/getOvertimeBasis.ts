import { type CalendarDate, containsDate } from '../../domain/dates';
import { sumBy } from '../../domain/money';
import { findRateOn } from '../../domain/pay/findRateOn';
import type { OvertimeBasis } from '../../domain/shifts/shiftOvertime';
import { listRatesInRange } from '../entries/listRatesInRange';
import { getNearestPeriod } from '../periods/getPeriod';
import { getSettings } from '../settings/getSettings';
import type { DatabaseContext } from '../transaction';

/** For `getShiftOvertimeMinutes` in a form. `shiftId` excludes the shift being edited. */
export async function getOvertimeBasis(
  context: DatabaseContext,
  { workerId, date, shiftId }: { workerId: string; date: CalendarDate; shiftId?: string },
): Promise<OvertimeBasis> {
  const period = await getNearestPeriod(context, date);
  // A period that does not exist yet will copy the settings.
  const { overtimeAfterMinutes } = containsDate(period, date) ? period : await getSettings(context);
  const rates = await listRatesInRange(context, { startDate: date, endDate: date }, [workerId]);
  const shifts = await context.database
    .selectFrom('shift')
    .select(['id', 'workedMinutes'])
    .where(({ and }) => and({ workerId, date }))
    .execute();
  const otherShifts = shifts.filter(({ id }) => id !== shiftId);
  return {
    overtimeAfterMinutes,
    otherMinutes: sumBy(otherShifts, ({ workedMinutes }) => workedMinutes),
    payType: findRateOn(rates, date)?.payType ?? null,
  };
}
