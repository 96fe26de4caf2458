import { MIN_SAMPLE_SIZE } from '../../domain/piecework/isQuantityOutlier';
import type { PieceEntry } from '../../domain/records';
import type { DatabaseContext } from '../transaction';

const RECENT_ENTRY_LIMIT = 20;

/**
 * Returns the `otherQuantities` of `isQuantityOutlier`, in thousandths: those of `date` or, while
 * it has fewer than MIN_SAMPLE_SIZE entries, the most recent ones through `date`.
 */
export async function listReferenceQuantities(
  { database }: DatabaseContext,
  { date, workTypeId }: Pick<PieceEntry, 'date' | 'workTypeId'>,
): Promise<number[]> {
  const query = database
    .selectFrom('pieceEntry')
    .select('quantityThousandths')
    .where('workTypeId', '=', workTypeId);
  const recentQuery = query
    .where('date', '<=', date)
    .orderBy('date', 'desc')
    .limit(RECENT_ENTRY_LIMIT);
  const dateEntries = await query.where('date', '=', date).execute();
  const entries = dateEntries.length >= MIN_SAMPLE_SIZE ? dateEntries : await recentQuery.execute();
  return entries.map(({ quantityThousandths }) => quantityThousandths);
}
