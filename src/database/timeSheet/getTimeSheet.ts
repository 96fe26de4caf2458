import { buildTimeSheet, type TimeSheet } from '../../domain/entries/buildTimeSheet';
import type { Worker } from '../../domain/records';
import { listRatesInRange } from '../entries/listRatesInRange';
import { getPeriod } from '../periods/getPeriod';
import { listShifts } from '../shifts/listShifts';
import { type DatabaseContext, runTransaction } from '../transaction';

/** Shifts and piece entries need no condition of their own: employment dates cover them. */
function listPeriodWorkers(
  { database }: DatabaseContext,
  periodId: string,
  employedWorkerIds: readonly string[],
): Promise<Worker[]> {
  const entryWorkerIds = (['adjustment', 'absence'] as const).map((table) =>
    database.selectFrom(table).select('workerId').where('periodId', '=', periodId),
  );
  return database
    .selectFrom('worker')
    .selectAll()
    .where((builder) =>
      builder.or([employedWorkerIds, ...entryWorkerIds].map((ids) => builder('id', 'in', ids))),
    )
    .orderBy('number')
    .execute();
}

async function readTimeSheet(context: DatabaseContext, periodId: string): Promise<TimeSheet> {
  const period = await getPeriod(context, periodId);
  const rates = await listRatesInRange(context, period);
  const employedWorkerIds = rates.map(({ workerId }) => workerId);
  const workers = await listPeriodWorkers(context, periodId, employedWorkerIds);
  const shifts = await listShifts(context, periodId);
  const absences = await context.database
    .selectFrom('absence')
    .selectAll()
    .where('periodId', '=', periodId)
    .execute();
  const pieceEntries = await context.database
    .selectFrom('pieceEntry')
    .select(['workerId', 'date'])
    .distinct()
    .where('periodId', '=', periodId)
    .execute();
  return buildTimeSheet(period, workers, { rates, shifts, absences, pieceEntries });
}

/** Has a row for each worker who is employed in the period or has an entry in it. */
export function getTimeSheet(context: DatabaseContext, periodId: string): Promise<TimeSheet> {
  return runTransaction(context, (context) => readTimeSheet(context, periodId), 'read only');
}
