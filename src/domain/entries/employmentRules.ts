import { type CalendarDate, getEarlierDate } from '../dates';
import type { WorkerEntryIssue } from '../issues/entryIssue';
import { findRateOn } from '../pay/findRateOn';
import type { Entry, Rate, Worker } from '../records';

export type WorkerWithRates = Worker & { rates: Rate[] };

/** `previousEntries` are those being edited or restored, which an archived worker may keep. */
export function findArchivedWorkerIssue(
  worker: Worker,
  previousEntries: readonly Entry[],
): WorkerEntryIssue | undefined {
  const isNewEntry = !previousEntries.some(({ workerId }) => workerId === worker.id);
  return isNewEntry && worker.archivedAt !== null ? { code: 'entryForArchivedWorker' } : undefined;
}

export function findStartDateIssue(
  rates: readonly Rate[],
  date: CalendarDate,
): WorkerEntryIssue | undefined {
  const startDate = rates.map((rate) => rate.startDate).reduce(getEarlierDate);
  return date < startDate ? { code: 'beforeEmploymentStart', date, startDate } : undefined;
}

export function findEmploymentIssue(
  rates: readonly Rate[],
  date: CalendarDate,
): WorkerEntryIssue | undefined {
  if (findRateOn(rates, date)) {
    return undefined;
  }
  return findStartDateIssue(rates, date) ?? { code: 'notEmployedOnDate', date };
}
