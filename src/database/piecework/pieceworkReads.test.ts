import { getLastWorkType } from './getLastWorkType';
import { listPieceEntries } from './listPieceEntries';
import { listReferenceQuantities } from './listReferenceQuantities';
import {
  listPieceDayTotals,
  listPieceTotalsByWorker,
  listPieceTotalsByWorkType,
} from './pieceTotals';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import {
  insertPieceEntry,
  insertWorker,
  insertWorkType,
} from '../../../test/support/insertRecords';

const date = '2027-01-15';

let context;
let workerId;
let workTypeId;

const insertEntry = (values) =>
  insertPieceEntry(context, { workerId, workTypeId, date, ...values });

beforeEach(async () => {
  context = await createTestDatabase();
  workerId = (await insertWorker(context)).id;
  workTypeId = (await insertWorkType(context)).id;
});

describe('listPieceEntries', () => {
  it('returns the newest entries of the period up to the limit', async () => {
    const { periodId } = await insertEntry({ note: 'second' });
    await insertEntry({ note: 'first' });
    await insertEntry({ note: 'third', date: '2027-01-14' });
    await insertEntry({ date: '2027-02-01' });

    const partialList = await listPieceEntries(context, { periodId, limit: 2 });
    const fullList = await listPieceEntries(context, { periodId, limit: 3 });

    expect([partialList, fullList]).toMatchObject([
      { entries: [{ note: 'first' }, { note: 'second' }], hasMore: true },
      {
        entries: [
          { note: 'first' },
          { note: 'second' },
          { note: 'third', workTypeName: 'Brick laying' },
        ],
        hasMore: false,
      },
    ]);
  });
});

describe('piecework totals', () => {
  it('add the rounded amounts and the quantities of each day', async () => {
    const { periodId } = await insertEntry({ date: '2027-01-14' });
    await insertEntry({ quantityThousandths: 1150 });
    await insertEntry({ quantityThousandths: 1150 });

    expect(await listPieceDayTotals(context, periodId)).toMatchObject([
      { date, amount: 806, workTypes: [{ unit: 'm2', quantityThousandths: 2300, entryCount: 2 }] },
      { date: '2027-01-14', amount: 4375 },
    ]);
  });

  it('per worker cover one date and work type', async () => {
    await insertEntry({ quantityThousandths: 8000 });
    await insertEntry({ quantityThousandths: 1500 });
    await insertEntry({ date: '2027-01-14' });
    await insertEntry({ workTypeId: (await insertWorkType(context, { name: 'Tiling' })).id });

    expect(await listPieceTotalsByWorker(context, { date, workTypeId })).toEqual([
      { workerId, quantityThousandths: 9500, amount: 3325, entryCount: 2 },
    ]);
  });

  it('per work type cover one date and worker', async () => {
    await insertEntry({ quantityThousandths: 8000 });
    await insertEntry({ date: '2027-01-14' });
    await insertEntry({ workerId: (await insertWorker(context)).id });

    expect(await listPieceTotalsByWorkType(context, { date, workerId })).toEqual([
      { workTypeId, quantityThousandths: 8000, amount: 2800, entryCount: 1 },
    ]);
  });
});

describe('listReferenceQuantities', () => {
  it('returns each quantity of the date', async () => {
    await insertEntry({ quantityThousandths: 8000 });
    await insertEntry({ quantityThousandths: 8000 });
    await insertEntry({ date: '2027-01-14' });

    expect(await listReferenceQuantities(context, { date, workTypeId })).toEqual([8000, 8000]);
  });

  it('includes earlier dates while the date has one entry', async () => {
    await insertEntry({ quantityThousandths: 8000 });
    await insertEntry({ quantityThousandths: 7000, date: '2027-01-12' });
    await insertEntry({ date: '2027-01-16' });

    expect(await listReferenceQuantities(context, { date, workTypeId })).toEqual([8000, 7000]);
  });
});

describe('getLastWorkType', () => {
  it('prefers the work type of that worker to a more recent one of another', async () => {
    await insertEntry({ date: '2027-01-14' });
    await insertEntry({
      workerId: (await insertWorker(context)).id,
      workTypeId: (await insertWorkType(context, { name: 'Tiling' })).id,
    });

    expect((await getLastWorkType(context, workerId)).name).toBe('Brick laying');
  });

  it('uses the entries of any worker when none is chosen', async () => {
    await insertEntry();

    expect((await getLastWorkType(context, null)).name).toBe('Brick laying');
  });

  it('prefers the only active work type to a used archived one', async () => {
    await insertEntry({
      workTypeId: (await insertWorkType(context, { name: 'Tiling', archivedAt: 1 })).id,
    });

    expect((await getLastWorkType(context, workerId)).name).toBe('Brick laying');
  });

  it('returns null for several unused work types', async () => {
    await insertWorkType(context, { name: 'Tiling' });

    expect(await getLastWorkType(context, workerId)).toBeNull();
  });
});
