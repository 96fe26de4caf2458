import { getLocales } from 'expo-localization';

import { getDeviceLocale } from './getDeviceLocale';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ uses24hourClock: true }],
}));

describe('getDeviceLocale', () => {
  it.each([
    ['JPY', '¥', { symbol: '¥', decimals: 0 }],
    ['UAH', '₴', { symbol: '₴', decimals: 2 }],
    ['KWD', null, { symbol: 'KWD', decimals: 3 }],
    [null, null, { symbol: '$', decimals: 2 }],
  ])('converts currency code %s and symbol %s to %j', (currencyCode, currencySymbol, expected) => {
    getLocales.mockReturnValue([{ languageTag: 'en', currencyCode, currencySymbol }]);

    expect(getDeviceLocale().currency).toEqual(expected);
  });
});
