import type { DateRange } from '../dates';
import type { Period } from '../records';

/** Names the closed period that blocks the action. */
type ClosedPeriodIssue = DateRange & {
  code: 'closedPayChanged' | 'nextPeriodClosed' | 'carriedDebtLocked';
  periodId: string;
};

export type PayrollIssue =
  | ClosedPeriodIssue
  | { code: 'workbookTooLarge'; maxEntryCount: number }
  | { code: 'debtPeriodOpen' }
  | { code: 'overpaymentCarried' }
  | { code: 'paymentInFuture' }
  | { code: 'paymentNotRestorable' };

export function createClosedPeriodIssue(
  code: ClosedPeriodIssue['code'],
  { id, startDate, endDate }: Period,
): PayrollIssue {
  return { code, periodId: id, startDate, endDate };
}
