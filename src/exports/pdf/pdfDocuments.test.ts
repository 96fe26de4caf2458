import { createPayoutSheetPdf } from './createPayoutSheetPdf';
import { createPeriodPayslipsPdf } from './payslipPdf';
import { createTestFormatter } from '../../../test/support/createTestFormatter';
import { insertAdjustment, insertWorker } from '../../../test/support/insertRecords';
import { createSalaryFixture } from '../../../test/support/payrollFixtures';
import { readHtmlPages } from '../../../test/support/readHtmlPages';
import { getPeriodPayroll } from '../../database/payroll/getPeriodPayroll';

async function createPages(createPdf, { context, periodId }, businessName = null) {
  const payroll = await getPeriodPayroll(context, periodId);
  return readHtmlPages(createPdf({ formatter: createTestFormatter(), businessName }, payroll).html);
}

describe.each([
  ['payslips', createPeriodPayslipsPdf],
  ['payout sheet', createPayoutSheetPdf],
])('typed text in the %s', (_, createPdf) => {
  it('keeps a worker name that resembles markup', async () => {
    const fixture = await createSalaryFixture({ name: '<b>Олена</b> &#38; Nguyễn' });

    const [page] = await createPages(createPdf, fixture);

    expect(page.text).toContain('<b>Олена</b> &#38; Nguyễn');
  });

  it('keeps a business name that resembles markup', async () => {
    const [page] = await createPages(createPdf, await createSalaryFixture(), '<i>A & B</i>');

    expect(page.text).toContain('<i>A & B</i>');
  });
});

describe('createPeriodPayslipsPdf', () => {
  it('gives each worker a page with a signature line, in name order', async () => {
    const fixture = await createSalaryFixture({ name: 'Zoe Adams' });
    await insertWorker(fixture.context, { name: 'Bohdan Koval' });

    const pages = await createPages(createPeriodPayslipsPdf, fixture);

    expect(pages.map(({ text }) => text)).toEqual([
      expect.stringMatching(/Bohdan Koval.*Net pay \$0\.00.*Worker’s signature/),
      expect.stringMatching(/Zoe Adams.*Net pay \$1,650\.00.*Worker’s signature/),
    ]);
  });
});

describe('createPayoutSheetPdf', () => {
  it("does not reduce the cash total by one worker's debt", async () => {
    const fixture = await createSalaryFixture({ baseRate: 100_000 });
    const { id: workerId } = await insertWorker(fixture.context, { name: 'Emeka Obi' });
    await insertAdjustment(fixture.context, { workerId, kind: 'advance', amount: 20_000 });

    const [page] = await createPages(createPayoutSheetPdf, fixture);

    expect(page.rows.at(-1)).toEqual(['Total', '$800.00', '$0.00', '$1,000.00 Owed $200.00']);
  });

  it('repeats the header on a second page', async () => {
    const fixture = await createSalaryFixture();
    for (let number = 2; number <= 21; number++) {
      await insertWorker(fixture.context, { name: `Picker ${number}` });
    }

    const [, secondPage] = await createPages(createPayoutSheetPdf, fixture);

    expect(secondPage.rows.map(([firstCell]) => firstCell)).toEqual(['No.', '21', 'Total']);
  });
});
