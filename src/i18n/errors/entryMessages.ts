import { msg, plural } from '@lingui/core/macro';

import { formatIssueMessage, type IssueMessages } from './issueMessages';
import type { EntryIssue, WorkerEntryIssue } from '../../domain/issues/entryIssue';

const WORKER_ENTRY_MESSAGES: IssueMessages<WorkerEntryIssue> = {
  longShift({ workedMinutes }, { formatHours }) {
    const hours = formatHours(workedMinutes);
    return msg`This shift is ${hours} long. Is that right?`;
  },
  clockChange({ clockMinutes, elapsedMinutes }, { formatHours }) {
    const clockHours = formatHours(clockMinutes);
    const elapsedHours = formatHours(elapsedMinutes);
    return msg`The clocks change during this shift. It is ${clockHours} by the clock, but lasts ${elapsedHours}. Which hours should count?`;
  },
  beforeEmploymentStart(issue, { formatDate }) {
    const startDate = formatDate(issue.startDate, 'withYear');
    const date = formatDate(issue.date, 'withYear');
    return msg`This worker’s start date is ${startDate}. Move it to ${date}?`;
  },
  shiftOnAbsenceDate(issue, { formatDate }) {
    const date = formatDate(issue.date);
    return msg`This worker is marked absent on ${date}. Replace that day’s absence with the shift?`;
  },
  shiftLengthInvalid: () => msg`Shift length invalid`,
  shiftOverlap(issue, { formatDate, formatTime }) {
    const startTime = formatTime(issue.startMinute);
    const endTime = formatTime(issue.endMinute);
    const date = formatDate(issue.date);
    return msg`Overlaps this worker’s shift from ${startTime} to ${endTime} on ${date}.`;
  },
  absenceOnShiftDate(issue, { formatDate }) {
    const date = formatDate(issue.date);
    return msg`This worker already has a shift on ${date}.`;
  },
  duplicateAbsence(issue, { formatDate }) {
    const date = formatDate(issue.date);
    return msg`This worker is already marked absent on ${date}.`;
  },
  entryForArchivedWorker: () => msg`This worker is archived. Bring them back to add entries.`,
  notEmployedOnDate(issue, { formatDate }) {
    const date = formatDate(issue.date, 'withYear');
    return msg`This worker is not employed on ${date}.`;
  },
};

export const ENTRY_MESSAGES: IssueMessages<EntryIssue> = {
  ...WORKER_ENTRY_MESSAGES,
  workerConflicts({ conflicts }, formatter) {
    const [{ workerName, issue }] = conflicts;
    const reason = formatIssueMessage(WORKER_ENTRY_MESSAGES, issue, formatter);
    const workerCount = new Set(conflicts.map(({ workerId }) => workerId)).size;
    return workerCount === 1
      ? msg`${workerName}: ${reason}`
      : msg`${plural(workerCount, { one: '# worker needs checking.', other: '# workers need checking.' })} ${workerName}: ${reason}`;
  },
  recordDeleted: () => msg`This record, or one that it needs, has been deleted.`,
  pieceAmountTooLarge(issue, { formatMoney }) {
    const maximum = formatMoney(issue.maximum);
    return msg`Quantity × price must be at most ${maximum}.`;
  },
  duplicateWorkTypeName: ({ name, isArchived }) =>
    isArchived
      ? msg`An archived work type is already called “${name}”. Bring it back, or use another name.`
      : msg`There is already a work type called “${name}”.`,
  workTypeArchived: () => msg`This work type is archived. Bring it back to add entries.`,
  workTypeHasEntries: () => msg`This work type has entries, so it can only be archived.`,
  workTypeUnitLocked: () => msg`This work type has entries, so its unit cannot change.`,
  carriedDebtNotEditable: () =>
    msg`This advance is a debt carried from an earlier period. It can be deleted, but not edited.`,
  carriedDebtNotRestorable: () =>
    msg`This debt cannot be put back: it is no longer owed, was carried again, or its period was reopened.`,
};
