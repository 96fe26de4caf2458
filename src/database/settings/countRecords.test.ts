import { countRecords, hasRecords } from './countRecords';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import {
  insertAbsence,
  insertAdjustment,
  insertWorker,
  insertWorkType,
} from '../../../test/support/insertRecords';
import { createPopulatedDatabase } from '../../../test/support/storage';

describe('countRecords', () => {
  it('counts each kind of record, and absences among the adjustments', async () => {
    const context = await createPopulatedDatabase();
    const { id: workerId } = await insertWorker(context, { name: 'Hugo Pereira' });
    await insertAbsence(context, { workerId });
    await insertAdjustment(context, { workerId, kind: 'bonus', amount: 100 });

    expect(await countRecords(context)).toEqual({
      workerCount: 2,
      periodCount: 1,
      shiftCount: 1,
      pieceEntryCount: 0,
      adjustmentCount: 2,
      equipmentCount: 1,
      photoCount: 1,
    });
  });
});

describe('hasRecords', () => {
  it('is false on first launch', async () => {
    expect(await hasRecords(await createTestDatabase())).toBe(false);
  });

  it('is true with only a work type', async () => {
    const context = await createTestDatabase();
    await insertWorkType(context);

    expect(await hasRecords(context)).toBe(true);
  });
});
