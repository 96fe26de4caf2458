import {
  assertPlausibleDate,
  getMissingRanges,
  getSalaryMonthStartDay,
  getScheduledRange,
} from './schedule';
import { getIssue } from '../../../test/support/getIssue';

function createSchedule(periodType, periodStartDay = 1) {
  return { periodType, periodStartDay, periodAnchorDate: '2027-01-11' };
}

describe('getScheduledRange', () => {
  it.each([
    ['weekly', 1, '2027-04-04', '2027-03-29', '2027-04-04'],
    ['weekly', 1, '2027-01-01', '2026-12-28', '2027-01-03'],
    ['biweekly', 1, '2027-01-25', '2027-01-25', '2027-02-07'],
    ['biweekly', 1, '2027-01-10', '2026-12-28', '2027-01-10'],
    ['semiMonthly', 1, '2027-01-15', '2027-01-01', '2027-01-15'],
    ['semiMonthly', 1, '2027-02-16', '2027-02-16', '2027-02-28'],
    ['semiMonthly', 20, '2027-01-10', '2027-01-05', '2027-01-19'],
    ['semiMonthly', 15, '2027-02-28', '2027-02-28', '2027-03-14'],
    ['monthly', 1, '2028-02-10', '2028-02-01', '2028-02-29'],
    ['monthly', 15, '2027-02-14', '2027-01-15', '2027-02-14'],
  ])('%s from day %i puts %s in %s to %s', (periodType, startDay, date, startDate, endDate) => {
    expect(getScheduledRange(createSchedule(periodType, startDay), date)).toEqual({
      startDate,
      endDate,
    });
  });
});

describe('getMissingRanges', () => {
  const january = { startDate: '2027-01-01', endDate: '2027-01-31' };

  it('returns nothing when requiredRange is covered', () => {
    expect(getMissingRanges(createSchedule('weekly'), january, january)).toEqual([]);
  });

  it('joins an unaligned coveredRange with a short range on each side', () => {
    const requiredRange = { startDate: '2026-12-31', endDate: '2027-02-15' };

    expect(getMissingRanges(createSchedule('monthly', 15), january, requiredRange)).toEqual([
      { startDate: '2026-12-15', endDate: '2026-12-31' },
      { startDate: '2027-02-01', endDate: '2027-02-14' },
      { startDate: '2027-02-15', endDate: '2027-03-14' },
    ]);
  });
});

describe('getSalaryMonthStartDay', () => {
  it.each([
    ['monthly', 15],
    ['semiMonthly', 15],
    ['weekly', 1],
  ])('starts the month of a %s schedule on day %i', (periodType, expectedDay) => {
    expect(getSalaryMonthStartDay(createSchedule(periodType, 15))).toBe(expectedDay);
  });
});

describe('assertPlausibleDate', () => {
  const limits = { today: '2027-01-15', firstPeriodStartDate: '2027-01-01' };

  it.each(['2026-01-01', '2028-01-15'])('accepts %s', (date) => {
    expect(getIssue(() => assertPlausibleDate(date, limits))).toBeUndefined();
  });

  it.each([
    ['2025-12-31', 'dateTooEarly'],
    ['2028-01-16', 'dateTooLate'],
  ])('rejects %s as %s', (date, code) => {
    expect(getIssue(() => assertPlausibleDate(date, limits))).toEqual({ code, date });
  });
});
