import type { Clock } from '../clock';
import { type CalendarDate, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../dates';
import { getWallClockOffset } from './getWallClockOffset';
import type { Confirmations } from '../entries/confirmations';
import type { WorkerEntryIssue } from '../issues/entryIssue';
import type { NumberRule } from '../numbers/numberRules';
import type { ShiftTimes } from '../records';

export type DatedShiftTimes = ShiftTimes & { date: CalendarDate };

export const DEFAULT_SHIFT_TIMES: ShiftTimes = {
  startMinute: 8 * MINUTES_PER_HOUR,
  endMinute: 16 * MINUTES_PER_HOUR,
  breakMinutes: 0,
};

export const BREAK_MINUTES_RULE: NumberRule = { decimals: 0, minimum: 0, maximum: MINUTES_PER_DAY };

/** A shift with more worked minutes needs confirmation. */
export const LONG_SHIFT_MINUTES = 16 * MINUTES_PER_HOUR;

export function endsNextDay(times: Omit<ShiftTimes, 'breakMinutes'>): boolean {
  return times.endMinute <= times.startMinute;
}

/** Returns the minutes from start to end by the wall clock, break included. */
export function getSpanMinutes(times: ShiftTimes): number {
  return times.endMinute - times.startMinute + (endsNextDay(times) ? MINUTES_PER_DAY : 0);
}

/** Returns the worked minutes by the wall clock; 0 when the break fills the shift. */
export function getClockMinutes(times: ShiftTimes): number {
  return Math.max(0, getSpanMinutes(times) - times.breakMinutes);
}

function getElapsedMinutes(shift: DatedShiftTimes, clock: Clock): number {
  const { date, startMinute } = shift;
  const startOffset = getWallClockOffset(clock, date, startMinute);
  const endOffset = getWallClockOffset(clock, date, startMinute + getSpanMinutes(shift));
  return Math.max(0, getClockMinutes(shift) + startOffset - endOffset);
}

export function hasSameTimes(first: ShiftTimes, second: ShiftTimes): boolean {
  return (
    first.startMinute === second.startMinute &&
    first.endMinute === second.endMinute &&
    first.breakMinutes === second.breakMinutes
  );
}

export function hasSameDateAndTimes(first: DatedShiftTimes, second: DatedShiftTimes): boolean {
  return first.date === second.date && hasSameTimes(first, second);
}

/** Returns the minutes to store, with every issue of that length, confirmed or not. */
export function measureShift(
  shift: DatedShiftTimes,
  clock: Clock,
  confirmations: Confirmations = {},
): { workedMinutes: number; issues: WorkerEntryIssue[] } {
  const clockMinutes = getClockMinutes(shift);
  const elapsedMinutes = getElapsedMinutes(shift, clock);
  const workedMinutes = confirmations.clockChange === 'elapsed' ? elapsedMinutes : clockMinutes;
  if (clockMinutes === 0 || workedMinutes === 0 || workedMinutes > MINUTES_PER_DAY) {
    return { workedMinutes, issues: [{ code: 'shiftLengthInvalid' }] };
  }
  const issues: WorkerEntryIssue[] = [];
  if (elapsedMinutes !== clockMinutes) {
    issues.push({ code: 'clockChange', clockMinutes, elapsedMinutes });
  }
  if (workedMinutes > LONG_SHIFT_MINUTES) {
    issues.push({ code: 'longShift', workedMinutes });
  }
  return { workedMinutes, issues };
}
