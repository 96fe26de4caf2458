import { assertWorkerCanReceive } from './assertWorkerCanReceive';
import { listCurrentLocations } from './listLocations';
import { parseLocation } from '../../domain/equipment/locations';
import { createMove, isHandover } from '../../domain/equipment/moves';
import type { Equipment } from '../../domain/records';
import { getComparisonKey } from '../../domain/text';
import { MAX_NAME_LENGTH, parseOptionalText, parseRequiredText } from '../../domain/textRules';
import { ValidationError } from '../../domain/ValidationError';
import { requireRecord } from '../entries/requireRecord';
import type { Database, Schema } from '../schema';
import { type DatabaseContext, runTransaction } from '../transaction';

type EquipmentInput = Omit<Equipment, 'id' | 'createdAt'> & {
  /** The item to edit; omitted for a new one. */
  equipmentId?: string;
};

export async function assertCodeAvailable(
  database: Database,
  { id, codeKey }: Schema['equipment'],
): Promise<void> {
  const conflictingItem = await database
    .selectFrom('equipment')
    .select(['code as equipmentCode', 'name as equipmentName'])
    .where('codeKey', '=', codeKey)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (conflictingItem) {
    throw new ValidationError({ code: 'equipmentCodeTaken', ...conflictingItem });
  }
}

/** Returns the item's id. An edit that is a handover also writes its move. */
export function saveEquipment(context: DatabaseContext, input: EquipmentInput): Promise<string> {
  return runTransaction(context, async (context) => {
    const { database, clock, generateId } = context;
    const { equipmentId, responsibleWorkerId } = input;
    const id = equipmentId ?? generateId();
    const previous = equipmentId
      ? requireRecord(
          await database
            .selectFrom('equipment')
            .selectAll()
            .where('id', '=', id)
            .executeTakeFirst(),
        )
      : undefined;
    // Leaving this item out lets the user correct the spelling of a location that only it has.
    const locations = await listCurrentLocations(context, { excludedEquipmentId: id });
    const item: Schema['equipment'] = {
      id,
      name: parseRequiredText(input.name, MAX_NAME_LENGTH),
      code: parseRequiredText(input.code, MAX_NAME_LENGTH),
      codeKey: getComparisonKey(input.code),
      serial: parseOptionalText(input.serial, MAX_NAME_LENGTH),
      photoFileName: input.photoFileName,
      location: parseLocation(input.location, locations),
      responsibleWorkerId,
      status: input.status,
      createdAt: previous?.createdAt ?? clock.getTime(),
    };
    await assertCodeAvailable(database, item);
    if (responsibleWorkerId && responsibleWorkerId !== previous?.responsibleWorkerId) {
      await assertWorkerCanReceive(context, responsibleWorkerId);
    }
    await database
      .insertInto('equipment')
      .values(item)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(item))
      .execute();
    if (previous && isHandover(previous, item)) {
      const details = { id: generateId(), movedAt: clock.getTime(), note: null };
      await database
        .insertInto('equipmentMove')
        .values(createMove(previous, item, details))
        .execute();
    }
    return id;
  });
}
