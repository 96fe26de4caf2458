import type { DatabaseContext } from '../transaction';

export type RecordCounts = {
  workerCount: number;
  periodCount: number;
  shiftCount: number;
  pieceEntryCount: number;
  /** Bonuses, fines, advances and absence dates. */
  adjustmentCount: number;
  equipmentCount: number;
  photoCount: number;
};

/** Counts what a backup would contain. */
export async function countRecords({ database }: DatabaseContext): Promise<RecordCounts> {
  const rowCount = database.fn.countAll<number>().as('rowCount');
  const { absenceCount, ...counts } = await database
    .selectNoFrom(({ selectFrom }) => [
      ...(
        ['worker', 'period', 'shift', 'pieceEntry', 'adjustment', 'absence', 'equipment'] as const
      ).map((table) => selectFrom(table).select(rowCount).as(`${table}Count`)),
      selectFrom('equipment')
        .select(rowCount)
        .where('photoFileName', 'is not', null)
        .as('photoCount'),
    ])
    .$castTo<RecordCounts & { absenceCount: number }>()
    .executeTakeFirstOrThrow();
  return { ...counts, adjustmentCount: counts.adjustmentCount + absenceCount };
}

/** Every entry and payment references a worker, so three tables cover all of the user's records. */
export async function hasRecords({ database }: DatabaseContext): Promise<boolean> {
  const { hasRows } = await database
    .selectNoFrom(({ or, exists, selectFrom }) =>
      or(
        (['worker', 'workType', 'equipment'] as const).map((table) =>
          exists(selectFrom(table).select('id')),
        ),
      ).as('hasRows'),
    )
    .executeTakeFirstOrThrow();
  return Boolean(hasRows);
}
