import { sql } from 'kysely';

import { selectEquipment } from './listEquipment';
import { getLocalDate } from '../../domain/clock';
import type { CalendarDate } from '../../domain/dates';
import { getResponsibleSince } from '../../domain/equipment/moves';
import type { Equipment, EquipmentMove } from '../../domain/records';
import { type DatabaseContext, runTransaction } from '../transaction';

export type MoveListItem = EquipmentMove & {
  /** The local date of `movedAt`. */
  date: CalendarDate;
};

export type EquipmentDetail = Equipment & {
  responsibleSince: CalendarDate | null;
  /** Newest first. */
  moves: MoveListItem[];
};

async function listMoves(
  { database, clock }: DatabaseContext,
  equipmentId: string,
): Promise<MoveListItem[]> {
  const moves = await database
    .selectFrom('equipmentMove')
    .selectAll()
    .where('equipmentId', '=', equipmentId)
    // Insertion order, unlike movedAt, stays correct when the device clock is set back.
    .orderBy(sql`rowid`, 'desc')
    .execute();
  return moves.map((move) => ({ ...move, date: getLocalDate(clock, move.movedAt) }));
}

export function getEquipment(
  context: DatabaseContext,
  { equipmentId }: { equipmentId: string },
): Promise<EquipmentDetail | null> {
  return runTransaction(
    context,
    async (context) => {
      const item = await selectEquipment(context.database)
        .where('id', '=', equipmentId)
        .executeTakeFirst();
      if (!item) {
        return null;
      }
      const moves = await listMoves(context, equipmentId);
      const timestamp = getResponsibleSince(item, moves);
      const responsibleSince = timestamp === null ? null : getLocalDate(context.clock, timestamp);
      return { ...item, responsibleSince, moves };
    },
    'read only',
  );
}
