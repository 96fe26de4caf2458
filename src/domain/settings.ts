import type { Timestamp } from './clock';
import { type CalendarDate, MINUTES_PER_DAY } from './dates';
import type { Currency } from './money';
import { assertInRange, type NumberRule } from './numbers/numberRules';
import { ValidationError } from './ValidationError';

export const LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'ru', 'uk', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

export const PERIOD_TYPES = ['weekly', 'biweekly', 'semiMonthly', 'monthly'] as const;
export type PeriodType = (typeof PERIOD_TYPES)[number];

export type PeriodSchedule = {
  periodType: PeriodType;
  /** 1 to 28; used by monthly and semi-monthly schedules. */
  periodStartDay: number;
  /** The start of any one period; used by weekly and biweekly schedules. */
  periodAnchorDate: CalendarDate;
};

/** The settings that each period copies. */
export type PayRules = {
  overtimeAfterMinutes: number;
  overtimeMultiplierHundredths: number;
  workdaysPerMonth: number;
};

export type Settings = PeriodSchedule &
  PayRules & {
    businessName: string | null;
    currency: Currency;
    /** 0 for Sunday to 6 for Saturday. */
    daysOff: number[];
    /** Null follows the device language. */
    language: Language | null;
    isLockEnabled: boolean;
    isCrashReportingEnabled: boolean;
    lastBackupAt: Timestamp | null;
  };

export const DEFAULT_PAY_RULES: PayRules = {
  overtimeAfterMinutes: 480,
  overtimeMultiplierHundredths: 150,
  workdaysPerMonth: 22,
};

export function getPayRules(source: PayRules): PayRules {
  const { overtimeAfterMinutes, overtimeMultiplierHundredths, workdaysPerMonth } = source;
  return { overtimeAfterMinutes, overtimeMultiplierHundredths, workdaysPerMonth };
}

export const MAX_CURRENCY_SYMBOL_LENGTH = 6;

/** The overtime threshold as it is typed, in hundredths of an hour. */
export const OVERTIME_HOURS_RULE: NumberRule = { decimals: 2, minimum: 1, maximum: 2400 };
export const OVERTIME_MULTIPLIER_RULE: NumberRule = { decimals: 2, minimum: 100, maximum: 1000 };
export const WORKDAYS_PER_MONTH_RULE: NumberRule = { decimals: 0, minimum: 1, maximum: 31 };
export const PERIOD_START_DAY_RULE: NumberRule = { decimals: 0, minimum: 1, maximum: 28 };
const OVERTIME_MINUTES_RULE: NumberRule = { decimals: 0, minimum: 1, maximum: MINUTES_PER_DAY };

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export function assertValidPayRules(rules: PayRules): void {
  assertInRange(rules.overtimeAfterMinutes, OVERTIME_MINUTES_RULE);
  assertInRange(rules.overtimeMultiplierHundredths, OVERTIME_MULTIPLIER_RULE);
  assertInRange(rules.workdaysPerMonth, WORKDAYS_PER_MONTH_RULE);
}

/** Returns `daysOff` sorted and without repeats. At least one weekday must remain a workday. */
export function parseDaysOff(daysOff: readonly number[]): number[] {
  const weekdays = WEEKDAYS.filter((weekday) => daysOff.includes(weekday));
  if (weekdays.length === WEEKDAYS.length) {
    throw new ValidationError({ code: 'noWorkdays' });
  }
  return weekdays;
}
