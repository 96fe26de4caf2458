import { msg } from '@lingui/core/macro';

import type { TimeSheetCell } from '../../domain/entries/buildTimeSheet';
import { convertMinutesToHundredths } from '../../domain/hours';
import type { Formatter } from '../../i18n/createFormatter';
import { ABSENCE_KIND_LABELS, ABSENCE_MARKS, PIECEWORK_MARK } from '../../i18n/labels';

const HALF_DAY_TENTHS = 5;

/** "8", "9.5", "7.67" */
export function formatShortHours(minutes: number, { formatDecimal }: Formatter): string {
  return formatDecimal(convertMinutesToHundredths(minutes), 2);
}

/** Returns the letter that a cell shows instead of hours, if any. */
export function formatMark(
  { absence, hasOnlyPiecework }: TimeSheetCell,
  { i18n }: Formatter,
): string | null {
  if (absence) {
    return i18n._(ABSENCE_MARKS[absence.kind]) + (absence.dayTenths === HALF_DAY_TENTHS ? '½' : '');
  }
  return hasOnlyPiecework ? i18n._(PIECEWORK_MARK) : null;
}

/** Returns the sentence that a screen reader speaks for `cell` of the worker called `name`. */
export function describeCell(cell: TimeSheetCell, name: string, formatter: Formatter): string {
  const { i18n } = formatter;
  const date = formatter.formatDate(cell.date, 'withLongWeekday');
  if (cell.absence) {
    const kind = i18n._(ABSENCE_KIND_LABELS[cell.absence.kind]);
    const days = formatter.formatDays(cell.absence.dayTenths);
    return i18n._(msg`${name} was absent on ${date}: ${kind}, ${days}`);
  }
  if (cell.shifts.length > 0) {
    const hours = formatter.formatHours(cell.workedMinutes);
    return cell.hasOvertime
      ? i18n._(msg`${name} worked ${hours} on ${date}, with overtime`)
      : i18n._(msg`${name} worked ${hours} on ${date}`);
  }
  if (cell.hasOnlyPiecework) {
    return i18n._(msg`${name} did piecework on ${date}`);
  }
  return cell.isEmployed
    ? i18n._(msg`${name} has no shift on ${date}`)
    : i18n._(msg`${name} is not employed on ${date}`);
}
