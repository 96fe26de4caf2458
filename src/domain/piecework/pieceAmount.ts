import { MAX_AMOUNT, type Money, multiplyAndRound } from '../money';
import type { NumberRule } from '../numbers/numberRules';
import type { PieceEntry, WorkType } from '../records';
import { ValidationError } from '../ValidationError';

export const THOUSANDTHS_PER_UNIT = 1000;

export const QUANTITY_RULE: NumberRule = {
  decimals: 3,
  minimum: 1,
  maximum: 100_000 * THOUSANDTHS_PER_UNIT,
};

/** Rounds half-up. Throws `pieceAmountTooLarge` above MAX_AMOUNT. */
export function calculatePieceAmount({
  quantityThousandths,
  unitPrice,
}: Pick<PieceEntry, 'quantityThousandths' | 'unitPrice'>): Money {
  // quantityThousandths * unitPrice can exceed 2^53, so compare as BigInt.
  if (BigInt(quantityThousandths) * BigInt(unitPrice) > BigInt(MAX_AMOUNT * THOUSANDTHS_PER_UNIT)) {
    throw new ValidationError({ code: 'pieceAmountTooLarge', maximum: MAX_AMOUNT });
  }
  return multiplyAndRound([quantityThousandths, unitPrice], THOUSANDTHS_PER_UNIT);
}

/** An edited entry keeps its copied price for as long as it keeps its work type. */
export function getDefaultUnitPrice(workType: WorkType, previousEntry?: PieceEntry | null): Money {
  return previousEntry?.workTypeId === workType.id ? previousEntry.unitPrice : workType.unitPrice;
}
