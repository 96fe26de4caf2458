import { createPayslipText } from './createPayslipText';
import { createTestFormatter } from '../../../test/support/createTestFormatter';
import { insertAdjustment } from '../../../test/support/insertRecords';
import { createDebtFixture, createSalaryFixture } from '../../../test/support/payrollFixtures';
import { addPayment } from '../../database/payments/addPayment';
import { getPayslip } from '../../database/payroll/getPayslip';

async function createText({ context, key }) {
  const exportContext = { formatter: createTestFormatter(), businessName: 'Riverside Builders' };
  return createPayslipText(exportContext, await getPayslip(context, key));
}

describe('createPayslipText', () => {
  it('lists rows, net and payments, and no private note', async () => {
    const { context, key, workerId } = await createSalaryFixture({ phoneNote: '555 0100' });
    await insertAdjustment(context, { workerId, kind: 'fine', amount: 5000, reason: '- late' });
    await addPayment(context, { ...key, id: 'payment', amount: 100_000 });

    expect((await createText({ context, key })).split('\n')).toEqual([
      'Payslip · Riverside Builders',
      'Amina Yusuf · #1',
      'Jan 1 – 31, 2027 · Draft',
      '',
      'Earnings: $1,650.00',
      '• Salary: $1,650.00 (Jan 1 – 31 · Full month)',
      '',
      'Deductions: −$50.00',
      '• Fine: −$50.00 (Jan 15 · - late)',
      '',
      'Net pay: $1,600.00',
      '',
      'Payments: $1,000.00',
      '• Paid: $1,000.00 (Jan 15, 2027)',
      '$600.00 still to pay',
    ]);
  });

  it('labels a negative net', async () => {
    expect(await createText(await createDebtFixture())).toContain('Net pay: −$60.00 (owes)');
  });

  it('has no draft mark in a closed period', async () => {
    expect(await createText(await createDebtFixture())).not.toContain('Draft');
  });
});
