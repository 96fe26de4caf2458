import { assertClosedPayUnchanged } from './assertClosedPayUnchanged';
import { closePeriod } from './closePeriod';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertShift, insertWorker } from '../../../test/support/insertRecords';

async function createClosedJanuary() {
  const context = await createTestDatabase();
  const worker = await insertWorker(context);
  const { periodId } = await insertShift(context, { workerId: worker.id, date: '2027-01-11' });
  await closePeriod(context, periodId);
  return { context, worker, periodId };
}

const assertUnchanged = (context, worker, startDate = '2027-01-01') =>
  assertClosedPayUnchanged(context, { workerIds: [worker.id], startDate });

describe('assertClosedPayUnchanged', () => {
  it('names the closed period whose pay a rate would change', async () => {
    const { context, worker, periodId } = await createClosedJanuary();
    await context.database.updateTable('rate').set({ baseRate: 1200 }).execute();

    await expect(assertUnchanged(context, worker)).rejects.toMatchObject({
      issue: { code: 'closedPayChanged', periodId, startDate: '2027-01-01', endDate: '2027-01-31' },
    });
  });

  it('accepts an end date in a closed period that changes no amount', async () => {
    const { context, worker } = await createClosedJanuary();
    await context.database.updateTable('rate').set({ endDate: '2027-01-11' }).execute();

    await expect(assertUnchanged(context, worker)).resolves.toBeUndefined();
  });

  it('accepts a backdated hourly worker, whose missing line equals zeros', async () => {
    const { context } = await createClosedJanuary();
    const worker = await insertWorker(context);

    await expect(assertUnchanged(context, worker)).resolves.toBeUndefined();
  });

  it('rejects a backdated salaried worker', async () => {
    const { context } = await createClosedJanuary();
    const worker = await insertWorker(context, { payType: 'monthly' });

    await expect(assertUnchanged(context, worker)).rejects.toMatchObject({
      issue: { code: 'closedPayChanged' },
    });
  });

  it('skips periods that end before startDate', async () => {
    const { context, worker } = await createClosedJanuary();
    await context.database.updateTable('rate').set({ baseRate: 1200 }).execute();

    await expect(assertUnchanged(context, worker, '2027-02-01')).resolves.toBeUndefined();
  });
});
