import { getOvertimeBasis } from './getOvertimeBasis';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertShift, insertWorker } from '../../../test/support/insertRecords';

describe('getOvertimeBasis', () => {
  it('sums the shifts of the date without the one being edited', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context);
    await insertShift(context, { workerId, start: '08:00', end: '13:00' });
    const { id: shiftId, date } = await insertShift(context, { workerId, start: '14:00' });

    expect(await getOvertimeBasis(context, { workerId, date, shiftId })).toEqual({
      otherMinutes: 300,
      overtimeAfterMinutes: 480,
      payType: 'hourly',
    });
  });

  it.each([
    ['its period', '2027-01-15', 480],
    ['the settings when it has no period yet', '2027-02-15', 600],
  ])('takes the threshold of a date from %s', async (_, date, expectedMinutes) => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context);
    await context.database.updateTable('settings').set({ overtimeAfterMinutes: 600 }).execute();

    const basis = await getOvertimeBasis(context, { workerId, date });

    expect(basis.overtimeAfterMinutes).toBe(expectedMinutes);
  });
});
