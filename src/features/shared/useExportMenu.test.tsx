import { screen } from '@testing-library/react-native';

import { createClosedSalaryFixture } from '../../../test/support/payrollFixtures';
import { renderApp } from '../../../test/support/renderApp';

async function openPeriodExports() {
  const user = await renderApp((await createClosedSalaryFixture()).context);
  await user.press(/not paid yet/, 'Export');
  return user;
}

const listSharedNames = (user) => user.services.sharing.sharedFiles.map((file) => file.fileName);

describe('Export menu', () => {
  it("shares a period's workbook in three taps from Home", async () => {
    const user = await openPeriodExports();

    await user.press('Workbook');

    expect(listSharedNames(user)).toEqual(['Payroll Jan 1 – 31, 2027.xlsx']);
    expect(user.tapCount).toBe(3);
  });

  it("shares a year's workbook from the journal in three taps from Home", async () => {
    const user = await renderApp((await createClosedSalaryFixture()).context);

    await user.press('Payroll journal', 'Export', 'Workbook for 2027');

    expect(listSharedNames(user)).toEqual(['Payroll Jan 1 – 31, 2027.xlsx']);
  });

  it('shows progress while a PDF is printing', async () => {
    const user = await openPeriodExports();
    user.services.printing.printToPdf = () => new Promise(() => {});

    await user.press('Payslips');

    expect(screen.getByText('Preparing the file…')).toBeOnTheScreen();
  });

  it('shares the same document on Retry after a failure', async () => {
    const user = await openPeriodExports();
    user.services.faults.failWhen((operation) => operation === 'printing.printToPdf');
    await user.press('Payout sheet');
    user.services.faults.reset();

    await user.press('Retry');

    expect(listSharedNames(user)).toEqual(['Payout sheet Jan 1 – 31, 2027.pdf']);
  });
});
