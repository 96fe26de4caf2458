import { archiveWorkers, rehireWorker, revertWorkerArchive } from './archiveWorkers';
import { getWorker } from './getWorker';
import { listWorkers } from './listWorkers';
import { countStatements } from '../../../test/support/countStatements';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import {
  insertAbsence,
  insertPieceEntry,
  insertRate,
  insertShift,
  insertWorkType,
  insertWorker,
} from '../../../test/support/insertRecords';
import { listRateRows } from '../../../test/support/listRateRows';
import { closePeriodOn, listBasePay, listStoredPeriods } from '../../../test/support/periodQueries';
import { calculatePayLines } from '../payroll/payLines';
import { ensurePeriods } from '../periods/ensurePeriods';

describe('archiveWorkers', () => {
  it('pays 1,000.00 through 10 January, with no deduction for later leave and no February pay', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context, { payType: 'monthly', baseRate: 310_000 });
    await insertAbsence(context, { workerId, kind: 'leave', date: '2027-01-20' });
    await ensurePeriods(context, { startDate: '2027-02-01', endDate: '2027-02-28' });

    await archiveWorkers(context, { workerIds: [workerId], endDate: '2027-01-10' });

    const periods = await listStoredPeriods(context);
    expect(await calculatePayLines(context, { periods })).toMatchObject([{ net: 100_000 }]);
  });

  it('archives nobody when one worker has a piece entry after the last day', async () => {
    const context = await createTestDatabase();
    const amina = await insertWorker(context);
    const bohdan = await insertWorker(context, { name: 'Bohdan Koval' });
    const { id: workTypeId } = await insertWorkType(context);
    await insertPieceEntry(context, { workerId: bohdan.id, workTypeId, date: '2027-01-11' });

    await expect(
      archiveWorkers(context, { workerIds: [amina.id, bohdan.id], endDate: '2027-01-10' }),
    ).rejects.toMatchObject({
      issue: { code: 'employmentExcludesEntry', workerName: 'Bohdan Koval', date: '2027-01-11' },
    });
    expect(await listWorkers(context)).toMatchObject([{ endDate: null }, { endDate: null }]);
  });

  it('accepts a shift on the last working day', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context);
    await insertShift(context, { workerId, date: '2027-01-10' });

    await archiveWorkers(context, { workerIds: [workerId], endDate: '2027-01-10' });

    expect(await getWorker(context, { workerId })).toMatchObject({
      archivedAt: Date.parse('2027-01-15T12:00:00Z'),
      endDate: '2027-01-10',
    });
  });

  it('rejects a last working day before the start date', async () => {
    const context = await createTestDatabase();
    const { id } = await insertWorker(context, { startDate: '2027-01-11' });

    await expect(
      archiveWorkers(context, { workerIds: [id], endDate: '2027-01-10' }),
    ).rejects.toMatchObject({ issue: { code: 'lastDayBeforeStart', startDate: '2027-01-11' } });
  });

  it('leaves an archived worker unchanged', async () => {
    const context = await createTestDatabase();
    const { id } = await insertWorker(context, { archivedAt: 1, endDate: '2027-01-12' });

    await archiveWorkers(context, { workerIds: [id], endDate: '2027-01-10' });

    expect(await listWorkers(context)).toMatchObject([{ archivedAt: 1, endDate: '2027-01-12' }]);
  });

  it('runs as many statements for 80 workers as for one', async () => {
    const context = await createTestDatabase();
    const ids = [];
    for (let index = 0; index < 81; index++) {
      ids.push((await insertWorker(context)).id);
    }
    const countBatchStatements = (workerIds) =>
      countStatements(context, () => archiveWorkers(context, { workerIds, endDate: '2027-01-10' }));

    expect(await countBatchStatements(ids.slice(1))).toBe(
      await countBatchStatements(ids.slice(0, 1)),
    );
  });
});

describe('revertWorkerArchive', () => {
  it('restores the worker exactly, with a scheduled raise', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context, { endDate: '2027-01-31' });
    await insertRate(context, {
      workerId,
      payType: 'hourly',
      baseRate: 1200,
      startDate: '2027-02-01',
    });
    const workers = await listWorkers(context);
    const result = await archiveWorkers(context, { workerIds: [workerId], endDate: '2027-01-10' });

    await revertWorkerArchive(context, result);

    expect(await listWorkers(context)).toEqual(workers);
  });
});

describe('rehireWorker', () => {
  const ARCHIVED = { payType: 'monthly', baseRate: 310_000, endDate: '2027-01-10', archivedAt: 1 };

  it('pays no salary between the last working day and the rehire', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context, ARCHIVED);

    await rehireWorker(context, { workerId, startDate: '2027-01-21' });

    expect(await listBasePay(context, workerId)).toEqual([210_000]);
  });

  it('lists the worker as active from the rehire date', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context, ARCHIVED);

    await rehireWorker(context, { workerId, startDate: '2027-01-21' });

    expect(await listWorkers(context)).toMatchObject([
      { archivedAt: null, startDate: '2027-01-21', endDate: null },
    ]);
  });

  it.each([null, '2027-01-10', '2027-01-11'])(
    'leaves no gap for startDate %j',
    async (startDate) => {
      const context = await createTestDatabase();
      const { id: workerId } = await insertWorker(context, ARCHIVED);

      await rehireWorker(context, { workerId, startDate });

      expect(await listRateRows(context, workerId)).toEqual([['2027-01-01', null, 310_000]]);
    },
  );

  it('rejects closing a gap in a closed period of a salaried worker', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context, ARCHIVED);
    await closePeriodOn(context, '2027-01-15');

    await expect(rehireWorker(context, { workerId, startDate: null })).rejects.toMatchObject({
      issue: { code: 'closedPayChanged' },
    });
  });

  it('rejects an anonymized worker', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context, { ...ARCHIVED, anonymizedAt: 2 });

    await expect(rehireWorker(context, { workerId, startDate: null })).rejects.toMatchObject({
      issue: { code: 'workerAnonymized' },
    });
  });
});
