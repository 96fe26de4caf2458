import { groupBy } from '../collections';
import { sumBy } from '../money';
import { findRateOn } from '../pay/findRateOn';
import { getOvertimeMinutes } from '../pay/overtime';
import type { PayType, Rate, Shift } from '../records';
import type { PayRules } from '../settings';

export type OvertimeBasis = Pick<PayRules, 'overtimeAfterMinutes'> & {
  /** The minutes of the date's other shifts, which fill regular time first. */
  otherMinutes: number;
  /** Null when the worker is not employed on the date. */
  payType: PayType | null;
};

export type ShiftWithOvertime = Shift & { overtimeMinutes: number };

/** Returns the overtime that a shift of `workedMinutes` adds to its date. */
export function getShiftOvertimeMinutes(workedMinutes: number, basis: OvertimeBasis): number {
  const { otherMinutes, payType } = basis;
  return payType === null
    ? 0
    : getOvertimeMinutes(otherMinutes + workedMinutes, payType, basis) -
        getOvertimeMinutes(otherMinutes, payType, basis);
}

/** A date's overtime falls on its latest shifts. `rates` may belong to several workers. */
export function addOvertimeMinutes<Row extends Shift>(
  shifts: readonly Row[],
  rates: readonly Rate[],
  { overtimeAfterMinutes }: PayRules,
): (Row & ShiftWithOvertime)[] {
  const getDayKey = ({ workerId, date }: Shift): string => `${workerId}:${date}`;
  const shiftsByDay = groupBy(shifts, getDayKey);
  const ratesByWorker = groupBy(rates, ({ workerId }) => workerId);
  return shifts.map((shift) => {
    const earlierShifts = (shiftsByDay.get(getDayKey(shift)) ?? []).filter(
      ({ startMinute }) => startMinute < shift.startMinute,
    );
    const overtimeMinutes = getShiftOvertimeMinutes(shift.workedMinutes, {
      overtimeAfterMinutes,
      otherMinutes: sumBy(earlierShifts, ({ workedMinutes }) => workedMinutes),
      payType: findRateOn(ratesByWorker.get(shift.workerId) ?? [], shift.date)?.payType ?? null,
    });
    return { ...shift, overtimeMinutes };
  });
}
