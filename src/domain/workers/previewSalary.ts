import type { Money } from '../money';
import { calculatePayLine } from '../pay/calculatePayLine';
import type { Period, Rate } from '../records';

/** Returns what a monthly `baseRate` from `startDate` pays in `period`. */
export function previewSalary(
  period: Period,
  { baseRate, startDate }: Pick<Rate, 'baseRate' | 'startDate'>,
): Money {
  return calculatePayLine({
    workerId: '',
    period,
    rates: [{ id: '', workerId: '', payType: 'monthly', baseRate, startDate, endDate: null }],
    shifts: [],
    piecework: [],
    adjustments: [],
    absences: [],
  }).base;
}
