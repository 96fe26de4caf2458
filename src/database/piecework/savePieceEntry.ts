import { deletePieceEntry } from './deletePieceEntry';
import { getPieceEntry } from './getPieceEntry';
import { insertPieceEntry } from './insertPieceEntry';
import type { Confirmations } from '../../domain/entries/confirmations';
import type { Money } from '../../domain/money';
import { assertInRange, getPriceRule } from '../../domain/numbers/numberRules';
import {
  calculatePieceAmount,
  getDefaultUnitPrice,
  QUANTITY_RULE,
} from '../../domain/piecework/pieceAmount';
import type { PieceEntry } from '../../domain/records';
import { MAX_NOTE_LENGTH, parseOptionalText } from '../../domain/textRules';
import { ValidationError } from '../../domain/ValidationError';
import { type Draft, getEntryIdentity } from '../entries/entryRows';
import { requireRecord } from '../entries/requireRecord';
import type { EntryChanges } from '../entries/revertEntryChanges';
import { getSettings } from '../settings/getSettings';
import { type DatabaseContext, runTransaction } from '../transaction';
import { getWorkType } from '../workTypes/listWorkTypes';

type PieceEntryInput = Pick<
  PieceEntry,
  'workerId' | 'workTypeId' | 'date' | 'quantityThousandths'
> & {
  /** The entry to edit; omitted for a new one. */
  pieceEntryId?: string;
  /** Overrides `getDefaultUnitPrice`. */
  unitPrice?: Money;
  note?: string | null;
  confirmations?: Confirmations;
};

async function createDraft(
  context: DatabaseContext,
  input: PieceEntryInput,
  previousEntry?: PieceEntry,
): Promise<Draft<PieceEntry>> {
  const { workerId, workTypeId, date, quantityThousandths } = input;
  const workType = requireRecord(await getWorkType(context, workTypeId));
  if (workType.archivedAt !== null && previousEntry?.workTypeId !== workTypeId) {
    throw new ValidationError({ code: 'workTypeArchived' });
  }
  const unitPrice = input.unitPrice ?? getDefaultUnitPrice(workType, previousEntry);
  const { currency } = await getSettings(context);
  assertInRange(quantityThousandths, QUANTITY_RULE);
  assertInRange(unitPrice, getPriceRule(currency));
  return {
    ...getEntryIdentity(context, previousEntry),
    workerId,
    workTypeId,
    date,
    quantityThousandths,
    unitPrice,
    amount: calculatePieceAmount({ quantityThousandths, unitPrice }),
    note: parseOptionalText(input.note, MAX_NOTE_LENGTH),
  };
}

/** `changes`, the input of `revertEntryChanges`, is null for an edit, which has no Undo. */
export function savePieceEntry(
  context: DatabaseContext,
  input: PieceEntryInput,
): Promise<{ entry: PieceEntry; changes: EntryChanges | null }> {
  const { pieceEntryId, confirmations } = input;
  return runTransaction(context, async (context) => {
    const previousEntries = pieceEntryId ? [await deletePieceEntry(context, pieceEntryId)] : [];
    const draft = await createDraft(context, input, previousEntries[0]);
    const changes = await insertPieceEntry(context, draft, { previousEntries, confirmations });
    const entry = requireRecord(await getPieceEntry(context, draft.id));
    return { entry, changes: pieceEntryId ? null : changes };
  });
}
