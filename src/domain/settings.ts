import type { Timestamp } from './clock';
import type { CalendarDate } from './dates';
import type { Currency } from './money';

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
