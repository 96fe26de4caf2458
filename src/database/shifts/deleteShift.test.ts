import { deleteShift, restoreShift } from './deleteShift';
import { getShift } from './getShift';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertShift, insertWorker } from '../../../test/support/insertRecords';
import { closePeriod } from '../payroll/closePeriod';

async function createFixture(workerValues) {
  const context = await createTestDatabase();
  const { id: workerId } = await insertWorker(context, workerValues);
  return { context, shift: await insertShift(context, { workerId, start: '05:00', end: '23:00' }) };
}

describe('deleteShift', () => {
  it('removes the shift', async () => {
    const { context, shift } = await createFixture();

    await deleteShift(context, shift.id);

    expect(await getShift(context, shift.id)).toBeNull();
  });

  it('keeps a shift of a closed period', async () => {
    const { context, shift } = await createFixture();
    await closePeriod(context, shift.periodId);

    await expect(deleteShift(context, shift.id)).rejects.toThrow('periodClosed');

    expect(await getShift(context, shift.id)).toEqual(shift);
  });

  it('reports a shift that is already deleted', async () => {
    const { context, shift } = await createFixture();
    await deleteShift(context, shift.id);

    await expect(deleteShift(context, shift.id)).rejects.toThrow('recordDeleted');
  });
});

describe('restoreShift', () => {
  it('restores the long shift of an archived worker without a question', async () => {
    const { context, shift } = await createFixture({ archivedAt: 1 });

    await restoreShift(context, await deleteShift(context, shift.id));

    expect(await getShift(context, shift.id)).toEqual(shift);
  });

  it('is rejected after the period was closed', async () => {
    const { context, shift } = await createFixture();
    const deletedShift = await deleteShift(context, shift.id);
    await closePeriod(context, shift.periodId);

    await expect(restoreShift(context, deletedShift)).rejects.toThrow('periodClosed');
  });

  it('is rejected after an overlapping shift was added', async () => {
    const { context, shift } = await createFixture();
    const deletedShift = await deleteShift(context, shift.id);
    await insertShift(context, { workerId: shift.workerId });

    await expect(restoreShift(context, deletedShift)).rejects.toThrow('shiftOverlap');
  });

  it('is rejected after the worker was deleted', async () => {
    const { context, shift } = await createFixture();
    const deletedShift = await deleteShift(context, shift.id);
    await context.database.deleteFrom('worker').execute();

    await expect(restoreShift(context, deletedShift)).rejects.toThrow('recordDeleted');
  });
});
