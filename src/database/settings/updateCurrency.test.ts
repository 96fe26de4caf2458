import { getSettings } from './getSettings';
import { canChangeCurrencyDecimals, updateCurrency } from './updateCurrency';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertShift, insertWorkType, insertWorker } from '../../../test/support/insertRecords';
import { listRateRows } from '../../../test/support/listRateRows';
import { closePeriodOn, listBasePay } from '../../../test/support/periodQueries';

describe('updateCurrency', () => {
  it('changes the symbol without converting amounts', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context);
    await insertShift(context, { workerId });

    await updateCurrency(context, { symbol: ' € ', decimals: 2 });

    expect((await getSettings(context)).currency).toEqual({ symbol: '€', decimals: 2 });
    expect(await listBasePay(context, workerId)).toEqual([8000]);
  });

  it.each([
    [0, 12],
    [3, 12_000],
  ])('stores 12.00 with %i decimals as %i', async (decimals, expectedPrice) => {
    const context = await createTestDatabase();
    const { id } = await insertWorker(context, { baseRate: 1200 });
    await insertWorkType(context, { unitPrice: 1200 });

    await updateCurrency(context, { symbol: '$', decimals });

    expect(await listRateRows(context, id)).toEqual([['2027-01-01', null, expectedPrice]]);
    expect(await context.database.selectFrom('workType').select('unitPrice').execute()).toEqual([
      { unitPrice: expectedPrice },
    ]);
  });

  it.each([
    [350, 0, 'priceLosesDecimals'],
    [1e12, 3, 'priceTooLargeForDecimals'],
  ])('rejects a price of %i with %i decimals as %s', async (unitPrice, decimals, code) => {
    const context = await createTestDatabase();
    await insertWorkType(context, { unitPrice });

    await expect(updateCurrency(context, { symbol: '$', decimals })).rejects.toMatchObject({
      issue: { code, name: 'Brick laying' },
    });
  });

  it('rejects other decimals once an entry is stored', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context);
    await insertShift(context, { workerId });

    await expect(updateCurrency(context, { symbol: '¥', decimals: 0 })).rejects.toMatchObject({
      issue: { code: 'currencyDecimalsLocked' },
    });
  });
});

describe('canChangeCurrencyDecimals', () => {
  it('is true while there are only workers', async () => {
    const context = await createTestDatabase();
    await insertWorker(context);

    expect(await canChangeCurrencyDecimals(context)).toBe(true);
  });

  it('is false once a period is closed', async () => {
    const context = await createTestDatabase();
    await closePeriodOn(context, '2027-01-15');

    expect(await canChangeCurrencyDecimals(context)).toBe(false);
  });
});
