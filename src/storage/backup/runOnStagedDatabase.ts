import { createDatabase } from '../../database/openDatabase';
import type { DatabaseContext } from '../../database/transaction';
import type { DeviceServices } from '../../services/deviceServices';
import { STAGED_DATABASE_NAME } from '../paths';

/** The staged database never enters WAL mode, so once closed it is one file that can be moved. */
export async function runOnStagedDatabase<Result>(
  { sqlite, clock, generateId }: DeviceServices,
  operation: (context: DatabaseContext) => Promise<Result>,
): Promise<Result> {
  const connection = await sqlite.openDatabase(STAGED_DATABASE_NAME);
  try {
    return await operation({ database: createDatabase(connection), clock, generateId });
  } finally {
    await connection.close();
  }
}
