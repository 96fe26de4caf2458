import { getPayRules, type Settings } from '../../domain/settings';
import type { DatabaseContext } from '../transaction';

export async function getSettings({ database }: DatabaseContext): Promise<Settings> {
  const row = await database.selectFrom('settings').selectAll().executeTakeFirstOrThrow();
  return {
    ...getPayRules(row),
    periodType: row.periodType,
    periodStartDay: row.periodStartDay,
    periodAnchorDate: row.periodAnchorDate,
    businessName: row.businessName,
    currency: { symbol: row.currencySymbol, decimals: row.currencyDecimals },
    daysOff: JSON.parse(row.daysOffJson) as number[],
    language: row.language,
    isLockEnabled: row.isLockEnabled === 1,
    isCrashReportingEnabled: row.isCrashReportingEnabled === 1,
    lastBackupAt: row.lastBackupAt,
  };
}
