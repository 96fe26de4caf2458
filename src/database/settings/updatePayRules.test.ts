import { countEarlierOpenPeriods, updatePayRules } from './updatePayRules';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { closePeriodOn, listStoredPeriods } from '../../../test/support/periodQueries';
import { DEFAULT_PAY_RULES } from '../../domain/settings';
import { ensurePeriods } from '../periods/ensurePeriods';

const NEW_RULES = { ...DEFAULT_PAY_RULES, workdaysPerMonth: 26, includeEarlierPeriods: false };

/** November is closed; December, January (current) and February are open. */
async function createFourPeriods() {
  const context = await createTestDatabase();
  await ensurePeriods(context, { startDate: '2026-11-01', endDate: '2027-02-28' });
  await closePeriodOn(context, '2026-11-01');
  return context;
}

async function listWorkdayCounts(context) {
  return (await listStoredPeriods(context)).map((period) => period.workdaysPerMonth);
}

describe('updatePayRules', () => {
  it('changes the current and later periods', async () => {
    const context = await createFourPeriods();

    await updatePayRules(context, NEW_RULES);

    expect(await listWorkdayCounts(context)).toEqual([22, 22, 26, 26]);
  });

  it('includes earlier open periods on request, but no closed one', async () => {
    const context = await createFourPeriods();

    await updatePayRules(context, { ...NEW_RULES, includeEarlierPeriods: true });

    expect(await listWorkdayCounts(context)).toEqual([22, 26, 26, 26]);
  });

  it('applies to periods created afterwards', async () => {
    const context = await createTestDatabase();

    await updatePayRules(context, NEW_RULES);
    await ensurePeriods(context, { startDate: '2027-02-01', endDate: '2027-02-01' });

    expect(await listWorkdayCounts(context)).toEqual([26, 26]);
  });

  it.each([
    [{ overtimeAfterMinutes: 0 }, 'zeroNumber'],
    [{ overtimeMultiplierHundredths: 99 }, 'numberTooSmall'],
    [{ workdaysPerMonth: 32 }, 'numberTooLarge'],
  ])('rejects %j as %s', async (rules, code) => {
    const context = await createTestDatabase();

    await expect(updatePayRules(context, { ...NEW_RULES, ...rules })).rejects.toMatchObject({
      issue: { code },
    });
  });
});

describe('countEarlierOpenPeriods', () => {
  it('counts the open periods before the current one', async () => {
    expect(await countEarlierOpenPeriods(await createFourPeriods())).toBe(1);
  });
});
