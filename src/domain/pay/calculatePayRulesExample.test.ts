import { calculatePayRulesExample } from './calculatePayRulesExample';
import { DEFAULT_PAY_RULES } from '../settings';

describe('calculatePayRulesExample', () => {
  it('pays 110.00 for ten hours and deducts 100.00 for a day under the default rules', () => {
    expect(calculatePayRulesExample(DEFAULT_PAY_RULES)).toEqual({
      workedMinutes: 600,
      overtimeMinutes: 120,
      dayPay: 11_000,
      absenceDeduction: 10_000,
    });
  });

  it('lengthens the day to show overtime above a high threshold', () => {
    expect(
      calculatePayRulesExample({ ...DEFAULT_PAY_RULES, overtimeAfterMinutes: 720 }),
    ).toMatchObject({ workedMinutes: 840, dayPay: 15_000 });
  });

  it('limits the day to 24 hours', () => {
    expect(
      calculatePayRulesExample({ ...DEFAULT_PAY_RULES, overtimeAfterMinutes: 1440 }),
    ).toMatchObject({ workedMinutes: 1440, overtimeMinutes: 0 });
  });
});
