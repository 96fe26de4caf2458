import { addDays, type CalendarDate, getLaterDate } from '../dates';
import type { Rate } from '../records';
import { ValidationError } from '../ValidationError';
import {
  areAdjacent,
  endsBefore,
  getNearestRate,
  type RateHistory,
  type RateTerms,
} from './rateHistory';

export type RateChange = RateTerms & { startDate: CalendarDate };

/** `endDate` applies only to a row that has one: employment is ended by archiving. */
export type RateCorrection = RateChange & { rateId: string; endDate?: CalendarDate | null };

type RateWithNeighbors = { previous: Rate | undefined; rate: Rate; next: Rate | undefined };

export function assertStartNotAfterEnd(
  startDate: CalendarDate,
  endDate: CalendarDate | null,
): void {
  if (endDate !== null && startDate > endDate) {
    throw new ValidationError({ code: 'startAfterEnd', endDate });
  }
}

function getRateWithNeighbors(rates: RateHistory, rateId: string): RateWithNeighbors {
  const index = rates.findIndex(({ id }) => id === rateId);
  const rate = rates[index];
  if (!rate) {
    throw new ValidationError({ code: 'recordDeleted' });
  }
  return { previous: rates[index - 1], rate, next: rates[index + 1] };
}

/**
 * Applies new terms from `change.startDate`, replacing the rows from then through `today`.
 * A change that is scheduled for after both dates stays, and so do gaps in employment.
 */
export function applyRateChange(
  rates: RateHistory,
  { startDate, payType, baseRate }: RateChange,
  { today, newRateId }: { today: CalendarDate; newRateId: string },
): RateHistory {
  const lastChangedRate = getNearestRate(rates, getLaterDate(startDate, today));
  assertStartNotAfterEnd(startDate, lastChangedRate.endDate);
  return rates.flatMap((rate) => {
    if (endsBefore(rate, startDate) || rate.startDate > lastChangedRate.startDate) {
      return [rate];
    }
    if (rate.startDate >= startDate) {
      return [{ ...rate, payType, baseRate }];
    }
    return [
      { ...rate, endDate: addDays(startDate, -1) },
      { ...rate, id: newRateId, startDate, payType, baseRate },
    ];
  });
}

/** Rewrites one row. An adjacent row follows the moved boundary, so that no gap opens. */
export function applyRateCorrection(rates: RateHistory, correction: RateCorrection): RateHistory {
  const { previous, rate, next } = getRateWithNeighbors(rates, correction.rateId);
  const { payType, baseRate, startDate } = correction;
  const endDate = rate.endDate && (correction.endDate ?? rate.endDate);
  assertStartNotAfterEnd(startDate, endDate);
  const correctedRate = { ...rate, payType, baseRate, startDate, endDate };

  function adjustPrevious(row: Rate): Rate {
    const adjusted = areAdjacent(row, rate) ? { ...row, endDate: addDays(startDate, -1) } : row;
    if (row.startDate >= startDate || !endsBefore(adjusted, startDate)) {
      throw new ValidationError({ code: 'rateOverlap', startDate: row.startDate });
    }
    return adjusted;
  }

  function adjustNext(row: Rate): Rate {
    const adjusted =
      endDate && areAdjacent(rate, row) ? { ...row, startDate: addDays(endDate, 1) } : row;
    if (endsBefore(row, adjusted.startDate) || !endsBefore(correctedRate, adjusted.startDate)) {
      throw new ValidationError({ code: 'rateOverlap', startDate: row.startDate });
    }
    return adjusted;
  }

  return rates.map((row) => {
    if (row === previous) {
      return adjustPrevious(row);
    }
    if (row === next) {
      return adjustNext(row);
    }
    return row === rate ? correctedRate : row;
  });
}

/** Removes one row and gives its dates to the adjacent earlier row, or else to the later one. */
export function removeRate(rates: RateHistory, rateId: string): RateHistory {
  const { previous, rate, next } = getRateWithNeighbors(rates, rateId);
  const otherRates = rates.filter((row) => row !== rate);
  if (areAdjacent(previous, rate)) {
    return otherRates.map((row) => (row === previous ? { ...row, endDate: rate.endDate } : row));
  }
  if (areAdjacent(rate, next)) {
    return otherRates.map((row) => (row === next ? { ...row, startDate: rate.startDate } : row));
  }
  if (rate.endDate === null || otherRates.length === 0) {
    throw new ValidationError({ code: 'rateRequired' });
  }
  return otherRates;
}
