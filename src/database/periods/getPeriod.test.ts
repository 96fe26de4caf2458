import { ensurePeriods } from './ensurePeriods';
import { getNearestPeriod } from './getPeriod';
import { createTestDatabase } from '../../../test/support/createTestDatabase';

describe('getNearestPeriod', () => {
  it.each([
    ['2026-06-01', '2027-01-01'],
    ['2027-01-31', '2027-01-01'],
    ['2027-02-01', '2027-02-01'],
    ['2027-09-01', '2027-02-01'],
  ])('maps %s to the period from %s', async (date, startDate) => {
    const context = await createTestDatabase();
    await ensurePeriods(context, { startDate: '2027-01-01', endDate: '2027-02-28' });

    expect(await getNearestPeriod(context, date)).toMatchObject({ startDate });
  });
});
