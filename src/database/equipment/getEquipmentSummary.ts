import { hasUnknownLocation } from '../../domain/equipment/locations';
import type { DatabaseContext } from '../transaction';

const LISTED_NAME_COUNT = 2;

export type EquipmentSummary = {
  itemCount: number;
  unknownLocationCount: number;
  /** The names of the first two such items, in the order of their codes. */
  unknownLocationNames: string[];
};

export async function getEquipmentSummary({
  database,
}: DatabaseContext): Promise<EquipmentSummary> {
  const { itemCount } = await database
    .selectFrom('equipment')
    .select(({ fn }) => fn.countAll<number>().as('itemCount'))
    .executeTakeFirstOrThrow();
  // SQL only narrows the rows to read; hasUnknownLocation decides.
  const candidates = await database
    .selectFrom('equipment')
    .select(['name', 'location', 'status'])
    .where((builder) => builder('location', '=', '').or('status', '=', 'lost'))
    .orderBy('codeKey')
    .execute();
  const names = candidates.filter(hasUnknownLocation).map(({ name }) => name);
  return {
    itemCount,
    unknownLocationCount: names.length,
    unknownLocationNames: names.slice(0, LISTED_NAME_COUNT),
  };
}
