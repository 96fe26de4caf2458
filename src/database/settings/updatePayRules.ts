import { getToday } from '../../domain/clock';
import { assertValidPayRules, getPayRules, type PayRules } from '../../domain/settings';
import { ensureCurrentPeriod } from '../periods/ensurePeriods';
import { type DatabaseContext, runTransaction } from '../transaction';

/** Counts the periods that `includeEarlierPeriods` would add to an update. */
export async function countEarlierOpenPeriods({
  database,
  clock,
}: DatabaseContext): Promise<number> {
  const { periodCount } = await database
    .selectFrom('period')
    .select(({ fn }) => fn.countAll<number>().as('periodCount'))
    .where('status', '=', 'open')
    .where('endDate', '<', getToday(clock))
    .executeTakeFirstOrThrow();
  return periodCount;
}

/** Applies the rules to new periods and to the current and later open ones. */
export function updatePayRules(
  context: DatabaseContext,
  input: PayRules & { includeEarlierPeriods: boolean },
): Promise<void> {
  return runTransaction(context, async (context) => {
    const rules = getPayRules(input);
    assertValidPayRules(rules);
    // Past periods that do not exist yet must copy the old rules.
    await ensureCurrentPeriod(context);
    await context.database.updateTable('settings').set(rules).execute();
    await context.database
      .updateTable('period')
      .set(rules)
      .where('status', '=', 'open')
      .$if(!input.includeEarlierPeriods, (query) =>
        query.where('endDate', '>=', getToday(context.clock)),
      )
      .execute();
  });
}
