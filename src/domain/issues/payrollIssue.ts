import type { DateRange } from '../dates';

/** The closed period that blocks the action. */
type BlockingPeriod = DateRange & { periodId: string };

export type PayrollIssue =
  | ({ code: 'closedPayChanged' } & BlockingPeriod)
  | ({ code: 'nextPeriodClosed' } & BlockingPeriod)
  | ({ code: 'carriedDebtLocked' } & BlockingPeriod)
  | { code: 'paymentNotRestorable' };
