import { getShiftBatchDefaults } from './getShiftBatchDefaults';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertAbsence, insertShift, insertWorker } from '../../../test/support/insertRecords';

const DATE = '2027-01-15';

describe('getShiftBatchDefaults', () => {
  let context;
  let workerId;

  beforeEach(async () => {
    context = await createTestDatabase();
    workerId = (await insertWorker(context)).id;
  });

  it('has no previous crew before the first shift', async () => {
    expect(await getShiftBatchDefaults(context, DATE)).toMatchObject({
      previousDate: null,
      commonTimes: null,
      workers: [{ wasInPreviousCrew: false, lastTimes: null, shifts: [], absence: null }],
    });
  });

  it('omits archived workers and those who start later', async () => {
    await insertWorker(context, { archivedAt: 1, endDate: '2027-01-20' });
    await insertWorker(context, { startDate: '2027-01-16' });

    expect((await getShiftBatchDefaults(context, DATE)).workers).toMatchObject([{ id: workerId }]);
  });

  it('marks the crew of the last logged date and gives each worker their last times', async () => {
    const otherWorker = await insertWorker(context);
    await insertShift(context, { workerId, date: '2027-01-11', start: '06:00' });
    await insertShift(context, { workerId, date: '2027-01-13', start: '07:00' });
    await insertShift(context, { workerId: otherWorker.id, date: '2027-01-12', start: '09:00' });

    expect(await getShiftBatchDefaults(context, DATE)).toMatchObject({
      previousDate: '2027-01-13',
      workers: [
        { wasInPreviousCrew: true, lastTimes: { startMinute: 420 } },
        { wasInPreviousCrew: false, lastTimes: { startMinute: 540 } },
      ],
    });
  });

  it('keeps a worker who was absent on the last logged date in the crew', async () => {
    await insertShift(context, { workerId, date: '2027-01-13' });
    await insertAbsence(context, { workerId, date: '2027-01-14' });
    await insertShift(context, { workerId: (await insertWorker(context)).id, date: '2027-01-14' });

    const { workers } = await getShiftBatchDefaults(context, DATE);

    expect(workers[0].wasInPreviousCrew).toBe(true);
  });

  it('excludes an absent worker without any shift from the crew', async () => {
    await insertAbsence(context, { workerId, date: '2027-01-14' });
    await insertShift(context, { workerId: (await insertWorker(context)).id, date: '2027-01-14' });

    const { workers } = await getShiftBatchDefaults(context, DATE);

    expect(workers[0].wasInPreviousCrew).toBe(false);
  });

  it('returns the times that most of the previous crew worked', async () => {
    for (const end of ['19:00', '17:00', '17:00']) {
      await insertShift(context, {
        workerId: (await insertWorker(context)).id,
        date: '2027-01-14',
        end,
      });
    }

    expect((await getShiftBatchDefaults(context, DATE)).commonTimes).toEqual({
      startMinute: 480,
      endMinute: 1020,
      breakMinutes: 0,
    });
  });

  it('lists a shift of the date as logged, not as the previous crew', async () => {
    const shift = await insertShift(context, { workerId, date: DATE });

    expect(await getShiftBatchDefaults(context, DATE)).toMatchObject({
      previousDate: null,
      workers: [{ shifts: [shift] }],
    });
  });

  it('returns the last date of a current absence', async () => {
    const { groupId } = await insertAbsence(context, { workerId, kind: 'sick', date: DATE });
    await insertAbsence(context, { workerId, groupId, kind: 'sick', date: '2027-01-18' });

    const { workers } = await getShiftBatchDefaults(context, DATE);

    expect(workers[0].absence).toEqual({ groupId, kind: 'sick', endDate: '2027-01-18' });
  });
});
