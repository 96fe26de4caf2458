import type { Currency } from '../domain/money';

export type DeviceLocale = {
  /** BCP 47 tags, in the user's order of preference. */
  languageTags: string[];
  currency: Currency;
  /** Null when the device does not report the preference. */
  uses24HourClock: boolean | null;
};
