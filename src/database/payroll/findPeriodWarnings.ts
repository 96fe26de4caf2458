import { getRequired, indexById } from '../../domain/collections';
import type { PayInput } from '../../domain/pay/payInput';
import type { PayrollWorker } from '../../domain/pay/payroll';
import { findLineWarnings, type PayWarning } from '../../domain/pay/payWarnings';
import { LONG_SHIFT_MINUTES } from '../../domain/shifts/shiftLength';
import type { DatabaseContext } from '../transaction';

export type PeriodWarning = PayWarning & { workerId: string; worker: PayrollWorker };

async function findEntryWarnings(
  { database }: DatabaseContext,
  periodId: string,
): Promise<(PayWarning & { workerId: string })[]> {
  const longShifts = await database
    .selectFrom('shift')
    .select(['id as shiftId', 'workerId', 'date', 'workedMinutes'])
    .where('periodId', '=', periodId)
    .where('workedMinutes', '>', LONG_SHIFT_MINUTES)
    .orderBy('date')
    .execute();
  // SQLite takes the bare id column from the row that has min(date).
  const zeroPriceEntries = await database
    .selectFrom('pieceEntry')
    .select(({ fn }) => ['id as pieceEntryId', 'workerId', fn.min('date').as('date')])
    .where('periodId', '=', periodId)
    .where('unitPrice', '=', 0)
    .groupBy(['workerId', 'workTypeId'])
    .execute();
  return [
    ...longShifts.map((shift) => ({ kind: 'longShift' as const, ...shift })),
    ...zeroPriceEntries.map((entry) => ({ kind: 'zeroPrice' as const, ...entry })),
  ];
}

/** Returns what to review before closing the open period that `inputs` belong to. */
export async function findPeriodWarnings(
  context: DatabaseContext,
  { periodId, inputs }: { periodId: string; inputs: readonly PayInput[] },
): Promise<PeriodWarning[]> {
  const workerIds = inputs.map(({ workerId }) => workerId);
  const workersById = indexById(
    await context.database
      .selectFrom('worker')
      .select(['id', 'number', 'name', 'role', 'archivedAt'])
      .where('id', 'in', workerIds)
      .execute(),
  );
  const lineWarnings = inputs.flatMap((input) => {
    const { workerId } = input;
    const warnings = findLineWarnings(input, getRequired(workersById, workerId));
    return warnings.map((warning) => ({ ...warning, workerId }));
  });
  return [...lineWarnings, ...(await findEntryWarnings(context, periodId))].map((warning) => {
    const { archivedAt, ...worker } = getRequired(workersById, warning.workerId);
    return { ...warning, worker };
  });
}
