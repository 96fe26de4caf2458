import type { DatabaseContext } from '../transaction';

export async function setWorkTypeArchived(
  { database, clock }: DatabaseContext,
  { workTypeId, isArchived }: { workTypeId: string; isArchived: boolean },
): Promise<void> {
  await database
    .updateTable('workType')
    .set({ archivedAt: isArchived ? clock.getTime() : null })
    .where('id', '=', workTypeId)
    .execute();
}
