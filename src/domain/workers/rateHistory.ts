import { addDays, type CalendarDate } from '../dates';
import { findRateOn } from '../pay/findRateOn';
import type { Rate } from '../records';

export type RateTerms = Pick<Rate, 'payType' | 'baseRate'>;

/** One worker's rate rows, ordered by `startDate`. */
export type RateHistory = readonly Rate[];

/** From `startDate`, `rate` replaces `previousRate`. Either is undefined for unemployment. */
export type RateDifference = {
  startDate: CalendarDate;
  previousRate: Rate | undefined;
  rate: Rate | undefined;
};

export function hasSameTerms(first: RateTerms | undefined, second: RateTerms | undefined): boolean {
  return first?.payType === second?.payType && first?.baseRate === second?.baseRate;
}

/** True when `later` starts on the day after `earlier` ends. */
export function areAdjacent(earlier: Rate | undefined, later: Rate | undefined): boolean {
  return later !== undefined && earlier?.endDate === addDays(later.startDate, -1);
}

export function endsBefore({ endDate }: Rate, date: CalendarDate): boolean {
  return endDate !== null && endDate < date;
}

export function getLastRate(rates: RateHistory): Rate {
  const lastRate = rates[rates.length - 1];
  if (!lastRate) {
    throw new RangeError('rates must not be empty');
  }
  return lastRate;
}

/** Returns the row in force on `date`, otherwise the next one, otherwise the last one. */
export function getNearestRate(rates: RateHistory, date: CalendarDate): Rate {
  return rates.find((rate) => !endsBefore(rate, date)) ?? getLastRate(rates);
}

/** Returns the first day of the latest unbroken employment: the rehire date, if there is one. */
export function getEmploymentStart(rates: RateHistory): CalendarDate {
  return getLastRate(rates.filter((rate, index) => !areAdjacent(rates[index - 1], rate))).startDate;
}

/** Joins adjacent rows with equal terms, since each salary row is rounded separately. */
export function mergeRates(rates: RateHistory): RateHistory {
  const mergedRates: Rate[] = [];
  for (const rate of rates) {
    const previous = mergedRates[mergedRates.length - 1];
    if (previous && areAdjacent(previous, rate) && hasSameTerms(previous, rate)) {
      previous.endDate = rate.endDate;
    } else {
      mergedRates.push({ ...rate });
    }
  }
  return mergedRates;
}

/** Compares two histories date by date, regardless of how they are split into rows. */
export function findRateDifferences(before: RateHistory, after: RateHistory): RateDifference[] {
  const boundaryDates = [...before, ...after].flatMap(({ startDate, endDate }) =>
    endDate === null ? [startDate] : [startDate, addDays(endDate, 1)],
  );
  return [...new Set(boundaryDates)]
    .map((startDate) => ({
      startDate,
      previousRate: findRateOn(before, startDate),
      rate: findRateOn(after, startDate),
    }))
    .filter(({ previousRate, rate }) => !hasSameTerms(previousRate, rate));
}
