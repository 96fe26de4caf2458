import { getSettings } from './getSettings';
import { updateSettings } from './updateSettings';
import { createTestDatabase } from '../../../test/support/createTestDatabase';

describe('updateSettings', () => {
  it.each([
    { businessName: 'Koval & Sons' },
    { daysOff: [5] },
    { language: 'uk' },
    { isLockEnabled: true },
    { isCrashReportingEnabled: true },
    { lastBackupAt: 1_800_000_000_000 },
  ])('stores %j and keeps the other settings', async (update) => {
    const context = await createTestDatabase();
    const settings = await getSettings(context);

    await updateSettings(context, update);

    expect(await getSettings(context)).toEqual({ ...settings, ...update });
  });

  it('clears a setting that is given as null or blank', async () => {
    const context = await createTestDatabase();
    await updateSettings(context, { language: 'de', businessName: 'Koval' });

    await updateSettings(context, { language: null, businessName: '  ' });

    expect(await getSettings(context)).toMatchObject({ language: null, businessName: null });
  });

  it('rejects seven days off', async () => {
    const context = await createTestDatabase();

    await expect(updateSettings(context, { daysOff: [0, 1, 2, 3, 4, 5, 6] })).rejects.toMatchObject(
      {
        issue: { code: 'noWorkdays' },
      },
    );
  });
});
