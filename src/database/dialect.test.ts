import { sql } from 'kysely';

import { runTransaction } from './transaction';
import { createTestDatabase } from '../../test/support/createTestDatabase';
import { insertWorker } from '../../test/support/insertRecords';

async function createFullDatabase() {
  const context = await createTestDatabase();
  // SQLite raises the limit to the current page count.
  await sql`PRAGMA max_page_count = 1`.execute(context.database);
  return context;
}

function insertTwoWorkers(context) {
  return runTransaction(context, async (context) => {
    await insertWorker(context, { name: 'Amina' });
    await insertWorker(context, { name: 'Bohdan', phoneNote: 'x'.repeat(50_000) });
  });
}

async function getWorkerNames({ database }) {
  return (await database.selectFrom('worker').select('name').execute()).map(({ name }) => name);
}

describe('the SQLite dialect', () => {
  it('reports a full database as the cause of a failed transaction', async () => {
    const context = await createFullDatabase();

    await expect(insertTwoWorkers(context)).rejects.toThrow('database or disk is full');
  });

  it('writes each row once when a transaction is retried after space is freed', async () => {
    const context = await createFullDatabase();
    await expect(insertTwoWorkers(context)).rejects.toThrow();
    await sql`PRAGMA max_page_count = 10000`.execute(context.database);

    await insertTwoWorkers(context);

    expect(await getWorkerNames(context)).toEqual(['Amina', 'Bohdan']);
  });

  it('hides the rows of a transaction that fails to commit from a concurrent query', async () => {
    const context = await createTestDatabase();
    context.device.faults.failWhen((operation) => operation === 'sqlite.execute COMMIT');
    let concurrentQuery;

    const transaction = runTransaction(context, async (transactionContext) => {
      await insertWorker(transactionContext);
      concurrentQuery = getWorkerNames(context);
      await new Promise(setImmediate);
    });

    await expect(transaction).rejects.toThrow('COMMIT');
    expect(await concurrentQuery).toEqual([]);
  });
});
