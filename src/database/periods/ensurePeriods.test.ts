import { ensureCurrentPeriod, ensurePeriods } from './ensurePeriods';
import { countStatements } from '../../../test/support/countStatements';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertWorker } from '../../../test/support/insertRecords';
import { listPeriodDates } from '../../../test/support/periodQueries';

describe('ensureCurrentPeriod', () => {
  it('creates every period that passed while the app was closed', async () => {
    const context = await createTestDatabase();
    context.clock.setTime('2027-03-02T08:00:00Z');

    await ensureCurrentPeriod(context);

    expect(await listPeriodDates(context)).toEqual([
      ['2027-01-01', '2027-01-31'],
      ['2027-02-01', '2027-02-28'],
      ['2027-03-01', '2027-03-31'],
    ]);
  });

  it('adds no period to existing records when the device clock is reset to 1970', async () => {
    const context = await createTestDatabase();
    await insertWorker(context);
    context.clock.setTime('1970-01-01T00:00:00Z');

    await ensureCurrentPeriod(context);

    expect(await listPeriodDates(context)).toEqual([['2027-01-01', '2027-01-31']]);
  });

  it('follows a clock that is set back by years before any record exists', async () => {
    const context = await createTestDatabase({ now: '2030-01-15T12:00:00Z' });
    context.clock.setTime('2027-01-15T12:00:00Z');

    await ensureCurrentPeriod(context);

    expect(await listPeriodDates(context)).toContainEqual(['2027-01-01', '2027-01-31']);
  });

  it('runs a single read when today is covered', async () => {
    const context = await createTestDatabase();

    expect(await countStatements(context, () => ensureCurrentPeriod(context))).toBe(1);
  });
});

describe('ensurePeriods', () => {
  it('creates earlier periods without a gap', async () => {
    const context = await createTestDatabase();

    await ensurePeriods(context, { startDate: '2026-11-20', endDate: '2026-11-20' });

    expect(await listPeriodDates(context)).toEqual([
      ['2026-11-01', '2026-11-30'],
      ['2026-12-01', '2026-12-31'],
      ['2027-01-01', '2027-01-31'],
    ]);
  });

  it.each([
    ['2028-01-16', 'dateTooLate'],
    ['2025-12-31', 'dateTooEarly'],
  ])('rejects %s as %s', async (date, code) => {
    const context = await createTestDatabase();

    await expect(ensurePeriods(context, { startDate: date, endDate: date })).rejects.toMatchObject({
      issue: { code },
    });
  });
});
