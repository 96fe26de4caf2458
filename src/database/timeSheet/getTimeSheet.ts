import { buildTimeSheet, type TimeSheet } from '../../domain/entries/buildTimeSheet';
import type { Period, Worker } from '../../domain/records';
import { ENTRY_TABLES } from '../entries/entryRows';
import { listRatesInRange } from '../entries/listRatesInRange';
import { getPeriod } from '../periods/findPeriod';
import { listShifts } from '../shifts/listShifts';
import { type DatabaseContext, runTransaction } from '../transaction';

function listPeriodWorkers(
  { database }: DatabaseContext,
  { startDate, endDate }: Period,
  employedWorkerIds: readonly string[],
): Promise<Worker[]> {
  return database
    .selectFrom('worker')
    .selectAll()
    .where((builder) =>
      builder.or([
        builder('id', 'in', employedWorkerIds),
        ...ENTRY_TABLES.map((table) =>
          builder.exists(
            builder
              .selectFrom(table)
              .select('date')
              .whereRef('workerId', '=', 'worker.id')
              .where('date', '>=', startDate)
              .where('date', '<=', endDate),
          ),
        ),
      ]),
    )
    .orderBy('number')
    .execute();
}

async function readTimeSheet(context: DatabaseContext, periodId: string): Promise<TimeSheet> {
  const period = await getPeriod(context, periodId);
  const rates = await listRatesInRange(context, period);
  const employedWorkerIds = rates.map(({ workerId }) => workerId);
  const workers = await listPeriodWorkers(context, period, employedWorkerIds);
  const shifts = await listShifts(context, periodId);
  const absences = await context.database
    .selectFrom('absence')
    .selectAll()
    .where('periodId', '=', periodId)
    .execute();
  return buildTimeSheet(period, workers, { rates, shifts, absences });
}

/** Has a row for each worker who is employed in the period or has an entry in it. */
export function getTimeSheet(context: DatabaseContext, periodId: string): Promise<TimeSheet> {
  return runTransaction(context, (context) => readTimeSheet(context, periodId), 'read only');
}
