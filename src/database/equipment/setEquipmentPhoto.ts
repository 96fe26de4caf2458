import { requireRecord } from '../entries/requireRecord';
import { type DatabaseContext, runTransaction } from '../transaction';

/** The replaced photo's file stays, so that Undo can restore it. */
export function setEquipmentPhoto(
  context: DatabaseContext,
  { equipmentId, photoFileName }: { equipmentId: string; photoFileName: string | null },
): Promise<void> {
  return runTransaction(context, async ({ database }) => {
    requireRecord(
      await database
        .updateTable('equipment')
        .set({ photoFileName })
        .where('id', '=', equipmentId)
        .returning('id')
        .executeTakeFirst(),
    );
  });
}
