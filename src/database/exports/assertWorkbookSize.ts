import type { Period } from '../../domain/records';
import { ValidationError } from '../../domain/ValidationError';
import { ENTRY_TABLES } from '../entries/entryRows';
import { createScopeFilter } from '../payroll/payScope';
import type { DatabaseContext } from '../transaction';

// A workbook is built whole in memory, on the JavaScript thread.
const MAX_WORKBOOK_ENTRY_COUNT = 50_000;

/** A single period is exempt, because no smaller workbook can replace it. */
export async function assertWorkbookSize(
  { database }: DatabaseContext,
  periods: readonly Period[],
): Promise<void> {
  if (periods.length <= 1) {
    return;
  }
  let entryCount = 0;
  for (const table of ENTRY_TABLES) {
    const { rowCount } = await database
      .selectFrom(table)
      .select(({ fn }) => fn.countAll<number>().as('rowCount'))
      .where(createScopeFilter({ periods }))
      .executeTakeFirstOrThrow();
    entryCount += rowCount;
  }
  if (entryCount > MAX_WORKBOOK_ENTRY_COUNT) {
    throw new ValidationError({
      code: 'workbookTooLarge',
      maxEntryCount: MAX_WORKBOOK_ENTRY_COUNT,
    });
  }
}
