import type { Money } from '../money';
import { calculatePayLine } from '../pay/calculatePayLine';
import { createPreviewInput } from '../pay/payInput';
import type { Period, Rate } from '../records';

/** Returns what a monthly `baseRate` from `startDate` pays in `period`. */
export function previewSalary(
  period: Period,
  { baseRate, startDate }: Pick<Rate, 'baseRate' | 'startDate'>,
): Money {
  const input = createPreviewInput(period, {
    payType: 'monthly',
    baseRate,
    startDate,
    endDate: null,
  });
  return calculatePayLine(input).base;
}
