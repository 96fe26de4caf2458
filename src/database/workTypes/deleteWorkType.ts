import { getWorkType, listWorkTypes } from './listWorkTypes';
import { assertWorkTypeNameUnique } from '../../domain/piecework/assertWorkTypeNameUnique';
import type { WorkType } from '../../domain/records';
import { ValidationError } from '../../domain/ValidationError';
import { requireRecord } from '../entries/requireRecord';
import { type DatabaseContext, runTransaction } from '../transaction';

/** Returns the input of `restoreWorkType`. */
export function deleteWorkType(context: DatabaseContext, workTypeId: string): Promise<WorkType> {
  return runTransaction(context, async (context) => {
    const { hasEntries, ...workType } = requireRecord(await getWorkType(context, workTypeId));
    if (hasEntries) {
      throw new ValidationError({ code: 'workTypeHasEntries' });
    }
    await context.database.deleteFrom('workType').where('id', '=', workTypeId).execute();
    return workType;
  });
}

export function restoreWorkType(context: DatabaseContext, workType: WorkType): Promise<void> {
  return runTransaction(context, async (context) => {
    assertWorkTypeNameUnique(workType, await listWorkTypes(context));
    await context.database.insertInto('workType').values(workType).execute();
  });
}
