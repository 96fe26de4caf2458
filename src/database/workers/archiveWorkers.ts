import { assertWorkersEditable } from './assertWorkersEditable';
import { editRateHistories, replaceRateHistories } from './editRateHistories';
import { getRequired, indexById } from '../../domain/collections';
import type { CalendarDate } from '../../domain/dates';
import type { Rate, Worker } from '../../domain/records';
import { ValidationError } from '../../domain/ValidationError';
import { endEmployment, resumeEmployment } from '../../domain/workers/employmentEdits';
import { getNearestRate } from '../../domain/workers/rateHistory';
import { type DatabaseContext, runTransaction } from '../transaction';

type ArchiveResult = { workerIds: string[]; previousRates: Rate[] };

async function setArchivedAt(
  { database }: DatabaseContext,
  workerIds: readonly string[],
  archivedAt: Worker['archivedAt'],
): Promise<void> {
  await database.updateTable('worker').set({ archivedAt }).where('id', 'in', workerIds).execute();
}

/** Ends employment on `endDate`, the last working day. Workers already archived are skipped. */
export function archiveWorkers(
  context: DatabaseContext,
  input: { workerIds: readonly string[]; endDate: CalendarDate },
): Promise<ArchiveResult> {
  return runTransaction(context, async (context) => {
    const workersById = indexById(
      await context.database
        .selectFrom('worker')
        .select(['id', 'name'])
        .where('id', 'in', input.workerIds)
        .where('archivedAt', 'is', null)
        .execute(),
    );
    const workerIds = [...workersById.keys()];
    const previousRates = await editRateHistories(context, workerIds, (rates, workerId) => {
      const endedRates = endEmployment(rates, input.endDate);
      if (endedRates.length === 0) {
        throw new ValidationError({
          code: 'lastDayBeforeStart',
          workerId,
          workerName: getRequired(workersById, workerId).name,
          startDate: getNearestRate(rates, input.endDate).startDate,
        });
      }
      return endedRates;
    });
    await setArchivedAt(context, workerIds, context.clock.getTime());
    return { workerIds, previousRates };
  });
}

/** Also brings back rate changes that were scheduled for after the last working day. */
export function revertWorkerArchive(
  context: DatabaseContext,
  { workerIds, previousRates }: ArchiveResult,
): Promise<void> {
  return runTransaction(context, async (context) => {
    await assertWorkersEditable(context, workerIds);
    await setArchivedAt(context, workerIds, null);
    await replaceRateHistories(context, previousRates);
  });
}

/** Rehires on the last terms from `startDate`. Null continues the employment without a gap. */
export function rehireWorker(
  context: DatabaseContext,
  { workerId, startDate }: { workerId: string; startDate: CalendarDate | null },
): Promise<void> {
  return runTransaction(context, async (context) => {
    await assertWorkersEditable(context, [workerId]);
    await editRateHistories(context, [workerId], (rates) =>
      resumeEmployment(rates, { startDate, newRateId: context.generateId() }),
    );
    await setArchivedAt(context, [workerId], null);
  });
}
