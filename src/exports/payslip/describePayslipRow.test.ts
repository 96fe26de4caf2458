import { describePayslipRow } from './describePayslipRow';
import { createTestFormatter } from '../../../test/support/createTestFormatter';

const describeRow = (row) => describePayslipRow(row, createTestFormatter());
const BRICK_LAYING = {
  kind: 'piecework',
  workTypeName: 'Brick laying',
  unit: 'm2',
  unitPrice: 350,
};
const SALARY = { kind: 'salary', endDate: '2027-01-31', monthDayCount: 31, rate: 310_000 };

describe('describePayslipRow', () => {
  it('prints decimal hours when two places are exact', () => {
    const row = { kind: 'regularHours', minutes: 4815, rate: 1800, amount: 144_450 };

    expect(describeRow(row).detail).toBe('80.25 h × $18.00');
  });

  it('prints hours and minutes when two places would not multiply out', () => {
    const row = { kind: 'regularHours', minutes: 10_120, rate: 1800, amount: 303_600 };

    expect(describeRow(row).detail).toBe('168 h 40 min × $18.00');
  });

  it('prints the overtime multiplier', () => {
    const row = { kind: 'overtime', minutes: 240, rate: 1800, multiplierHundredths: 150 };

    expect(describeRow({ ...row, amount: 10_800 }).detail).toBe('4.00 h × $18.00 × 1.5');
  });

  it('prints the proration of a partial salary', () => {
    const row = { ...SALARY, startDate: '2027-01-11', dayCount: 21, amount: 210_000 };

    expect(describeRow(row).detail).toBe('Jan 11 – 31 · 21 days × $3,100.00 ÷ 31');
  });

  it('prints only quantity and price when they multiply out', () => {
    const row = { ...BRICK_LAYING, quantityThousandths: 12_500, entryCount: 2, amount: 4375 };

    expect(describeRow(row).detail).toBe('12.5 m² × $3.50');
  });

  it('says that piece entries were summed when quantity times price differs', () => {
    const row = { ...BRICK_LAYING, quantityThousandths: 2300, entryCount: 2, amount: 806 };

    expect(describeRow(row).detail).toBe('2.3 m² × $3.50 · Sum of 2 rounded entries');
  });

  it('says that an absence deduction was capped', () => {
    const row = { kind: 'absence', dayTenths: 230, rate: 220_000, workdaysPerMonth: 22 };

    expect(describeRow({ ...row, isCapped: true, amount: 220_000 })).toEqual({
      title: 'Absence',
      detail: '23 days × $2,200.00 ÷ 22 · Limited to base pay',
      amount: '−$2,200.00',
    });
  });
});
