import { msg, plural } from '@lingui/core/macro';

import type { IssueMessages } from './issueMessages';
import type { WorkerIssue } from '../../domain/issues/workerIssue';

export const WORKER_MESSAGES: IssueMessages<WorkerIssue> = {
  workerNumberTaken: ({ number, workerName }) => msg`${workerName} already has number ${number}.`,
  workerHasRecords: ({ workerName }) =>
    msg`${workerName} has records and cannot be deleted. Archive this worker instead.`,
  workerNotArchived: () => msg`Archive this worker before removing their personal details.`,
  workerAnonymized: () =>
    msg`This worker’s personal details were removed. Add them as a new worker instead.`,
  employmentExcludesEntry({ workerName, ...issue }, { formatDate }) {
    const date = formatDate(issue.date, 'withYear');
    return msg`${workerName} has work logged on ${date}. The employment dates must include that day.`;
  },
  lastDayBeforeStart({ workerName, startDate }, { formatDate }) {
    const date = formatDate(startDate, 'withYear');
    return msg`The start date for ${workerName} is ${date}. The last working day cannot be earlier.`;
  },
  startAfterEnd({ endDate }, { formatDate }) {
    const date = formatDate(endDate, 'withYear');
    return msg`The start cannot be after the last day, ${date}.`;
  },
  rateOverlap({ startDate }, { formatDate }) {
    const date = formatDate(startDate, 'withYear');
    return msg`These dates overlap the rate that starts on ${date}.`;
  },
  rateRequired: () => msg`A worker needs a rate. Edit this one instead of deleting it.`,
  ratesNotRestorable: () =>
    msg`This change cannot be undone, because the worker has since been archived or rehired.`,
  salaryBeforeFirstPeriod({ startDate, periodStartDate }, { formatDate }) {
    const date = formatDate(startDate, 'withYear');
    const firstDate = formatDate(periodStartDate, 'withYear');
    return msg`This would add a salary back to ${date}, before your first period. Start the salary on ${firstDate} or later.`;
  },
  noListedNames: () => msg`This list has no names. Put one name on each line.`,
  listedNameTooLong: ({ lineNumber, namePrefix, maxLength }) =>
    msg`${plural(maxLength, {
      one: `Line ${lineNumber} (“${namePrefix}…”) is longer than # character. Put one name on each line.`,
      other: `Line ${lineNumber} (“${namePrefix}…”) is longer than # characters. Put one name on each line.`,
    })}`,
  tooManyNames: ({ nameCount, maxCount }) =>
    msg`${plural(nameCount, {
      one: `This list has # name. Add at most ${maxCount} at a time.`,
      other: `This list has # names. Add at most ${maxCount} at a time.`,
    })}`,
};
