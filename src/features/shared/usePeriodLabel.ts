import { useToday } from './TodayProvider';
import { type DateRange, getDateParts } from '../../domain/dates';
import { useFormatter } from '../../i18n/FormatterProvider';

/** Returns the function that formats a period's dates, with the year unless it is the current one. */
export function usePeriodLabel(): (range: DateRange) => string {
  const { formatDateRange } = useFormatter();
  const { year } = getDateParts(useToday());
  return (range) =>
    formatDateRange(range, getDateParts(range.endDate).year === year ? 'short' : 'withYear');
}
