import { closePeriod } from './closePeriod';
import { getHomeSummary } from './getHomeSummary';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import {
  insertAbsence,
  insertAdjustment,
  insertPieceEntry,
  insertShift,
  insertWorker,
  insertWorkType,
} from '../../../test/support/insertRecords';
import {
  createClosedSalaryFixture,
  createDebtFixture,
  createSalaryFixture,
  resolvePeriodId,
} from '../../../test/support/payrollFixtures';
import { carryDebts } from '../payments/carryDebts';
import { payWorkersInFull } from '../payments/payWorkersInFull';

describe('getHomeSummary', () => {
  it('is empty on first launch', async () => {
    expect(await getHomeSummary(await createTestDatabase())).toMatchObject({
      period: { startDate: '2027-01-01' },
      hasWorkers: false,
      net: 0,
      openPeriodCount: 1,
      unpaidPeriods: null,
      pastOpenPeriods: null,
    });
  });

  it('counts earnings through today before advances, and net for the whole period', async () => {
    const { context, workerId } = await createSalaryFixture({ baseRate: 310_000 });
    const { id: workTypeId } = await insertWorkType(context);
    await insertPieceEntry(context, { workerId, workTypeId, date: '2027-01-15' });
    await insertPieceEntry(context, { workerId, workTypeId, date: '2027-01-16' });
    await insertAdjustment(context, { workerId, kind: 'advance', amount: 50_000 });

    expect(await getHomeSummary(context)).toMatchObject({
      earnedThroughToday: 154_375,
      cashAdvanceAmount: 50_000,
      pieceAmount: 8750,
      net: 268_750,
    });
  });

  it('counts the whole snapshot as earned when the period was closed early', async () => {
    const { context } = await createClosedSalaryFixture();

    expect((await getHomeSummary(context)).earnedThroughToday).toBe(165_000);
  });

  it('does not count a carried debt as a cash advance', async () => {
    const { context, periodId } = await createDebtFixture();
    await carryDebts(context, { periodId });
    context.clock.setTime('2027-02-02T12:00:00Z');

    expect(await getHomeSummary(context)).toMatchObject({ cashAdvanceAmount: 0, net: 159_000 });
  });

  it('distinguishes archived workers from no workers', async () => {
    const { context } = await createSalaryFixture({ archivedAt: 1 });

    expect(await getHomeSummary(context)).toMatchObject({ hasWorkers: true, activeWorkerCount: 0 });
  });

  it('counts each worker logged today once', async () => {
    const { context, workerId } = await createSalaryFixture();
    await insertShift(context, { workerId });
    await insertPieceEntry(context, { workerId, workTypeId: (await insertWorkType(context)).id });
    await insertAbsence(context, { workerId: (await insertWorker(context)).id });
    await insertShift(context, { workerId: (await insertWorker(context)).id, date: '2027-01-14' });

    expect(await getHomeSummary(context)).toMatchObject({
      loggedWorkerCount: 2,
      workedMinutes: 960,
    });
  });

  it('counts an absence of several dates once, apart from adjustments', async () => {
    const { context, workerId } = await createSalaryFixture();
    await insertAbsence(context, { workerId, groupId: 'group', date: '2027-01-11' });
    await insertAbsence(context, { workerId, groupId: 'group', date: '2027-01-12' });
    await insertAdjustment(context, { workerId, kind: 'bonus', amount: 100 });

    expect(await getHomeSummary(context)).toMatchObject({ absenceCount: 1, adjustmentCount: 1 });
  });

  it('reports past periods that are still open', async () => {
    const context = await createTestDatabase();
    await resolvePeriodId(context, '2026-11-01');

    expect((await getHomeSummary(context)).pastOpenPeriods).toMatchObject({
      periodCount: 2,
      latestPeriod: { startDate: '2026-12-01' },
    });
  });

  it('reports closed periods with unpaid workers', async () => {
    const { context } = await createSalaryFixture({ startDate: '2026-11-01' });
    await closePeriod(context, await resolvePeriodId(context, '2026-11-01'));
    await closePeriod(context, await resolvePeriodId(context, '2026-12-01'));

    expect((await getHomeSummary(context)).unpaidPeriods).toMatchObject({
      periodCount: 2,
      latestPeriod: { startDate: '2026-12-01' },
      unpaidWorkerCount: 1,
    });
  });

  it('does not report a period that was paid before it was closed', async () => {
    const { context, periodId } = await createSalaryFixture();
    await payWorkersInFull(context, { periodId });
    await closePeriod(context, periodId);

    expect((await getHomeSummary(context)).unpaidPeriods).toBeNull();
  });
});
