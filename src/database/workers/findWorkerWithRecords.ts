import { sql, type SqlBool } from 'kysely';

import type { Worker } from '../../domain/records';
import type { Schema } from '../schema';
import type { DatabaseContext } from '../transaction';

type ColumnReference = { [Table in keyof Schema]: [Table, keyof Schema[Table]] }[keyof Schema];

/** Every foreign key to `worker` except that of `rate`, whose rows are deleted with the worker. */
const WORKER_REFERENCES: ColumnReference[] = [
  ['shift', 'workerId'],
  ['pieceEntry', 'workerId'],
  ['adjustment', 'workerId'],
  ['absence', 'workerId'],
  ['payLine', 'workerId'],
  ['payment', 'workerId'],
  ['equipment', 'responsibleWorkerId'],
  ['equipmentMove', 'fromWorkerId'],
  ['equipmentMove', 'toWorkerId'],
];

export async function findWorkerWithRecords(
  { database }: DatabaseContext,
  workerIds: readonly string[],
): Promise<Worker | null> {
  const conditions = WORKER_REFERENCES.map(
    ([table, column]) =>
      sql<SqlBool>`exists (select 1 from ${sql.table(table)} where ${sql.ref(column)} = worker.id)`,
  );
  const worker = await database
    .selectFrom('worker')
    .selectAll()
    .where('id', 'in', workerIds)
    .where(({ or }) => or(conditions))
    .limit(1)
    .executeTakeFirst();
  return worker ?? null;
}
