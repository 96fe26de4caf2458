import { addDays, type CalendarDate, getWeekday, TENTHS_PER_DAY } from '../dates';
import { assertInRange, type NumberRule } from '../numbers/numberRules';
import type { Absence } from '../records';

export type AbsenceDay = Pick<Absence, 'date' | 'dayTenths'>;

type AbsenceCalendar = {
  daysOff: readonly number[];
  /** The stored days of the absence being edited. */
  previousDays?: readonly AbsenceDay[];
};

export const ABSENCE_DAYS_RULE: NumberRule = {
  decimals: 1,
  minimum: 1,
  maximum: 180 * TENTHS_PER_DAY,
};

function isSkipped(date: CalendarDate, { daysOff, previousDays = [] }: AbsenceCalendar): boolean {
  // Stored days outrank daysOff: that setting may have changed, or a shift replaced one of them.
  const isWithinPreviousDays =
    previousDays.some((day) => day.date < date) && previousDays.some((day) => day.date >= date);
  return isWithinPreviousDays
    ? !previousDays.some((day) => day.date === date)
    : daysOff.includes(getWeekday(date));
}

/** `startDate` always counts, later dates skip days off, and a fraction falls on the last date. */
export function expandAbsence(
  { startDate, dayTenths }: { startDate: CalendarDate; dayTenths: number },
  calendar: AbsenceCalendar,
): AbsenceDay[] {
  assertInRange(dayTenths, ABSENCE_DAYS_RULE);
  const days: AbsenceDay[] = [];
  let remainingTenths = dayTenths;
  for (let date = startDate; remainingTenths > 0; date = addDays(date, 1)) {
    if (date === startDate || !isSkipped(date, calendar)) {
      days.push({ date, dayTenths: Math.min(remainingTenths, TENTHS_PER_DAY) });
      remainingTenths -= TENTHS_PER_DAY;
    }
  }
  return days;
}
