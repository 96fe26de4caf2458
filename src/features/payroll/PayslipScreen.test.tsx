import { screen } from '@testing-library/react-native';

import { SAMPLE_CREW } from '../../../dev/seed/sampleCrew';
import { seedData } from '../../../dev/seed/seedData';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { createClosedSalaryFixture } from '../../../test/support/payrollFixtures';
import { readHtmlPages } from '../../../test/support/readHtmlPages';
import { readWorkbook } from '../../../test/support/readWorkbook';
import { renderApp } from '../../../test/support/renderApp';

async function openPayslip() {
  const user = await renderApp((await createClosedSalaryFixture()).context);
  await user.press(/not paid yet/, 'Amina Yusuf', 'Payslip');
  return user;
}

/** Returns the earnings, deductions and net in `text`, in cents. */
function parseTotals(text) {
  return ['Earnings', 'Deductions', 'Net pay'].map((title) => {
    const [, amount = '0'] = text.match(new RegExp(`${title}:? (\\S+)`)) ?? [];
    return Number(amount.replace('−', '-').replace(/[$,.]/g, ''));
  });
}

function sumWorkbookTotals(row) {
  const sumCents = (...headers) =>
    headers.reduce((total, header) => total + Math.round(row[`${header} ($)`] * 100), 0);
  return [
    sumCents('Base', 'Overtime', 'Piecework', 'Bonus'),
    0 - sumCents('Fine', 'Absence', 'Advance'),
    sumCents('Net'),
  ];
}

describe('Payslip', () => {
  it('marks the worker paid', async () => {
    const user = await openPayslip();

    await user.press('Mark paid');

    expect(screen.getByText('Paid in full')).toBeVisible();
  });

  it('restores a removed payment on Undo', async () => {
    const user = await openPayslip();

    await user.press('Mark paid', 'Remove payment', 'Undo');

    expect(screen.getByText('Paid · Jan 15, 2027')).toBeVisible();
  });

  it('shares a PDF named after the worker and period', async () => {
    const user = await openPayslip();

    await user.press('PDF');

    expect(user.services.sharing.sharedFiles).toMatchObject([
      { fileName: 'Payslip Amina Yusuf Jan 1 – 31, 2027.pdf' },
    ]);
  });

  it('agrees to the cent with the text, PDF and workbook for the sample crew', async () => {
    const context = await createTestDatabase();
    await seedData(context, { monthCount: 2 });
    const user = await renderApp(context);
    const { sharing, printing } = user.services;
    await user.press(/not paid yet/, 'Export', 'Workbook', 'Export', 'Payslips');
    const { Payroll } = readWorkbook(await sharing.sharedFiles[0].content.arrayBuffer());
    const pages = readHtmlPages(printing.printedHtml[0]);

    for (const { name } of SAMPLE_CREW) {
      await user.fill('Search by name or role', name);
      await user.press(name, 'Payslip', 'Share text');
      const screenTexts = screen.getAllByText(/./).map(({ props }) => props.children);
      const expectedTotals = sumWorkbookTotals(Payroll.rows.find((row) => row.Worker === name));

      expect({
        name,
        screen: parseTotals(screenTexts.join(' ')),
        text: parseTotals(sharing.sharedTexts.at(-1)),
        pdf: parseTotals(pages.find(({ text }) => text.includes(name)).text),
      }).toEqual({ name, screen: expectedTotals, text: expectedTotals, pdf: expectedTotals });
      await user.press('Back');
    }
  });
});
