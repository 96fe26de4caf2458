import type { Balance } from './balance';
import type { PayLine, PayTotals } from './payLine';
import type { Payment, Period, Worker } from '../records';

/** The fields of a worker that a payslip or an export may show. */
export type PayrollWorker = Pick<Worker, 'id' | 'number' | 'name' | 'role'>;

/** `payments` is ordered oldest first. */
export type PayrollLine = PayLine & Balance & { worker: PayrollWorker; payments: Payment[] };

export type PeriodPayroll = { period: Period; lines: PayrollLine[]; totals: PayTotals & Balance };

export type Payslip = { period: Period; line: PayrollLine };
