import { getWeekday, listDates } from '../../domain/dates';

/** Monday to Sunday, each with a date from which to format the weekday's name. */
export const WEEKDAYS = listDates({ startDate: '2024-01-01', endDate: '2024-01-07' }).map(
  (date) => ({
    date,
    weekday: getWeekday(date),
  }),
);
