import type { PayType } from '../records';
import type { PayRules } from '../settings';

/** `workedMinutes` is the sum of one worker's shifts on one date; the remainder is regular time. */
export function getOvertimeMinutes(
  workedMinutes: number,
  payType: PayType,
  { overtimeAfterMinutes }: Pick<PayRules, 'overtimeAfterMinutes'>,
): number {
  return payType === 'hourly' ? Math.max(0, workedMinutes - overtimeAfterMinutes) : 0;
}
