import type { CalendarDate } from '../dates';
import { ValidationError } from '../ValidationError';
import { assertStartNotAfterEnd } from './rateEdits';
import {
  endsBefore,
  getEmploymentStart,
  getLastRate,
  getNearestRate,
  type RateHistory,
} from './rateHistory';

/** Moves the start of the next row back to `startDate`, unless a row already covers that date. */
export function extendEmployment(rates: RateHistory, startDate: CalendarDate): RateHistory {
  const nearestRate = getNearestRate(rates, startDate);
  return rates.map((rate) =>
    rate === nearestRate && rate.startDate > startDate ? { ...rate, startDate } : rate,
  );
}

/** Moves the start of the latest employment either way, dropping rows that end before it. */
export function setEmploymentStart(rates: RateHistory, startDate: CalendarDate): RateHistory {
  assertStartNotAfterEnd(startDate, getLastRate(rates).endDate);
  const previousStartDate = getEmploymentStart(rates);
  const formerRates = rates.filter((rate) => endsBefore(rate, previousStartDate));
  const overlappingRate = formerRates.find((rate) => !endsBefore(rate, startDate));
  if (overlappingRate) {
    throw new ValidationError({ code: 'rateOverlap', startDate: overlappingRate.startDate });
  }
  const latestRates = rates
    .filter((rate) => !endsBefore(rate, startDate))
    .map((rate, index) => (index === 0 ? { ...rate, startDate } : rate));
  return [...formerRates, ...latestRates];
}

/** Removes every date after `endDate`. The result is empty if employment starts later. */
export function endEmployment(rates: RateHistory, endDate: CalendarDate): RateHistory {
  return rates
    .filter((rate) => rate.startDate <= endDate)
    .map((rate) => (endsBefore(rate, endDate) ? rate : { ...rate, endDate }));
}

/** Resumes the last terms from `startDate`, or without a gap if it is null or already covered. */
export function resumeEmployment(
  rates: RateHistory,
  { startDate, newRateId }: { startDate: CalendarDate | null; newRateId: string },
): RateHistory {
  const lastRate = getLastRate(rates);
  return startDate !== null && endsBefore(lastRate, startDate)
    ? [...rates, { ...lastRate, id: newRateId, startDate, endDate: null }]
    : [...rates.slice(0, -1), { ...lastRate, endDate: null }];
}
