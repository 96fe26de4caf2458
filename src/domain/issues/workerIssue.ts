import type { CalendarDate } from '../dates';

type WorkerReference = { workerId: string; workerName: string };

export type WorkerIssue =
  | { code: 'workerNumberTaken'; number: number; workerName: string }
  | ({ code: 'workerHasRecords' } & WorkerReference)
  | { code: 'workerNotArchived' }
  | { code: 'workerAnonymized' }
  | ({ code: 'employmentExcludesEntry'; date: CalendarDate } & WorkerReference)
  | ({ code: 'lastDayBeforeStart'; startDate: CalendarDate } & WorkerReference)
  | { code: 'startAfterEnd'; endDate: CalendarDate }
  /** `startDate` is the start of the other rate row. */
  | { code: 'rateOverlap'; startDate: CalendarDate }
  | { code: 'rateRequired' }
  | { code: 'ratesNotRestorable' }
  | { code: 'salaryBeforeFirstPeriod'; startDate: CalendarDate; periodStartDate: CalendarDate }
  | { code: 'noListedNames' }
  | { code: 'listedNameTooLong'; lineNumber: number; namePrefix: string; maxLength: number }
  | { code: 'tooManyNames'; nameCount: number; maxCount: number };
