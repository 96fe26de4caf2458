import type { CalendarDate, DateRange } from '../dates';
import type { Money } from '../money';
import type { MoneyAdjustmentKind, Unit } from '../records';

/** One component at one rate. `amount` is never negative: `kind` decides its sign in net. */
export type PayslipRow = { amount: Money } & (
  | { kind: 'regularHours'; minutes: number; rate: Money }
  | { kind: 'overtime'; minutes: number; rate: Money; multiplierHundredths: number }
  | { kind: 'workedDays'; dayCount: number; rate: Money }
  | ({ kind: 'salary'; dayCount: number; monthDayCount: number; rate: Money } & DateRange)
  | {
      kind: 'piecework';
      workTypeName: string;
      unit: Unit;
      quantityThousandths: number;
      unitPrice: Money;
      entryCount: number;
    }
  | { kind: MoneyAdjustmentKind; date: CalendarDate; reason: string | null }
  | { kind: 'carriedDebt'; date: CalendarDate }
  | {
      kind: 'absence';
      dayTenths: number;
      rate: Money;
      workdaysPerMonth: number;
      /** True when `amount` was reduced so that deductions do not exceed base pay. */
      isCapped: boolean;
    }
);

export type PayTotals = {
  base: Money;
  overtime: Money;
  piece: Money;
  bonus: Money;
  fine: Money;
  absenceDeduction: Money;
  /** Includes carried debts. */
  advance: Money;
  net: Money;
};

/** A worker's pay for one period. */
export type PayLine = PayTotals & { workerId: string; workedMinutes: number; rows: PayslipRow[] };
