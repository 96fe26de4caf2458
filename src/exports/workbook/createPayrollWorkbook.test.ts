import { createPayrollWorkbook } from './createPayrollWorkbook';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { createTestFormatter } from '../../../test/support/createTestFormatter';
import {
  insertAbsence,
  insertWorkType,
  insertPieceEntry,
  insertAdjustment,
  insertShift,
} from '../../../test/support/insertRecords';
import { createDebtFixture, createSalaryFixture } from '../../../test/support/payrollFixtures';
import { readWorkbook } from '../../../test/support/readWorkbook';
import { getPayrollRecords } from '../../database/exports/getPayrollRecords';
import { carryDebts } from '../../database/payments/carryDebts';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
// Excel counts dates in days from 30 December 1899.
const JANUARY_15_SERIAL = 46_402;

async function createSheets(context, { range = JANUARY, currency } = {}) {
  const exportContext = { formatter: createTestFormatter({ currency }), businessName: null };
  const records = await getPayrollRecords(context, range);
  return readWorkbook((await createPayrollWorkbook(exportContext, records)).bytes);
}

describe('createPayrollWorkbook', () => {
  it('has six sheets with a frozen header, even without workers', async () => {
    const sheets = await createSheets(await createTestDatabase());

    expect(
      Object.keys(sheets).filter((name) => /<pane [^>]*ySplit="1"/.test(sheets[name].xml)),
    ).toEqual(['Payroll', 'Time sheet', 'Shifts', 'Piecework', 'Adjustments', 'Payments']);
  });

  it('stores a negative net as a number', async () => {
    const { context, workerId } = await createSalaryFixture();
    await insertAdjustment(context, { workerId, kind: 'advance', amount: 180_000 });

    expect((await createSheets(context)).Payroll.rows[0]['Net ($)']).toBe(-150);
  });

  it.each([
    [{ symbol: '¥', decimals: 0 }, 10_313],
    [{ symbol: 'KD', decimals: 3 }, 10.313],
  ])('scales amounts by the decimals of %j', async (currency, expectedNet) => {
    const { context } = await createSalaryFixture({ baseRate: 10_313 });

    const { Payroll } = await createSheets(context, { currency });

    expect(Payroll.rows[0][`Net (${currency.symbol})`]).toBe(expectedNet);
  });

  it.each(['00417', '=1+1', '- late', '<b>', 'Олена', 'Nguyễn'])(
    'stores %s as text',
    async (text) => {
      const { context, workerId } = await createSalaryFixture({ name: text });
      await insertAdjustment(context, { workerId, kind: 'fine', amount: 100, reason: text });

      const { Adjustments } = await createSheets(context);

      expect(Adjustments.rows[0]).toMatchObject({ Worker: text, Reason: text });
    },
  );

  it("stores a shift's date, times and hours as numbers", async () => {
    const { context, workerId } = await createSalaryFixture();
    await insertShift(context, { workerId, start: '06:00', end: '18:00', breakMinutes: 30 });

    const { Shifts } = await createSheets(context);

    expect(Shifts.rows[0]).toMatchObject({ Date: JANUARY_15_SERIAL, Start: 0.25, Hours: 11.5 });
  });

  it('marks half a sick day in the time sheet', async () => {
    const { context, workerId } = await createSalaryFixture();
    await insertAbsence(context, { workerId, kind: 'sick', dayTenths: 5 });

    expect((await createSheets(context))['Time sheet'].rows[0][JANUARY_15_SERIAL]).toBe('S 0.5');
  });

  it('marks a date with only piecework in the time sheet', async () => {
    const { context, workerId } = await createSalaryFixture();
    const { id: workTypeId } = await insertWorkType(context);
    await insertPieceEntry(context, { workerId, workTypeId });

    expect((await createSheets(context))['Time sheet'].rows[0][JANUARY_15_SERIAL]).toBe('P');
  });

  it('references a two-letter column in a total formula', async () => {
    const { context } = await createSalaryFixture();

    const { xml } = (await createSheets(context))['Time sheet'];

    expect(xml).toMatch(/<c r="AJ3"[^>]*><f>SUBTOTAL\(9,AJ2:AJ2\)/);
  });

  it('distinguishes a carried debt from a cash advance', async () => {
    const { context, periodId } = await createDebtFixture();
    await carryDebts(context, { periodId });

    const sheets = await createSheets(context, { range: { ...JANUARY, endDate: '2027-02-28' } });

    expect(sheets.Adjustments.rows).toMatchObject([
      { Kind: 'Advance', 'Advance ($)': 1710 },
      { Kind: 'Carried debt', 'Advance ($)': 60 },
      { Worker: 'Total', 'Advance ($)': 1770 },
    ]);
  });
});
