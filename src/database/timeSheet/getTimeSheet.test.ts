import { getTimeSheet } from './getTimeSheet';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import {
  insertAbsence,
  insertAdjustment,
  insertPieceEntry,
  insertShift,
  insertWorker,
  insertWorkType,
} from '../../../test/support/insertRecords';

describe('getTimeSheet', () => {
  let context;
  let workerId;

  beforeEach(async () => {
    context = await createTestDatabase();
    workerId = (await insertWorker(context, { startDate: '2027-01-11' })).id;
  });

  it('sums the shifts of a date in one cell', async () => {
    const first = await insertShift(context, { workerId, start: '08:00', end: '13:00' });
    const second = await insertShift(context, { workerId, start: '14:00', end: '19:00' });

    const { rows } = await getTimeSheet(context, first.periodId);

    expect(rows[0].cells[14]).toEqual({
      date: '2027-01-15',
      isEmployed: true,
      workedMinutes: 600,
      hasOvertime: true,
      hasOnlyPiecework: false,
      shifts: [expect.objectContaining(first), expect.objectContaining(second)],
      absence: null,
    });
  });

  it('puts an absence in its cell', async () => {
    const { periodId, groupId } = await insertAbsence(context, { workerId, kind: 'sick' });

    const { rows } = await getTimeSheet(context, periodId);

    expect(rows[0].cells[14].absence).toEqual({ groupId, kind: 'sick', dayTenths: 10 });
  });

  it('marks a date with piecework unless it has a shift or an absence', async () => {
    const { id: workTypeId } = await insertWorkType(context);
    for (const date of ['2027-01-12', '2027-01-13', '2027-01-14']) {
      await insertPieceEntry(context, { workerId, workTypeId, date });
    }
    const { periodId } = await insertShift(context, { workerId, date: '2027-01-12' });
    await insertAbsence(context, { workerId, date: '2027-01-13', dayTenths: 5 });

    const { rows } = await getTimeSheet(context, periodId);

    expect(rows[0].cells.filter((cell) => cell.hasOnlyPiecework)).toMatchObject([
      { date: '2027-01-14' },
    ]);
  });

  it('marks the dates before employment', async () => {
    const { periodId } = await insertShift(context, { workerId });

    const { rows } = await getTimeSheet(context, periodId);

    expect(rows[0].cells.filter(({ isEmployed }) => !isEmployed)).toHaveLength(10);
  });

  it('totals each row', async () => {
    const { periodId } = await insertShift(context, { workerId, date: '2027-01-11', end: '18:00' });
    await insertShift(context, { workerId, date: '2027-01-31', start: '22:00', end: '06:00' });
    await insertAbsence(context, { workerId, dayTenths: 5 });

    const { rows } = await getTimeSheet(context, periodId);

    expect(rows).toMatchObject([
      { workedMinutes: 1080, overtimeMinutes: 120, absenceDayTenths: 5 },
    ]);
  });

  it('has rows only for workers who are employed in the period or have an entry in it', async () => {
    const december = { startDate: '2026-12-01', endDate: '2026-12-31', archivedAt: 1 };
    await insertWorker(context, { ...december, name: 'Hugo Pereira' });
    const formerWorker = await insertWorker(context, { ...december, name: 'Emeka Obi' });
    const { periodId } = await insertAdjustment(context, {
      workerId: formerWorker.id,
      kind: 'bonus',
      amount: 100,
    });

    const { rows } = await getTimeSheet(context, periodId);

    expect(rows.map(({ workerName }) => workerName)).toEqual(['Amina Yusuf', 'Emeka Obi']);
  });
});
