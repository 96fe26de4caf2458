import type { SelectQueryBuilder } from 'kysely';

import type { Equipment } from '../../domain/records';
import type { Database, Schema } from '../schema';
import type { DatabaseContext } from '../transaction';

export function selectEquipment(
  database: Database,
): SelectQueryBuilder<Schema, 'equipment', Equipment> {
  return database
    .selectFrom('equipment')
    .select(['id', 'name', 'code', 'serial', 'photoFileName', 'createdAt'])
    .select(['location', 'responsibleWorkerId', 'status']);
}

export function listEquipment({ database }: DatabaseContext): Promise<Equipment[]> {
  return selectEquipment(database).execute();
}

export function listEquipmentByIds(
  { database }: DatabaseContext,
  { equipmentIds }: { equipmentIds: readonly string[] },
): Promise<Equipment[]> {
  return selectEquipment(database).where('id', 'in', equipmentIds).orderBy('codeKey').execute();
}

/** Returns what `workerIds` are responsible for. A written-off item has nothing to hand back. */
export function listWorkerEquipment(
  { database }: DatabaseContext,
  { workerIds }: { workerIds: readonly string[] },
): Promise<Equipment[]> {
  return selectEquipment(database)
    .where('responsibleWorkerId', 'in', workerIds)
    .where('status', '!=', 'written_off')
    .execute();
}
