import { sql } from 'kysely';

import { groupBy } from '../../domain/collections';
import type { CalendarDate } from '../../domain/dates';
import { type Money, sumBy } from '../../domain/money';
import type { PieceEntry, Unit } from '../../domain/records';
import type { DatabaseContext } from '../transaction';

type PieceTotal = { quantityThousandths: number; amount: Money; entryCount: number };

export type PieceDayTotal = {
  date: CalendarDate;
  amount: Money;
  workTypes: (PieceTotal & { workTypeId: string; workTypeName: string; unit: Unit })[];
};

const TOTAL_COLUMNS = [
  sql<number>`sum(quantityThousandths)`.as('quantityThousandths'),
  sql<Money>`sum(amount)`.as('amount'),
  sql<number>`count(*)`.as('entryCount'),
] as const;

/** Covers the whole period, newest date first, whichever pages of entries are loaded. */
export async function listPieceDayTotals(
  { database }: DatabaseContext,
  periodId: string,
): Promise<PieceDayTotal[]> {
  const totals = database
    .selectFrom('pieceEntry')
    .select(['date', 'workTypeId', ...TOTAL_COLUMNS])
    .where('periodId', '=', periodId)
    .groupBy(['date', 'workTypeId']);
  const rows = await database
    .selectFrom(totals.as('total'))
    .innerJoin('workType', 'workType.id', 'total.workTypeId')
    .selectAll('total')
    .select(['workType.name as workTypeName', 'workType.unit'])
    .orderBy('total.date', 'desc')
    .execute();
  return [...groupBy(rows, ({ date }) => date)].map(([date, workTypes]) => ({
    date,
    amount: sumBy(workTypes, ({ amount }) => amount),
    workTypes,
  }));
}

export function listPieceTotalsByWorker(
  { database }: DatabaseContext,
  { date, workTypeId }: Pick<PieceEntry, 'date' | 'workTypeId'>,
): Promise<(PieceTotal & { workerId: string })[]> {
  return database
    .selectFrom('pieceEntry')
    .select(['workerId', ...TOTAL_COLUMNS])
    .where(({ and }) => and({ workTypeId, date }))
    .groupBy('workerId')
    .execute();
}

export function listPieceTotalsByWorkType(
  { database }: DatabaseContext,
  { date, workerId }: Pick<PieceEntry, 'date' | 'workerId'>,
): Promise<(PieceTotal & { workTypeId: string })[]> {
  return database
    .selectFrom('pieceEntry')
    .select(['workTypeId', ...TOTAL_COLUMNS])
    .where(({ and }) => and({ workerId, date }))
    .groupBy('workTypeId')
    .execute();
}
