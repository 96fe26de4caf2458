import {
  addDays,
  addMonths,
  containsDate,
  countDays,
  createDate,
  getDayDifference,
  getWeekday,
  listDates,
} from './dates';

describe('addDays', () => {
  it.each([
    ['2027-01-31', 1, '2027-02-01'],
    ['2027-01-01', -1, '2026-12-31'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-03-27', 2, '2027-03-29'],
  ])('moves %s by %i days to %s', (date, dayCount, expectedDate) => {
    expect(addDays(date, dayCount)).toBe(expectedDate);
  });
});

describe('addMonths', () => {
  it.each([
    ['2027-01-31', 1, '2027-02-28'],
    ['2028-02-29', 12, '2029-02-28'],
    ['2027-01-15', -1, '2026-12-15'],
  ])('moves %s by %i months to %s', (date, monthCount, expectedDate) => {
    expect(addMonths(date, monthCount)).toBe(expectedDate);
  });
});

describe('createDate', () => {
  it('carries month 14 into the next year and clamps the day', () => {
    expect(createDate({ year: 2027, month: 14, day: 30 })).toBe('2028-02-29');
  });
});

describe('getDayDifference', () => {
  it('is negative when toDate is earlier', () => {
    expect(getDayDifference('2027-03-01', '2027-02-01')).toBe(-28);
  });
});

describe('getWeekday', () => {
  it('returns 0 for a Sunday', () => {
    expect(getWeekday('2027-01-17')).toBe(0);
  });
});

describe('date ranges', () => {
  const range = { startDate: '2026-12-31', endDate: '2027-01-02' };

  it('counts both ends', () => {
    expect(countDays(range)).toBe(3);
  });

  it('lists every date in order', () => {
    expect(listDates(range)).toEqual(['2026-12-31', '2027-01-01', '2027-01-02']);
  });

  it('contains both ends and no adjacent date', () => {
    const dates = ['2026-12-30', '2026-12-31', '2027-01-02', '2027-01-03'];

    expect(dates.filter((date) => containsDate(range, date))).toEqual(['2026-12-31', '2027-01-02']);
  });
});
