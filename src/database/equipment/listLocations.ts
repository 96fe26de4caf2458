import { sql } from 'kysely';

import { type LocationUsage, mergeLocations } from '../../domain/equipment/locations';
import type { DatabaseContext } from '../transaction';

const RECENT_MOVE_COUNT = 100;

/** Returns where the items are now, the location with the most items first. */
export function listCurrentLocations(
  { database }: DatabaseContext,
  { excludedEquipmentId = null }: { excludedEquipmentId?: string | null } = {},
): Promise<LocationUsage[]> {
  return database
    .selectFrom('equipment')
    .select(({ fn }) => ['location', fn.countAll<number>().as('itemCount')])
    .where('id', 'is not', excludedEquipmentId)
    .groupBy('location')
    .orderBy('itemCount', 'desc')
    .execute();
}

/** Recently emptied locations come last, with an `itemCount` of 0: items tend to return there. */
export async function listLocations(context: DatabaseContext): Promise<LocationUsage[]> {
  const recentLocations = await context.database
    .selectFrom('equipmentMove')
    .select(({ lit }) => ['fromLocation as location', lit(0).as('itemCount')])
    .orderBy(sql`rowid`, 'desc')
    .limit(RECENT_MOVE_COUNT)
    .execute();
  return mergeLocations([...(await listCurrentLocations(context)), ...recentLocations]);
}
