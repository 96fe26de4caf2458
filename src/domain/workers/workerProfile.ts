import type { CalendarDate } from '../dates';
import type { Rate, Worker } from '../records';
import { getEmploymentStart, getLastRate, getNearestRate, type RateHistory } from './rateHistory';

export type WorkerProfile = Worker & {
  /** Today's rate; the first one before employment starts, and the last one after it ends. */
  rate: Rate;
  rates: RateHistory;
  /** The dates of the latest unbroken employment. */
  startDate: CalendarDate;
  endDate: CalendarDate | null;
};

export function createWorkerProfile(
  worker: Worker,
  rates: RateHistory,
  today: CalendarDate,
): WorkerProfile {
  return {
    ...worker,
    rate: getNearestRate(rates, today),
    rates,
    startDate: getEmploymentStart(rates),
    endDate: getLastRate(rates).endDate,
  };
}
