import type { Absence, MoneyAdjustment, Period, PieceEntry, Rate, Shift, Unit } from '../records';

/** One piece entry, or the sum of several at one work type and price with the earliest `date`. */
export type PieceworkSum = Pick<
  PieceEntry,
  'date' | 'workTypeId' | 'quantityThousandths' | 'unitPrice' | 'amount'
> & { workTypeName: string; unit: Unit; entryCount: number };

/** One worker's rates and entries in one period. Payslip rows follow the order of each list. */
export type PayInput = {
  workerId: string;
  period: Period;
  rates: readonly Rate[];
  shifts: readonly Pick<Shift, 'date' | 'workedMinutes'>[];
  piecework: readonly PieceworkSum[];
  adjustments: readonly Pick<
    MoneyAdjustment,
    'date' | 'kind' | 'amount' | 'reason' | 'sourcePeriodId'
  >[];
  absences: readonly Pick<Absence, 'date' | 'kind' | 'dayTenths'>[];
};

/** Returns the input of an unsaved worker who has one `rate` and no entries. */
export function createPreviewInput(period: Period, rate: Omit<Rate, 'id' | 'workerId'>): PayInput {
  return {
    workerId: '',
    period,
    rates: [{ ...rate, id: '', workerId: '' }],
    shifts: [],
    piecework: [],
    adjustments: [],
    absences: [],
  };
}
