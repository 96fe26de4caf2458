import { getDayDifference, MINUTES_PER_DAY } from '../dates';
import { type DatedShiftTimes, getSpanMinutes } from './shiftLength';

/** A shift may start at the minute at which another ends. */
export function findOverlappingShift(
  shift: DatedShiftTimes,
  otherShifts: readonly DatedShiftTimes[],
): DatedShiftTimes | undefined {
  return otherShifts.find((other) => {
    const startDifference =
      getDayDifference(shift.date, other.date) * MINUTES_PER_DAY +
      other.startMinute -
      shift.startMinute;
    return startDifference < getSpanMinutes(shift) && -startDifference < getSpanMinutes(other);
  });
}
