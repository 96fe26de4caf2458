import { DEFAULT_PAY_RULES } from '../../src/domain/settings';

export function createRate(payType, baseRate, dates = {}) {
  return { payType, baseRate, startDate: '2026-01-01', endDate: null, ...dates };
}

/** The default period is January 2027 with the default pay rules. */
export function createPayInput({ period = {}, ...records } = {}) {
  return {
    workerId: 'worker',
    period: {
      ...DEFAULT_PAY_RULES,
      startDate: '2027-01-01',
      endDate: '2027-01-31',
      salaryMonthStartDay: 1,
      ...period,
    },
    rates: [],
    shifts: [],
    piecework: [],
    adjustments: [],
    absences: [],
    ...records,
  };
}
