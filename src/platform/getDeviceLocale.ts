import { getCalendars, getLocales, type Locale } from 'expo-localization';

import { type Currency, CURRENCY_DECIMALS } from '../domain/money';
import type { DeviceLocale } from '../services/deviceLocale';

const DEFAULT_CURRENCY: Currency = { symbol: '$', decimals: 2 };

function getCurrency(locales: readonly Locale[]): Currency {
  // A locale without a country, such as es-419, has no currency.
  const locale = locales.find(({ currencyCode }) => currencyCode);
  if (!locale?.currencyCode) {
    return DEFAULT_CURRENCY;
  }
  const { maximumFractionDigits } = new Intl.NumberFormat('en', {
    style: 'currency',
    currency: locale.currencyCode,
  }).resolvedOptions();
  const decimals = CURRENCY_DECIMALS.find((count) => count === maximumFractionDigits);
  return {
    symbol: locale.currencySymbol ?? locale.currencyCode,
    decimals: decimals ?? DEFAULT_CURRENCY.decimals,
  };
}

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  return {
    languageTags: locales.map(({ languageTag }) => languageTag),
    currency: getCurrency(locales),
    uses24HourClock: getCalendars()[0].uses24hourClock,
  };
}
