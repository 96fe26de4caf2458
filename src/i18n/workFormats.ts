import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import type { DateFormats } from './dateFormats';
import { joinDetails } from './joinDetails';
import { PAY_TYPE_LABELS, UNIT_LABELS } from './labels';
import type { NumberFormats } from './numberFormats';
import { addDays, type CalendarDate, getDateParts, TENTHS_PER_DAY } from '../domain/dates';
import { convertMinutesToHundredths } from '../domain/hours';
import type { Rate, ShiftTimes, Unit } from '../domain/records';
import { endsNextDay } from '../domain/shifts/shiftLength';

/** Formats that combine a number or a date with translated words. */
export type WorkFormats = {
  /** "7.67 h" */
  formatHours: (minutes: number) => string;
  /** "2.5 days" */
  formatDays: (dayTenths: number) => string;
  /** "12.5 m²" */
  formatQuantity: (quantityThousandths: number, unit: Unit) => string;
  /** "Hourly · $18.00", "Piecework only" */
  formatRate: (rate: Pick<Rate, 'payType' | 'baseRate'>) => string;
  /** "10:00 PM – 6:00 AM next day" */
  formatShiftTimes: (times: Omit<ShiftTimes, 'breakMinutes'>) => string;
  /** "Today, Jan 15", "Wed, Jan 13", and with the year when it is not the year of `today`. */
  formatRelativeDate: (date: CalendarDate, today: CalendarDate) => string;
};

export function createWorkFormats(i18n: I18n, formats: NumberFormats & DateFormats): WorkFormats {
  return {
    formatHours(minutes) {
      const hours = formats.formatFixed(convertMinutesToHundredths(minutes), 2);
      return i18n._(msg`${hours} h`);
    },
    formatDays(dayTenths) {
      const dayCount = dayTenths / TENTHS_PER_DAY;
      return i18n._(msg`${plural(dayCount, { one: '# day', other: '# days' })}`);
    },
    formatQuantity(quantityThousandths, unit) {
      return `${formats.formatDecimal(quantityThousandths, 3)} ${i18n._(UNIT_LABELS[unit])}`;
    },
    formatRate({ payType, baseRate }) {
      const label = i18n._(PAY_TYPE_LABELS[payType]);
      return payType === 'piece' ? label : joinDetails(label, formats.formatMoney(baseRate));
    },
    formatShiftTimes({ startMinute, endMinute }) {
      const times = `${formats.formatTime(startMinute)} – ${formats.formatTime(endMinute)}`;
      return endsNextDay({ startMinute, endMinute }) ? i18n._(msg`${times} next day`) : times;
    },
    formatRelativeDate(date, today) {
      const dateText = formats.formatDate(date);
      if (date === today) {
        return i18n._(msg`Today, ${dateText}`);
      }
      if (date === addDays(today, -1)) {
        return i18n._(msg`Yesterday, ${dateText}`);
      }
      const isCurrentYear = getDateParts(date).year === getDateParts(today).year;
      return formats.formatDate(date, isCurrentYear ? 'withWeekday' : 'withYear');
    },
  };
}
