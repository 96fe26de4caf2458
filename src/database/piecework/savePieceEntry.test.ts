import { deletePieceEntry, restorePieceEntry } from './deletePieceEntry';
import { getPieceEntry } from './getPieceEntry';
import { savePieceEntry } from './savePieceEntry';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertWorker, insertWorkType } from '../../../test/support/insertRecords';
import { revertEntryChanges } from '../entries/revertEntryChanges';
import { closePeriod } from '../payroll/closePeriod';
import { deleteWorkType } from '../workTypes/deleteWorkType';
import { saveWorkType } from '../workTypes/saveWorkType';
import { setWorkTypeArchived } from '../workTypes/setWorkTypeArchived';

let context;
let workType;
let input;

const saveEntry = async (values) => (await savePieceEntry(context, { ...input, ...values })).entry;

beforeEach(async () => {
  context = await createTestDatabase();
  workType = await insertWorkType(context, { unitPrice: 350 });
  const { id: workerId } = await insertWorker(context);
  input = { workerId, workTypeId: workType.id, date: '2027-01-15', quantityThousandths: 12_500 };
});

describe('a new piece entry', () => {
  it('pays 12.5 at the copied price of 3.50 as 43.75', async () => {
    expect(await saveEntry()).toMatchObject({ unitPrice: 350, amount: 4375 });
  });

  it.each([
    [400, 5000],
    [0, 0],
  ])('pays the overriding price %i', async (unitPrice, expectedAmount) => {
    expect((await saveEntry({ unitPrice })).amount).toBe(expectedAmount);
  });

  it.each([
    ['zeroNumber', { quantityThousandths: 0 }],
    ['numberTooLarge', { quantityThousandths: 100_000_001 }],
    ['pieceAmountTooLarge', { unitPrice: 1e12 }],
    ['beforeEmploymentStart', { date: '2026-12-31' }],
  ])('raises %s for %j', async (expectedCode, values) => {
    await expect(saveEntry(values)).rejects.toThrow(expectedCode);
  });

  it('is rejected for an archived worker', async () => {
    const { id: workerId } = await insertWorker(context, { archivedAt: 1 });

    await expect(saveEntry({ workerId })).rejects.toThrow('entryForArchivedWorker');
  });

  it('is rejected for an archived work type', async () => {
    await setWorkTypeArchived(context, { workTypeId: workType.id, isArchived: true });

    await expect(saveEntry()).rejects.toThrow('workTypeArchived');
  });

  it('can be undone', async () => {
    const { entry, changes } = await savePieceEntry(context, input);

    await revertEntryChanges(context, changes);

    expect(await getPieceEntry(context, entry.id)).toBeNull();
  });
});

describe('a stored piece entry', () => {
  let entry;

  beforeEach(async () => {
    entry = await saveEntry();
  });

  it('keeps its price when edited after the work type was repriced and archived', async () => {
    await saveWorkType(context, { ...workType, workTypeId: workType.id, unitPrice: 900 });
    await setWorkTypeArchived(context, { workTypeId: workType.id, isArchived: true });

    const editedEntry = await saveEntry({ pieceEntryId: entry.id, quantityThousandths: 1150 });

    expect(editedEntry).toMatchObject({ id: entry.id, unitPrice: 350, amount: 403 });
  });

  it('takes the price of another work type', async () => {
    const { id: workTypeId } = await insertWorkType(context, { name: 'Tiling', unitPrice: 800 });

    expect((await saveEntry({ pieceEntryId: entry.id, workTypeId })).amount).toBe(10_000);
  });

  it('cannot move out of a closed period', async () => {
    await closePeriod(context, entry.periodId);

    await expect(saveEntry({ pieceEntryId: entry.id, date: '2027-02-01' })).rejects.toThrow(
      'periodClosed',
    );
  });

  it('is restored unchanged after deletion', async () => {
    await restorePieceEntry(context, await deletePieceEntry(context, entry.id));

    expect(await getPieceEntry(context, entry.id)).toEqual(entry);
  });

  it('is not restored into a closed period', async () => {
    const deletedEntry = await deletePieceEntry(context, entry.id);
    await closePeriod(context, entry.periodId);

    await expect(restorePieceEntry(context, deletedEntry)).rejects.toThrow('periodClosed');
  });

  it('is not restored after its work type was deleted', async () => {
    const deletedEntry = await deletePieceEntry(context, entry.id);
    await deleteWorkType(context, workType.id);

    await expect(restorePieceEntry(context, deletedEntry)).rejects.toThrow('recordDeleted');
  });
});
