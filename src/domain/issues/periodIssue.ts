import type { CalendarDate } from '../dates';

export type PeriodIssue =
  | { code: 'periodClosed'; periodId: string; date: CalendarDate }
  | { code: 'dateTooLate'; date: CalendarDate }
  | { code: 'dateTooEarly'; date: CalendarDate };
