import { editRateHistories } from './editRateHistories';
import type { CalendarDate } from '../../domain/dates';
import { extendEmployment } from '../../domain/workers/employmentEdits';
import type { DatabaseContext } from '../transaction';

/**
 * Moves the start of each worker's next rate row back to `startDate`. A worker who is employed on
 * that date, or has no later row, is left unchanged.
 */
export async function moveEmploymentStart(
  context: DatabaseContext,
  { workerIds, startDate }: { workerIds: readonly string[]; startDate: CalendarDate },
): Promise<void> {
  await editRateHistories(context, workerIds, (rates) => extendEmployment(rates, startDate));
}
