import type { Database } from './schema';
import type { Clock } from '../domain/clock';

/** The first parameter of every database action and read. */
export type DatabaseContext = { database: Database; clock: Clock; generateId: () => string };

/**
 * Runs `operation` atomically, joining the caller's transaction if there is one. `operation` must
 * use the context that it receives: the outer one waits for this transaction and would deadlock.
 */
export function runTransaction<Result>(
  context: DatabaseContext,
  operation: (context: DatabaseContext) => Promise<Result>,
  accessMode: 'read write' | 'read only' = 'read write',
): Promise<Result> {
  if (context.database.isTransaction) {
    return operation(context);
  }
  return context.database
    .transaction()
    .setAccessMode(accessMode)
    .execute((database) => operation({ ...context, database }));
}
