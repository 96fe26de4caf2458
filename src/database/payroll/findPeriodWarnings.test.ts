import { getPeriodDetail } from './getPeriodDetail';
import {
  insertAdjustment,
  insertPieceEntry,
  insertShift,
  insertWorkType,
} from '../../../test/support/insertRecords';
import { createDebtFixture, createSalaryFixture } from '../../../test/support/payrollFixtures';

const listWarnings = async (context, periodId) =>
  (await getPeriodDetail(context, periodId)).warnings;

describe('findPeriodWarnings', () => {
  it('reports a negative net', async () => {
    const { context, periodId, workerId } = await createSalaryFixture();
    await insertShift(context, { workerId });
    await insertAdjustment(context, { workerId, kind: 'advance', amount: 171_000 });

    expect(await listWarnings(context, periodId)).toMatchObject([
      { kind: 'negativeNet', net: -6000, workerId, worker: { name: 'Amina Yusuf' } },
    ]);
  });

  it('reports an active worker with nothing logged', async () => {
    const { context, periodId, workerId } = await createSalaryFixture();

    expect(await listWarnings(context, periodId)).toMatchObject([
      { kind: 'nothingLogged', workerId },
    ]);
  });

  it('skips an archived worker with nothing logged', async () => {
    const { context, periodId } = await createSalaryFixture({ archivedAt: 1 });

    expect(await listWarnings(context, periodId)).toEqual([]);
  });

  it.each([
    ['reports', 'hourly', [{ kind: 'zeroRate', rateId: expect.any(String) }]],
    ['skips', 'piece', []],
  ])('%s a zero rate of pay type %s', async (_verb, payType, expectedWarnings) => {
    const { context, periodId, workerId } = await createSalaryFixture({ payType, baseRate: 0 });
    await insertShift(context, { workerId });

    expect(await listWarnings(context, periodId)).toMatchObject(expectedWarnings);
  });

  it('reports the first zero-price entry of a worker and work type', async () => {
    const { context, periodId, workerId } = await createSalaryFixture();
    const values = { workerId, workTypeId: (await insertWorkType(context)).id, unitPrice: 0 };
    await insertPieceEntry(context, values);
    const firstEntry = await insertPieceEntry(context, { ...values, date: '2027-01-04' });

    expect(await listWarnings(context, periodId)).toMatchObject([
      { kind: 'zeroPrice', pieceEntryId: firstEntry.id },
    ]);
  });

  it('reports a shift only above 16 hours', async () => {
    const { context, periodId, workerId } = await createSalaryFixture();
    await insertShift(context, { workerId, date: '2027-01-11', start: '06:00', end: '22:00' });
    const longShift = await insertShift(context, { workerId, start: '06:00', end: '22:01' });

    expect(await listWarnings(context, periodId)).toMatchObject([
      { kind: 'longShift', shiftId: longShift.id, workedMinutes: 961 },
    ]);
  });

  it('reports nothing for a closed period', async () => {
    const { context, periodId } = await createDebtFixture();

    expect(await listWarnings(context, periodId)).toEqual([]);
  });
});
