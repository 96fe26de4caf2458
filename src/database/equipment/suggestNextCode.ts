import { sql } from 'kysely';

import { getNextCode } from '../../domain/equipment/getNextCode';
import type { DatabaseContext } from '../transaction';

export async function suggestNextCode({ database }: DatabaseContext): Promise<string> {
  const items = await database
    .selectFrom('equipment')
    .select('code')
    .orderBy('createdAt', 'desc')
    .orderBy(sql`rowid`, 'desc')
    .execute();
  return getNextCode(items.map(({ code }) => code));
}
