import { correctRate, deleteRate } from './correctRate';
import { replaceRateHistories } from './editRateHistories';
import { listRates } from './listRates';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertRate, insertShift, insertWorker } from '../../../test/support/insertRecords';
import { listRateRows } from '../../../test/support/listRateRows';

/** 10.00 from 1 to 10 January, then 12.00 from `secondStartDate`. */
async function createTwoRates(secondStartDate = '2027-01-11') {
  const context = await createTestDatabase();
  const { id: workerId } = await insertWorker(context, { endDate: '2027-01-10' });
  await insertRate(context, {
    workerId,
    payType: 'hourly',
    baseRate: 1200,
    startDate: secondStartDate,
  });
  const rates = await listRates(context, [workerId]);
  const [first, second] = rates.map((rate) => ({ ...rate, rateId: rate.id }));
  return { context, workerId, first, second };
}

describe('correctRate', () => {
  it('changes the amount of one row', async () => {
    const { context, workerId, first } = await createTwoRates();

    await correctRate(context, { ...first, baseRate: 1100 });

    expect(await listRateRows(context, workerId)).toEqual([
      ['2027-01-01', '2027-01-10', 1100],
      ['2027-01-11', null, 1200],
    ]);
  });

  it('moves the end of the previous row with the start date', async () => {
    const { context, workerId, second } = await createTwoRates();

    await correctRate(context, { ...second, startDate: '2027-01-20' });

    expect(await listRateRows(context, workerId)).toEqual([
      ['2027-01-01', '2027-01-19', 1000],
      ['2027-01-20', null, 1200],
    ]);
  });

  it('moves the start of the next row with the end date', async () => {
    const { context, workerId, first } = await createTwoRates();

    await correctRate(context, { ...first, endDate: '2027-01-05' });

    expect(await listRateRows(context, workerId)).toEqual([
      ['2027-01-01', '2027-01-05', 1000],
      ['2027-01-06', null, 1200],
    ]);
  });

  it('rejects a start date that leaves the previous row no day', async () => {
    const { context, second } = await createTwoRates();

    await expect(
      correctRate(context, { ...second, startDate: '2027-01-01' }),
    ).rejects.toMatchObject({ issue: { code: 'rateOverlap' } });
  });

  it('rejects an end date within a later employment', async () => {
    const { context, first } = await createTwoRates('2027-01-20');

    await expect(correctRate(context, { ...first, endDate: '2027-01-20' })).rejects.toMatchObject({
      issue: { code: 'rateOverlap' },
    });
  });

  it('rejects a start date after the end date', async () => {
    const { context, first } = await createTwoRates();

    await expect(correctRate(context, { ...first, startDate: '2027-01-11' })).rejects.toMatchObject(
      { issue: { code: 'startAfterEnd' } },
    );
  });
});

describe('deleteRate', () => {
  it('continues the previous rate over a deleted raise', async () => {
    const { context, workerId, second } = await createTwoRates();

    await deleteRate(context, second);

    expect(await listRateRows(context, workerId)).toEqual([['2027-01-01', null, 1000]]);
  });

  it('keeps the start of employment when the first row is deleted', async () => {
    const { context, workerId, first } = await createTwoRates();

    await deleteRate(context, first);

    expect(await listRateRows(context, workerId)).toEqual([['2027-01-01', null, 1200]]);
  });

  it('rejects the only row of the current employment', async () => {
    const { context, second } = await createTwoRates('2027-01-20');

    await expect(deleteRate(context, second)).rejects.toMatchObject({
      issue: { code: 'rateRequired' },
    });
  });

  it('rejects the only row of a former employment that has a shift', async () => {
    const { context, workerId, first } = await createTwoRates('2027-01-20');
    await insertShift(context, { workerId, date: '2027-01-04' });

    await expect(deleteRate(context, first)).rejects.toMatchObject({
      issue: { code: 'employmentExcludesEntry' },
    });
  });

  it('is undone by replaceRateHistories', async () => {
    const { context, workerId, second } = await createTwoRates();

    await replaceRateHistories(context, await deleteRate(context, second));

    expect(await listRateRows(context, workerId)).toEqual([
      ['2027-01-01', '2027-01-10', 1000],
      ['2027-01-11', null, 1200],
    ]);
  });
});
