import { getToday } from '../../domain/clock';
import { addDays, getWeekday } from '../../domain/dates';
import type { Currency } from '../../domain/money';
import { DEFAULT_PAY_RULES } from '../../domain/settings';
import type { DatabaseContext } from '../transaction';

const SUNDAY_AND_SATURDAY = [0, 6];

/** Writes the default settings on first launch. Later launches write nothing. */
export async function initializeSettings(
  { database, clock }: DatabaseContext,
  currency: Currency,
): Promise<void> {
  if (await database.selectFrom('settings').select('id').executeTakeFirst()) {
    return;
  }
  const today = getToday(clock);
  const daysSinceMonday = (getWeekday(today) + 6) % 7;
  await database
    .insertInto('settings')
    .values({
      ...DEFAULT_PAY_RULES,
      id: 1,
      currencySymbol: currency.symbol,
      currencyDecimals: currency.decimals,
      periodType: 'monthly',
      periodStartDay: 1,
      periodAnchorDate: addDays(today, -daysSinceMonday),
      daysOffJson: JSON.stringify(SUNDAY_AND_SATURDAY),
      isLockEnabled: 0,
      isCrashReportingEnabled: 0,
    })
    .execute();
}
