import { sql } from 'kysely';

import { assertWorkerCanReceive } from './assertWorkerCanReceive';
import { listCurrentLocations } from './listLocations';
import { parseLocation } from '../../domain/equipment/locations';
import {
  applyChanges,
  type Assignment,
  createMove,
  isHandover,
} from '../../domain/equipment/moves';
import { MAX_NOTE_LENGTH, parseOptionalText } from '../../domain/textRules';
import { insertRows } from '../insertRows';
import type { Database } from '../schema';
import { type DatabaseContext, runTransaction } from '../transaction';

/** An omitted field stays as it is on each item. A null `responsibleWorkerId` means nobody. */
type MoveInput = Partial<Assignment> & {
  equipmentIds: readonly string[];
  note?: string | null;
};

type ItemAssignment = Assignment & { id: string };

type MoveResult = { previousAssignments: ItemAssignment[]; moveIds: string[] };

async function writeAssignments(
  database: Database,
  assignments: readonly ItemAssignment[],
): Promise<void> {
  await sql`
    update equipment
    set location = assignment.value ->> 'location',
      responsibleWorkerId = assignment.value ->> 'responsibleWorkerId',
      status = assignment.value ->> 'status'
    from json_each(${JSON.stringify(assignments)}) as assignment
    where equipment.id = assignment.value ->> 'id'`.execute(database);
}

/** Writes one move for each item whose location or responsible worker changes. */
export function moveEquipment(context: DatabaseContext, input: MoveInput): Promise<MoveResult> {
  return runTransaction(context, async (context) => {
    const { database, clock, generateId } = context;
    const workerId = input.responsibleWorkerId;
    const note = parseOptionalText(input.note, MAX_NOTE_LENGTH);
    const location =
      input.location && parseLocation(input.location, await listCurrentLocations(context));
    const items = await database
      .selectFrom('equipment')
      .select(['id', 'location', 'responsibleWorkerId', 'status'])
      .where('id', 'in', input.equipmentIds)
      .execute();
    if (workerId && items.some((item) => item.responsibleWorkerId !== workerId)) {
      await assertWorkerCanReceive(context, workerId);
    }
    const getTarget = (item: ItemAssignment): ItemAssignment => ({
      id: item.id,
      ...applyChanges(item, { ...input, location }),
    });
    const moves = items.flatMap((item) => {
      const target = getTarget(item);
      // Only a move can store a note, so a status change with a note gets one too.
      return isHandover(item, target) || (note !== null && item.status !== target.status)
        ? createMove(item, target, { id: generateId(), movedAt: clock.getTime(), note })
        : [];
    });
    await writeAssignments(database, items.map(getTarget));
    await insertRows(database, 'equipmentMove', moves);
    return { previousAssignments: items, moveIds: moves.map(({ id }) => id) };
  });
}

export function revertEquipmentMove(
  context: DatabaseContext,
  { previousAssignments, moveIds }: MoveResult,
): Promise<void> {
  return runTransaction(context, async ({ database }) => {
    await writeAssignments(database, previousAssignments);
    await database.deleteFrom('equipmentMove').where('id', 'in', moveIds).execute();
  });
}
