import { sql } from 'kysely';

import type { PayslipRow } from '../../domain/pay/payLine';
import { ValidationError } from '../../domain/ValidationError';
import { parseWorkerDetails } from '../../domain/workers/workerRules';
import type { Database } from '../schema';
import { type DatabaseContext, runTransaction } from '../transaction';

async function clearNotes(database: Database, workerId: string): Promise<void> {
  for (const table of ['shift', 'pieceEntry'] as const) {
    await database
      .updateTable(table)
      .set({ note: null })
      .where('workerId', '=', workerId)
      .execute();
  }
  for (const table of ['adjustment', 'absence'] as const) {
    await database
      .updateTable(table)
      .set({ reason: null })
      .where('workerId', '=', workerId)
      .execute();
  }
  for (const column of ['fromWorkerId', 'toWorkerId'] as const) {
    await database
      .updateTable('equipmentMove')
      .set({ note: null })
      .where(column, '=', workerId)
      .execute();
  }
}

async function clearSnapshotReasons(database: Database, workerId: string): Promise<void> {
  const payLines = await database
    .selectFrom('payLine')
    .select(['id', 'rowsJson'])
    .where('workerId', '=', workerId)
    .execute();
  for (const payLine of payLines) {
    const rows = JSON.parse(payLine.rowsJson) as PayslipRow[];
    const rowsJson = JSON.stringify(
      rows.map((row) => ('reason' in row ? { ...row, reason: null } : row)),
    );
    if (rowsJson !== payLine.rowsJson) {
      await database
        .updateTable('payLine')
        .set({ rowsJson })
        .where('id', '=', payLine.id)
        .execute();
    }
  }
}

/** Page splits leave copies that `secure_delete` misses, and the WAL keeps old page versions. */
async function purgeDeletedContent(database: Database): Promise<void> {
  await sql`VACUUM`.execute(database);
  const { rows } = await sql<{ busy: number }>`PRAGMA wal_checkpoint(TRUNCATE)`.execute(database);
  if (rows[0]?.busy) {
    throw new Error('wal_checkpoint(TRUNCATE) returned busy = 1');
  }
}

/**
 * Replaces an archived worker's name, removes their other text and keeps every amount. It is safe
 * to repeat after a failure. VACUUM cannot run in a transaction, so `context` must not be in one.
 */
export async function anonymizeWorker(
  context: DatabaseContext,
  { workerId, replacementName }: { workerId: string; replacementName: string },
): Promise<void> {
  await runTransaction(context, async ({ database, clock }) => {
    const updatedWorker = await database
      .updateTable('worker')
      .set({
        ...parseWorkerDetails({ name: replacementName, role: null, phoneNote: null }),
        anonymizedAt: clock.getTime(),
      })
      .where('id', '=', workerId)
      .where('archivedAt', 'is not', null)
      .returning('id')
      .executeTakeFirst();
    if (!updatedWorker) {
      throw new ValidationError({ code: 'workerNotArchived' });
    }
    await clearNotes(database, workerId);
    await clearSnapshotReasons(database, workerId);
  });
  await purgeDeletedContent(context.database);
}
