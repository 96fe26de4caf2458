import { saveShiftBatch } from './saveShiftBatch';
import { countStatements } from '../../../test/support/countStatements';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertAbsence, insertShift, insertWorker } from '../../../test/support/insertRecords';
import { listColumn } from '../../../test/support/listColumn';
import { revertEntryChanges } from '../entries/revertEntryChanges';
import { closePeriod } from '../payroll/closePeriod';

const TIMES = { startMinute: 480, endMinute: 1020, breakMinutes: 60 };

async function createFixture(workerCount, workerValues) {
  const context = await createTestDatabase();
  const workerIds = [];
  while (workerIds.length < workerCount) {
    workerIds.push((await insertWorker(context, workerValues)).id);
  }
  const shifts = workerIds.map((workerId) => ({ workerId, ...TIMES }));
  const saveBatch = (values) =>
    saveShiftBatch(context, { date: '2027-01-15', shifts, absences: [], ...values });
  return { context, workerIds, shifts, saveBatch };
}

describe('saveShiftBatch', () => {
  it('saves shifts and one-day absences together', async () => {
    const { context, workerIds, shifts, saveBatch } = await createFixture(3);

    await saveBatch({
      shifts: shifts.slice(1),
      absences: [{ workerId: workerIds[0], kind: 'sick' }],
    });

    expect(await listColumn(context, 'shift', 'workedMinutes')).toEqual([480, 480]);
    expect(await listColumn(context, 'absence', 'dayTenths')).toEqual([10]);
  });

  it('reports the conflict of every worker and saves nothing', async () => {
    const { context, workerIds, shifts, saveBatch } = await createFixture(4);
    shifts[0].breakMinutes = 600;
    await insertShift(context, { workerId: workerIds[1] });
    await insertAbsence(context, { workerId: workerIds[2] });

    await expect(saveBatch()).rejects.toMatchObject({
      issue: {
        code: 'workerConflicts',
        conflicts: [
          { workerId: workerIds[0], issue: { code: 'shiftLengthInvalid' } },
          { workerId: workerIds[1], issue: { code: 'shiftOverlap' } },
          { workerId: workerIds[2], issue: { code: 'shiftOnAbsenceDate' } },
        ],
      },
    });
    expect(await listColumn(context, 'shift', 'workerId')).toEqual([workerIds[1]]);
  });

  it('rejects two overlapping shifts within the batch', async () => {
    const { shifts, saveBatch } = await createFixture(1);

    await expect(saveBatch({ shifts: [...shifts, ...shifts] })).rejects.toMatchObject({
      issue: { conflicts: [{ issue: { code: 'shiftOverlap' } }] },
    });
  });

  it('rejects a shift and an absence for the same worker', async () => {
    const { workerIds, saveBatch } = await createFixture(1);

    await expect(
      saveBatch({ absences: [{ workerId: workerIds[0], kind: 'sick' }] }),
    ).rejects.toMatchObject({
      issue: { conflicts: [{ issue: { code: 'absenceOnShiftDate' } }] },
    });
  });

  it.each(['2027-01-01', '2027-01-20'])(
    'saves and undoes 200 workers who start on %s with as many statements as 2',
    async (startDate) => {
      async function countBatchStatements(workerCount) {
        const { context, saveBatch } = await createFixture(workerCount, { startDate });
        return countStatements(context, async () =>
          revertEntryChanges(
            context,
            await saveBatch({ confirmations: { beforeEmploymentStart: true } }),
          ),
        );
      }

      expect(await countBatchStatements(200)).toBe(await countBatchStatements(2));
    },
  );
});

describe('undoing a shift batch', () => {
  it('removes its shifts and absences, and no others', async () => {
    const { context, workerIds, shifts, saveBatch } = await createFixture(2);
    await insertShift(context, { workerId: workerIds[1], date: '2027-01-14' });
    const changes = await saveBatch({
      shifts: shifts.slice(1),
      absences: [{ workerId: workerIds[0], kind: 'sick' }],
    });

    await revertEntryChanges(context, changes);

    expect(await listColumn(context, 'shift', 'date')).toEqual(['2027-01-14']);
    expect(await listColumn(context, 'absence', 'date')).toEqual([]);
  });

  it('restores an absence that it replaced', async () => {
    const { context, workerIds, saveBatch } = await createFixture(1);
    const absence = await insertAbsence(context, { workerId: workerIds[0] });

    await revertEntryChanges(
      context,
      await saveBatch({ confirmations: { shiftOnAbsenceDate: true } }),
    );

    expect(await listColumn(context, 'absence', 'id')).toEqual([absence.id]);
  });

  it('restores a start date that it moved', async () => {
    const { context, saveBatch } = await createFixture(1, { startDate: '2027-01-20' });

    await revertEntryChanges(
      context,
      await saveBatch({ confirmations: { beforeEmploymentStart: true } }),
    );

    expect(await listColumn(context, 'rate', 'startDate')).toEqual(['2027-01-20']);
  });

  it('is rejected when another shift now needs the moved start date', async () => {
    const { context, workerIds, saveBatch } = await createFixture(1, { startDate: '2027-01-20' });
    const changes = await saveBatch({ confirmations: { beforeEmploymentStart: true } });
    await insertShift(context, { workerId: workerIds[0], date: '2027-01-18' });

    await expect(revertEntryChanges(context, changes)).rejects.toThrow('employmentExcludesEntry');
  });

  it('is rejected after the period was closed', async () => {
    const { context, saveBatch } = await createFixture(1);
    const changes = await saveBatch();
    const [periodId] = await listColumn(context, 'shift', 'periodId');
    await closePeriod(context, periodId);

    await expect(revertEntryChanges(context, changes)).rejects.toThrow('periodClosed');
  });
});
