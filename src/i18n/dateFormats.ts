import type { Locale } from './resolveLocale';
import {
  type CalendarDate,
  type DateRange,
  getDateParts,
  getUtcMidnight,
  MS_PER_MINUTE,
} from '../domain/dates';

const DATE_STYLES = {
  /** Jan 15 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 15, 2027 */
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Fri, Jan 15 */
  withWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Friday, Jan 15 */
  withLongWeekday: { weekday: 'long', month: 'short', day: 'numeric' },
  /** Fri */
  weekday: { weekday: 'short' },
  /** Friday */
  longWeekday: { weekday: 'long' },
  /** Jan */
  month: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export type DateFormats = {
  uses24HourClock: boolean;
  formatDate: (date: CalendarDate, style?: DateStyle) => string;
  /** "Jan 1 – 31", "Dec 28 – Jan 3", "1 – 31 ene 2027" */
  formatDateRange: (range: DateRange, style?: 'short' | 'withYear') => string;
  /** Formats minutes from midnight: "8:00 AM", "08:00". */
  formatTime: (minuteOfDay: number) => string;
};

export function createDateFormats(locale: Locale): DateFormats {
  const formats = new Map<DateStyle, Intl.DateTimeFormat>();
  const timeFormat = new Intl.DateTimeFormat(locale.tag, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
    ...(locale.uses24HourClock !== null && { hourCycle: locale.uses24HourClock ? 'h23' : 'h12' }),
  });
  const formatTime = (minuteOfDay: number): string =>
    timeFormat.format(minuteOfDay * MS_PER_MINUTE);

  function formatDate(date: CalendarDate, style: DateStyle = 'short'): string {
    // A calendar date has no time zone; any zone but UTC could print the adjacent date.
    const format =
      formats.get(style) ??
      new Intl.DateTimeFormat(locale.tag, { ...DATE_STYLES[style], timeZone: 'UTC' });
    formats.set(style, format);
    const text = format.format(getUtcMidnight(date));
    // This style starts headings, and most languages write weekdays in lower case.
    return style === 'withLongWeekday' ? text.charAt(0).toUpperCase() + text.slice(1) : text;
  }

  // Hermes has no DateTimeFormat.formatRange.
  function formatDateRange({ startDate, endDate }: DateRange, style: DateStyle = 'short'): string {
    const start = getDateParts(startDate);
    const end = getDateParts(endDate);
    const endText = formatDate(endDate, style);
    if (startDate === endDate) {
      return endText;
    }
    if (start.year === end.year && start.month === end.month) {
      // The optional group is the German ordinal dot: "1. – 31. Jan."
      const endDayPattern = new RegExp(`\\b0?${end.day}\\b(\\.?)`);
      return endText.replace(endDayPattern, `${start.day}$1 – $&`);
    }
    return `${formatDate(startDate, start.year === end.year ? 'short' : style)} – ${endText}`;
  }

  return {
    uses24HourClock: formatTime(23 * 60).includes('23'),
    formatDate,
    formatDateRange,
    formatTime,
  };
}
