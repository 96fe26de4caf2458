import { sql } from 'kysely';

import { assertCodeAvailable } from './saveEquipment';
import type { EquipmentMove } from '../../domain/records';
import { requireRecord } from '../entries/requireRecord';
import { insertRows } from '../insertRows';
import type { Schema } from '../schema';
import { type DatabaseContext, runTransaction } from '../transaction';

type DeletedEquipment = { item: Schema['equipment']; moves: EquipmentMove[] };

/** Deletes the item with its history. Its photo file stays, so that Undo can restore it. */
export function deleteEquipment(
  context: DatabaseContext,
  { equipmentId }: { equipmentId: string },
): Promise<DeletedEquipment> {
  return runTransaction(context, async ({ database }) => {
    const moves = await database
      .selectFrom('equipmentMove')
      .selectAll()
      .where('equipmentId', '=', equipmentId)
      .orderBy(sql`rowid`)
      .execute();
    const item = requireRecord(
      await database
        .deleteFrom('equipment')
        .where('id', '=', equipmentId)
        .returningAll()
        .executeTakeFirst(),
    );
    return { item, moves };
  });
}

export function restoreEquipment(
  context: DatabaseContext,
  { item, moves }: DeletedEquipment,
): Promise<void> {
  return runTransaction(context, async ({ database }) => {
    await assertCodeAvailable(database, item);
    await insertRows(database, 'equipment', [item]);
    await insertRows(database, 'equipmentMove', moves);
  });
}
