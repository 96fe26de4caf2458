import { createTestDatabase } from './createTestDatabase';
import { insertWorker, insertWorkType } from './insertRecords';
import { renderApp } from './renderApp';

export const ADD_BUTTON = /^Add for/;

export async function createCrew(options) {
  const context = await createTestDatabase(options);
  const { id: workerId } = await insertWorker(context);
  await insertWorker(context, { name: 'Hugo Pereira' });
  const { id: workTypeId } = await insertWorkType(context);
  return { context, workerId, workTypeId };
}

export async function openQuickEntry(context) {
  const user = await renderApp(context);
  await user.press('Piecework', 'Tally');
  return user;
}

export async function listStoredEntries({ database }) {
  const rows = await database
    .selectFrom('pieceEntry')
    .innerJoin('worker', 'worker.id', 'workerId')
    .select(['number', 'quantityThousandths'])
    .orderBy('number')
    .orderBy('quantityThousandths')
    .execute();
  return rows.map(({ number, quantityThousandths }) => `#${number}: ${quantityThousandths / 1000}`);
}
