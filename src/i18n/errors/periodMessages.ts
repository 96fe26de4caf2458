import { msg } from '@lingui/core/macro';

import type { IssueMessages } from './issueMessages';
import type { PeriodIssue } from '../../domain/issues/periodIssue';

export const PERIOD_MESSAGES: IssueMessages<PeriodIssue> = {
  periodClosed: () => msg`Period closed — reopen to edit`,
  dateTooLate(issue, { formatDate }) {
    const date = formatDate(issue.date, 'withYear');
    return msg`${date} is more than a year from today. Check the year.`;
  },
  dateTooEarly(issue, { formatDate }) {
    const date = formatDate(issue.date, 'withYear');
    return msg`${date} is more than a year before your first period. Check the year.`;
  },
};
