import { createAbsences } from './createAbsences';
import { listAbsenceGroups } from './listAbsenceGroups';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertAbsence, insertShift, insertWorker } from '../../../test/support/insertRecords';
import { listColumn } from '../../../test/support/listColumn';
import { revertEntryChanges } from '../entries/revertEntryChanges';
import { closePeriod } from '../payroll/closePeriod';
import { calculatePayLines } from '../payroll/payLines';
import { getNearestPeriod } from '../periods/getPeriod';

const FIVE_DAYS = { startDate: '2027-01-29', dayTenths: 50, kind: 'leave' };

describe('createAbsences', () => {
  let context;
  let workerId;

  beforeEach(async () => {
    context = await createTestDatabase();
    workerId = (await insertWorker(context, { payType: 'monthly', baseRate: 220_000 })).id;
  });

  it('deducts five days from Friday 29 January as 100.00 and then 400.00', async () => {
    await createAbsences(context, { ...FIVE_DAYS, workerIds: [workerId] });

    const periods = [
      await getNearestPeriod(context, '2027-01-01'),
      await getNearestPeriod(context, '2027-02-01'),
    ];
    expect(await calculatePayLines(context, { periods })).toMatchObject([
      { absenceDeduction: 10_000 },
      { absenceDeduction: 40_000 },
    ]);
  });

  it('creates one group per worker, listed with its part in the period', async () => {
    const otherWorker = await insertWorker(context, { name: 'Emeka Obi' });

    await createAbsences(context, { ...FIVE_DAYS, workerIds: [workerId, otherWorker.id] });

    const february = await getNearestPeriod(context, '2027-02-01');
    const expectedPart = {
      startDate: '2027-02-01',
      endDate: '2027-02-04',
      dayTenths: 40,
      groupDayTenths: 50,
    };
    expect(await listAbsenceGroups(context, february.id)).toMatchObject([
      { ...expectedPart, workerName: 'Amina Yusuf' },
      { ...expectedPart, workerName: 'Emeka Obi' },
    ]);
  });

  it.each([
    ['absenceOnShiftDate', insertShift],
    ['duplicateAbsence', insertAbsence],
  ])('rejects the whole entry with %s and names the date', async (code, insertEntry) => {
    await insertEntry(context, { workerId, date: '2027-02-02' });

    await expect(
      createAbsences(context, { ...FIVE_DAYS, workerIds: [workerId] }),
    ).rejects.toMatchObject({ issue: { code, date: '2027-02-02' } });
    expect(await listColumn(context, 'absence', 'kind')).not.toContain('leave');
  });

  it('names the worker of a conflict among several', async () => {
    const otherWorker = await insertWorker(context, { name: 'Emeka Obi', archivedAt: 1 });

    await expect(
      createAbsences(context, { ...FIVE_DAYS, workerIds: [workerId, otherWorker.id] }),
    ).rejects.toMatchObject({
      issue: {
        conflicts: [{ workerName: 'Emeka Obi', issue: { code: 'entryForArchivedWorker' } }],
      },
    });
  });

  it('is rejected when a later date lies in a closed period', async () => {
    const { periodId } = await insertShift(context, { workerId, date: '2027-02-15' });
    await closePeriod(context, periodId);

    await expect(createAbsences(context, { ...FIVE_DAYS, workerIds: [workerId] })).rejects.toThrow(
      'periodClosed',
    );
  });

  it('offers to move a later start date', async () => {
    const input = { ...FIVE_DAYS, startDate: '2026-12-30', workerIds: [workerId] };

    await expect(createAbsences(context, input)).rejects.toMatchObject({
      issue: { code: 'beforeEmploymentStart', date: '2026-12-30' },
    });
  });

  it('is undone in every period at once', async () => {
    const changes = await createAbsences(context, { ...FIVE_DAYS, workerIds: [workerId] });

    await revertEntryChanges(context, changes);

    expect(await listColumn(context, 'absence', 'date')).toEqual([]);
  });
});
