import { calculatePayLines, listSnapshotLines } from './payLines';
import { indexByLine } from './payScope';
import type { CalendarDate } from '../../domain/dates';
import { createClosedPeriodIssue } from '../../domain/issues/payrollIssue';
import { PAY_COLUMNS, ZERO_PAY_TOTALS } from '../../domain/pay/payTotals';
import { ValidationError } from '../../domain/ValidationError';
import type { DatabaseContext } from '../transaction';

/**
 * Throws `closedPayChanged` for the earliest closed period whose snapshot the stored rates no longer
 * reproduce. Call it inside the write transaction, after writing rates that differ from `startDate` on.
 */
export async function assertClosedPayUnchanged(
  context: DatabaseContext,
  { workerIds, startDate }: { workerIds: readonly string[]; startDate: CalendarDate },
): Promise<void> {
  const periods = await context.database
    .selectFrom('period')
    .selectAll()
    .where('status', '=', 'closed')
    .where('endDate', '>=', startDate)
    .orderBy('endDate')
    .execute();
  const scope = { periods, workerIds };
  const getSnapshotLines = indexByLine(await listSnapshotLines(context, scope));
  const getCalculatedLines = indexByLine(await calculatePayLines(context, scope));

  const changedPeriod = periods.find(({ id: periodId }) =>
    workerIds.some((workerId) => {
      const [snapshot = ZERO_PAY_TOTALS] = getSnapshotLines({ periodId, workerId });
      const [calculated = ZERO_PAY_TOTALS] = getCalculatedLines({ periodId, workerId });
      return PAY_COLUMNS.some((column) => snapshot[column] !== calculated[column]);
    }),
  );
  if (changedPeriod) {
    throw new ValidationError(createClosedPeriodIssue('closedPayChanged', changedPeriod));
  }
}
