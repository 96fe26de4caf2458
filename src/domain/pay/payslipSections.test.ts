import { splitPayslipRows } from './payslipSections';

describe('splitPayslipRows', () => {
  it('separates earnings from deductions, with signed totals', () => {
    const sections = splitPayslipRows([
      { kind: 'regularHours', amount: 144_000 },
      { kind: 'bonus', amount: 11_700 },
      { kind: 'fine', amount: 2000 },
      { kind: 'carriedDebt', amount: 30_000 },
    ]);

    expect(sections).toMatchObject({
      earnings: { total: 155_700, rows: [{ kind: 'regularHours' }, { kind: 'bonus' }] },
      deductions: { total: -32_000, rows: [{ kind: 'fine' }, { kind: 'carriedDebt' }] },
    });
  });
});
