import { createTestFormatter } from '../../test/support/createTestFormatter';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

describe('formatMoney', () => {
  it.each([
    ['en', '$', 2, 165_000, '$1,650.00'],
    ['en', '$', 2, -6000, '−$60.00'],
    ['en', '¥', 0, 7913, '¥7,913'],
    ['en', 'KD', 3, 10_313, 'KD 10.313'],
    ['en', '$', 2, 999_999_999_999, '$9,999,999,999.99'],
    ['de', '€', 2, 165_000, '1.650,00 €'],
    ['pt', 'R$', 2, 165_000, 'R$ 1.650,00'],
    ['uk', '₴', 2, 165_000, '1 650,00 ₴'],
    ['hi', '₹', 2, 25_000_000, '₹2,50,000.00'],
  ])('formats %s %s with %i decimals: %i', (language, symbol, decimals, amount, expected) => {
    const { formatMoney } = createTestFormatter({ language, currency: { symbol, decimals } });

    expect(normalizeSpaces(formatMoney(amount))).toBe(expected);
  });

  it("follows the region's symbol position", () => {
    const { formatMoney } = createTestFormatter({ language: 'es', tag: 'es-MX' });

    expect(formatMoney(165_000)).toBe('$1,650.00');
  });
});

describe('formatDate', () => {
  it('capitalizes the weekday of a heading', () => {
    const { formatDate } = createTestFormatter({ language: 'ru' });

    expect(formatDate('2027-01-15', 'withLongWeekday')).toBe('Пятница, 15 янв.');
  });
});

describe('formatDateRange', () => {
  it.each([
    ['en', 'Jan 1 – 31, 2027'],
    ['de', '1. – 31. Jan. 2027'],
    ['es', '1 – 31 ene 2027'],
  ])('prints the month once in %s', (language, expected) => {
    expect(createTestFormatter({ language }).formatDateRange(JANUARY, 'withYear')).toBe(expected);
  });

  it('prints both years of a range that crosses a year boundary', () => {
    const range = { startDate: '2026-12-28', endDate: '2027-01-03' };

    expect(createTestFormatter().formatDateRange(range, 'withYear')).toBe(
      'Dec 28, 2026 – Jan 3, 2027',
    );
  });
});

describe('formatTime', () => {
  it.each([
    ['en', '7:00 PM'],
    ['de', '19:00'],
  ])('uses the clock convention of %s', (language, expected) => {
    expect(normalizeSpaces(createTestFormatter({ language }).formatTime(1140))).toBe(expected);
  });
});

describe('formatHours', () => {
  it('rounds minutes to two decimal places', () => {
    expect(createTestFormatter().formatHours(460)).toBe('7.67 h');
  });
});

describe('formatDays', () => {
  it.each([
    [10, '1 day'],
    [25, '2.5 days'],
  ])('formats %i tenths as %s', (dayTenths, expected) => {
    expect(createTestFormatter().formatDays(dayTenths)).toBe(expected);
  });
});
