import { listShifts } from './listShifts';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertShift, insertWorker } from '../../../test/support/insertRecords';

describe('listShifts', () => {
  it('lists only the shifts of the period, newest date first', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context);
    const { periodId } = await insertShift(context, { workerId, date: '2027-01-04' });
    await insertShift(context, { workerId, date: '2027-01-31' });
    await insertShift(context, { workerId, date: '2027-02-01' });

    expect(await listShifts(context, periodId)).toMatchObject([
      { date: '2027-01-31' },
      { date: '2027-01-04' },
    ]);
  });

  it.each([
    ['hourly', [0, 120]],
    ['daily', [0, 0]],
  ])('gives two 5-hour shifts at %s pay the overtime %j', async (payType, expectedMinutes) => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context, { payType });
    const { periodId } = await insertShift(context, { workerId, start: '14:00', end: '19:00' });
    await insertShift(context, { workerId, start: '08:00', end: '13:00' });

    const shifts = await listShifts(context, periodId);

    expect(shifts.map(({ overtimeMinutes }) => overtimeMinutes)).toEqual(expectedMinutes);
  });
});
