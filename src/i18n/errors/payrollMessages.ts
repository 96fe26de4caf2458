import { msg } from '@lingui/core/macro';

import type { IssueMessages } from './issueMessages';
import type { PayrollIssue } from '../../domain/issues/payrollIssue';

export const PAYROLL_MESSAGES: IssueMessages<PayrollIssue> = {
  closedPayChanged(issue, { formatDateRange }) {
    const period = formatDateRange(issue, 'withYear');
    return msg`This would change pay in the closed period ${period}. Choose a later date, or reopen that period.`;
  },
  nextPeriodClosed(issue, { formatDateRange }) {
    const period = formatDateRange(issue, 'withYear');
    return msg`The next period, ${period}, is closed. Reopen it to carry this debt over.`;
  },
  carriedDebtLocked(issue, { formatDateRange }) {
    const period = formatDateRange(issue, 'withYear');
    return msg`A debt was carried over to ${period}, which is closed. Reopen that period first.`;
  },
  workbookTooLarge({ maxEntryCount }, { formatDecimal }) {
    const maxCount = formatDecimal(maxEntryCount, 0);
    return msg`This year has too many entries for one workbook (the limit is ${maxCount}). Open each period and export it from there.`;
  },
  debtPeriodOpen: () => msg`Close this period before carrying a debt over.`,
  overpaymentCarried: () =>
    msg`This payment is part of a debt that was carried over to the next period. Undo the carry-over first.`,
  paymentInFuture: () => msg`Choose today or an earlier date.`,
  paymentNotRestorable: () =>
    msg`This payment cannot be brought back, because its worker or period no longer exists.`,
};
