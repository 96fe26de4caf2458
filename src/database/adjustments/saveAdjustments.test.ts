import { getAdjustment } from './getAdjustment';
import { listAdjustments } from './listAdjustments';
import { createAdjustments, updateAdjustment } from './saveAdjustments';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertAdjustment, insertWorker } from '../../../test/support/insertRecords';
import { listColumn } from '../../../test/support/listColumn';
import { revertEntryChanges } from '../entries/revertEntryChanges';
import { closePeriod } from '../payroll/closePeriod';

const ADVANCE = { kind: 'advance', date: '2027-01-15', amount: 5000 };

let context;
let workerId;
let periodId;

beforeEach(async () => {
  context = await createTestDatabase();
  workerId = (await insertWorker(context)).id;
  [periodId] = await listColumn(context, 'period', 'id');
});

describe('createAdjustments', () => {
  it('gives each worker the amount', async () => {
    const otherWorker = await insertWorker(context, { name: 'Emeka Obi' });

    await createAdjustments(context, { ...ADVANCE, workerIds: [workerId, otherWorker.id] });

    expect(await listAdjustments(context, periodId)).toMatchObject([
      { workerName: 'Amina Yusuf', amount: 5000 },
      { workerName: 'Emeka Obi', amount: 5000 },
    ]);
  });

  it('is undone for all workers at once', async () => {
    const workerIds = [workerId, (await insertWorker(context)).id];
    await insertAdjustment(context, { workerId, kind: 'fine', amount: 100 });

    await revertEntryChanges(context, await createAdjustments(context, { ...ADVANCE, workerIds }));

    expect(await listColumn(context, 'adjustment', 'kind')).toEqual(['fine']);
  });

  it('saves nothing when one worker is archived', async () => {
    const workerIds = [workerId, (await insertWorker(context, { archivedAt: 1 })).id];

    await expect(createAdjustments(context, { ...ADVANCE, workerIds })).rejects.toThrow(
      'workerConflicts',
    );

    expect(await listAdjustments(context, periodId)).toEqual([]);
  });

  it('accepts an advance before the first working day', async () => {
    await createAdjustments(context, { ...ADVANCE, date: '2026-12-28', workerIds: [workerId] });

    expect(await listColumn(context, 'adjustment', 'date')).toEqual(['2026-12-28']);
  });

  it.each([
    ['zeroNumber', { amount: 0 }],
    ['numberTooLarge', { amount: 1_000_000_000_001 }],
    ['textTooLong', { reason: 'a'.repeat(201) }],
    ['dateTooLate', { date: '2028-01-16' }],
  ])('rejects invalid values with %s', async (expectedCode, values) => {
    await expect(
      createAdjustments(context, { ...ADVANCE, ...values, workerIds: [workerId] }),
    ).rejects.toThrow(expectedCode);
  });
});

describe('updateAdjustment', () => {
  it('replaces the values', async () => {
    const { id: adjustmentId } = await insertAdjustment(context, { ...ADVANCE, workerId });
    const values = { kind: 'bonus', date: '2027-02-01', amount: 700, reason: 'Finished early' };

    await updateAdjustment(context, { ...values, adjustmentId, workerId });

    expect(await getAdjustment(context, adjustmentId)).toMatchObject(values);
  });

  it('cannot move an adjustment out of a closed period', async () => {
    const { id: adjustmentId } = await insertAdjustment(context, { ...ADVANCE, workerId });
    await closePeriod(context, periodId);

    await expect(
      updateAdjustment(context, { ...ADVANCE, date: '2027-02-01', adjustmentId, workerId }),
    ).rejects.toThrow('periodClosed');
  });

  it('leaves a carried debt as it is', async () => {
    const debt = await insertAdjustment(context, {
      ...ADVANCE,
      workerId,
      date: '2027-02-01',
      sourcePeriodId: periodId,
    });

    await expect(
      updateAdjustment(context, { ...debt, adjustmentId: debt.id, amount: 1 }),
    ).rejects.toThrow('carriedDebtNotEditable');

    expect(await getAdjustment(context, debt.id)).toEqual(debt);
  });
});
