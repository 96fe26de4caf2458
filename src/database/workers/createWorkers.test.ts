import { createWorkers } from './createWorkers';
import { listWorkers } from './listWorkers';
import { countStatements } from '../../../test/support/countStatements';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertWorker } from '../../../test/support/insertRecords';
import { listRateRows } from '../../../test/support/listRateRows';
import { closePeriodOn, listBasePay, listPeriodDates } from '../../../test/support/periodQueries';
import { ensurePeriods } from '../periods/ensurePeriods';

const AMINA = { name: 'Amina Yusuf', payType: 'hourly', baseRate: 1000, startDate: '2027-01-01' };
const SALARIED = { ...AMINA, payType: 'monthly', baseRate: 310_000 };

describe('createWorkers', () => {
  it('stores normalized details and the first rate', async () => {
    const context = await createTestDatabase();

    await createWorkers(context, { workers: [{ ...AMINA, name: ' Amina  Yusuf', role: ' ' }] });

    expect(await listWorkers(context)).toMatchObject([
      {
        number: 1,
        name: 'Amina Yusuf',
        role: null,
        startDate: '2027-01-01',
        endDate: null,
        rate: { payType: 'hourly', baseRate: 1000 },
      },
    ]);
  });

  it.each([
    [41, [42, 43]],
    [99_999, [1, 2]],
  ])('follows worker number %i with %j', async (number, expectedNumbers) => {
    const context = await createTestDatabase();
    await insertWorker(context, { number });

    const workers = await createWorkers(context, { workers: [AMINA, AMINA] });

    expect(workers.map((worker) => worker.number)).toEqual(expectedNumbers);
  });

  it('stores no base rate for a piece-only worker', async () => {
    const context = await createTestDatabase();

    const [{ id }] = await createWorkers(context, { workers: [{ ...AMINA, payType: 'piece' }] });

    expect(await listRateRows(context, id)).toEqual([['2027-01-01', null, 0]]);
  });

  it.each([
    [{ name: ' ' }, 'required'],
    [{ name: 'a'.repeat(61) }, 'textTooLong'],
    [{ number: 5 }, 'workerNumberTaken'],
    [{ baseRate: 1e12 + 1 }, 'numberTooLarge'],
    [{ startDate: '2028-01-16' }, 'dateTooLate'],
    [{ payType: 'monthly', startDate: '2025-12-31' }, 'dateTooEarly'],
  ])('creates nobody when one worker has %j', async (values, code) => {
    const context = await createTestDatabase();
    const workers = [
      { ...AMINA, number: 5 },
      { ...AMINA, ...values },
    ];

    await expect(createWorkers(context, { workers })).rejects.toMatchObject({ issue: { code } });
    expect(await listWorkers(context)).toEqual([]);
  });

  it('pays a salary from 11 January 2,100.00, and nothing in December', async () => {
    const context = await createTestDatabase();
    await ensurePeriods(context, { startDate: '2026-12-01', endDate: '2026-12-31' });

    const [{ id }] = await createWorkers(context, {
      workers: [{ ...SALARIED, startDate: '2027-01-11' }],
    });

    expect(await listBasePay(context, id)).toEqual([0, 210_000]);
  });

  it('creates the earlier period in which a salary starts', async () => {
    const context = await createTestDatabase();

    const [{ id }] = await createWorkers(context, {
      workers: [{ ...SALARIED, startDate: '2026-12-22' }],
    });

    expect(await listBasePay(context, id)).toEqual([100_000, 310_000]);
  });

  it('creates no period for an hourly worker hired years ago', async () => {
    const context = await createTestDatabase();

    await createWorkers(context, { workers: [{ ...AMINA, startDate: '2019-03-01' }] });

    expect(await listPeriodDates(context)).toEqual([['2027-01-01', '2027-01-31']]);
  });

  it('rejects a salary that starts in a closed period', async () => {
    const context = await createTestDatabase();
    await closePeriodOn(context, '2027-01-15');

    await expect(createWorkers(context, { workers: [SALARIED] })).rejects.toMatchObject({
      issue: { code: 'closedPayChanged' },
    });
  });

  it('runs as many statements for 200 workers as for one', async () => {
    const context = await createTestDatabase();
    const countBatchStatements = (workerCount) =>
      countStatements(context, () =>
        createWorkers(context, { workers: Array(workerCount).fill(SALARIED) }),
      );

    expect(await countBatchStatements(200)).toBe(await countBatchStatements(1));
  });
});
