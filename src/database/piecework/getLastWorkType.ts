import { listRecentWorkTypes } from './listRecentWorkTypes';
import type { WorkType } from '../../domain/records';
import type { DatabaseContext } from '../transaction';

/**
 * Returns the active work type that the worker used last or, failing that, that anyone did.
 * An unused work type counts only if it is the only active one.
 */
export async function getLastWorkType(
  context: DatabaseContext,
  workerId: string | null,
): Promise<WorkType | null> {
  const [firstWorkType, secondWorkType] = await listRecentWorkTypes(context, workerId);
  return firstWorkType && (firstWorkType.hasEntries || !secondWorkType) ? firstWorkType : null;
}
