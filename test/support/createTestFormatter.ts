import { createFormatter } from '../../src/i18n/createFormatter';

export function createTestFormatter({
  language = 'en',
  tag = language,
  currency = { symbol: '$', decimals: 2 },
} = {}) {
  return createFormatter({ language, tag, uses24HourClock: null }, currency);
}
