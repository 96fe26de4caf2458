import { resolveOpenPeriods } from './resolveOpenPeriods';
import { createTestDatabase } from '../../../test/support/createTestDatabase';

describe('resolveOpenPeriods', () => {
  it('returns the period that contains the date', async () => {
    const context = await createTestDatabase();

    const periods = await resolveOpenPeriods(context, ['2027-03-10']);

    expect(periods.get('2027-03-10')).toMatchObject({
      startDate: '2027-03-01',
      endDate: '2027-03-31',
    });
  });

  it('rejects a date in a closed period', async () => {
    const context = await createTestDatabase();
    await context.database.updateTable('period').set({ status: 'closed', closedAt: 1 }).execute();

    await expect(resolveOpenPeriods(context, ['2027-01-10'])).rejects.toMatchObject({
      issue: { code: 'periodClosed' },
    });
  });
});
